import { createSamplePlatform } from '../../../dev/platform/createSamplePlatform';
import { createAppProcess } from '../../../dev/services/createAppProcess';
import { createMemoryServices } from '../../../dev/services/createMemoryServices';
import { NOTE_STATUSES } from '../../../src/domain/note';

const { platform, companies, notes } = createSamplePlatform();

test.each(NOTE_STATUSES)('the production client reads a sample note as %s', async status => {
  const { qrUrl } = status === 'unknown' ? notes.unknownStatus : notes[status];

  expect(await platform.getNote(companies.issuer, { qrUrl })).toMatchObject({ status });
});

test('sample notes have the same MARK and URL in every platform', () => {
  const { mark, printedUrl } = notes.providerXml;

  expect(createSamplePlatform().notes.providerXml).toMatchObject({ mark, printedUrl });
});

test('the fake client adds the allowed actions set for a note', async () => {
  platform.setAllowedActions(notes.issued, ['reject']);

  const state = await platform.getNote(companies.issuer, { qrUrl: notes.issued.qrUrl });

  expect(state.allowedActions).toEqual(['reject']);
});

test('a killed process never receives the response to a pending request', async () => {
  const appProcess = createAppProcess(createMemoryServices(createSamplePlatform()));
  const onSettled = jest.fn();
  appProcess.services.platform.verifyAccount(companies.issuer).then(onSettled, onSettled);

  appProcess.kill();
  await new Promise(resolve => setTimeout(resolve, 0));

  expect(onSettled).not.toHaveBeenCalled();
});
