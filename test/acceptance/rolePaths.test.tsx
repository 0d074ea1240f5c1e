import { screen } from '@testing-library/react-native';
import { COMPANIES, PARTIES } from '../../dev/platform/samples/companies';
import { deliverAsHaulier, getSentCount, openNote, startAs } from '../support/noteScenarios';
import { advanceTime } from '../support/renderApp';
import { getButton, getHeading, getOfferedActions, getToast } from '../support/screenQueries';
import { fillField, tap, tapInOverlay } from '../support/userActions';

const { issuer, haulier, recipient } = COMPANIES;
const NOT_A_PARTY = 'This account is not a party to this note — switch account?';

/** `openLabel` is the card's button. The form's own button has the same label, except Transfer's. */
async function declareTransport(openLabel, plate, submitLabel = openLabel) {
  await tap(openLabel);
  await fillField('Vehicle plate', plate);
  await tap(submitLabel);
}

async function declareFullDelivery() {
  await tap('Declare delivery');
  await tap('Declare full delivery');
}

describe('a haulier whom the note does not name', () => {
  test('sees the not-a-party message, and no document call is spent', async () => {
    const { simulator } = await openNote({ logins: ['haulier'] });

    expect(getHeading(NOT_A_PARTY)).toBeOnTheScreen();
    expect(simulator.getRequests('documents')).toEqual([]);
  });

  test('is warned that the status is unknown before taking the goods', async () => {
    const phone = await openNote({ logins: ['haulier'] });

    await tap('Take these goods');

    expect(screen.getByText('The status of this note is unknown')).toBeOnTheScreen();
    expect(getSentCount(phone)).toBe(0);
  });

  test('takes the goods, gets a card without content, and delivers', async () => {
    const { note, simulator } = await openNote({ logins: ['haulier'] });

    await declareTransport('Take these goods', 'XNE7710', 'Start transport');
    expect(getToast()).toHaveTextContent(/Declared to AADE: Transport started/);
    expect(getHeading('In transit')).toBeOnTheScreen();
    expect(screen.getByText(/only to the issuer and the recipient/)).toBeOnTheScreen();

    await declareFullDelivery();
    expect(getHeading('Delivered')).toBeOnTheScreen();
    expect(note.events.map(({ actorVat }) => actorVat)).toEqual([haulier.vat, haulier.vat]);
    expect(simulator.getRequests('documents')).toEqual([]);
  });

  test('is told when AADE recorded a return leg', async () => {
    await openNote({
      logins: ['haulier'],
      prepare: ({ simulator }, note) => simulator.rejectNote(note, recipient),
    });

    await declareTransport('Take these goods', 'XNE7710', 'Start transport');

    expect(getToast()).toHaveTextContent(/Declared to AADE: Return started/);
  });

  test("gets AADE's refusal for a cancelled note", async () => {
    await openNote({
      logins: ['haulier'],
      prepare: ({ simulator }, note) => simulator.cancelNote(note),
    });

    await declareTransport('Take these goods', 'XNE7710', 'Start transport');

    expect(screen.getByText(/The issuer cancelled this note/)).toBeOnTheScreen();
  });

  test('can switch to an account that is a party', async () => {
    await openNote({ logins: ['haulier', 'recipient'] });

    await tap(/^Marina Market/);
    expect(screen.getByText('As recipient')).toBeOnTheScreen();

    await tap('Back');
    expect(getButton('Active account: Marina Market')).toBeOnTheScreen();
  });

  test("can show the goods from the note's provider", async () => {
    await openNote({
      logins: ['haulier'],
      noteOptions: { provider: 'xml' },
      prepare: startAs('haulier'),
    });

    await tap(/^Show goods from/);

    expect(screen.getByText('Olive oil, 5 L tin')).toBeOnTheScreen();
    expect(screen.getByText(/not from AADE/)).toBeOnTheScreen();
  });
});

test('a 403 on a read with a valid key means that the account is not a party', async () => {
  await openNote({
    prepare: ({ simulator }) =>
      simulator.addFault({ kind: 'httpError', status: 403 }, { call: 'status' }),
  });

  expect(getHeading(NOT_A_PARTY)).toBeOnTheScreen();
});

