import { readFixture } from '../../fixtures/myData/readFixture';
import { catchFailure } from './stubFetch';
import {
  BASE_URL,
  buildErrorXml,
  createClient,
  CREDENTIALS,
  EMPTY_DOCUMENTS,
  MARK,
} from './testClient';

const DOCUMENTS = readFixture('documents');
const INVOICE_MARK = '400007310052907';
const VAN_SALE_MARK = '400007310053366';
const TODAY = { direction: 'incoming', dayCount: 1 };

function readContent(reply, mark = MARK) {
  return createClient(reply).client.getNoteContent(CREDENTIALS, mark, 'incoming');
}

function listNotes(reply) {
  return createClient(reply).client.listNotes(CREDENTIALS, TODAY);
}

function getQuery(fetch, callIndex = 0) {
  return Object.fromEntries(new URL(fetch.mock.calls[callIndex][0]).searchParams);
}

afterEach(() => jest.useRealTimers());

describe('getNoteContent', () => {
  test.each([
    ['incoming', 'RequestDocs'],
    ['outgoing', 'RequestTransmittedDocs'],
  ])('selects one %s document from %s', async (direction, path) => {
    const { client, fetch } = createClient(DOCUMENTS);
    await client.getNoteContent(CREDENTIALS, MARK, direction);
    expect(fetch.mock.calls[0][0]).toBe(`${BASE_URL}/${path}?mark=400007310052840&maxMark=${MARK}`);
  });

  test('reads a type 1.1 invoice that is also a delivery note', async () => {
    expect(await readContent(DOCUMENTS)).toEqual({
      mark: MARK,
      number: 'ΤΔΑ 000417',
      issueDate: '2026-09-14',
      issuerVat: '047382910',
      issuerName: 'ΕΛΑΙΟΥΡΓΙΑ ΑΓΡΙΛΙΑΣ Α.Ε.',
      recipientVat: '802913476',
      recipientName: 'Κ. ΒΕΛΑΝΗΣ & ΣΙΑ Ο.Ε.',
      carrierVat: '081726354',
      carrierName: 'ΜΕΤΑΦΟΡΙΚΗ ΝΕΔΩΝ Ι.Κ.Ε.',
      loadPlace: 'ΘΕΣΗ ΛΙΟΤΡΙΒΙ, 24100 ΚΑΛΑΜΑΤΑ',
      deliveryPlace: 'ΑΜΠΕΛΩΝΩΝ 14-16, 18233 ΡΕΝΤΗΣ',
      lines: [
        { lineNo: 1, description: 'ΕΛΑΙΟΛΑΔΟ ΕΞΤΡΑ ΠΑΡΘΕΝΟ', quantity: 204.5, unit: 'litres' },
        { lineNo: 2, description: 'ΕΛΙΕΣ ΣΕ ΒΑΖΟ', quantity: 5, unit: 'pieces' },
        { lineNo: 3, description: '' },
      ],
      packages: [],
      isReturnableInTransit: false,
      isRecipientNonObligated: false,
    });
  });

  test('reads a type 9.2 note without a series, a recipient VAT or a delivery address', async () => {
    expect(await readContent(DOCUMENTS, VAN_SALE_MARK)).toMatchObject({
      number: '52',
      issueDate: '2026-09-14',
      recipientVat: '',
      loadPlace: '24100 ΚΑΛΑΜΑΤΑ',
      deliveryPlace: '',
      vehiclePlate: 'KMZ2086',
      packages: [{ kind: 'box', count: 4 }],
      isReturnableInTransit: true,
      isRecipientNonObligated: true,
      qrUrl: `${BASE_URL}/TimologioQR/QRInfo?q=Zm9v%2fYmFy%2b%3d`,
    });
  });

  test('marks a reverse note as returnable in transit', async () => {
    const xml = DOCUMENTS.replace(
      '<movePurpose>',
      '<reverseDeliveryNote>1</reverseDeliveryNote>$&',
    );
    expect((await readContent(xml)).isReturnableInTransit).toBe(true);
  });

  test.each(['https://example.test/QRInfo?q=a', `${BASE_URL}/TimologioQR/GroupQRInfo?groupId=A1`])(
    'ignores the qrCodeUrl %s',
    async url => {
      const xml = DOCUMENTS.replace(/<qrCodeUrl>[^<]*/, `<qrCodeUrl>${url}`);
      expect((await readContent(xml, VAN_SALE_MARK)).qrUrl).toBeUndefined();
    },
  );

  test.each([
    ['an empty root', EMPTY_DOCUMENTS, MARK],
    ['an empty invoicesDoc', '<RequestedDoc><invoicesDoc/></RequestedDoc>', MARK],
    ['an empty ResponseDoc', '<ResponseDoc/>', MARK],
    ['error 104', buildErrorXml('ValidationError', '104'), MARK],
    ['documents with other MARKs', DOCUMENTS, '400007310000001'],
    ['an ordinary invoice', DOCUMENTS, INVOICE_MARK],
  ])('finds nothing in %s', async (_, reply, mark) => {
    expect(await readContent(reply, mark)).toBeUndefined();
  });

  test.each([
    ['204.500000000000', '204,5'],
    ['2026-09-14', '14/09/2026'],
    ['true', 'yes'],
  ])('names the value when %s is written as %s', async (original, replacement) => {
    expect(await catchFailure(readContent(DOCUMENTS.replace(original, replacement)))).toEqual({
      kind: 'invalidResponse',
      detail: expect.stringContaining(`"${replacement}"`),
    });
  });
});

