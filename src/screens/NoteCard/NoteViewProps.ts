import type { Account } from '../../domain/account';
import type { NoteLocator } from '../../domain/storedNote';
import type { LiveNote } from '../../hooks/useNote';

/** What each of the card's three views gets: read, unread and hidden. */
export interface NoteViewProps {
  account: Account;
  locator: NoteLocator;
  live: LiveNote;
}
