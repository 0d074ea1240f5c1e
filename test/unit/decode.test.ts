import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { getFixturePath } from '../fixtures/myData/readFixture';

const SCRIPT = join(__dirname, '../../dev/scripts/decode.ts');
const TEST_NOTE_URL = 'https://mydataapidev.aade.gr/TimologioQR/QRInfo?q=Zm9v';

function runDecode(...parameters) {
  return spawnSync(process.execPath, ['--import', 'tsx', SCRIPT, ...parameters], {
    encoding: 'utf8',
  });
}

function readOutput(...parameters) {
  return JSON.parse(runDecode(...parameters).stdout);
}

test('a status response prints its MARK, status and movements', () => {
  expect(readOutput(getFixturePath('statusWrapped'))).toEqual({
    mark: '400007310052841',
    status: 'issued',
    movements: [],
  });
});

test('a document response prints its delivery notes, with the status where known', () => {
  const { notes } = readOutput(getFixturePath('documents'));
  expect(notes.map(({ mark, status, qrUrl }) => ({ mark, status, qrUrl }))).toEqual([
    { mark: '400007310052841' },
    { mark: '400007310053366', status: 'inTransit', qrUrl: expect.stringContaining('QRInfo') },
  ]);
});

test.each([
  ['an error response', [getFixturePath('declarationRefused')], '809: The delivery note has been'],
  ['a file that is not XML', [SCRIPT], 'Invalid XML at index 0'],
  ['a missing file', [getFixturePath('missing')], 'no such file'],
  ['no argument', [], 'Usage'],
])('%s prints its cause on stderr and exits 1', (_, parameters, cause) => {
  expect(runDecode(...parameters)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});

test.each([
  [TEST_NOTE_URL, { kind: 'note', qrUrl: TEST_NOTE_URL }],
  ['https://mydatapi.aade.gr/myDATA/TimologioQR/GroupQRInfo?groupId=A1', { groupId: 'A1' }],
  ['MARK: 400007310052841', { kind: 'mark', mark: '400007310052841' }],
  ['hello', { kind: 'invalid' }],
])('--code %s prints %j', (text, code) => {
  expect(readOutput('--code', text)).toMatchObject(code);
});
