import { createSamplePlatform } from '../../../dev/platform/createSamplePlatform';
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
