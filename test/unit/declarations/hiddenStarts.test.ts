import { submitDeclaration } from '../../../src/services/declarations/submitDeclaration';
import { START_REQUEST } from '../domain/builders';
import { createPhoneWithAccount, failWrites } from '../storage/testPhone';

let phone;
let note;

function takeGoods(url) {
  const intent = {
    account: phone.account,
    locator: { url },
    role: 'carrier',
    request: START_REQUEST,
  };
  return submitDeclaration(phone.core, intent);
}

function takeGoodsWithoutAnswer(url) {
  phone.simulator.addFault(
    { kind: 'recordedLate', delayMs: 30_000 },
    { call: 'declaration', count: 1 },
  );
  return takeGoods(url);
}

const removeNote = url => phone.core.notes.removeNote(phone.account, { url });

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createPhoneWithAccount('haulier');
  note = phone.simulator.addNote({ provider: 'xml' });
});

describe("an unconfirmed start by the provider's link blocks AADE's code", () => {
  test('while the note is hidden', async () => {
    await takeGoodsWithoutAnswer(note.printedUrl);
    expect(await takeGoods(note.qrUrl)).toEqual({ kind: 'blocked' });
  });

  test.each([true, false])(
    'after the note was removed (AADE accepts the link: %s)',
    async acceptsProviderLinks => {
      phone.simulator.settings.acceptsProviderLinks = acceptsProviderLinks;
      await takeGoodsWithoutAnswer(note.printedUrl);
      await removeNote(note.printedUrl);
      expect(await takeGoods(note.qrUrl)).toEqual({ kind: 'blocked' });
    },
  );

  test('after an app kill that lost the note index', async () => {
    failWrites(phone.storage, '/index');
    await takeGoodsWithoutAnswer(note.printedUrl);
    await phone.launchApp();
    expect(await takeGoods(note.qrUrl)).toEqual({ kind: 'blocked' });
  });
});

test('a refused read that predates the start by the other code starts nothing', async () => {
  phone.simulator.settings.latencyMs = 10_000;
  const slowSubmission = takeGoods(note.qrUrl);
  await jest.advanceTimersByTimeAsync(6000);
  phone.simulator.settings.latencyMs = 0;
  await takeGoods(note.printedUrl);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await slowSubmission).toEqual({ kind: 'blocked' });
});

test('an accepted start blocks no other note', async () => {
  await takeGoods(note.printedUrl);
  expect((await takeGoods(phone.simulator.addNote().qrUrl)).kind).toBe('sent');
});

test('an unconfirmed start blocks no note on the same host', async () => {
  await takeGoodsWithoutAnswer(note.qrUrl);
  expect((await takeGoods(phone.simulator.addNote().qrUrl)).kind).toBe('sent');
});
