import { getKnownRoles, getPresetRole, getSelectableRoles } from '../../../src/domain/roles';
import { buildContent, buildMovement, buildNote, HAULIER, ISSUER, RECIPIENT } from './builders';

const haulierStart = buildMovement('start', HAULIER);
const ownVanStart = buildMovement('start', ISSUER);

describe('known roles', () => {
  test.each([
    ['the issuer on the document', buildNote('issued'), ISSUER, ['issuer']],
    ['the recipient on the document', buildNote('issued'), RECIPIENT, ['recipient']],
    [
      'a named carrier',
      buildNote('issued', [], { content: buildContent({ carrierVat: HAULIER }) }),
      HAULIER,
      ['carrier'],
    ],
    [
      'the actor of a transport event',
      buildNote('inTransit', [haulierStart]),
      HAULIER,
      ['carrier'],
    ],
    [
      'an issuer with its own van',
      buildNote('inTransit', [ownVanStart]),
      ISSUER,
      ['issuer', 'carrier'],
    ],
    [
      'a company that an event only names as carrier',
      buildNote('inTransit', [{ ...ownVanStart, carrierVat: HAULIER }]),
      HAULIER,
      [],
    ],
    [
      "a party on the provider's copy",
      buildNote('issued', [], { content: undefined, providerContent: buildContent() }),
      ISSUER,
      [],
    ],
  ])('%s', (_name, note, vat, expected) => {
    expect(getKnownRoles(note, vat)).toEqual(expected);
  });
});

describe('selectable roles', () => {
  test('all three are offered when the note proves none', () => {
    expect(getSelectableRoles(buildNote('issued'), HAULIER)).toEqual([
      'issuer',
      'carrier',
      'recipient',
    ]);
  });

  test('a haulier from which the note was hidden is only the carrier', () => {
    const note = buildNote('inTransit', [haulierStart], { content: undefined, wasHidden: true });
    expect(getSelectableRoles(note, HAULIER)).toEqual(['carrier']);
  });

  test.each([
    ['issued', ['carrier', 'recipient']],
    ['inTransit', ['carrier', 'recipient']],
    ['delivered', ['recipient']],
  ])('a recipient of a note that is %s can act as %j', (status, expected) => {
    expect(getSelectableRoles(buildNote(status), RECIPIENT)).toEqual(expected);
  });
});

describe('preset role', () => {
  test('an issuer with its own van is the carrier after its start', () => {
    expect(getPresetRole(buildNote('inTransit', [ownVanStart]), ISSUER)).toBe('carrier');
  });

  test('an issuer with its own van is the issuer again for the return', () => {
    expect(getPresetRole(buildNote('returning', [ownVanStart]), ISSUER)).toBe('issuer');
  });

  test('the last role applies when the note proves none', () => {
    expect(getPresetRole(buildNote('issued'), HAULIER, 'recipient')).toBe('recipient');
  });

  test('carrier applies when there is no last role', () => {
    expect(getPresetRole(buildNote('issued'), HAULIER)).toBe('carrier');
  });
});
