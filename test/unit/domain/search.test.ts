import { summarizeNote } from '../../../src/domain/noteSummary';
import { createSearchMatcher } from '../../../src/domain/search';
import { buildMovement, buildNote, HAULIER, ISSUER } from './builders';

const note = buildNote('inTransit', [buildMovement('start', HAULIER, { vehiclePlate: 'HKP4821' })]);
const { searchText } = summarizeNote(note, ISSUER);

test.each([
  '',
  'κρητικη',
  'ΚΡΗΤΙΚΉ ΓΗ',
  'market marina',
  'ηκρ-4821',
  'δα 1042',
  'EL996543216',
  'ΕΛ997654320',
  '310427',
  'EL 998-123-451',
  'Α.Φ.Μ.: 998123451',
  '\u202a400001958310427\u202c',
  '“Marina”',
])('%j finds the note', query => {
  expect(createSearchMatcher(query)(searchText)).toBe(true);
});

test.each(['taverna', 'marina taverna', '[a-z]'])('%j does not find the note', query => {
  expect(createSearchMatcher(query)(searchText)).toBe(false);
});
