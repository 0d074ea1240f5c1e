import type { MyDataSimulator } from '../simulator/MyDataSimulator';
import { COMPANIES, PARTIES } from './companies';
import { createPallets, DAIRY_GOODS, HOTEL_GOODS, PACKAGING_GOODS, TAVERNA_GOODS } from './goods';
import { FERRY, getPastDay, getPastTime, HAULIER_TRUCK, ISSUER_VAN } from './history';

/** One note for each way in which the companies can relate to a note. */
export function addRoleNotes(simulator: MyDataSimulator) {
  const { issuer, haulier } = COMPANIES;

  const namedHaulier = simulator.addNote({
    invoiceType: '9.3',
    namedCarrier: haulier,
    vehicleNumber: HAULIER_TRUCK.vehicleNumber,
    packages: createPallets(3),
  });

  const unnamedHaulier = simulator.addNote({ recipient: PARTIES.hotel, lines: HOTEL_GOODS });

  const recipientCollects = simulator.addNote({
    issuer: PARTIES.dairy,
    series: 'ΤΔΑ',
    serialNumber: '00731',
    lines: DAIRY_GOODS,
  });

  const handover = simulator.addNote({ issueDate: getPastDay(660), lines: HOTEL_GOODS });
  simulator.registerTransfer(handover, issuer, {
    ...ISSUER_VAN,
    packages: createPallets(4),
    at: getPastTime(660),
  });
  simulator.registerTransfer(handover, PARTIES.ferryLine, {
    ...FERRY,
    trailerNumber: 'P31842',
    packages: createPallets(4),
    at: getPastTime(570),
  });

  const nonObligated = simulator.addNote({
    recipient: PARTIES.consumer,
    invoiceType: '11.1',
    isRecipientNonObligated: true,
  });
  simulator.registerTransfer(nonObligated, issuer, { ...ISSUER_VAN, at: getPastTime(8) });

  const vanSales = simulator.addNote({
    invoiceType: '9.2',
    recipient: issuer,
    lines: TAVERNA_GOODS,
  });
  simulator.registerTransfer(vanSales, issuer, { ...ISSUER_VAN, at: getPastTime(6) });

  const reverse = simulator.addNote({
    invoiceType: '9.3',
    isReverse: true,
    recipient: PARTIES.dairy,
    lines: DAIRY_GOODS,
  });
  simulator.registerTransfer(reverse, haulier, { ...HAULIER_TRUCK, at: getPastTime(4) });

  const incoming = simulator.addNote({
    issuer: PARTIES.packagingSupplier,
    recipient: issuer,
    series: 'ΤΔΑ',
    serialNumber: '5518',
    issueDate: getPastDay(85),
    lines: PACKAGING_GOODS,
  });
  simulator.registerTransfer(incoming, haulier, { ...HAULIER_TRUCK, at: getPastTime(85) });
  simulator.confirmOutcome(incoming, haulier, { at: getPastTime(9) });

  const otherCompanies = simulator.addNote({
    issuer: PARTIES.dairy,
    recipient: PARTIES.hotel,
    lines: DAIRY_GOODS,
  });

  const contentPending = simulator.addNote({ documentDelayMs: 120_000 });

  return {
    /** Issued. The document names the haulier and its truck. */
    namedHaulier,
    /** Issued. AADE hides it from the haulier until the haulier starts it. */
    unnamedHaulier,
    /** Issued by a supplier to the sample recipient. */
    recipientCollects,
    /** In transit with a second carrier, and hidden from the haulier. */
    handover,
    /** In the issuer's van, for a consumer. A full delivery completes it. */
    nonObligated,
    /** Type 9.2, in the issuer's van. */
    vanSales,
    /** A reverse note, in the haulier's truck. */
    reverse,
    /** Delivered to the sample issuer, which is the recipient here. */
    incoming,
    /** No test login is a party. */
    otherCompanies,
    /** Issued. The document calls omit it for two minutes. */
    contentPending,
  };
}
