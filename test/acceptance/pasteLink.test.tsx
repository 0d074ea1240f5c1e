import { screen } from '@testing-library/react-native';
import { pasteText } from '../support/pasteActions';
import { createPhone } from '../support/renderApp';
import { fillField, scanCode, tap } from '../support/userActions';

async function launchWithNote(login = 'issuer') {
  const phone = await createPhone([login]);
  const note = phone.simulator.addNote();
  await phone.launchApp();
  return { phone, note };
}

describe('a link', () => {
  test('opens its note from inside a message', async () => {
    const { phone, note } = await launchWithNote();

    await pasteText(phone, `Καλημέρα! Το δελτίο σας: <${note.qrUrl}>. Ευχαριστούμε.`);

    expect(screen.getByText(note.mark)).toBeOnTheScreen();
  });

  test('opens its note when it is typed', async () => {
    const { note } = await launchWithNote();
    await tap('Paste link');

    await fillField('Link or MARK', note.qrUrl);
    await tap('Open note');

    expect(screen.getByText(note.mark)).toBeOnTheScreen();
  });

  test('of a group opens the batch', async () => {
    const { phone, note } = await launchWithNote();

    await pasteText(phone, phone.simulator.addGroup([note]).qrUrl);

    expect(screen.getByText('Group of 1 note')).toBeOnTheScreen();
  });

  test('that AADE does not know is refused, and stays in the field', async () => {
    const { phone } = await launchWithNote();

    await pasteText(phone, 'https://menu.example/taverna');

    expect(screen.getByText('Not a delivery note link')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('https://menu.example/taverna')).toBeOnTheScreen();
    expect(phone.simulator.getRequests('provider')).toEqual([]);
  });
});

test.each([
  ['an empty clipboard', '', 'The clipboard holds no text.'],
  ['a text without a link', 'See you at noon', 'Not a delivery note link'],
  [
    'a link from the other environment',
    'https://mydataapidev.aade.gr/TimologioQR/QRInfo?q=YWJj',
    /from AADE’s other environment/,
  ],
  [
    'a text over 4 KB',
    `https://mydatapi.aade.gr/myDATA/TimologioQR/QRInfo?q=YWJj ${'x'.repeat(4096)}`,
    /longer than 4 KB/,
  ],
  [
    'a text with two links',
    'https://vs.gr/iv/invoice/1 https://vs.gr/iv/invoice/2',
    /several links/,
  ],
])('%s is refused without a request', async (_case, text, message) => {
  const { phone } = await launchWithNote();

  await pasteText(phone, text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(phone.simulator.getRequests()).toEqual([]);
});

describe('a MARK', () => {
  async function openAsRecipient(issuerVat) {
    const { phone, note } = await launchWithNote('recipient');
    phone.simulator.settings.documentsIncludeQrUrl = false;
    phone.simulator.registerTransfer(note, phone.companies.issuer);
    await pasteText(phone, note.mark);
    await fillField('Issuer’s VAT', issuerVat);
    await tap('Open note');
    return { phone, note };
  }

  test('opens the issuer’s own note without a VAT number', async () => {
    const { phone, note } = await launchWithNote();

    await pasteText(phone, note.mark);

    expect(screen.getByRole('heading', { name: 'Issued' })).toBeOnTheScreen();
  });

  test('asks another company for the issuer’s VAT number', async () => {
    const { phone, note } = await openAsRecipient('EL 998-123-451');

    expect(screen.getByRole('heading', { name: 'In transit' })).toBeOnTheScreen();
    expect(phone.simulator.getRequests('status').at(-1).query).toEqual({
      mark: note.mark,
      issuerVatNumber: '998123451',
    });
  });

  test('is not sent with a VAT number of 8 digits', async () => {
    const { phone } = await openAsRecipient('99812345');

    expect(screen.getByText('A VAT number has exactly 9 digits.')).toBeOnTheScreen();
    expect(phone.simulator.getRequests('status')).toHaveLength(1);
  });

  test('opens after a wrong VAT number is corrected', async () => {
    await openAsRecipient('997654320');
    expect(screen.getByText(/AADE has no such document/)).toBeOnTheScreen();

    await fillField('Issuer’s VAT', '998123451');
    await tap('Open note');

    expect(screen.getByRole('heading', { name: 'In transit' })).toBeOnTheScreen();
  });

  test('says that there is no connection, and asks for no VAT number', async () => {
    const { phone, note } = await launchWithNote();
    phone.simulator.addFault({ kind: 'offline' });

    await pasteText(phone, note.mark);

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Issuer’s VAT')).not.toBeOnTheScreen();
  });

  test('offers only a rejection, which is sent by MARK', async () => {
    const { phone, note } = await openAsRecipient('998123451');
    expect(screen.queryByRole('button', { name: 'Confirm receipt' })).not.toBeOnTheScreen();

    await tap('Reject the whole delivery');
    await fillField('Reason', 'Not ordered');
    await tap('Reject the whole delivery');
    await tap('Reject');

    expect(note.status).toBe('Rejected');
    expect(phone.simulator.getRequests('declaration')[0].body).toContain(
      `<invoiceMark>${note.mark}</invoiceMark>`,
    );
  });

  test('asks for a scan, which brings the other actions', async () => {
    const { phone, note } = await openAsRecipient('998123451');

    await tap('Scan the QR code');
    await scanCode(phone, note.printedUrl);

    expect(screen.getByRole('button', { name: 'Confirm receipt' })).toBeEnabled();
  });
});
