import { fireEvent, screen } from '@testing-library/react-native';
import { COMPANIES } from '../../dev/platform/samples/companies';
import { createPallets } from '../../dev/platform/samples/goods';
import {
  deliverAsHaulier,
  getSentCount,
  openNote,
  openStartForm,
  startAs,
} from '../support/noteScenarios';
import { advanceTime } from '../support/renderApp';
import { getButton, getHeading, getToast } from '../support/screenQueries';
import { fillField, scanCode, tap, tapInOverlay } from '../support/userActions';

const { issuer, haulier } = COMPANIES;

async function openRejectForm() {
  const phone = await openNote({ logins: ['recipient'], prepare: deliverAsHaulier() });
  await tap('Reject the whole delivery');
  return phone;
}

test('check 5: a start with an empty plate shows a validation error and sends nothing', async () => {
  const phone = await openNote();
  await tap('Start transport');

  await tap('Start transport');

  expect(screen.getByText('Enter the vehicle plate.')).toBeOnTheScreen();
  expect(getSentCount(phone)).toBe(0);
});

test("a start records the form's vehicle, trailer, carrier and packages", async () => {
  const { note } = await openStartForm({ noteOptions: { packages: createPallets(2) } });
  await tap('Add trailer');
  await fillField('Trailer plate', 'P 31842');
  await tap('Increase Pallets');

  await tap('Start transport');

  expect(note.events).toHaveLength(1);
  expect(note.events[0].transport).toMatchObject({
    vehicleNumber: 'HKP4821',
    trailerNumber: 'P31842',
    carrierVat: issuer.vat,
    packages: createPallets(3),
  });
});

test('a success shows a toast and the refreshed card, and "Scan next" leads to the camera', async () => {
  const phone = await openStartForm();

  await tap('Start transport');
  expect(getToast()).toHaveTextContent(/Declared to AADE: Transport started/);
  expect(getHeading('In transit')).toBeOnTheScreen();
  expect(getButton(/^Transport started, HKP4821/)).toBeOnTheScreen();

  await tap('Scan next');
  expect(phone.services.camera.isActive).toBe(true);
});

test('the form names the company that is declaring', async () => {
  await openStartForm();

  expect(screen.getByText(`Declaring as ${issuer.name} · ${issuer.vat}`)).toBeOnTheScreen();
});

test("another company's VAT as carrier is explained", async () => {
  await openStartForm();

  await fillField('Carrier VAT', haulier.vat);

  expect(screen.getByText(/AADE treats Kritiki Gi Foods as the carrier until/)).toBeOnTheScreen();
});

test('a transfer records the new vehicle', async () => {
  const { note } = await openNote({ prepare: startAs('issuer') });
  await tap('Transfer');
  await fillField('Vehicle plate', 'HKT3056');

  await tap('Declare transfer');

  expect(note.events[1].transport.vehicleNumber).toBe('HKT3056');
  expect(getButton(/^Goods transferred, HKT3056/)).toBeOnTheScreen();
});

test('leaving a changed form asks first, and sends nothing', async () => {
  const phone = await openStartForm();

  await tap('Back');
  await tapInOverlay('Discard');

  expect(getHeading('Issued')).toBeOnTheScreen();
  expect(getSentCount(phone)).toBe(0);
});

test('a form that is being sent does not offer to discard what will be declared', async () => {
  const { simulator } = await openStartForm();
  simulator.settings.latencyMs = 3000;
  await tap('Start transport');

  await tap('Back');
  expect(screen.queryByText('Discard your changes?')).toBeNull();

  await advanceTime(9000);
  expect(getHeading('In transit')).toBeOnTheScreen();
});

