import { createSimulator, haulier, issuer, recipient } from './support';

const PARTIAL = { outcome: 'PARTIAL', packages: [{ type: 1, quantity: 1 }] };

const STEPS = {
  start: (simulator, note) => simulator.registerTransfer(note, haulier),
  issuerStart: (simulator, note) => simulator.registerTransfer(note, issuer),
  collect: (simulator, note) => simulator.registerTransfer(note, recipient),
  full: (simulator, note) => simulator.confirmOutcome(note, haulier),
  issuerFull: (simulator, note) => simulator.confirmOutcome(note, issuer),
  partial: (simulator, note) => simulator.confirmOutcome(note, haulier, PARTIAL),
  emptyPartial: (simulator, note) =>
    simulator.confirmOutcome(note, haulier, { outcome: 'PARTIAL' }),
  failed: (simulator, note) => simulator.confirmOutcome(note, haulier, { outcome: 'NONE' }),
  receipt: (simulator, note) => simulator.confirmOutcome(note, recipient),
  partialReceipt: (simulator, note) => simulator.confirmOutcome(note, recipient, PARTIAL),
  reject: (simulator, note) => simulator.rejectNote(note, recipient),
  carrierReject: (simulator, note) => simulator.rejectNote(note, haulier),
  return: (simulator, note) => simulator.confirmReturn(note, issuer),
  carrierReturn: (simulator, note) => simulator.confirmReturn(note, haulier),
  cancel: (simulator, note) => simulator.cancelNote(note),
};

function runSteps(stepNames, noteOptions?) {
  const simulator = createSimulator();
  const note = simulator.addNote(noteOptions);
  stepNames.split(', ').forEach(name => STEPS[name](simulator, note));
  return note;
}

test.each([
  ['start', 'InTransit'],
  ['start, full', 'DeliveredByCarrier'],
  ['issuerStart, issuerFull', 'DeliveredByCarrier'],
  ['start, partial', 'DeliveredByCarrier'],
  ['start, failed', 'FailedDelivery'],
  ['start, receipt', 'Completed'],
  ['start, full, receipt', 'Completed'],
  ['collect, receipt', 'Completed'],
  ['reject', 'Rejected'],
  ['start, partial, reject', 'Rejected'],
  ['start, partial, start', 'InTransitReturn'],
  ['start, failed, start, start', 'InTransitReturn'],
  ['start, reject, return', 'Completed'],
  ['start, failed, start, return', 'Completed'],
  ['cancel', 'Cancelled'],
])('the steps "%s" lead to %s', (stepNames, expectedStatus) => {
  expect(runSteps(stepNames).status).toBe(expectedStatus);
});

test.each([
  ['start, full, start', 800],
  ['start, cancel', 801],
  ['start, carrierReject', 803],
  ['cancel, full', 809],
  ['start, reject, full', 810],
  ['start, receipt, receipt', 811],
  ['start, failed, receipt', 812],
  ['receipt', 813],
  ['start, emptyPartial', 814],
  ['start, full, full', 819],
  ['cancel, start', 821],
  ['reject, reject', 822],
  ['cancel, return', 825],
  ['start, receipt, return', 826],
  ['return', 827],
  ['start, return', 828],
  ['start, failed, carrierReturn', 829],
  ['start, partialReceipt', 830],
  ['start, partial, receipt', 831],
  ['start, issuerStart, full', 833],
  ['start, failed, start, full', 834],
])('the steps "%s" are refused with %i', (stepNames, code) => {
  expect(() => runSteps(stepNames)).toThrow(expect.objectContaining({ code }));
});

test('a repeated start records a second event', () => {
  expect(runSteps('start, start').events).toHaveLength(2);
});

test('a full delivery completes the note of a non-obligated recipient', () => {
  expect(runSteps('start, full', { isRecipientNonObligated: true }).status).toBe('Completed');
});

test('a non-obligated recipient cannot confirm receipt', () => {
  expect(() => runSteps('start, receipt', { isRecipientNonObligated: true })).toThrow(
    expect.objectContaining({ code: 832 }),
  );
});

test.each([{ invoiceType: '9.2' }, { isReverse: true }])(
  'the issuer can confirm a return in transit on a note with %j',
  noteOptions => {
    expect(runSteps('start, return', noteOptions).status).toBe('Completed');
  },
);

test('an ordinary invoice cannot be started', () => {
  expect(() => runSteps('start', { isDeliveryNote: false })).toThrow(
    expect.objectContaining({ code: 805 }),
  );
});
