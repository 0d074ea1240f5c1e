import type { NoteOptions } from '../simulator/createNote';
import type { SimulatedGroup, SimulatedNote } from '../simulator/model';
import type { MyDataSimulator } from '../simulator/MyDataSimulator';
import { COMPANIES, PARTIES } from './companies';
import { generateNotes } from './generateNotes';
import { HOTEL_GOODS, TAVERNA_GOODS } from './goods';
import { getPastDay, getPastTime, ISSUER_VAN, MINUTES_PER_DAY } from './history';

export interface SampleGroup extends SimulatedGroup {
  notes: SimulatedNote[];
}

export function addSampleGroups(simulator: MyDataSimulator) {
  const { issuer, haulier } = COMPANIES;

  function addGroup(notes: SimulatedNote[], isExpired = false): SampleGroup {
    return { ...simulator.addGroup(notes, { isExpired }), notes };
  }

  function addIssuedNotes(options: NoteOptions = {}): SimulatedNote[] {
    return [
      simulator.addNote(options),
      simulator.addNote({ recipient: PARTIES.hotel, lines: HOTEL_GOODS, ...options }),
      simulator.addNote({ recipient: PARTIES.taverna, lines: TAVERNA_GOODS, ...options }),
    ];
  }

  const issuedNotes = addIssuedNotes({ namedCarrier: haulier });
  const deliveredNote = simulator.addNote({
    recipient: PARTIES.cafe,
    namedCarrier: haulier,
    issueDate: getPastDay(90),
  });
  simulator.registerTransfer(deliveredNote, issuer, { ...ISSUER_VAN, at: getPastTime(90) });
  simulator.confirmOutcome(deliveredNote, issuer, { at: getPastTime(55) });

  const loadedNotes = addIssuedNotes();
  for (const note of loadedNotes) {
    simulator.registerTransfer(note, issuer, { ...ISSUER_VAN, at: getPastTime(2) });
  }

  const hiddenNotes = addIssuedNotes();

  // An issue date beyond the last 7 days keeps these notes out of the Outgoing and Incoming lists.
  const bulkNotes = generateNotes(simulator, {
    seed: 3,
    count: 51,
    issueDate: getPastDay(8 * MINUTES_PER_DAY),
  });

  return {
    /** Three issued notes and a delivered one. The issuer and the haulier can read them. */
    mixed: addGroup([...issuedNotes, deliveredNote]),
    /** Three notes in the issuer's van. */
    inTransit: addGroup(loadedNotes),
    /** Three issued notes that AADE hides from the haulier. */
    unnamedHaulier: addGroup(hiddenNotes),
    /** 50 issued notes. */
    largest: addGroup(bulkNotes.slice(0, 50)),
    /** 51 issued notes. */
    oversized: addGroup(bulkNotes),
    empty: addGroup([]),
    expired: addGroup(issuedNotes, true),
  };
}
