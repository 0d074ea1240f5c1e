import type { NoteOptions } from '../simulator/createNote';
import { TRANSPORT_TYPE, UNIT, type DocumentLine, type SimulatedNote } from '../simulator/model';
import type { MyDataSimulator } from '../simulator/MyDataSimulator';
import { createRandom, type Random } from '../simulator/random';
import { COMPANIES, PARTIES } from './companies';
import { createPallets } from './goods';
import { getPastDay, getPastTime } from './history';

const PRODUCTS = [
  'Ελαιόλαδο έξτρα παρθένο',
  'Μέλι θυμαρίσιο',
  'Παξιμάδι κρίθινο',
  'Ελιές τσακιστές',
  'Τσικουδιά',
  'Ρίγανη βουνού',
  'Χυλοπίτες',
  'Πετιμέζι',
  'Αλάτι θαλασσινό',
  'Σταφίδα σουλτανίνα',
];
const SIZES = ['250 γρ.', '500 γρ.', '750 γρ.', '1 κιλό', '3 κιλά', '5 κιλά'];
const RECIPIENTS = [COMPANIES.recipient, PARTIES.hotel, PARTIES.taverna, PARTIES.cafe];
const CARRIERS = [COMPANIES.haulier, PARTIES.ferryLine, COMPANIES.issuer];
const PLATE_LETTERS = 'ABEZHIKMNOPTYX';
const EVENT_INTERVAL_MINUTES = 35;

export interface GeneratedNoteOptions extends NoteOptions {
  /** Defaults to 3. */
  lineCount?: number;
  /** The number of transport events. The default, 0, leaves the note issued. */
  eventCount?: number;
}

function generateLine(random: Random): DocumentLine {
  return {
    description: `${random.pickItem(PRODUCTS)} ${random.pickItem(SIZES)}`,
    quantity: random.nextInteger(1, 120),
    unit: UNIT.pieces,
  };
}

export function generateNote(
  simulator: MyDataSimulator,
  random: Random,
  { lineCount = 3, eventCount = 0, ...noteOptions }: GeneratedNoteOptions,
): SimulatedNote {
  const note = simulator.addNote({
    recipient: random.pickItem(RECIPIENTS),
    issueDate: getPastDay(eventCount * EVENT_INTERVAL_MINUTES),
    lines: Array.from({ length: lineCount }, () => generateLine(random)),
    ...noteOptions,
  });
  const packages = createPallets(random.nextInteger(1, 8));
  for (let remainingCount = eventCount; remainingCount > 0; remainingCount--) {
    simulator.registerTransfer(note, random.pickItem(CARRIERS), {
      vehicleNumber: random.nextString(PLATE_LETTERS, 3) + random.nextInteger(1000, 9999),
      transportType: TRANSPORT_TYPE.publicTruck,
      packages,
      at: getPastTime(remainingCount * EVENT_INTERVAL_MINUTES),
    });
  }
  return note;
}

/** Adds `count` notes. The same `seed` gives the same recipients, goods and vehicles. */
export function generateNotes(
  simulator: MyDataSimulator,
  { seed, count, ...options }: GeneratedNoteOptions & { seed: number; count: number },
): SimulatedNote[] {
  const random = createRandom(seed);
  return Array.from({ length: count }, () => generateNote(simulator, random, options));
}
