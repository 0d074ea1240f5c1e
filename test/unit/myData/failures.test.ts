import { readFixture } from '../../fixtures/myData/readFixture';
import { catchFailure } from './stubFetch';
import { buildErrorXml, createClient, CREDENTIALS, MARK, NOTE, START } from './testClient';

const ACCEPTED = readFixture('declarationAccepted');
const SUCCESS_RESPONSE = '<response><statusCode>Success</statusCode></response>';
const NOT_PARTY = 'You are not authorized to view this delivery note';

function declareStart(reply) {
  return createClient(reply).client.declareMovement(CREDENTIALS, NOTE, START);
}

function readNote(reply, reference = NOTE) {
  return createClient(reply).client.getNote(CREDENTIALS, reference);
}

describe('a declaration', () => {
  test.each(['transferMark', 'deliveryOutcomeMark', 'rejectMark', 'deliveryReturnMark'])(
    'with statusCode Success resolves to its %s',
    async name => {
      expect(await declareStart(ACCEPTED.replaceAll('transferMark', name))).toEqual({
        eventMark: '400007310060112',
      });
    },
  );

  test("that is refused gives AADE's code and message", async () => {
    expect(await catchFailure(declareStart(readFixture('declarationRefused')))).toEqual({
      kind: 'refused',
      code: '809',
      message: 'The delivery note has been cancelled',
    });
  });

  test.each([
    ['an XML syntax error', 'refused', buildErrorXml('XMLSyntaxError', '101')],
    ['a validation error without a code', 'refused', buildErrorXml('ValidationError')],
    ['code 807', 'refused', buildErrorXml('ValidationError', '807')],
    [
      'HTTP 400 with a validation error',
      'refused',
      { status: 400, body: buildErrorXml('ValidationError', '814') },
    ],
    ['a technical error', 'platformError', buildErrorXml('TechnicalError', '330')],
    ['an unknown statusCode', 'platformError', buildErrorXml('Pending')],
    ['Success beside errors', 'platformError', buildErrorXml('Success', '800')],
    [
      'one success and one refusal',
      'platformError',
      buildErrorXml('ValidationError', '800').replace('<response>', `${SUCCESS_RESPONSE}$&`),
    ],
    ['a MARK without statusCode', 'platformError', ACCEPTED.replace(/<statusCode>.*/, '')],
    ['HTTP 400 with text', 'platformError', { status: 400, body: 'General exception' }],
    ['HTTP 400 with Success', 'platformError', { status: 400, body: ACCEPTED }],
    ['HTTP 401', 'unauthorized', { status: 401, body: NOT_PARTY }],
    ['HTTP 403', 'unauthorized', { status: 403 }],
    ['HTTP 429', 'rateLimited', { status: 429 }],
    ['HTTP 503', 'unavailable', { status: 503 }],
    ['HTTP 404', 'invalidResponse', { status: 404 }],
    ['HTTP 504', 'invalidResponse', { status: 504 }],
    [
      'HTTP 500 with a validation error',
      'invalidResponse',
      { status: 500, body: buildErrorXml('ValidationError', '800') },
    ],
    ['an empty body', 'invalidResponse', ''],
    ['an HTML page', 'invalidResponse', '<html><body>Maintenance</body></html>'],
    ['an empty ResponseDoc', 'invalidResponse', '<ResponseDoc/>'],
    ['a truncated success', 'invalidResponse', ACCEPTED.replace('</ResponseDoc>', '')],
    ['Success from another host', 'invalidResponse', { body: ACCEPTED, url: 'https://wifi.test/' }],
    ['HTTP 403 from another host', 'invalidResponse', { status: 403, url: 'https://wifi.test/' }],
    ['a network error', 'offline', new TypeError('Network request failed')],
  ])('answered with %s fails as %s after one request', async (_, kind, reply) => {
    const { client, fetch } = createClient(reply);
    const failure = await catchFailure(client.declareMovement(CREDENTIALS, NOTE, START));
    expect(failure.kind).toBe(kind);
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  test.each(['Bad date', '"Bad date"', '{"message":"Bad date"}', '<string>Bad date</string>'])(
    'answered with HTTP 400 and %s gives the message alone',
    async body => {
      expect((await catchFailure(declareStart({ status: 400, body }))).message).toBe('Bad date');
    },
  );
});

describe('a status read', () => {
  test.each([
    ['the not-a-party text', 'notParty', { status: 401, body: `{"message":"${NOT_PARTY}"}` }],
    ['that text as a business error', 'notParty', buildErrorXml('ValidationError', '', NOT_PARTY)],
    ['another HTTP 401', 'unauthorized', { status: 401, body: 'Key does not match the user' }],
    ['code 806', 'unknownQr', buildErrorXml('ValidationError', '806')],
    ['code 807', 'unknownQr', buildErrorXml('ValidationError', '807')],
    ['code 808', 'unknownQr', buildErrorXml('ValidationError', '808')],
    ['HTTP 400', 'unknownQr', { status: 400, body: 'Invalid qrUrl' }],
    ['code 805', 'refused', buildErrorXml('ValidationError', '805')],
    ['another document', 'invalidResponse', ACCEPTED],
  ])('answered with %s fails as %s', async (_, kind, reply) => {
    expect((await catchFailure(readNote(reply))).kind).toBe(kind);
  });

  test('by MARK does not report HTTP 400 as an unknown QR code', async () => {
    const reply = { status: 400, body: 'issuerVatNumber is required' };
    expect((await catchFailure(readNote(reply, { mark: MARK }))).kind).toBe('platformError');
  });

  test('by MARK discards the status of another note', async () => {
    const read = readNote(readFixture('statusReturned'), { mark: '400007310052842' });
    expect((await catchFailure(read)).kind).toBe('invalidResponse');
  });
});

describe('the API key', () => {
  const { apiKey } = CREDENTIALS;

  test.each([
    ['a refusal', buildErrorXml('ValidationError', '800', `Key ${apiKey} is not valid`)],
    ['a technical error, in upper case', buildErrorXml('TechnicalError', '', apiKey.toUpperCase())],
    ['an HTTP 400 text', { status: 400, body: `Bad header: ${apiKey}` }],
    ['a text that is truncated inside it', { status: 400, body: 'x'.repeat(990) + apiKey }],
    ['the name of an unexpected root', `<k${apiKey}/>`],
    ['the error of fetch', new TypeError(`Invalid header value ${apiKey}`)],
  ])('is kept out of the error when echoed in %s', async (_, reply) => {
    const error = await declareStart(reply).catch(caught => caught);
    const errorText = `${error.stack} ${JSON.stringify(error.failure)}`.toLowerCase();
    expect(error.failure).toBeDefined();
    expect(errorText).not.toContain(apiKey.slice(0, 8));
  });
});
