import { PACKAGING, UNIT } from '../simulator/model';
import type { MyDataSimulator } from '../simulator/MyDataSimulator';
import { createRandom } from '../simulator/random';
import { COMPANIES, PARTIES } from './companies';
import { generateNote } from './generateNotes';
import { getPastDay, getPastTime, HAULIER_TRUCK } from './history';

/** Notes that test the limits of layouts and parsers. The sample issuer can read each one. */
export function addExtremeNotes(simulator: MyDataSimulator) {
  const { issuer, haulier } = COMPANIES;

  const longNames = simulator.addNote({
    recipient: PARTIES.resortGroup,
    namedCarrier: PARTIES.cooperative,
    series: 'ΤΙΜ-ΔΑ-ΗΡΑΚΛΕΙΟΥ',
    serialNumber: '0000104857',
    issueDate: getPastDay(130),
    lines: [
      {
        description:
          'Εξαιρετικό παρθένο ελαιόλαδο βιολογικής καλλιέργειας ΠΟΠ Μεσαρά, ψυχρής έκθλιψης, σε ανοξείδωτη δεξαμενή',
        quantity: 12480.375,
        unit: UNIT.litres,
      },
    ],
    packages: [
      { type: PACKAGING.barrel, quantity: 120 },
      { type: PACKAGING.other, quantity: 12, title: 'Ανοξείδωτες παλετοδεξαμενές χιλίων λίτρων' },
    ],
  });
  simulator.registerTransfer(longNames, PARTIES.cooperative, {
    ...HAULIER_TRUCK,
    trailerNumber: 'P52907',
    packages: longNames.packages,
    at: getPastTime(130),
  });
  simulator.rejectNote(longNames, PARTIES.resortGroup, {
    reason:
      'Οι σφραγίδες ασφαλείας σε τέσσερις δεξαμενές βρέθηκαν παραβιασμένες και η θερμοκρασία ξεπερνούσε το όριο της σύμβασης προμήθειας',
    at: getPastTime(15),
  });

  const manyLines = generateNote(simulator, createRandom(1), { lineCount: 200 });
  simulator.registerTransfer(manyLines, issuer, { at: getPastTime(3) });

  const manyEvents = generateNote(simulator, createRandom(2), { eventCount: 30 });

  const unknownStatus = simulator.addNote({ issueDate: getPastDay(70) });
  simulator.registerTransfer(unknownStatus, haulier, { ...HAULIER_TRUCK, at: getPastTime(70) });
  simulator.recordUnlistedEvent(unknownStatus, haulier, { at: getPastTime(18) });

  return {
    longNames,
    /** 200 lines, in the issuer's van. */
    manyLines,
    /** 30 transport events. */
    manyEvents,
    unknownStatus,
  };
}
