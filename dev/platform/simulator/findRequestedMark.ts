import type { SimulatedRequest } from './classifyRequest';
import { findProviderNote } from './endpoints/handleProviderRequest';
import type { Registry } from './Registry';
import { decodePercent } from './urls';

/** Returns the MARK of the one note that `request` addresses, whether or not AADE would accept it. */
export function findRequestedMark(
  registry: Registry,
  request: SimulatedRequest,
): string | undefined {
  const { query, body } = request;
  switch (request.call) {
    case 'status':
      return query.mark ?? registry.findNoteByDecodedUrl(query.qrUrl ?? '')?.mark;
    case 'declaration': {
      const qrUrl = /<qrUrl>([^<]*)/.exec(body)?.[1]?.replace(/&amp;/g, '&');
      return qrUrl
        ? registry.findNoteByDecodedUrl(decodePercent(qrUrl))?.mark
        : /<invoiceMark>([^<]*)/.exec(body)?.[1];
    }
    case 'documents':
      return registry.notesByMark.get(query.maxMark ?? '')?.mark;
    case 'provider':
      return findProviderNote(registry, request)?.mark;
    default:
      return undefined;
  }
}
