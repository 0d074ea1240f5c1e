import { screen } from '@testing-library/react-native';
import { createPallets } from '../../dev/platform/samples/goods';
import { PACKAGING } from '../../dev/platform/simulator/model';
import { getSentCount, openNote, startAs } from '../support/noteScenarios';
import { getButton, getHeading } from '../support/screenQueries';
import { fillField, tap, tapInOverlay } from '../support/userActions';

const FIRST_LINE = 'Olive oil, 5 L tin';

/** The note lists 5 tins and 12.5 kg of cheese. Only the issuer's login gets those lines. */
async function openDeliveryForm(outcome, { login = 'issuer', packages = createPallets(2) } = {}) {
  const phone = await openNote({ logins: [login], prepare: startAs(login, { packages }) });
  await tap('Declare delivery');
  await tap(outcome, 'radio');
  return phone;
}

function getDelivery({ note }) {
  return note.events.at(-1).delivery;
}

describe('a partial delivery', () => {
  test('check 6: with line 1 at 3 of 5 is in the history, and its detail shows 3/5', async () => {
    const phone = await openDeliveryForm('Partial');
    await fillField(FIRST_LINE, '3');

    await tap('Declare partial delivery');
    expect(getDelivery(phone).outcome).toBe('PARTIAL');
    expect(getHeading('Partially delivered')).toBeOnTheScreen();

    await tap(/^Partial delivery/);
    expect(screen.getByText('3/5 pcs')).toBeOnTheScreen();
    expect(screen.getByText('Kept on this phone')).toBeOnTheScreen();
  });

  test('keeps its line quantities after a lost response and a restart', async () => {
    const phone = await openDeliveryForm('Partial');
    phone.simulator.addFault({ kind: 'lostResponse' }, { call: 'declaration' });
    await fillField(FIRST_LINE, '3');
    await tap('Declare partial delivery');

    await phone.restartApp();
    await tap(/Marina Market/);
    await tap(/^Partial delivery/);

    expect(screen.getByText('3/5 pcs')).toBeOnTheScreen();
  });

  test('shows short packages against the declared count', async () => {
    await openDeliveryForm('Partial');
    await tap(`Decrease ${FIRST_LINE}`);
    await tap('Decrease Pallets');
    await tap('Declare partial delivery');

    await tap(/^Partial delivery/);

    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });

  test('with nothing short is sent as full, and the button says so', async () => {
    const phone = await openDeliveryForm('Partial');

    await tap('Declare full delivery');

    expect(getDelivery(phone).outcome).toBe('FULL');
  });

  test('with short packages but complete lines is a validation error', async () => {
    const phone = await openDeliveryForm('Partial');
    await tap('Decrease Pallets');

    await tap('Declare partial delivery');

    expect(screen.getByText(/^Packages are short, but every line is complete/)).toBeOnTheScreen();
    expect(getSentCount(phone)).toBe(0);
  });

  test('drops the error about complete lines once a line is lowered', async () => {
    await openDeliveryForm('Partial');
    await tap('Decrease Pallets');
    await tap('Declare partial delivery');

    await tap(`Decrease ${FIRST_LINE}`);

    expect(screen.queryByText(/^Packages are short, but every line is complete/)).toBeNull();
  });

  test.each([
    ['6', 'This is more than the note lists.'],
    ['-1', 'Enter a number from 0 up, such as 3 or 2.5.'],
    ['', 'Enter a number from 0 up, such as 3 or 2.5.'],
  ])('refuses "%s" for a line of 5', async (quantity, message) => {
    const phone = await openDeliveryForm('Partial');
    await fillField(FIRST_LINE, quantity);

    await tap('Declare partial delivery');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getSentCount(phone)).toBe(0);
  });

  test('needs at least one package', async () => {
    const phone = await openDeliveryForm('Partial', { packages: [] });
    await fillField(FIRST_LINE, '3');

    await tap('Declare partial delivery');
    expect(screen.getByText(/needs at least one delivered package/)).toBeOnTheScreen();

    await tap('Add packages');
    await tapInOverlay('Boxes');
    await tap('Declare partial delivery');
    expect(getDelivery(phone).packages).toMatchObject([{ type: PACKAGING.box, quantity: 1 }]);
  });

  test('leaves out a package count of 0', async () => {
    const packages = [...createPallets(2), { type: PACKAGING.box, quantity: 4 }];
    const phone = await openDeliveryForm('Partial', { packages });
    await fillField(FIRST_LINE, '0');
    await fillField('Boxes', '0');

    await tap('Declare partial delivery');

    expect(getDelivery(phone).packages).toMatchObject(createPallets(2));
  });

  test('without known lines is partial as the user chose', async () => {
    const phone = await openDeliveryForm('Partial', { login: 'haulier' });

    await tap('Declare partial delivery');

    expect(getDelivery(phone)).toMatchObject({ outcome: 'PARTIAL', packages: createPallets(2) });
  });
});

describe('a failed delivery', () => {
  test('needs a reason', async () => {
    const phone = await openDeliveryForm('Failed');

    await tap('Declare failed delivery');

    expect(screen.getByText('Choose or type a reason.')).toBeOnTheScreen();
    expect(getSentCount(phone)).toBe(0);
  });

  test('shows its reason in the history, labelled as kept on the phone', async () => {
    const phone = await openDeliveryForm('Failed');
    await tap('Premises closed', 'radio');

    await tap('Declare failed delivery');

    expect(getDelivery(phone).outcome).toBe('NONE');
    expect(getButton(/“Premises closed” \(kept on this phone\)/)).toBeOnTheScreen();
  });
});

test('a full delivery can record that the recipient was not present', async () => {
  const phone = await openDeliveryForm('Full');
  await tap('Recipient not present', 'switch');

  await tap('Declare full delivery');

  expect(getDelivery(phone)).toMatchObject({ outcome: 'FULL', isWithoutRecipient: true });
});

describe('the caption of an amount', () => {
  test('shows a package count above the declared one', async () => {
    await openDeliveryForm('Partial');

    await fillField('Pallets', '5');

    expect(screen.getByText('5 of 2')).toBeOnTheScreen();
  });

  test('does not call a line complete while its quantity is invalid', async () => {
    await openDeliveryForm('Partial');

    await fillField(FIRST_LINE, '7');

    expect(screen.getByText('The note lists 5 pcs')).toBeOnTheScreen();
  });
});
