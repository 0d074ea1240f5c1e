import { getNextStep } from '../../../src/domain/nextStep';
import { buildMovement, buildNote, HAULIER, ISSUER, RECIPIENT } from './builders';

const VATS = { issuer: ISSUER, carrier: HAULIER, recipient: RECIPIENT };
const started = [buildMovement('start', HAULIER)];

test.each([
  ['issued', 'carrier', 'start'],
  ['issued', 'recipient', 'awaitStart'],
  ['inTransit', 'carrier', 'delivery'],
  ['inTransit', 'issuer', 'awaitDelivery'],
  ['inTransit', 'recipient', 'receiptConfirm'],
  ['delivered', 'carrier', 'awaitReceipt'],
  ['partiallyDelivered', 'recipient', 'awaitReturnStart'],
  ['deliveryFailed', 'carrier', 'returnStart'],
  ['rejected', 'issuer', 'return'],
  ['returning', 'carrier', 'awaitReturn'],
  ['received', 'issuer', 'closed'],
  ['returned', 'issuer', 'closed'],
  ['completed', 'issuer', 'closed'],
  ['cancelled', 'carrier', 'cancelled'],
  ['unknown', 'carrier', 'unknown'],
])('a note that is %s tells the %s %s', (status, role, expected) => {
  const note = buildNote(status, status === 'issued' ? [] : started);
  expect(getNextStep(note, VATS[role], role)).toBe(expected);
});

test('a note rejected before transport waits for the issuer', () => {
  expect(getNextStep(buildNote('rejected'), RECIPIENT, 'recipient')).toBe('awaitReturn');
});

test('an unread note has no next step', () => {
  expect(getNextStep({ scannedUrls: [] }, ISSUER, 'issuer')).toBeUndefined();
});
