import { useQueries } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAppCore } from '../context/useAppCore';
import type { Account } from '../domain/account';
import type { Declaration } from '../domain/declaration';
import type { NoteSummary } from '../domain/noteSummary';
import { getLocatorId, type NoteLocator, type StoredNote } from '../domain/storedNote';
import { joinDeclarations } from '../services/storage/DeclarationStore';
import { findSummary } from '../services/storage/NoteStore';
import { records, type StoredRecord } from '../services/storage/records';
import { useNoteIndex } from './useNoteIndex';

export interface NoteWithDeclarations {
  note?: StoredNote;
  declarations: Declaration[];
  /** Storage has not answered yet, so an absent `note` proves nothing. */
  isLoading: boolean;
}

function useRecordsById<Value>(
  ids: string[],
  getRecord: (id: string) => StoredRecord<Value>,
): Map<string, Value | undefined> {
  const { store } = useAppCore();
  const uniqueIds = [...new Set(ids)];
  const results = useQueries({ queries: uniqueIds.map(id => store.getQuery(getRecord(id))) });
  return new Map(uniqueIds.map((id, index) => [id, results[index]?.data as Value | undefined]));
}

/** For each of `locatorIds`, every identifier of its note. It passes over the index once. */
function findIdLists(index: NoteSummary[], locatorIds: string[]): string[][] {
  const requestedIds = new Set(locatorIds);
  const matches = index.filter(summary => summary.ids.some(id => requestedIds.has(id)));
  return locatorIds.map(id => findSummary(matches, id)?.ids ?? []);
}

/** What the phone holds for each of `locators`. It follows a note when two records merge. */
export function useStoredNotes(account: Account, locators: NoteLocator[]): NoteWithDeclarations[] {
  const { index } = useNoteIndex(account);
  const locatorIds = useMemo(() => locators.map(getLocatorId), [locators]);
  const idLists = useMemo(() => findIdLists(index ?? [], locatorIds), [index, locatorIds]);
  const notes = useRecordsById(
    idLists.flatMap(ids => ids.slice(0, 1)),
    id => records.getNoteRecord(account.id, id),
  );
  const declarationLists = useRecordsById(idLists.flat(), id =>
    records.getDeclarationsRecord(account.id, id),
  );

  return idLists.map(ids => {
    const note = ids[0] === undefined ? null : notes.get(ids[0]);
    const lists = ids.map(id => declarationLists.get(id));
    return {
      note: note ?? undefined,
      declarations: joinDeclarations(lists.map(list => list ?? [])),
      isLoading: !index || note === undefined || lists.includes(undefined),
    };
  });
}

export function useStoredNote(account: Account, locator: NoteLocator): NoteWithDeclarations {
  const locators = useMemo(() => [locator], [locator]);
  return useStoredNotes(account, locators)[0] ?? { declarations: [], isLoading: true };
}
