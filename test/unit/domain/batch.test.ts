import { findIneligibility, getBatchResult, isRetryable } from '../../../src/domain/batch';
import { buildDeclaration, buildMovement, buildNote, HAULIER, ISSUER, RECIPIENT } from './builders';

const hidden = { scannedUrls: [], wasHidden: true };
const started = buildNote('inTransit', [buildMovement('start', HAULIER)]);

test.each([
  ['start', 'an issued note', undefined, buildNote('issued'), ISSUER],
  ['start', 'a hidden note', undefined, hidden, HAULIER],
  ['start', 'a note to this company', 'recipientOnly', buildNote('issued'), RECIPIENT],
  ['start', 'a note in transit', 'alreadyStarted', started, HAULIER],
  ['start', 'a delivered note', 'alreadyDelivered', buildNote('delivered'), ISSUER],
  ['start', 'a cancelled note', 'wrongStatus', buildNote('cancelled'), ISSUER],
  ['delivery', 'a note that this company carries', undefined, started, HAULIER],
  ['delivery', 'a note that another company carries', 'notLatestCarrier', started, ISSUER],
  ['delivery', 'a hidden note', 'notLatestCarrier', hidden, HAULIER],
  ['delivery', 'an issued note', 'notStarted', buildNote('issued'), ISSUER],
])('the ineligibility for %s of %s is %s', (action, _name, expected, note, vat) => {
  expect(findIneligibility(note, action, vat)).toBe(expected);
});

const buildAttempt = (state, failure?) => buildDeclaration({ batchId: 'run', state, failure });
const unconfirmed = buildAttempt('unconfirmed', { kind: 'timeout' });
const refused = buildAttempt('refused', { kind: 'refused', message: 'Cancelled' });

test.each([
  ['nothing sent', 'pending', false, [], undefined, 0],
  [
    "another run's declaration",
    'pending',
    false,
    [buildDeclaration({ state: 'accepted' })],
    undefined,
    0,
  ],
  ['an acceptance before a skip', 'accepted', false, [buildAttempt('accepted')], 'changed', 0],
  ['no answer in the check period', 'checking', false, [unconfirmed], undefined, 59_999],
  ['an app kill in the check period', 'checking', false, [buildAttempt('sending')], undefined, 0],
  ['a refused retry in the check period', 'checking', false, [unconfirmed, refused], undefined, 0],
  ['no answer after the check period', 'notRecorded', true, [unconfirmed], undefined, 60_000],
  [
    'a refused retry after the check period',
    'failed',
    true,
    [unconfirmed, refused],
    undefined,
    60_000,
  ],
  ['a refusal', 'failed', true, [refused], undefined, 0],
  ['a failed read', 'failed', true, [], 'offline', 0],
  ['a changed note', 'failed', false, [unconfirmed], 'changed', 60_000],
])(
  '%s gives %s (retryable: %s)',
  (_name, state, expectedRetryable, declarations, skipKind, now) => {
    const result = getBatchResult(
      'run',
      { skip: skipKind && { kind: skipKind } },
      declarations,
      now,
    );
    expect([result.state, isRetryable(result)]).toEqual([state, expectedRetryable]);
  },
);
