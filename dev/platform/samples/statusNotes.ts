import type { NoteOptions } from '../simulator/createNote';
import { PACKAGING, type SimulatedNote } from '../simulator/model';
import type { MyDataSimulator } from '../simulator/MyDataSimulator';
import { COMPANIES, PARTIES } from './companies';
import { createPallets, HOTEL_GOODS, TAVERNA_GOODS } from './goods';
import { getPastDay, getPastTime, HAULIER_TRUCK, ISSUER_VAN, MINUTES_PER_DAY } from './history';

/** One note for each status that the app shows, all issued by the sample issuer. */
export function addStatusNotes(simulator: MyDataSimulator) {
  const { issuer, haulier, recipient } = COMPANIES;
  const packages = createPallets(2);

  function addStartedNote(
    carrier: typeof issuer,
    minuteCount: number,
    options: NoteOptions = {},
  ): SimulatedNote {
    const note = simulator.addNote({ issueDate: getPastDay(minuteCount), packages, ...options });
    const vehicle = carrier === issuer ? ISSUER_VAN : HAULIER_TRUCK;
    simulator.registerTransfer(note, carrier, {
      ...vehicle,
      packages: note.packages,
      at: getPastTime(minuteCount),
    });
    return note;
  }

  const inTransit = addStartedNote(issuer, 12);

  const issued = simulator.addNote({ packages });

  const delivered = addStartedNote(haulier, 140, {
    lines: HOTEL_GOODS,
    packages: [...packages, { type: PACKAGING.box, quantity: 14 }],
  });
  simulator.confirmOutcome(delivered, haulier, { at: getPastTime(25) });

  const partiallyDelivered = addStartedNote(haulier, 190);
  simulator.confirmOutcome(partiallyDelivered, haulier, {
    outcome: 'PARTIAL',
    packages: createPallets(1),
    at: getPastTime(48),
  });

  const deliveryFailed = addStartedNote(haulier, 220, {
    recipient: PARTIES.taverna,
    lines: TAVERNA_GOODS,
  });
  simulator.confirmOutcome(deliveryFailed, haulier, {
    outcome: 'NONE',
    isWithoutRecipient: true,
    at: getPastTime(95),
  });

  const rejected = addStartedNote(haulier, 250);
  simulator.confirmOutcome(rejected, haulier, {
    outcome: 'PARTIAL',
    packages: createPallets(1),
    at: getPastTime(93),
  });
  simulator.rejectNote(rejected, recipient, {
    reason: 'Κατεστραμμένες παλέτες',
    at: getPastTime(76),
  });

  const returning = addStartedNote(haulier, 310, { lines: TAVERNA_GOODS });
  simulator.rejectNote(returning, recipient, { reason: 'Wrong goods', at: getPastTime(170) });
  simulator.registerTransfer(returning, haulier, { ...HAULIER_TRUCK, at: getPastTime(150) });

  const returned = addStartedNote(haulier, MINUTES_PER_DAY + 300, { lines: HOTEL_GOODS });
  simulator.confirmOutcome(returned, haulier, {
    outcome: 'NONE',
    at: getPastTime(MINUTES_PER_DAY + 170),
  });
  simulator.registerTransfer(returned, haulier, {
    ...HAULIER_TRUCK,
    at: getPastTime(MINUTES_PER_DAY + 160),
  });
  simulator.confirmReturn(returned, issuer, { at: getPastTime(MINUTES_PER_DAY + 20) });

  const received = addStartedNote(issuer, 200, { recipient: PARTIES.hotel, lines: HOTEL_GOODS });
  simulator.confirmOutcome(received, issuer, { at: getPastTime(118) });
  simulator.confirmOutcome(received, PARTIES.hotel, { at: getPastTime(110) });

  const completed = addStartedNote(issuer, 3 * MINUTES_PER_DAY, {
    recipient: PARTIES.cafe,
    lines: TAVERNA_GOODS,
    isRecipientNonObligated: true,
  });
  simulator.confirmOutcome(completed, issuer, { at: getPastTime(3 * MINUTES_PER_DAY - 45) });

  const cancelled = simulator.addNote({ namedCarrier: haulier });
  simulator.cancelNote(cancelled);

  return {
    issued,
    inTransit,
    delivered,
    partiallyDelivered,
    deliveryFailed,
    rejected,
    returning,
    returned,
    received,
    completed,
    cancelled,
  };
}
