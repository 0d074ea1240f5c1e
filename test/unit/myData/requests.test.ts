import { MyDataClient } from '../../../src/services/platform/myData/MyDataClient';
import { readFixture } from '../../fixtures/myData/readFixture';
import { catchFailure, createStubFetch } from './stubFetch';
import { BASE_URL, createClient, CREDENTIALS, MARK, NOTE, START } from './testClient';

const QR_XML = `<qrUrl>${NOTE.qrUrl}</qrUrl>`;

async function captureStatusRequest(reference) {
  const { client, fetch } = createClient(readFixture('statusReturned'));
  await client.getNote(CREDENTIALS, reference);
  const [url, options] = fetch.mock.calls[0];
  return { url, ...options };
}

async function captureDeclaration(request, reference = NOTE) {
  const { client, fetch } = createClient(readFixture('declarationAccepted'));
  await client.declareMovement(CREDENTIALS, reference, request);
  const [url, options] = fetch.mock.calls[0];
  return { url, ...options, body: options.body.replace(/^<\?xml[^>]*>/, '') };
}

describe('a read', () => {
  test('carries the credentials in headers and omits cookies', async () => {
    expect(await captureStatusRequest(NOTE)).toMatchObject({
      method: 'GET',
      credentials: 'omit',
      headers: { 'aade-user-id': 'agrilia-api', 'ocp-apim-subscription-key': CREDENTIALS.apiKey },
    });
  });

  test('encodes the QR URL exactly once', async () => {
    const { url } = await captureStatusRequest(NOTE);
    expect(url).toBe(
      `${BASE_URL}/GetDeliveryNoteStatus?qrUrl=https%3A%2F%2Fmydatapi.aade.gr%2FmyDATA%2FTimologioQR%2FQRInfo%3Fq%3Dab%2Fc%2B%3D`,
    );
  });

  test('keeps a literal plus sign of the token', async () => {
    const { url } = await captureStatusRequest({ qrUrl: `${BASE_URL}/TimologioQR/QRInfo?q=a+b` });
    expect(url).toMatch(/q%3Da%2Bb$/);
  });

  test.each([
    [{ mark: MARK }, `mark=${MARK}`],
    [{ mark: MARK, issuerVat: '047382910' }, `mark=${MARK}&issuerVatNumber=047382910`],
  ])('by MARK turns %j into %s', async (reference, query) => {
    const { url } = await captureStatusRequest(reference);
    expect(url).toBe(`${BASE_URL}/GetDeliveryNoteStatus?${query}`);
  });

  test("goes to AADE's test host in the test environment", async () => {
    const fetch = createStubFetch(readFixture('group'));
    await new MyDataClient({ environment: 'test', fetch }).getGroup(CREDENTIALS, 'AB12');
    expect(fetch.mock.calls[0][0]).toBe(
      'https://mydataapidev.aade.gr/RequestGroupQRDetails?groupId=AB12',
    );
  });

  test('calls fetch without a receiver, as a browser requires', async () => {
    const { client, fetch } = createClient(readFixture('statusReturned'));
    await client.getNote(CREDENTIALS, NOTE);
    expect(fetch.mock.contexts).toEqual([undefined]);
  });
});

describe('a declaration', () => {
  test('is posted as UTF-8 XML', async () => {
    expect(await captureDeclaration(START)).toMatchObject({
      method: 'POST',
      headers: { 'Content-Type': 'text/xml; charset=utf-8' },
    });
  });

  test.each(['start', 'transfer', 'returnStart'])('of %s registers a transfer', async action => {
    const packages = [{ kind: 'other', count: 12, title: 'Δοχεία' }];
    expect(
      await captureDeclaration({ ...START, action, trailerPlate: 'P40917', packages }),
    ).toMatchObject({
      url: `${BASE_URL}/RegisterTransfer`,
      body:
        `<Transport>${QR_XML}<transportDetail><vehicleNumber>NKT7314</vehicleNumber>` +
        '<transportType>1</transportType><carrierVatNumber>081726354</carrierVatNumber>' +
        '<pNumber>P40917</pNumber><packingsDeclaration><packagingType>6</packagingType>' +
        '<quantity>12</quantity><otherPackagingTypeTitle>Δοχεία</otherPackagingTypeTitle>' +
        '</packingsDeclaration></transportDetail></Transport>',
    });
  });

  test('of a partial delivery sends the packages whose count is above 0', async () => {
    const packages = [
      { kind: 'pallet', count: 2 },
      { kind: 'box', count: 0 },
    ];
    const request = { action: 'delivery', outcome: 'partial', isRecipientAbsent: true, packages };
    expect(await captureDeclaration(request)).toMatchObject({
      url: `${BASE_URL}/ConfirmDeliveryOutcome`,
      body:
        `<ConfirmDeliveryOutcomeRequest>${QR_XML}<outcome>PARTIAL</outcome>` +
        '<deliveredWithoutRecipient>true</deliveredWithoutRecipient><deliveredPackaging>' +
        '<packagingType>1</packagingType><quantity>2</quantity></deliveredPackaging>' +
        '</ConfirmDeliveryOutcomeRequest>',
    });
  });

  test('of a failed delivery sends the outcome NONE', async () => {
    const request = { action: 'delivery', outcome: 'failed', packages: [] };
    expect((await captureDeclaration(request)).body).toContain('<outcome>NONE</outcome>');
  });

  test('of receipt sends the outcome FULL alone', async () => {
    expect((await captureDeclaration({ action: 'receiptConfirm' })).body).toBe(
      `<ConfirmDeliveryOutcomeRequest>${QR_XML}<outcome>FULL</outcome></ConfirmDeliveryOutcomeRequest>`,
    );
  });

  test('of return sends the QR URL alone', async () => {
    expect(await captureDeclaration({ action: 'return' })).toMatchObject({
      url: `${BASE_URL}/ConfirmDeliveryReturn`,
      body: `<ConfirmDeliveryReturnRequest>${QR_XML}</ConfirmDeliveryReturnRequest>`,
    });
  });

  test('of rejection can address the note by MARK', async () => {
    expect(
      await captureDeclaration({ action: 'reject', reason: 'Λάθος <είδος>' }, { mark: MARK }),
    ).toMatchObject({
      url: `${BASE_URL}/RejectDeliveryNote`,
      body:
        `<RejectDeliveryNoteRequest><invoiceMark>${MARK}</invoiceMark>` +
        '<rejectionReason>Λάθος &lt;είδος&gt;</rejectionReason></RejectDeliveryNoteRequest>',
    });
  });

  test.each([
    ['a MARK', { mark: MARK }],
    ['a group URL', { qrUrl: `${BASE_URL}/TimologioQR/GroupQRInfo?groupId=AB12` }],
    ['a note URL with a groupId', { qrUrl: `${NOTE.qrUrl}&GROUPID=AB12` }],
    ['a percent-encoded groupId', { qrUrl: 'https://example.test/?%67roupId%3DAB12' }],
    ['a groupId split by a control character', { qrUrl: 'https://example.test/?group\0Id=AB12' }],
  ])('of transport for %s is refused without a request', async (_, reference) => {
    const { client, fetch } = createClient(readFixture('declarationAccepted'));
    const failure = await catchFailure(client.declareMovement(CREDENTIALS, reference, START));
    expect(failure.kind).toBe('refused');
    expect(fetch).not.toHaveBeenCalled();
  });
});
