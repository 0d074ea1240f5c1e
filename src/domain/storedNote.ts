import { getUrlKey, removeDuplicateUrls } from './links/urlKey';
import type { NoteContent, NoteReference, NoteState } from './note';

/** The user's input that identifies a note: a scanned link, or a MARK. */
export type NoteLocator = { url: string } | { mark: string; issuerVat?: string };

/** Everything that one account knows about one note. Times are in epoch milliseconds. */
export interface StoredNote {
  /** Unknown until a status read succeeds, unless the user typed it. */
  mark?: string;
  /** Every link that leads to this note. A paper can print AADE's code and a provider's. */
  scannedUrls: string[];
  /** The URL that AADE recognised. No other URL is ever posted. */
  qrUrl?: string;
  /** Needed to read the status by MARK, unless the account is the issuer. */
  issuerVat?: string;
  scannedAt: number;
  state?: NoteState;
  /** When the request that returned `state` left the phone. */
  fetchedAt?: number;
  content?: NoteContent;
  /** The provider's copy of the document. It is only shown: it sets no role and no sent value. */
  providerContent?: NoteContent;
  /** The first read was refused, so the account is neither the issuer nor the recipient. */
  wasHidden?: boolean;
  /** A declaration was sent, and AADE has neither confirmed nor refused it. */
  isUnconfirmed?: boolean;
  /** AADE accepted a declaration that `state` does not show yet. */
  isStateOutdated?: boolean;
}

/** A MARK or a URL key. Equal identifiers mean the same note. */
export function getLocatorId(locator: NoteLocator): string {
  return 'url' in locator ? getUrlKey(locator.url) : locator.mark;
}

/** Every identifier of the note. The first is its storage identifier: the MARK once known. */
export function getNoteIds(note: StoredNote): [string, ...string[]] {
  const urls = note.qrUrl ? [...note.scannedUrls, note.qrUrl] : note.scannedUrls;
  const [firstId, ...otherIds] = new Set([
    ...(note.mark ? [note.mark] : []),
    ...urls.map(getUrlKey),
  ]);
  if (firstId === undefined) {
    throw new Error('StoredNote has neither a mark nor a URL');
  }
  return [firstId, ...otherIds];
}

export function createStoredNote(locator: NoteLocator, scannedAt: number): StoredNote {
  return 'url' in locator
    ? { scannedUrls: [locator.url], scannedAt }
    : { ...locator, scannedUrls: [], scannedAt };
}

/** Joins two records of one note. Where both have a value, that of `newer` is kept. */
export function mergeNotes(older: StoredNote, newer: Partial<StoredNote>): StoredNote {
  const definedEntries = Object.entries(newer).filter(([, value]) => value !== undefined);
  const urls = [...older.scannedUrls, ...(newer.scannedUrls ?? [])];
  return {
    ...older,
    ...Object.fromEntries(definedEntries),
    scannedUrls: removeDuplicateUrls(urls),
  };
}

/** Prefers the URL that AADE recognised, then a scanned link, then the MARK. */
export function getNoteReference(note: StoredNote): NoteReference {
  const qrUrl = note.qrUrl ?? note.scannedUrls.at(-1);
  return qrUrl ? { qrUrl } : { mark: getNoteIds(note)[0], issuerVat: note.issuerVat };
}

/** The content to show: AADE's, else the provider's. */
export function getVisibleContent(note: StoredNote): NoteContent | undefined {
  return note.content ?? note.providerContent;
}
