import { fireEvent, screen } from '@testing-library/react-native';
import { COMPANIES } from '../../dev/platform/samples/companies';
import { createPallets } from '../../dev/platform/samples/goods';
import { TRANSPORT_TYPE, UNIT } from '../../dev/platform/simulator/model';
import { getSentCount, openNote, openStartForm, startAs } from '../support/noteScenarios';
import { advanceTime, createPhone } from '../support/renderApp';
import { getHeading, getToast } from '../support/screenQueries';
import { fillField, tap, tapInOverlay } from '../support/userActions';

const { issuer } = COMPANIES;

async function submitStart({ note }) {
  await tap('Start transport');
  return note.events[0]?.transport;
}

describe('a VAT number', () => {
  test.each(['EL 998-123-451', 'el998123451', 'ΕΛ998123451', 'GR998123451'])(
    'typed as %s is sent as 998123451',
    async text => {
      const phone = await openStartForm();
      await fillField('Carrier VAT', text);

      expect(await submitStart(phone)).toMatchObject({ carrierVat: '998123451' });
    },
  );

  test.each([
    ['99812345', 'A VAT number has exactly 9 digits.'],
    ['9981234510', 'A VAT number has exactly 9 digits.'],
    ['000000000', '000000000 is not a company’s VAT number.'],
  ])('typed as %s is refused', async (text, message) => {
    const phone = await openStartForm();
    await fillField('Carrier VAT', text);

    expect(await submitStart(phone)).toBeUndefined();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('with a wrong check digit gets a warning that does not block', async () => {
    const phone = await openStartForm();

    await fillField('Carrier VAT', '123456789');

    expect(screen.getByText(/^The last digit does not match/)).toBeOnTheScreen();
    expect(await submitStart(phone)).toMatchObject({ carrierVat: '123456789' });
  });
});

describe('a plate', () => {
  test.each(['ηκρ-4821', 'hkp 4821', 'ΗΚΡ 4821'])('typed as %s becomes HKP4821', async text => {
    await openStartForm();

    await fillField('Vehicle plate', text);

    expect(screen.getByLabelText('Vehicle plate')).toHaveDisplayValue('HKP4821');
  });

  test('is left alone while typing, and normalised on submit', async () => {
    const phone = await openStartForm();

    fireEvent.changeText(screen.getByLabelText('Vehicle plate'), 'ηκτ 3056');
    await advanceTime();

    expect(screen.getByLabelText('Vehicle plate')).toHaveDisplayValue('ηκτ 3056');
    expect(await submitStart(phone)).toMatchObject({ vehicleNumber: 'HKT3056' });
  });

  test.each(['H', 'HKP48214821'])('typed as %s has the wrong length', async text => {
    const phone = await openStartForm();
    await fillField('Vehicle plate', text);

    expect(await submitStart(phone)).toBeUndefined();
    expect(screen.getByText('A plate has 2 to 10 characters.')).toBeOnTheScreen();
  });
});

describe('a vehicle without a plate', () => {
  async function selectTransportType(name) {
    await tap(/^Transport type/);
    await tapInOverlay(name, 'radio');
  }

  test('is sent as free text', async () => {
    const phone = await openStartForm();
    await selectTransportType('Ship');
    await fillField('Vehicle name or number', 'Blue Star Delos');

    expect(await submitStart(phone)).toMatchObject({
      vehicleNumber: 'Blue Star Delos',
      transportType: TRANSPORT_TYPE.ship,
    });
  });

  test('is sent as ΑΝΕΥ when there is none', async () => {
    const phone = await openStartForm();
    await selectTransportType('No vehicle');

    expect(await submitStart(phone)).toMatchObject({
      vehicleNumber: 'ΑΝΕΥ',
      transportType: TRANSPORT_TYPE.noVehicle,
    });
  });
});

describe('a quantity', () => {
  async function submitQuantity(text) {
    const phone = await openNote({
      noteOptions: { lines: [{ description: 'Flour', quantity: 2000, unit: UNIT.kg }] },
      prepare: startAs('issuer', { packages: createPallets(2) }),
    });
    await tap('Declare delivery');
    await tap('Partial', 'radio');
    await fillField('Flour', text);
    await tap('Declare partial delivery');
    return phone;
  }

  test.each([
    ['2,5', '2.5'],
    ['2.5', '2.5'],
    ['1.250,5', '1250.5'],
  ])('typed as %s is kept as %s', async (text, expected) => {
    await submitQuantity(text);

    await tap(/^Partial delivery/);

    expect(screen.getByText(`${expected}/2000 kg`)).toBeOnTheScreen();
  });

  test('typed as 1.250 is ambiguous, and the message says why', async () => {
    const phone = await submitQuantity('1.250');

    expect(screen.getByText(/^This could mean thousands or decimals/)).toBeOnTheScreen();
    expect(getSentCount(phone)).toBe(0);
  });
});

describe('a username and a key', () => {
  async function submitCredentials(apiUser, apiKey) {
    const phone = await createPhone([]);
    await phone.launchApp();
    await tap('Add account');
    await fillField('Label', issuer.name);
    await fillField('Company VAT', issuer.vat);
    await fillField('API username', apiUser);
    await fillField('API key', apiKey);
    await tap('Test and save');
    return phone;
  }

  test('are trimmed', async () => {
    const { services } = await submitCredentials(` ${issuer.apiUser} `, `${issuer.apiKey}\n`);

    expect(getToast()).toHaveTextContent(/Account saved/);
    expect([...services.keychain.values.values()]).toEqual([issuer.apiKey]);
  });

  test('get a field error for characters outside printable ASCII', async () => {
    const { simulator } = await submitCredentials('κρητικη', 'abc\ndef');

    expect(screen.getAllByText(/^Use only Latin letters/)).toHaveLength(2);
    expect(simulator.getRequests()).toEqual([]);
  });
});

describe('a pasted link', () => {
  const PROVIDER_URL = 'https://api.sbz.gr/sign/doc.php?ac=7f3a91&c=2e4';

  async function pasteText(getText) {
    const phone = await createPhone(['issuer']);
    const note = phone.simulator.addNote({ providerUrl: PROVIDER_URL });
    await phone.launchApp();
    await tap('Paste link');
    await fillField('Link or MARK', getText(note));
    await tap('Open note');
    return { ...phone, note };
  }

  test.each([
    ['inside a message', ({ qrUrl }) => `Good morning, the note is ${qrUrl} thanks`],
    ['in angle brackets', ({ qrUrl }) => `<${qrUrl}>`],
    ['with an upper-case host', ({ qrUrl }) => qrUrl.replace('mydatapi.aade', 'MYDATAPI.AADE')],
    ['with &amp;', ({ printedUrl }) => printedUrl.replace('&', '&amp;')],
    ['with a final full stop', ({ qrUrl }) => `${qrUrl}.`],
  ])('%s opens the same note as the clean link', async (_shape, getText) => {
    const { note } = await pasteText(getText);

    expect(screen.getByText(note.mark)).toBeOnTheScreen();
  });

  test.each([
    ['no link', 'see you at 9', 'Not a delivery note link'],
    ['a link that AADE does not know', 'https://shop.example/offers', 'Not a delivery note link'],
    ['a text above 4 KB', 'x'.repeat(4097), /^The text is longer than 4 KB/],
  ])('is refused when it is %s', async (_shape, text, message) => {
    await pasteText(() => text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

test('a reason reaches AADE as text, without its control characters', async () => {
  const { note } = await openNote({ logins: ['recipient'] });
  await tap('Reject the whole delivery');
  await fillField('Reason', 'Temp <4 & "wet" \'box\' 📦\u0000\u001b</rejectionReason>');

  await tap('Reject the whole delivery');
  await tapInOverlay('Reject');

  expect(getHeading('Rejected')).toBeOnTheScreen();
  expect(note.events[0].reason).toBe('Temp <4 & "wet" \'box\' 📦</rejectionReason>');
});
