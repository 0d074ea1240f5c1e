import type { MyDataSimulator } from '../simulator/MyDataSimulator';
import { createPallets, HOTEL_GOODS, TAVERNA_GOODS } from './goods';

/** Issued documents whose printed code is not a plain AADE delivery note URL. */
export function addLinkNotes(simulator: MyDataSimulator) {
  return {
    providerXml: simulator.addNote({ provider: 'xml', packages: createPallets(3) }),
    providerHtml: simulator.addNote({ provider: 'html', lines: HOTEL_GOODS }),
    providerDown: simulator.addNote({ provider: 'down', lines: TAVERNA_GOODS }),
    /** The provider is not in the app's list, so only AADE can recognise the link. */
    unlistedProvider: simulator.addNote({
      providerUrl: 'https://invoices.example/view/7f3a91c2e4',
      lines: TAVERNA_GOODS,
    }),
    ordinaryInvoice: simulator.addNote({
      series: 'ΤΠ',
      isDeliveryNote: false,
      lines: [{ description: 'Shelf display service' }],
    }),
  };
}
