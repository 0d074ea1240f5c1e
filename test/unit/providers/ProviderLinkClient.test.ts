import { ProviderLinkClient } from '../../../src/services/platform/providers/ProviderLinkClient';
import { readFixture } from '../../fixtures/myData/readFixture';
import { catchFailure, createStubFetch } from '../myData/stubFetch';

const LINK = 'https://einvoice.impact.gr/v/EL047382910-52';
const MARK = '400007310053366';
const NOTE_URL = 'https://mydatapi.aade.gr/myDATA/TimologioQR/QRInfo?q=Zm9v%2fYmFy%2b%3d';
const XML = `<InvoicesDoc>${readFixture('documents').match(/<invoice>.*?<\/invoice>/gs)[2]}</InvoicesDoc>`;
const PAGE = `<!DOCTYPE html><a href="https://www.aade.gr/">ΑΑΔΕ</a><a href='${NOTE_URL}'>QR</a>`;
const NOT_FOUND = { status: 404 };
const UNAVAILABLE = { kind: 'providerUnavailable' };
const UUID = '0a1b2c3d-4e5f-6071-8293-a4b5c6d7e8f9';
const EPSILON = 'https://epsilondigital7.epsilonnet.gr';
const EPSILON_XML_URL = `${EPSILON}/filedocument/getfile?fileType=3&documentId=${UUID}`;

function createClient(...replies) {
  const fetch = createStubFetch(...replies);
  return { fetch, client: new ProviderLinkClient({ environment: 'production', fetch }) };
}

afterEach(() => jest.useRealTimers());

describe('findNoteUrl', () => {
  test('takes the URL from the myDATA XML in one request', async () => {
    const { client, fetch } = createClient(XML);
    expect(await client.findNoteUrl(LINK)).toBe(NOTE_URL);
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  test.each([
    [LINK, `${LINK}/myDATA`],
    [`${LINK}/#top`, `${LINK}/myDATA`],
    [`${EPSILON}/fd/${UUID.replaceAll('-', '')}:106`, EPSILON_XML_URL],
    [`${EPSILON}/DocViewer/${UUID}`, EPSILON_XML_URL],
  ])('reads the XML of %s at %s', async (link, xmlUrl) => {
    const { client, fetch } = createClient(XML);
    await client.findNoteUrl(link);
    expect(fetch.mock.calls[0][0]).toBe(xmlUrl);
  });

  test.each([
    ['is missing', NOT_FOUND],
    ['is not XML', '%PDF-1.7'],
    ['has no URL', XML.replace(/<qrCodeUrl>.*/, '')],
  ])('reads the page when the XML %s', async (_, xmlReply) => {
    const { client, fetch } = createClient(xmlReply, PAGE);
    expect(await client.findNoteUrl(LINK)).toBe(NOTE_URL);
    expect(fetch.mock.calls[1][0]).toBe(LINK);
  });

  test.each([
    ['twice', `<a href="${NOTE_URL}">${NOTE_URL}</a>`],
    ['in inline JSON', `{"url":"${NOTE_URL.replaceAll('/', '\\/').replace('=', '\\u003d')}"}`],
    ['with character references', `&quot;${NOTE_URL.replace('=', '&#x3D;')}&#39;`],
  ])('finds a URL that the page has %s', async (_, page) => {
    expect(await createClient(NOT_FOUND, page).client.findNoteUrl(LINK)).toBe(NOTE_URL);
  });

  test.each([
    ['has no note URL', '<p>Not found</p>'],
    ['has two note URLs', PAGE + PAGE.replace('Zm9v', 'b3Ro')],
    ['has a look-alike host', PAGE.replace('mydatapi.aade.gr', 'mydatapi.aade.gr.example.test')],
    ['has a URL of the test environment', PAGE.replace('mydatapi.', 'mydataapidev.')],
    ['has a group URL', PAGE.replace('QRInfo?q=Zm9v%2fYmFy%2b%3d', 'GroupQRInfo?groupId=A1')],
    ['comes with HTTP 500', { status: 500, body: PAGE }],
    ['ends on an unlisted host', { body: PAGE, url: 'https://example.test/' }],
    ['ends on http', { body: PAGE, url: LINK.replace('https', 'http') }],
    ['is above 20 MB', { body: PAGE, headers: { 'Content-Length': '30000000' } }],
  ])('fails when the page %s', async (_, reply) => {
    const { client } = createClient(NOT_FOUND, reply);
    expect(await catchFailure(client.findNoteUrl(LINK))).toEqual(UNAVAILABLE);
  });

  test('reports a lost connection as offline', async () => {
    const { client } = createClient(new TypeError('Network request failed'));
    expect(await catchFailure(client.findNoteUrl(LINK))).toEqual({ kind: 'offline' });
  });

  test('times out after 20 s in all when the provider stalls', async () => {
    jest.useFakeTimers();
    const fetch = () => new Promise(() => {});
    const client = new ProviderLinkClient({ environment: 'production', fetch });
    const failure = catchFailure(client.findNoteUrl(LINK));
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await failure).toEqual({ kind: 'timeout' });
  });
});

describe('getNoteContent', () => {
  test('returns the document with the expected MARK', async () => {
    expect(await createClient(XML).client.getNoteContent(LINK, MARK)).toMatchObject({
      mark: MARK,
      lines: [{ description: 'ΠΑΣΤΑ ΕΛΙΑΣ', quantity: 0.125, unit: 'kg' }],
    });
  });

  test('does not pass on a URL for declarations', async () => {
    expect((await createClient(XML).client.getNoteContent(LINK, MARK)).qrUrl).toBeUndefined();
  });

  test.each([
    ['a document with another MARK', XML.replace(MARK, '400007310053367')],
    ['a page', PAGE],
  ])('fails on %s', async (_, reply) => {
    const { client } = createClient(reply);
    expect(await catchFailure(client.getNoteContent(LINK, MARK))).toEqual(UNAVAILABLE);
  });
});

describe.each(['findNoteUrl', 'getNoteContent'])('the requests of %s', method => {
  test('carry no credential and no cookie', async () => {
    const { client, fetch } = createClient(NOT_FOUND);
    await catchFailure(client[method](LINK, MARK));
    expect(fetch).toHaveBeenCalled();
    for (const [, request] of fetch.mock.calls) {
      expect(request).toEqual({
        method: 'GET',
        headers: { Accept: '*/*' },
        credentials: 'omit',
        signal: expect.anything(),
      });
    }
  });

  test.each([
    'https://example.test/v/1',
    'http://einvoice.impact.gr/v/1',
    'https://einvoice.impact.gr@example.test/v/1',
    'https://einvoice.impact.gr:8443/v/1',
    'https://einvoice.impact.gr\\.example.test/v/1',
  ])('never go to %s', async link => {
    const { client, fetch } = createClient(XML);
    expect(await catchFailure(client[method](link, MARK))).toEqual(UNAVAILABLE);
    expect(fetch).not.toHaveBeenCalled();
  });
});
