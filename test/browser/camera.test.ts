import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { writeQrVideo } from '../../dev/browser/writeQrVideo';
import { createSamplePlatform } from '../../dev/platform/createSamplePlatform';
import { getEvents, openForm, tap, waitForHeading } from './support/phoneActions';
import { setUpBrowser } from './support/setUpBrowser';

const VIDEO_PATH = path.join(__dirname, '../../output/test/note.y4m');
/** Chromium rewinds the video when the camera starts, so the test has this long to leave Scan. */
const BLANK_SECONDS = 8;
const CODE_SECONDS = 4;

const { companies, notes } = createSamplePlatform();
const { openPhonePage } = setUpBrowser(async () => {
  await writeQrVideo(VIDEO_PATH, [
    ...Array(BLANK_SECONDS).fill(null),
    ...Array(CODE_SECONDS).fill(notes.issued.printedUrl),
  ]);
  return { cameraVideoPath: VIDEO_PATH };
});

async function addAccount(page, { name, vat, apiUser, apiKey }) {
  await tap(page, 'Add account');
  await page.getByLabel('Label').fill(name);
  await page.getByLabel('Company VAT').fill(vat);
  await page.getByLabel('API username').fill(apiUser);
  await page.getByLabel('API key').fill(apiKey);
  await tap(page, 'Test and save');
}

test('a note scanned through the camera goes from a fresh install to a confirmed receipt', async context => {
  const { issuer, recipient } = companies;
  const page = await openPhonePage(context, { isFreshInstall: true, usesWebcam: true });

  await addAccount(page, issuer);
  await waitForHeading(page, 'Issued');

  await openForm(page, 'Start transport');
  await page.getByLabel('Vehicle plate').fill('ηκρ-4821');
  await tap(page, 'Start transport');
  await waitForHeading(page, 'In transit');

  await openForm(page, 'Declare delivery');
  await tap(page, 'Declare full delivery');
  await waitForHeading(page, 'Delivered');

  await tap(page, 'Scan next');
  await tap(page, 'Accounts', 'tab');
  await addAccount(page, recipient);
  await page.getByRole('radio', { name: recipient.name, checked: true }).waitFor();
  await tap(page, 'Scan', 'tab');

  await openForm(page, 'Confirm receipt');
  await tap(page, 'Confirm receipt');
  await waitForHeading(page, 'Received');

  assert.deepEqual(await getEvents(page, notes.issued), [
    ['RegisterTransfer', issuer.vat],
    ['ConfirmOutcome', issuer.vat],
    ['ConfirmOutcome', recipient.vat],
  ]);
});