describe('listNotes', () => {
  test('leaves out ordinary invoices', async () => {
    const { notes } = await listNotes(DOCUMENTS);
    expect(notes.map(note => note.content.mark)).toEqual([MARK, VAN_SALE_MARK]);
  });

  test('gives no state to a note for which AADE sent no status', async () => {
    expect((await listNotes(DOCUMENTS)).notes[0].state).toBeUndefined();
  });

  test('reads the status and the history that a document carries', async () => {
    expect((await listNotes(DOCUMENTS)).notes[1].state).toMatchObject({
      status: 'inTransit',
      movements: [{ type: 'start' }],
    });
  });

  test('gives no state to a delivered note whose outcome is not listed', async () => {
    const xml = DOCUMENTS.replace('<invoiceDeliveryStatus>3', '<invoiceDeliveryStatus>5');
    expect((await listNotes(xml)).notes[1].state).toBeUndefined();
  });

  test.each([
    ['cancelledInvoicesDoc', DOCUMENTS.replace('400007309981204', MARK)],
    ['cancelledByMark', DOCUMENTS.replace('<issuer>', '<cancelledByMark>41</cancelledByMark>$&')],
  ])('shows a note as cancelled by %s', async (_, xml) => {
    expect((await listNotes(xml)).notes[0].state.status).toBe('cancelled');
  });

  test('reports the cancellation of a note on another page', async () => {
    expect((await listNotes(DOCUMENTS)).cancelledMarks).toEqual(['400007309981204']);
  });

  test('gives the last page no token', async () => {
    expect((await listNotes(EMPTY_DOCUMENTS)).nextPageToken).toBeUndefined();
  });

  test('pages with both continuation keys and the first dates, also past midnight', async () => {
    jest.useFakeTimers({ now: Date.parse('2026-09-14T23:59:00+03:00') });
    const { client, fetch } = createClient(DOCUMENTS);
    const { nextPageToken } = await client.listNotes(CREDENTIALS, TODAY);
    jest.advanceTimersByTime(120_000);
    await client.listNotes(CREDENTIALS, { ...TODAY, pageToken: nextPageToken });
    expect(getQuery(fetch, 1)).toEqual({
      mark: '0',
      dateFrom: '14/09/2026',
      dateTo: '14/09/2026',
      nextPartitionKey: '1!12!ODAy+OTEz/NDc2==',
      nextRowKey: '1!20!NDAwMDA3MzEw',
    });
  });

  test.each([
    ['2026-07-01T00:02:00+03:00', 1, '01/07/2026', '01/07/2026'],
    ['2026-01-01T00:02:00+02:00', 1, '01/01/2026', '01/01/2026'],
    ['2026-01-01T23:58:00+02:00', 1, '01/01/2026', '01/01/2026'],
    ['2026-04-01T00:02:00+03:00', 7, '26/03/2026', '01/04/2026'],
  ])('at %s covers %d Greek days, from %s to %s', async (time, dayCount, dateFrom, dateTo) => {
    jest.useFakeTimers({ now: Date.parse(time) });
    const { client, fetch } = createClient(EMPTY_DOCUMENTS);
    await client.listNotes(CREDENTIALS, { direction: 'outgoing', dayCount });
    expect(getQuery(fetch)).toEqual({ mark: '0', dateFrom, dateTo });
  });
});

describe('verifyAccount', () => {
  const verifyAccount = reply =>
    catchFailure(createClient(reply).client.verifyAccount(CREDENTIALS));
  const buildVatError = ownVat =>
    buildErrorXml('ValidationError', '105', `User VAT ${ownVat} may not act for 047382910`);

  test("asks for an empty range of today's documents of the typed VAT", async () => {
    jest.useFakeTimers({ now: Date.parse('2026-09-14T08:00:00Z') });
    const { client, fetch } = createClient(EMPTY_DOCUMENTS);
    await client.verifyAccount(CREDENTIALS);
    expect(getQuery(fetch)).toEqual({
      mark: '0',
      maxMark: '1',
      dateFrom: '14/09/2026',
      dateTo: '14/09/2026',
      entityVatNumber: '047382910',
    });
  });

  test.each([
    ['an empty result', EMPTY_DOCUMENTS],
    ['error 104', buildErrorXml('ValidationError', '104')],
    ['error 105 that names the typed VAT first', buildVatError('047382910')],
  ])('accepts %s', async (_, reply) => {
    expect(await verifyAccount(reply)).toBeUndefined();
  });

  test.each([200, 400])("reports the user's own VAT from error 105 under HTTP %d", async status => {
    expect(await verifyAccount({ status, body: buildVatError('802913476') })).toEqual({
      kind: 'vatMismatch',
      ownVat: '802913476',
    });
  });

  test.each([
    ['a wrong key', 'unauthorized', { status: 403 }],
    ['an empty body', 'invalidResponse', ''],
    ['an HTML page', 'invalidResponse', '<html/>'],
    ['error 105 without a VAT', 'vatMismatch', buildErrorXml('ValidationError', '105')],
  ])('fails on %s as %s', async (_, kind, reply) => {
    expect((await verifyAccount(reply)).kind).toBe(kind);
  });
});