describe('the scan and two taps', () => {
  test('start a note once the vehicle is known', async () => {
    const phone = await openStartForm();
    await tap('Start transport');
    await tap('Scan next');
    await advanceTime(2000);
    const nextNote = phone.simulator.addNote();

    await scanCode(phone, nextNote.printedUrl);
    await tap('Start transport');
    await tap('Start transport');

    expect(nextNote.events[0].transport.vehicleNumber).toBe('HKP4821');
  });

  test('deliver a note', async () => {
    const { note } = await openNote({ logins: ['haulier'], prepare: startAs('haulier') });

    await tap('Declare delivery');
    await tap('Declare full delivery');

    expect(note.status).toBe('DeliveredByCarrier');
  });

  test('confirm a receipt', async () => {
    const { note } = await openNote({ logins: ['recipient'], prepare: deliverAsHaulier() });

    await tap('Confirm receipt');
    await tap('Confirm receipt');

    expect(note.status).toBe('Completed');
    expect(getHeading('Received')).toBeOnTheScreen();
  });

  test("are not a double tap on the card's button", async () => {
    const phone = await openNote({ logins: ['recipient'], prepare: deliverAsHaulier() });

    fireEvent.press(getButton('Confirm receipt'));
    await advanceTime(150);
    fireEvent.press(getButton('Confirm receipt'));
    await advanceTime(1000);

    expect(getSentCount(phone)).toBe(0);
  });
});

describe('a rejection', () => {
  test('check 7: sets the status to rejected and shows its reason in the history', async () => {
    const { note } = await openRejectForm();
    await fillField('Reason', 'Damaged pallets');

    await tap('Reject the whole delivery');
    await tapInOverlay('Reject');

    expect(getHeading('Rejected')).toBeOnTheScreen();
    expect(getButton(/^Delivery rejected, “Damaged pallets”/)).toBeOnTheScreen();
    expect(note.events.at(-1)).toMatchObject({ type: 'Rejection', reason: 'Damaged pallets' });
  });

  test.each([
    ['', 'Choose or type a reason.'],
    ['x'.repeat(151), 'The reason is too long. Shorten it.'],
  ])('needs a reason of 1 to 150 characters (case %#)', async (reason, message) => {
    await openRejectForm();
    await fillField('Reason', reason);

    await tap('Reject the whole delivery');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('is not sent when its confirmation is cancelled', async () => {
    const phone = await openRejectForm();
    await tap('Damaged goods', 'radio');

    await tap('Reject the whole delivery');
    await tapInOverlay('Cancel');

    expect(getSentCount(phone)).toBe(0);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Damaged goods');
  });
});

describe('a refusal', () => {
  const INACTIVE_VAT = { kind: 'businessError', code: 102, message: 'Vat number is not active' };

  async function submitRefusedStart(fault) {
    const phone = await openStartForm();
    phone.simulator.addFault(fault, { call: 'declaration', count: 1 });
    await tap('Start transport');
    return phone;
  }

  test("shows AADE's text and code with an explanation, and keeps the input", async () => {
    await submitRefusedStart(INACTIVE_VAT);

    expect(getToast()).toHaveTextContent(/Vat number is not active/);
    expect(screen.getByText(/AADE lists this VAT number as inactive/)).toBeOnTheScreen();
    expect(screen.getByText('AADE 102: Vat number is not active')).toBeOnTheScreen();
    expect(screen.getByLabelText('Vehicle plate')).toHaveDisplayValue('HKP4821');
  });

  test.each([
    ['a business error', INACTIVE_VAT],
    ['HTTP 403', { kind: 'httpError', status: 403 }],
    ['HTTP 429', { kind: 'httpError', status: 429, retryAfterSeconds: 0 }],
    ['HTTP 503', { kind: 'httpError', status: 503 }],
  ])('by %s can be retried without the 60 s wait', async (_cause, fault) => {
    const { note } = await submitRefusedStart(fault);
    expect(note.events).toHaveLength(0);
    await advanceTime(2000);

    await tap('Start transport');

    expect(note.events).toHaveLength(1);
  });

  test('leaves the note unmarked in the recent list', async () => {
    await submitRefusedStart(INACTIVE_VAT);

    await tap('Back');
    await tapInOverlay('Discard');
    await tap('Back');

    expect(getButton(/Marina Market.*Issued/)).toBeOnTheScreen();
  });
});
