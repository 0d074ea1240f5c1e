import type { NoteState } from '../../../domain/note';
import { findChild, findChildren, findText, type XmlElement } from '../../xml/XmlElement';
import type { ListedNote } from '../PlatformClient';
import { mapStatus } from './mapStatus';
import { parseHistory } from './parseHistory';
import { isDeliveryNote, parseInvoice } from './parseInvoice';
import { checkRootName } from './responseRoot';
import { readOptionalMark, readRequiredMark } from './values';

export interface ContinuationToken {
  nextPartitionKey: string;
  nextRowKey: string;
}

export interface DocumentPage {
  /** Delivery notes only. */
  notes: ListedNote[];
  cancelledMarks: string[];
  continuationToken?: ContinuationToken;
}

/** AADE answers with `RequestedDoc`, or `ResponseDoc` when empty; a provider with `InvoicesDoc`. */
const DOCUMENT_ROOT_NAMES = ['RequestedDoc', 'InvoicesDoc', 'ResponseDoc'];

/** Returns every document of a response, delivery note or not. */
export function findInvoices(root: XmlElement): XmlElement[] {
  checkRootName(root, DOCUMENT_ROOT_NAMES);
  const containers = root.name === 'InvoicesDoc' ? [root] : findChildren(root, 'invoicesDoc');
  return containers.flatMap(container => findChildren(container, 'invoice'));
}

export function parseDocumentResponse(root: XmlElement): DocumentPage {
  const invoices = findInvoices(root).filter(isDeliveryNote);
  const cancelledMarks = new Set([
    ...findChildren(findChild(root, 'cancelledInvoicesDoc'), 'cancelledInvoice').map(element =>
      readRequiredMark(element, 'invoiceMark'),
    ),
    ...invoices
      .filter(invoice => readOptionalMark(invoice, 'cancelledByMark') !== undefined)
      .map(invoice => readRequiredMark(invoice, 'mark')),
  ]);
  const notes = invoices.map(invoice => {
    const content = parseInvoice(invoice);
    const state = parseListedState(invoice, content.mark, cancelledMarks.has(content.mark));
    return { content, state };
  });
  return {
    notes,
    cancelledMarks: [...cancelledMarks],
    continuationToken: parseContinuationToken(findChild(root, 'continuationToken')),
  };
}

function parseListedState(
  invoice: XmlElement,
  mark: string,
  isCancelled: boolean,
): NoteState | undefined {
  const statusText = isCancelled ? 'Cancelled' : findText(invoice, 'invoiceDeliveryStatus');
  if (statusText === undefined) {
    return undefined;
  }
  const eventElements = findChildren(findChild(invoice, 'deliveryLifecycle'), 'deliveryEvents');
  const movements = parseHistory(eventElements, mark);
  const status = mapStatus(statusText, movements);
  // AADE has one status for a full and a partial delivery. Only the event tells them apart.
  const isAmbiguous = status === 'delivered' && !movements.some(movement => movement.outcome);
  return isAmbiguous ? undefined : { mark, status, statusText, movements };
}

function parseContinuationToken(element: XmlElement | undefined): ContinuationToken | undefined {
  const nextPartitionKey = findText(element, 'nextPartitionKey') ?? '';
  const nextRowKey = findText(element, 'nextRowKey') ?? '';
  return nextPartitionKey || nextRowKey ? { nextPartitionKey, nextRowKey } : undefined;
}
