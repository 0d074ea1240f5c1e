import type { NoteContent } from '../../domain/note';

/**
 * Reads the link of a listed e-invoicing provider, without credentials. Both methods reject with
 * a FailureError: `offline`, `timeout` or `providerUnavailable`.
 */
export interface ProviderClient {
  /** Returns the one note URL on AADE's host in the link's myDATA XML or, failing that, its page. */
  findNoteUrl(providerUrl: string): Promise<string>;
  /** Returns the document in the link's myDATA XML, provided that its MARK equals `mark`. */
  getNoteContent(providerUrl: string, mark: string): Promise<NoteContent>;
}
