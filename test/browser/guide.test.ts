import { test } from 'node:test';
import { COMPANIES } from '../../dev/platform/samples/companies';
import { openForm, tap, waitForHeading } from './support/phoneActions';
import { setUpBrowser } from './support/setUpBrowser';

const { openIndexPage } = setUpBrowser();

test('the control panel’s guide leads from the first scan to a confirmed receipt', async context => {
  const page = await openIndexPage(context);
  const phone = page.getByTitle('Phone', { exact: true }).contentFrame();

  await tap(page, 'Scan Ready to load');
  await openForm(phone, 'Start transport');
  await tap(phone, 'Start transport');

  await openForm(phone, 'Declare delivery');
  await tap(phone, 'Declare full delivery');

  await tap(phone, 'Scan next');
  await tap(phone, /^Active account/);
  await tap(phone, new RegExp(COMPANIES.recipient.name), 'radio');
  await phone.getByLabel(`Active account: ${COMPANIES.recipient.name}`).waitFor();

  await tap(page, 'Scan Ready to load');
  await openForm(phone, 'Confirm receipt');
  await tap(phone, 'Confirm receipt');

  await waitForHeading(phone, 'Received');
  const sampleCode = page
    .getByRole('listitem')
    .filter({ has: page.getByLabel('Scan Ready to load') });
  await sampleCode.getByText('Completed').waitFor();
});
