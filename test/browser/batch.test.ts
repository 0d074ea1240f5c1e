import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSamplePlatform } from '../../dev/platform/createSamplePlatform';
import { getEvents, scanCode, tap, waitForHeading } from './support/phoneActions';
import { setUpBrowser } from './support/setUpBrowser';

const { companies, groups } = createSamplePlatform();
const { openPhonePage } = setUpBrowser();

async function assertStartedOnce(page, notes, carrier) {
  for (const note of notes) {
    assert.deepEqual(await getEvents(page, note), [['RegisterTransfer', carrier.vat]]);
  }
}

test('a group starts its three issued notes and leaves out the delivered one', async context => {
  const page = await openPhonePage(context, { latencyMs: 100 });

  await scanCode(page, groups.mixed.qrUrl);
  await page.getByRole('button', { name: 'Not eligible: already delivered' }).waitFor();
  await tap(page, 'Start 3 notes');
  await waitForHeading(page, '3 of 3 started');
  await tap(page, 'Done');

  await waitForHeading(page, 'Recent notes');
  await assertStartedOnce(page, groups.mixed.notes.slice(0, 3), companies.issuer);
});

test('a haulier starts a load that it collected with "Scan several"', async context => {
  const { notes } = groups.unnamedHaulier;
  const page = await openPhonePage(context, { latencyMs: 100 });
  await tap(page, /^Active account/);
  await tap(page, new RegExp(companies.haulier.name), 'radio');

  await tap(page, 'Scan several');
  for (const [index, note] of notes.entries()) {
    await scanCode(page, note.printedUrl);
    await page.getByText(new RegExp(`^${index + 1} notes? scanned$`)).waitFor();
  }
  await tap(page, 'Continue');
  await tap(page, 'Start 3 notes');

  await waitForHeading(page, '3 of 3 started');
  await assertStartedOnce(page, notes, companies.haulier);
});
