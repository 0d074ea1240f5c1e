import fc from 'fast-check';
import { parseScannedCode } from '../../../src/domain/links/parseScannedCode';

const BASE_URL = 'https://mydatapi.aade.gr/myDATA/TimologioQR';
const NOTE_URL = `${BASE_URL}/QRInfo?q=Zm9v%2fYmFy%2b%3d`;
const TEST_NOTE_URL = 'https://mydataapidev.aade.gr/TimologioQR/QRInfo?q=Zm9v';
const GROUP_ID = '5B1E07C2D94A6F3810BC7E5D2A9F4C6803E1D7AB';
const GROUP_URL = `${BASE_URL}/GroupQRInfo?groupId=${GROUP_ID}`;
const PROVIDER_URL = 'https://mydata.wedoconnect.com/Validation?invoice=Ab1&lang=el';
const MARK = '400007310052841';

const parseCode = text => parseScannedCode(text, 'production');

describe("AADE's links", () => {
  test.each([NOTE_URL, `${BASE_URL}/ViewTimologioAade?q=Ab+c/d==`])('%s is a note', qrUrl => {
    expect(parseCode(qrUrl)).toEqual({ kind: 'note', qrUrl });
  });

  test('a group link gives its id and no URL', () => {
    expect(parseCode(GROUP_URL)).toEqual({ kind: 'group', groupId: GROUP_ID });
  });

  test('a test link is a note in the test environment', () => {
    expect(parseScannedCode(TEST_NOTE_URL, 'test').kind).toBe('note');
  });

  test.each([
    [TEST_NOTE_URL, 'production'],
    [NOTE_URL, 'test'],
    [GROUP_URL, 'test'],
  ])('%s is reported as foreign to the %s environment', (url, environment) => {
    expect(parseScannedCode(url, environment)).toEqual({
      kind: 'invalid',
      cause: 'otherEnvironment',
    });
  });

  test.each([
    `${NOTE_URL}&groupId=${GROUP_ID}`,
    `${NOTE_URL}%26GROUPID%3D${GROUP_ID}`,
    `${NOTE_URL}#groupId=${GROUP_ID}`,
    `${GROUP_URL}&groupId=A1`,
    `${BASE_URL}/GroupQRInfo`,
    GROUP_URL.replace('aade.gr', 'aade.gr:443'),
    `https://einvoice.impact.gr/p/x?%2567roupId=${GROUP_ID}`,
  ])('%s could address a group and is invalid', url => {
    expect(parseCode(url)).toEqual({ kind: 'invalid', cause: 'notALink' });
  });
});

describe('other hosts', () => {
  test.each([
    ['Impact', 'https://einvoice.impact.gr/p/EL047382910/0A1B/2c3D'],
    ['SoftOne', 'https://einvoice.s1ecos.gr/v/EL047382910-417-Ab'],
    ['Epsilon', 'https://epsilondigital.epsilonnet.gr/fd/0a1b2c3d4e5f60718293a4b5c6d7e8f9:106'],
    ['Epsilon', 'https://epsilondigital-3rd.epsilonnet.gr/DocViewer/0a1b2c3d'],
    ['Entersoft', 'https://e-invoicing.gr/edocuments/ViewInvoice/-1/0a1b_Ab'],
    ['iview', 'https://www.iview.gr/EL047382910-ΔΑ-417'],
    ['Wedoconnect', PROVIDER_URL],
    ['Ilyda', 'https://vs.gr/iv/invoice/download/Ab1'],
    ['Megasoft', 'https://invoicelink.megasoft.gr/invoiceinspect/qr?QrCode=Ab1=='],
    ['Primer', `https://mydata.primer.gr/mydatasearch/${MARK}`],
    ['InvoSign', 'https://invosign.gr/viewinvoice.php?afm=EL047382910&file=Ab1'],
    ['SBZ', 'https://api.sbz.gr/sign/doc.php?ac=Ab1'],
  ])('%s is the provider of %s', (providerName, qrUrl) => {
    expect(parseCode(qrUrl)).toEqual({ kind: 'provider', qrUrl, providerName });
  });

  test.each([
    'https://example.test/invoice/417',
    'https://mydatapi.aade.gr.example.test/myDATA/TimologioQR/QRInfo?q=a',
    'https://mydatapi.aade.gr@example.test/myDATA/TimologioQR/QRInfo?q=a',
    'https://user@mydatapi.aade.gr/myDATA/TimologioQR/QRInfo?q=a',
    'https://mydatapi.aade.gr:8443/myDATA/TimologioQR/QRInfo?q=a',
    'https://mydαtapi.aade.gr/myDATA/TimologioQR/QRInfo?q=a',
    `https://example.test/?next=${NOTE_URL}`,
    'https://example.test/?x=@vs.gr/iv/invoice/1',
    'https://notvs.gr/iv/invoice/1',
    'https://epsilondigital.example.test.epsilonnet.gr/fd/1',
    `${BASE_URL}/QRInfo?q=`,
  ])('%s is neither a note nor a provider link', qrUrl => {
    expect(parseCode(qrUrl)).toEqual({ kind: 'unknownLink', qrUrl });
  });
});

