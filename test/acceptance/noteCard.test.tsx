import { screen } from '@testing-library/react-native';
import { COMPANIES } from '../../dev/platform/samples/companies';
import { createPallets } from '../../dev/platform/samples/goods';
import { TRANSPORT_TYPE } from '../../dev/platform/simulator/model';
import { deliverAsHaulier, openNote, startAs } from '../support/noteScenarios';
import { advanceTime } from '../support/renderApp';
import { getHeading, getOfferedActions } from '../support/screenQueries';
import { pullToRefresh, setAppState } from '../support/systemEvents';
import { tap, tapInOverlay } from '../support/userActions';

const { issuer, haulier, recipient } = COMPANIES;

test('the card shows the MARK, the date, the parties, the places and the goods', async () => {
  const { note } = await openNote();

  for (const text of [note.mark, '11 Jan 2027', issuer.name, issuer.vat, recipient.name]) {
    expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  }
  for (const text of [recipient.vat, 'Heraklion', 'Chania', 'Olive oil, 5 L tin', '12.5 kg']) {
    expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  }
});

test('the status appears before the goods, and no action before the role is known', async () => {
  await openNote({
    prepare: ({ simulator }) => simulator.addFault({ kind: 'stall' }, { call: 'documents' }),
  });

  expect(getHeading('Issued')).toBeOnTheScreen();
  expect(getOfferedActions()).toEqual([]);
});

test('check 4: a carrier is offered only Start and Transfer on an issued note', async () => {
  await openNote({ logins: ['haulier'], noteOptions: { namedCarrier: haulier } });

  expect(screen.getByText('As carrier')).toBeOnTheScreen();
  expect(getOfferedActions()).toEqual(['Start transport', 'Transfer (disabled)']);
});

test('a recipient of an issued note is told who acts next, and can only reject', async () => {
  await openNote({ logins: ['recipient'] });

  expect(screen.getByText('Waiting for the carrier to start')).toBeOnTheScreen();
  expect(getOfferedActions()).toEqual(['Reject the whole delivery']);
});

test("the platform's list of allowed actions wins over the app's table", async () => {
  await openNote({
    prepare: ({ platform }, note) => platform.setAllowedActions(note, ['return']),
  });

  expect(getOfferedActions()).toEqual(['Confirm return']);
});

test('an empty list of allowed actions offers nothing', async () => {
  await openNote({ prepare: ({ platform }, note) => platform.setAllowedActions(note, []) });

  expect(getOfferedActions()).toEqual([]);
});

test("an unknown status shows AADE's text and event, and offers no action", async () => {
  await openNote({ prepare: ({ simulator }, note) => simulator.recordUnlistedEvent(note, issuer) });

  expect(screen.getByText(/AADE reports: UNDER_INSPECTION/)).toBeOnTheScreen();
  expect(screen.getByText('RoadsideInspection')).toBeOnTheScreen();
  expect(getOfferedActions()).toEqual([]);
});

test('the history lists the newest event first', async () => {
  await openNote({ prepare: deliverAsHaulier() });

  const [first, second] = screen.getAllByText(/^(Transport started|Full delivery)$/);

  expect(first).toHaveTextContent('Full delivery');
  expect(second).toHaveTextContent('Transport started');
});

test('check 12: a start movement shows its vehicle, type, carrier and packages', async () => {
  await openNote({
    logins: ['issuer', 'haulier'],
    prepare: startAs('haulier', {
      vehicleNumber: 'XNE7710',
      transportType: TRANSPORT_TYPE.publicTruck,
      packages: createPallets(3),
    }),
  });

  await tap(/^Transport started/);

  for (const text of ['XNE7710', 'Public-use truck', 'Pallets', '3']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText(`Carrier VAT ${haulier.vat}`)).toBeOnTheScreen();
  expect(screen.getAllByText(haulier.name)).not.toHaveLength(0);
});

test('pull to refresh reads the status again, but not the goods', async () => {
  const { simulator, note } = await openNote();
  simulator.registerTransfer(note, haulier);
  simulator.clearRequests();

  await pullToRefresh();

  expect(getHeading('In transit')).toBeOnTheScreen();
  expect(simulator.getRequests().map(({ call }) => call)).toEqual(['status']);
});

test('the card reads its status again on return to the foreground', async () => {
  const { simulator, note } = await openNote();
  await setAppState('background');
  simulator.cancelNote(note);

  await setAppState('active');

  expect(getHeading('Cancelled')).toBeOnTheScreen();
});

test('the goods of a new document load on a later refresh', async () => {
  await openNote({ noteOptions: { documentDelayMs: 60_000 } });
  expect(screen.getByText(/a new note takes a few minutes to appear/)).toBeOnTheScreen();

  await advanceTime(60_000);
  await tap('Refresh');

  expect(screen.getByText('Olive oil, 5 L tin')).toBeOnTheScreen();
});

test('goods that were lost to a dropped connection load without a tap', async () => {
  await openNote({
    prepare: ({ simulator }) =>
      simulator.addFault({ kind: 'offline' }, { call: 'documents', count: 1 }),
  });
  expect(screen.getByText(/They load when AADE can be reached/)).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByText('Olive oil, 5 L tin')).toBeOnTheScreen();
});

describe('the role selector', () => {
  function getRoleChoices() {
    return screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel.split(',')[0]);
  }

  test('offers all three roles when the note proves none', async () => {
    await openNote({ logins: ['haulier'], noteOptions: { namedCarrier: haulier } });

    await tap('As carrier');

    expect(getRoleChoices()).toEqual(['Issuer', 'Carrier', 'Recipient']);
  });

  test('is preset to the role that has the next step', async () => {
    await openNote({ prepare: startAs('issuer') });

    expect(screen.getByText('As carrier')).toBeOnTheScreen();
    expect(getOfferedActions()).toEqual(['Declare delivery', 'Transfer']);
  });

  test('changes the offered actions', async () => {
    await openNote({ prepare: startAs('issuer') });

    await tap('As carrier');
    await tapInOverlay(/^Issuer/, 'radio');

    expect(getOfferedActions()).toEqual(['Transfer']);
  });

  test('keeps a picked role for the note until the app closes', async () => {
    const phone = await openNote({ prepare: startAs('issuer') });
    await tap('As carrier');
    await tapInOverlay(/^Issuer/, 'radio');
    await tap('Back');
    await advanceTime(10 * 60_000);

    await tap(/Marina Market.*In transit/);
    expect(screen.getByText('As issuer')).toBeOnTheScreen();

    await phone.restartApp();
    await tap(/Marina Market.*In transit/);
    expect(screen.getByText('As carrier')).toBeOnTheScreen();
  });
});
