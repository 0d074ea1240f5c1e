import { screen } from '@testing-library/react-native';
import { createDriverPhone } from '../support/batchActions';
import { pasteText } from '../support/pasteActions';
import { advanceTime } from '../support/renderApp';
import { scanCode, showCodes, tap } from '../support/userActions';

const HEX_32 = '0123456789ABCDEF0123456789ABCDEF';
const HEX_40 = `${HEX_32}01234567`;
const UUID = '01234567-89ab-cdef-0123-456789abcdef';
const PROVIDER_LINKS = [
  `https://einvoice.impact.gr/p/EL998123451/${HEX_40}/${HEX_32}`,
  `https://einvoice.s1ecos.gr/v/EL998123451-1042-${HEX_40}`,
  `https://epsilondigital3.epsilonnet.gr/fd/${HEX_32}:12`,
  `https://epsilondigital.epsilonnet.gr/DocViewer/${UUID}`,
  `https://e-invoicing.gr/edocuments/ViewInvoice/-1/${UUID}`,
  `https://www.iview.gr/EL998123451-${HEX_40}`,
  `https://mydata.wedoconnect.com/Validation?invoice=${UUID}`,
  `https://vs.gr/iv/invoice/${HEX_32}`,
  'https://invoicelink.megasoft.gr/invoiceinspect/qr?QrCode=YWJj%2B%3D%3D',
  'https://mydata.primer.gr/invoice/400001958310427',
  `https://invosign.gr/viewinvoice.php?afm=998123451&file=${HEX_32}`,
  `https://api.sbz.gr/sign/doc.php?ac=${HEX_40}`,
];
const UNLISTED_LINK = 'https://invoices.example/view/7f3a91c2e4';

async function launchWithNote(noteOptions, { login = 'issuer', acceptsProviderLinks = true } = {}) {
  const phone = await createDriverPhone(login);
  phone.simulator.settings.acceptsProviderLinks = acceptsProviderLinks;
  const note = phone.simulator.addNote(noteOptions);
  await phone.launchApp();
  return { phone, note };
}

async function startTransport() {
  await tap('Start transport');
  await tap('Start transport');
}

function getPostedBodies({ simulator }) {
  return simulator.getRequests('declaration').map(request => request.body);
}

describe('when AADE accepts provider links', () => {
  test.each([
    ['scanned', scanCode],
    ['pasted', pasteText],
  ])('a %s link opens its note without a request to the provider', async (_way, openLink) => {
    const { phone, note } = await launchWithNote({ provider: 'xml' });

    await openLink(phone, note.printedUrl);

    expect(screen.getByText(note.mark)).toBeOnTheScreen();
    expect(phone.simulator.getRequests('provider')).toEqual([]);
  });

  test('the link is posted as it was printed', async () => {
    const { phone, note } = await launchWithNote({ provider: 'down' }, { login: 'haulier' });
    await scanCode(phone, note.printedUrl);

    await tap('Take these goods');
    await tap('Start transport');

    expect(getPostedBodies(phone)).toEqual([expect.stringContaining(note.printedUrl)]);
    expect(note.status).toBe('InTransit');
  });

  test('the link of an unlisted provider opens its note, and its host is never contacted', async () => {
    const { phone, note } = await launchWithNote({ providerUrl: UNLISTED_LINK });

    await scanCode(phone, UNLISTED_LINK);

    expect(screen.getByText(note.mark)).toBeOnTheScreen();
    expect(phone.simulator.getRequests('provider')).toEqual([]);
  });
});

