import { getProgressTrack } from '../../../src/domain/progressTrack';
import { buildMovement, buildNote, HAULIER, ISSUER, RECIPIENT } from './builders';

const start = buildMovement('start', HAULIER);
const buildDelivery = outcome => buildMovement('delivery', HAULIER, { outcome });
const receipt = buildMovement('receiptConfirm', RECIPIENT);
const rejection = buildMovement('reject', RECIPIENT);
const returned = buildMovement('return', ISSUER);

/** The current step is in brackets, and a step that was not reached is in parentheses. */
function formatTrack({ steps, currentStep }) {
  return steps
    .map(({ step, isReached }) => (isReached ? step : `(${step})`))
    .join(' ')
    .replace(currentStep, `[${currentStep}]`);
}

test.each([
  ['issued', '[issued] (inTransit) (delivered) (received)', []],
  ['inTransit', 'issued [inTransit] (delivered) (received)', [start]],
  ['delivered', 'issued inTransit [delivered] (received)', [start, buildDelivery('full')]],
  ['received', 'issued inTransit delivered [received]', [start, buildDelivery('full'), receipt]],
  ['received', 'issued inTransit (delivered) [received]', [start, receipt]],
  ['completed', 'issued (inTransit) (delivered) [completed]', []],
  [
    'partiallyDelivered',
    'issued inTransit [partiallyDelivered] (return)',
    [start, buildDelivery('partial')],
  ],
  ['rejected', 'issued (inTransit) [rejected] (return)', [rejection]],
  ['returning', 'issued inTransit deliveryFailed [return]', [start, buildDelivery('failed')]],
  [
    'returned',
    'issued inTransit rejected [return]',
    [start, buildDelivery('partial'), rejection, returned],
  ],
  ['returned', 'issued inTransit [return]', [start, returned]],
  ['cancelled', 'issued [cancelled]', []],
])('%s: %s', (status, expected, history) => {
  expect(formatTrack(getProgressTrack(buildNote(status, history).state))).toBe(expected);
});

test('an unknown status has no track', () => {
  expect(getProgressTrack(buildNote('unknown').state)).toBeUndefined();
});
