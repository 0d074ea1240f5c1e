import { readFixture } from '../../fixtures/myData/readFixture';
import { catchFailure } from './stubFetch';
import { BASE_URL, buildErrorXml, createClient, CREDENTIALS } from './testClient';

function readGroup(reply) {
  return createClient(reply).client.getGroup(CREDENTIALS, 'AB12');
}

function buildGroupXml(content) {
  return `<RequestGroupQRDetailsResponse>${content}</RequestGroupQRDetailsResponse>`;
}

test('a group gives its URLs as AADE lists them', async () => {
  expect(await readGroup(readFixture('group'))).toEqual([
    `${BASE_URL}/TimologioQR/QRInfo?q=b25l%3d`,
    'https://einvoice.impact.gr/v/EL047382910-417',
  ]);
});

test('an empty group gives no URLs', async () => {
  expect(await readGroup(buildGroupXml('<statusCode>Success</statusCode>'))).toEqual([]);
});

test.each([
  ['error 820', buildErrorXml('ValidationError', '820', 'Expired')],
  ['a statusCode', buildGroupXml('<statusCode>Error</statusCode><message>Expired</message>')],
  ['a message alone', buildGroupXml('<message>Expired</message>')],
])('an expired group reported by %s is refused', async (_, reply) => {
  expect(await catchFailure(readGroup(reply))).toMatchObject({
    kind: 'refused',
    message: 'Expired',
  });
});

test('a group that lists fewer URLs than its count is invalid', async () => {
  const xml = readFixture('group').replace('<qrUrlsCount>2', '<qrUrlsCount>3');
  expect((await catchFailure(readGroup(xml))).kind).toBe('invalidResponse');
});