describe('a pasted message', () => {
  describe.each([NOTE_URL, PROVIDER_URL])('with %s', url => {
    test.each([
      ['words around it', `Καλημέρα, το δελτίο:${url}\r\nΕυχαριστώ`],
      ['angle brackets', `<${url}>`],
      ['escaped angle brackets', `&lt;${url}&gt;`],
      ['Greek quotes', `«${url}»`],
      ['parentheses and a full stop', `(${url}).`],
      ['an emoji after it', `${url}🚚`],
      ['direction marks', `\u202a${url}\u202c`],
      ['an upper-case host', url.replace(/^https:\/\/[^/]+/, origin => origin.toUpperCase())],
      ['escaped ampersands', url.replaceAll('&', '&amp;')],
      ['a repeat in another spelling', `[${url}](${url.replace('%2f', '%2F')})`],
      ['unrelated links', `https://example.test/a ${url} https://e-invoicing.gr/`],
      ['a MARK', `ΜΑΡΚ ${MARK} ${url}`],
    ])('and %s gives the same code as the clean link', (_, text) => {
      expect(parseCode(text)).toEqual({ ...parseCode(url), qrUrl: url });
    });
  });

  test.each([
    `${NOTE_URL} ${BASE_URL}/QRInfo?q=b3RoZXI`,
    `${NOTE_URL} ${PROVIDER_URL}`,
    'https://example.test/a https://example.test/b',
  ])('%s has several links', text => {
    expect(parseCode(text)).toEqual({ kind: 'invalid', cause: 'severalLinks' });
  });

  test.each([
    MARK,
    ` ${MARK}\n`,
    '400 007 310\u00a0052 841',
    `MARK: ${MARK}`,
    `ΜΑΡΚ ${MARK}`,
    `μαρκ:${MARK}`,
    `Μ.ΑΡ.Κ.: ${MARK}`,
  ])('%j is a MARK', text => {
    expect(parseCode(text)).toEqual({ kind: 'mark', mark: MARK });
  });

  test.each([
    '',
    'Καλημέρα',
    'https://',
    MARK.slice(1),
    `${MARK}0`,
    NOTE_URL.replace('https', 'http'),
    `http://example.test/?next=${NOTE_URL}`,
  ])('%j is not a link', text => {
    expect(parseCode(text)).toEqual({ kind: 'invalid', cause: 'notALink' });
  });

  test('of 4,096 characters is read', () => {
    expect(parseCode(NOTE_URL.padEnd(4096)).kind).toBe('note');
  });

  test('of 4,097 characters is too long', () => {
    expect(parseCode(NOTE_URL.padEnd(4097))).toEqual({ kind: 'invalid', cause: 'tooLong' });
  });
});

describe('arbitrary text', () => {
  const settings = { seed: 20260914, numRuns: 5000 };
  const fragments = fc.oneof(
    fc.constantFrom(NOTE_URL, GROUP_URL, PROVIDER_URL, BASE_URL, 'https://', 'groupId=', '&amp;'),
    fc.constantFrom(...'%?&#@:/. <', '%E0%A4', '\ud800'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const texts = fc.array(fragments).map(parts => parts.join(''));

  test('never throws', () => {
    fc.assert(
      fc.property(texts, text => typeof parseCode(text).kind === 'string'),
      settings,
    );
  });

  test('never gives a group URL as qrUrl', () => {
    fc.assert(
      fc.property(texts, text => !/groupId=|GroupQRInfo/i.test(parseCode(text).qrUrl ?? '')),
      settings,
    );
  });

  test('gives a qrUrl that is read again as the same code', () => {
    fc.assert(
      fc.property(texts, text => {
        const code = parseCode(text);
        expect(parseCode(code.qrUrl ?? text)).toEqual(code);
      }),
      settings,
    );
  });
});
