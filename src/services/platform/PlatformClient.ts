import type { NoteDirection } from '../../domain/account';
import type { DeclarationRequest } from '../../domain/declarationRequest';
import type { Environment } from '../../domain/environment';
import type { NoteContent, NoteReference, NoteState } from '../../domain/note';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Built for one request from the keychain. Never store, cache or log it. */
export interface Credentials {
  apiUser: string;
  apiKey: string;
  vat: string;
}

export interface ListedNote {
  content: NoteContent;
  /** Absent when the document response does not say where the note stands. */
  state?: NoteState;
}

export interface NoteListQuery {
  direction: NoteDirection;
  /** Greek calendar days up to and including today: 1 is today alone. */
  dayCount: number;
  /** `nextPageToken` of the previous page. */
  pageToken?: string;
}

export interface NoteListPage {
  /** Delivery notes only. */
  notes: ListedNote[];
  /** Cancellations reported with this page. They can refer to notes on other pages. */
  cancelledMarks: string[];
  nextPageToken?: string;
}

/**
 * The tax authority's platform. Every method makes at most one request, never retries, and
 * rejects with a FailureError. `verifyAccount`, `getNoteContent` and `listNotes` are document
 * calls and share one rate limit per API user.
 */
export interface PlatformClient {
  readonly environment: Environment;
  verifyAccount(credentials: Credentials): Promise<void>;
  getNote(credentials: Credentials, reference: NoteReference): Promise<NoteState>;
  /** Resolves to undefined when AADE has no such delivery note for the company in `direction`. */
  getNoteContent(
    credentials: Credentials,
    mark: string,
    direction: NoteDirection,
  ): Promise<NoteContent | undefined>;
  listNotes(credentials: Credentials, query: NoteListQuery): Promise<NoteListPage>;
  /** Epoch milliseconds of the next possible document call, or undefined if one is possible now. */
  getDocumentRetryAt(apiUser: string): number | undefined;
  /** Returns the QR URLs of the group's notes, as AADE lists them. */
  getGroup(credentials: Credentials, groupId: string): Promise<string[]>;
  declareMovement(
    credentials: Credentials,
    reference: NoteReference,
    request: DeclarationRequest,
  ): Promise<{ eventMark?: string }>;
}
