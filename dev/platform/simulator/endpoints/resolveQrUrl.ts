import { BusinessError } from '../BusinessError';
import type { SimulatedNote } from '../model';
import { decodePercent, NOTE_URL_PREFIX } from '../urls';
import type { ServerState } from './ServerState';

/** In a query, AADE expects the URL with its own escapes decoded, so double encoding gets 807. */
export function resolveQueryQrUrl(state: ServerState, decodedUrl: string): SimulatedNote {
  const note = state.registry.findNoteByDecodedUrl(decodedUrl);
  if (note && (state.settings.acceptsProviderLinks || decodedUrl === decodePercent(note.qrUrl))) {
    return note;
  }
  const isWellFormed = decodedUrl.startsWith(NOTE_URL_PREFIX) && !/[% ]/.test(decodedUrl);
  throw new BusinessError(isWellFormed ? 806 : 807);
}

/** In a request body, AADE expects the URL exactly as printed. */
export function resolveBodyQrUrl(state: ServerState, url: string): SimulatedNote {
  const note = resolveQueryQrUrl(state, decodePercent(url));
  if (url !== note.qrUrl && url !== note.printedUrl) {
    throw new BusinessError(807);
  }
  return note;
}
