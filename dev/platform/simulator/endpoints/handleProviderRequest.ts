import type { SimulatedRequest } from '../classifyRequest';
import type { SimulatedNote } from '../model';
import type { Registry } from '../Registry';
import {
  createHtmlResponse,
  createHttpErrorResponse,
  createXmlResponse,
  type SimulatedResponse,
} from '../responses';
import { decodePercent } from '../urls';
import { escapeText, writeDocument } from '../xml/elements';
import { INVOICE_NAMESPACES, writeInvoice } from '../xml/invoiceXml';

/** Finds the note whose page, `/myDATA` document or Epsilon `getfile` document is requested. */
export function findProviderNote(
  registry: Registry,
  { url, query }: SimulatedRequest,
): SimulatedNote | undefined {
  if (url.includes('/filedocument/getfile') && query.documentId) {
    const documentId = removeHyphens(query.documentId);
    return Array.from(registry.notesByMark.values()).find(note =>
      removeHyphens(note.printedUrl).includes(documentId),
    );
  }
  return registry.findNoteByDecodedUrl(decodePercent(url.replace(/\/myDATA(?=$|\?)/, '')));
}

function removeHyphens(text: string): string {
  return text.replace(/-/g, '').toLowerCase();
}

export function handleProviderRequest(
  registry: Registry,
  request: SimulatedRequest,
): SimulatedResponse {
  const note = findProviderNote(registry, request);
  if (!note?.provider) {
    return createHttpErrorResponse(404);
  }
  if (note.provider === 'down') {
    return createHttpErrorResponse(503);
  }
  if (request.url === note.printedUrl) {
    return createHtmlResponse(
      200,
      `<h1>${escapeText(note.issuer.name)}</h1><p>MARK ${note.mark}<br>` +
        `<a href="${note.qrUrl}" target="_blank">myDATA</a></p>`,
    );
  }
  if (note.provider === 'html') {
    return createHttpErrorResponse(404);
  }
  const invoice = writeInvoice(note, { includesQrUrl: true, includesStatus: false });
  return createXmlResponse(writeDocument('InvoicesDoc', INVOICE_NAMESPACES, [invoice]));
}
