import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMPANIES } from '../../dev/platform/samples/companies';
import { tap } from './support/phoneActions';
import { setUpBrowser } from './support/setUpBrowser';

const { openPhonePage } = setUpBrowser();

async function swipeLeft(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 140, y + height / 2, { steps: 15 });
  await page.mouse.up();
}

test('a swiped account is deleted with its key, and the active one stays active', async context => {
  const { issuer, haulier, recipient } = COMPANIES;
  const page = await openPhonePage(context);
  await tap(page, 'Accounts', 'tab');
  const row = page.getByRole('radio', { name: haulier.name });

  await swipeLeft(page, row);
  await tap(page, `Delete ${haulier.name}`);
  await tap(page, 'Delete account');

  await row.waitFor({ state: 'detached' });
  await page.getByText('Account deleted').waitFor();
  await page.getByRole('radio', { name: issuer.name, checked: true }).waitFor();
  assert.deepEqual(
    await page.evaluate(() => [...window.eftase.services.keychain.values.values()]),
    [issuer.apiKey, recipient.apiKey],
  );
});