test('an issuer with its own van goes from Start to Delivery without choosing a role', async () => {
  const { note } = await openNote();

  await declareTransport('Start transport', 'HKP4821');
  await declareFullDelivery();

  expect(note.status).toBe('DeliveredByCarrier');
  expect(screen.getByText('Waiting for the recipient to confirm')).toBeOnTheScreen();
});

test('a recipient collects the goods as carrier and completes the note', async () => {
  const { note } = await openNote({ logins: ['recipient'] });

  await tap('As recipient');
  await tapInOverlay(/We are collecting the goods/, 'radio');
  await declareTransport('Start transport', 'HKP4821');
  await declareFullDelivery();

  expect(note.status).toBe('Completed');
  expect(screen.getByText('Nothing more to declare')).toBeOnTheScreen();
});

describe('a handover between carriers', () => {
  test('is recorded as a transfer, after which the new carrier delivers', async () => {
    await openNote({ logins: ['haulier'], prepare: startAs('issuer') });

    await declareTransport('Take these goods', 'XNE7710', 'Start transport');

    expect(getToast()).toHaveTextContent(/Declared to AADE: Goods transferred/);
    expect(getOfferedActions()).toEqual(['Declare delivery', 'Transfer']);
  });

  test('leaves the earlier carrier unable to deliver', async () => {
    await openNote({
      logins: ['haulier'],
      prepare: ({ simulator }, note) => {
        simulator.registerTransfer(note, haulier);
        simulator.registerTransfer(note, PARTIES.ferryLine);
      },
    });

    expect(getOfferedActions()).toEqual(['Transfer']);
  });
});

describe('a non-obligated recipient', () => {
  const noteOptions = { isRecipientNonObligated: true };

  test('is not offered a receipt', async () => {
    await openNote({ logins: ['recipient'], noteOptions, prepare: startAs('haulier') });

    expect(getOfferedActions()).toEqual(['Reject the whole delivery']);
  });

  test("lets the carrier's delivery complete the note", async () => {
    await openNote({ noteOptions, prepare: startAs('issuer') });

    await declareFullDelivery();

    expect(getHeading('Completed')).toBeOnTheScreen();
  });
});

test('a cancelled note says "Do not load" and offers no action', async () => {
  await openNote({ prepare: ({ simulator }, note) => simulator.cancelNote(note) });

  expect(screen.getByText('Cancelled. Do not load')).toBeOnTheScreen();
  expect(getOfferedActions()).toEqual([]);
});

describe('the return leg', () => {
  const failDelivery = deliverAsHaulier({ outcome: 'NONE' });

  test('is started by the carrier on the vehicle that holds the goods', async () => {
    const { note } = await openNote({ logins: ['haulier'], prepare: failDelivery });

    await tap('Start return');
    await tap('Start return');

    expect(getHeading('Returning')).toBeOnTheScreen();
    expect(note.events.at(-1)).toMatchObject({
      type: 'RegisterTransferReturn',
      transport: { vehicleNumber: 'HKP4821' },
    });
  });

  test('is confirmed by the issuer, whose reason stays on the phone', async () => {
    const { simulator } = await openNote({
      prepare: (phone, note) => {
        failDelivery(phone, note);
        phone.simulator.registerTransfer(note, haulier);
      },
    });

    await tap('Confirm return');
    await fillField('Reason', 'Shop was closed');
    await tap('Confirm return');

    expect(getHeading('Returned')).toBeOnTheScreen();
    expect(screen.getByText('“Shop was closed” (kept on this phone)')).toBeOnTheScreen();
    expect(simulator.getRequests('declaration')[0].body).not.toContain('Shop was closed');
  });
});

describe('under the document rate limit', () => {
  const prepare = ({ simulator }) => simulator.exhaustDocumentLimit(issuer);

  test('the note can be declared without its goods', async () => {
    const { note } = await openNote({ prepare });
    expect(screen.getByText(/You can declare without them/)).toBeOnTheScreen();

    await declareTransport('Start transport', 'HKP4821');

    expect(note.status).toBe('InTransit');
  });

  test('the goods load with one request when the limit ends', async () => {
    const { simulator } = await openNote({ prepare });
    simulator.clearRequests();

    await advanceTime(310_000);

    expect(screen.getByText('Olive oil, 5 L tin')).toBeOnTheScreen();
    expect(simulator.getRequests('documents')).toHaveLength(1);
  });
});
