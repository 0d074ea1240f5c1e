import { isDefiniteRefusal } from '../../../src/domain/declaration';
import {
  conflictsWithOpenDeclaration,
  findOpenDeclaration,
} from '../../../src/domain/openDeclaration';
import { buildDeclaration, buildMovement, buildNote, HAULIER } from './builders';

const issued = buildNote('issued');
const started = buildNote('inTransit', [buildMovement('start', HAULIER)]);
const joined = buildDeclaration({ state: 'accepted', movementId: 'start' });

test.each([
  ['unconfirmed, while the note is unchanged', buildDeclaration(), issued, 999_999],
  ['unconfirmed, in its check period, after another event', buildDeclaration(), started, 59_999],
  ['accepted, while a stale history lacks its event', joined, issued, 0],
])('a declaration is open: %s', (_name, declaration, note, now) => {
  expect(findOpenDeclaration([declaration], note, now)).toBe(declaration);
});

test.each([
  ['refused', buildDeclaration({ state: 'refused' }), issued, 0],
  ['unconfirmed, past its check period, after another event', buildDeclaration(), started, 60_000],
  ['accepted and in the history', joined, started, 0],
])('a declaration is settled: %s', (_name, declaration, note, now) => {
  expect(findOpenDeclaration([declaration], note, now)).toBeUndefined();
});

test.each([
  ['start', 'start', false, true],
  ['transfer', 'delivery', false, true],
  ['delivery', 'transfer', false, true],
  ['delivery', 'delivery', true, true],
  ['delivery', 'delivery', false, false],
  ['reject', 'reject', true, false],
])(
  'an open %s and a new %s (own recipient: %s) conflict: %s',
  (openAction, action, isOwnRecipient, expected) => {
    const open = buildDeclaration({ request: { action: openAction } });
    expect(conflictsWithOpenDeclaration(open, action, isOwnRecipient)).toBe(expected);
  },
);

test.each(['offline', 'timeout', 'invalidResponse', 'responseTooLarge', 'platformError'])(
  '%s does not prove that AADE recorded nothing',
  kind => {
    expect(isDefiniteRefusal({ kind })).toBe(false);
  },
);
