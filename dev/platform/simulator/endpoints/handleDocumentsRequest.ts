import { BusinessError } from '../BusinessError';
import type { SimulatedRequest } from '../classifyRequest';
import type { Company, SimulatedNote } from '../model';
import {
  createHttpErrorResponse,
  createRateLimitResponse,
  createTextResponse,
  createXmlResponse,
  type SimulatedResponse,
} from '../responses';
import type { SimulatorSettings } from '../settings';
import { writeDocument, writeElement, writeField } from '../xml/elements';
import { INVOICE_NAMESPACES, writeInvoice } from '../xml/invoiceXml';
import type { ServerState } from './ServerState';

const QUERY_DATE = /^(\d{2})\/(\d{2})\/(\d{4})$/;
/** It holds characters that survive a query only when they are percent-encoded. */
const PARTITION_KEY = '1!16!OTk4+MTIz/NDUx==';

export function handleDocumentsRequest(
  state: ServerState,
  caller: Company,
  request: SimulatedRequest,
): SimulatedResponse {
  const retryAfterSeconds = state.documentRateLimit.acquireCall(caller.apiUser);
  if (retryAfterSeconds > 0) {
    return createRateLimitResponse(retryAfterSeconds);
  }

  const { mark, dateFrom, dateTo, entityVatNumber, nextPartitionKey, nextRowKey } = request.query;
  if (!mark) {
    return createTextResponse(400, 'Please pass mark in the request parameters or body');
  }
  const hasValidDates = [dateFrom, dateTo].every(date => !date || QUERY_DATE.test(date));
  const hasValidToken = nextRowKey ? nextPartitionKey === PARTITION_KEY : !nextPartitionKey;
  if (!hasValidDates || !hasValidToken) {
    return createHttpErrorResponse(400);
  }
  if (entityVatNumber && entityVatNumber !== caller.vat) {
    throw new BusinessError(105, { vat: caller.vat, entityVat: entityVatNumber });
  }

  const matches = findDocuments(state, caller, request);
  const children = writePage(matches, Number(nextRowKey ?? 0), state.settings);
  return createXmlResponse(writeDocument('RequestedDoc', INVOICE_NAMESPACES, children));
}

function convertToIsoDate(queryDate: string): string {
  return queryDate.replace(QUERY_DATE, '$3-$2-$1');
}

/** A company gets the documents that it issued or receives. A carrier gets none. */
function findDocuments(
  state: ServerState,
  caller: Company,
  { endpoint, query }: SimulatedRequest,
): SimulatedNote[] {
  const side = endpoint === 'RequestTransmittedDocs' ? 'issuer' : 'recipient';
  return Array.from(state.registry.notesByMark.values()).filter(
    note =>
      note[side].vat === caller.vat &&
      note.documentVisibleAt <= Date.now() &&
      Number(note.mark) > Number(query.mark) &&
      Number(note.mark) <= Number(query.maxMark ?? Infinity) &&
      (!query.dateFrom || note.issueDate >= convertToIsoDate(query.dateFrom)) &&
      (!query.dateTo || note.issueDate <= convertToIsoDate(query.dateTo)),
  );
}

/** Cancellations follow the last invoice, so they can refer to an earlier page. */
function writePage(
  matches: SimulatedNote[],
  firstMark: number,
  settings: SimulatorSettings,
): string[] {
  const remaining = matches.filter(note => Number(note.mark) >= firstMark);
  const invoices = remaining.slice(0, settings.documentPageSize).map(note =>
    writeInvoice(note, {
      includesQrUrl: settings.documentsIncludeQrUrl,
      includesStatus: settings.documentsIncludeStatus,
    }),
  );
  const invoicesDoc = invoices.length > 0 ? writeElement('invoicesDoc', invoices) : '';
  const nextNote = remaining[settings.documentPageSize];
  return nextNote
    ? [writeContinuationToken(nextNote), invoicesDoc]
    : [invoicesDoc, writeCancellations(matches)];
}

function writeContinuationToken(nextNote: SimulatedNote): string {
  return writeElement('continuationToken', [
    writeField('nextPartitionKey', PARTITION_KEY),
    writeField('nextRowKey', nextNote.mark),
  ]);
}

function writeCancellations(notes: SimulatedNote[]): string {
  const elements = notes.flatMap(({ mark, cancellation }) =>
    cancellation
      ? writeElement('cancelledInvoice', [
          writeField('invoiceMark', mark),
          writeField('cancellationMark', cancellation.mark),
          writeField('cancellationDate', cancellation.date),
        ])
      : [],
  );
  return elements.length > 0 ? writeElement('cancelledInvoicesDoc', elements) : '';
}
