import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useAppCore } from '../context/useAppCore';
import type { Account } from '../domain/account';
import { type Declaration } from '../domain/declaration';
import { findOpenDeclaration } from '../domain/openDeclaration';
import type { NoteLocator } from '../domain/storedNote';
import { getNoteReadQuery, getRereadDelay, type ReadResult } from '../services/notes/noteReadQuery';
import { useStoredNote, type NoteWithDeclarations } from './useStoredNotes';

export interface LiveNote extends NoteWithDeclarations {
  openDeclaration?: Declaration;
  /** Absent until the read that opening the note, or a declaration, started has ended. */
  read?: ReadResult;
  reread(): Promise<unknown>;
}

/** The stored note, read again while the screen is visible and something is still unsettled. */
export function useNote(account: Account, locator: NoteLocator): LiveNote {
  const core = useAppCore();
  const isFocused = useIsFocused();
  const stored = useStoredNote(account, locator);
  const openDeclaration =
    stored.note && findOpenDeclaration(stored.declarations, stored.note, Date.now());
  const { data, refetch } = useQuery({
    ...getNoteReadQuery(core, account, locator),
    refetchOnWindowFocus: isFocused,
    refetchInterval: query =>
      (isFocused && getRereadDelay(query.state.data, openDeclaration)) ?? false,
  });
  return { ...stored, openDeclaration, read: data, reread: refetch };
}