describe('when AADE does not know provider links', () => {
  const options = { acceptsProviderLinks: false };

  test.each(PROVIDER_LINKS)('%s is green at once and opens its note', async providerUrl => {
    const { phone, note } = await launchWithNote({ providerUrl }, options);

    await showCodes(phone, providerUrl);
    expect(screen.getByTestId('green-overlay')).toBeOnTheScreen();

    await advanceTime(300);
    expect(screen.getByText(note.mark)).toBeOnTheScreen();
  });

  test.each(['xml', 'html'])(
    'a pasted link of an %s provider leads to AADE’s URL, which is the one posted',
    async provider => {
      const { phone, note } = await launchWithNote({ provider }, options);
      await pasteText(phone, note.printedUrl);

      await startTransport();

      expect(getPostedBodies(phone)).toEqual([expect.stringContaining(note.qrUrl)]);
      expect(note.status).toBe('InTransit');
    },
  );

  test('a provider that is down is named as the cause', async () => {
    const { phone, note } = await launchWithNote({ provider: 'down' }, options);

    await scanCode(phone, note.printedUrl);

    expect(screen.getByText(/The provider’s site did not return this note/)).toBeOnTheScreen();
  });

  test('no provider request carries a credential', async () => {
    const { phone, note } = await launchWithNote({ provider: 'html' }, options);

    await scanCode(phone, note.printedUrl);

    const requests = phone.simulator.getRequests('provider');
    expect(requests.map(({ url }) => url)).toEqual([`${note.printedUrl}/myDATA`, note.printedUrl]);
    expect(JSON.stringify(requests)).not.toContain(phone.companies.issuer.apiKey);
    expect(JSON.stringify(requests)).not.toContain(phone.companies.issuer.apiUser);
  });

  test.each([
    ['an unlisted host', UNLISTED_LINK],
    ['a listed host as a subdomain', 'https://einvoice.impact.gr.example/p/EL998123451/1/2'],
    ['a listed host as userinfo', 'https://einvoice.impact.gr@invoices.example/p/EL998123451/1'],
    ['a listed host in the query', 'https://invoices.example/?x=@einvoice.impact.gr/p/1'],
    ['a listed host over http', 'http://einvoice.impact.gr/p/EL998123451/1/2'],
    ['AADE’s host as a subdomain', 'https://mydatapi.aade.gr.example/TimologioQR/QRInfo?q=YWJj'],
  ])('%s gets no green and is never contacted', async (_case, providerUrl) => {
    const { phone } = await launchWithNote({ providerUrl }, options);

    await showCodes(phone, providerUrl);

    expect(screen.getByText('Not a delivery note link')).toBeOnTheScreen();
    expect(phone.services.haptics.pulses).toEqual(['error']);
    expect(phone.simulator.getRequests('provider')).toEqual([]);
  });
});

describe('a haulier, to whom AADE gives no goods', () => {
  async function openCarriedNote(provider) {
    const { phone, note } = await launchWithNote({ provider }, { login: 'haulier' });
    phone.simulator.registerTransfer(note, phone.companies.haulier);
    await scanCode(phone, note.printedUrl);
    return phone;
  }

  test('brings them up from the provider with a tap, labelled with their source', async () => {
    const phone = await openCarriedNote('xml');
    expect(phone.simulator.getRequests('provider')).toEqual([]);

    await tap('Show goods from Impact');

    expect(screen.getByText('Graviera cheese')).toBeOnTheScreen();
    expect(screen.getByText(/come from Impact, not from AADE/)).toBeOnTheScreen();
    expect(JSON.stringify(phone.simulator.getRequests('provider'))).not.toContain(
      phone.companies.haulier.apiKey,
    );
  });

  test('shares them with their source', async () => {
    const phone = await openCarriedNote('xml');
    await tap('Show goods from Impact');

    await tap('Share');

    expect(phone.services.system.sharedTexts[0]).toContain('come from Impact, not from AADE');
  });

  test.each([
    ['html', 'Entersoft'],
    ['down', 'iview'],
  ])('is told when a provider (%s) does not return them', async (provider, name) => {
    await openCarriedNote(provider);

    await tap(`Show goods from ${name}`);

    expect(screen.getByText(`${name} did not return the goods of this note.`)).toBeOnTheScreen();
  });
});
