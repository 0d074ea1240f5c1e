import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { MyDataClient } from '../../../src/services/platform/myData/MyDataClient';
import { readFixture } from '../../fixtures/myData/readFixture';
import { catchFailure, createResponse } from './stubFetch';
import { createClient, CREDENTIALS, NOTE } from './testClient';

const SIZE_LIMIT = 20 * 2 ** 20;

function readPaddedStatus(length) {
  const { client } = createClient(readFixture('statusReturned').padEnd(length));
  return catchFailure(client.getNote(CREDENTIALS, NOTE));
}

test('a response of exactly 20 MB is read', async () => {
  expect(await readPaddedStatus(SIZE_LIMIT)).toBeUndefined();
});

test('a response above 20 MB is refused', async () => {
  expect(await readPaddedStatus(SIZE_LIMIT + 1)).toEqual({ kind: 'responseTooLarge' });
});

test('a Content-Length above 20 MB is refused without reading the body', async () => {
  const text = jest.fn();
  const headers = { 'Content-Length': String(SIZE_LIMIT + 1) };
  const fetch = async url => ({ ...createResponse(url, { headers }), text });
  const client = new MyDataClient({ environment: 'production', fetch });
  expect((await catchFailure(client.getNote(CREDENTIALS, NOTE))).kind).toBe('responseTooLarge');
  expect(text).not.toHaveBeenCalled();
});

test.each([
  ['longText', 'tooLong'],
  ['largeBody', 'responseTooLarge'],
  ['deepNesting', 'depth exceeds 32'],
  ['manyElements', 'element count exceeds'],
  ['manyEntities', 'Root is <a>'],
  ['entityExpansion', 'DOCTYPE'],
])('the input %s is refused with "%s" in a heap of 160 MB', (inputName, cause) => {
  const script = join(__dirname, 'readOversizedInput.ts');
  const output = execFileSync(
    process.execPath,
    ['--max-old-space-size=160', '--import', 'tsx', script, inputName],
    { encoding: 'utf8', timeout: 30_000 },
  );
  expect(output).toContain(cause);
});
