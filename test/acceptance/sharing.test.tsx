import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, createPhone } from '../support/renderApp';
import { scanCode, tap } from '../support/userActions';

async function openRejectedNote() {
  const phone = await createPhone(['issuer']);
  const note = phone.simulator.addNote({ provider: 'xml' });
  phone.simulator.registerTransfer(note, phone.companies.haulier, { vehicleNumber: 'XNE7710' });
  phone.simulator.rejectNote(note, phone.companies.recipient, { reason: 'Damaged pallets' });
  await phone.launchApp();
  await scanCode(phone, note.printedUrl);
  return { phone, note };
}

describe('Share', () => {
  test('sends the status, the parties and the history with its event MARKs', async () => {
    const { phone, note } = await openRejectedNote();
    const [start, rejection] = note.events;

    await tap('Share');

    expect(phone.services.system.sharedTexts[0].split('\n')).toEqual([
      expect.stringMatching(/^Delivery note ΔΑ.1042$/),
      `MARK: ${note.mark}`,
      expect.stringContaining('Status: Rejected'),
      'Issued on: 11 Jan 2027',
      'Issuer: Kritiki Gi Foods · VAT 998123451',
      'Recipient: Marina Market · VAT 996543216',
      '',
      'History:',
      expect.stringMatching(`Delivery rejected.*Damaged pallets.*Event MARK ${rejection.mark}$`),
      expect.stringMatching(`Transport started.*XNE7710.*Event MARK ${start.mark}$`),
    ]);
  });

  test('leaves out every link, since its holder could declare transport', async () => {
    const { phone } = await openRejectedNote();

    await tap('Share');

    expect(phone.services.system.sharedTexts).toEqual([
      expect.not.stringMatching(/http|aade\.gr|impact\.gr|q=/),
    ]);
  });
});

test.each([
  ['the MARK', /^MARK \d+$/, note => note.mark, 'MARK copied'],
  ['the issuer’s VAT', /^Issuer, /, note => note.issuer.vat, 'VAT copied'],
  ['the recipient’s VAT', /^Recipient, /, note => note.recipient.vat, 'VAT copied'],
])('a long press copies %s', async (_name, label, getValue, toast) => {
  const { phone, note } = await openRejectedNote();

  fireEvent(screen.getByLabelText(label), 'longPress');
  await advanceTime();

  expect(phone.services.clipboard.text).toBe(getValue(note));
  expect(screen.getByText(toast)).toBeOnTheScreen();
});

test("VoiceOver's double tap copies the MARK", async () => {
  const { phone, note } = await openRejectedNote();

  fireEvent(screen.getByLabelText(/^MARK \d+$/), 'accessibilityTap');
  await advanceTime();

  expect(phone.services.clipboard.text).toBe(note.mark);
});
