import type { Account, AccountDefaults } from '../../domain/account';
import type { BatchWork } from '../../domain/batch';
import type { Declaration, HiddenStart } from '../../domain/declaration';
import type { NoteContent } from '../../domain/note';
import type { NoteSummary } from '../../domain/noteSummary';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { StoredNote } from '../../domain/storedNote';
import {
  isAccount,
  isAccountDefaults,
  isBatchWork,
  isDeclaration,
  isHiddenStart,
  isNoteContent,
  isNoteSummary,
  isSettings,
  isStoredNote,
} from './formatGuards';
import { createArrayGuard, filterValid, isNumber, isString, type Guard } from './guards';

/** One AsyncStorage entry. */
export interface StoredRecord<Value> {
  accountId?: string;
  name: string;
  /** `json` is undefined when the entry is absent, and null when it is not JSON. */
  parse(json: unknown): Value;
}

export const NOTE_NAME_PREFIX = 'note/';
export const PROFILE_NAME = 'profile';

function createParser<Value, Fallback>(
  guard: Guard<Value>,
  fallback: Fallback,
): (json: unknown) => Value | Fallback {
  return json => (guard(json) ? json : fallback);
}

/** A list that other entries can rebuild: null tells the caller that it is corrupt. */
function createRebuildableListParser<Item>(guard: Guard<Item>): (json: unknown) => Item[] | null {
  return json => (json === undefined ? [] : createParser(createArrayGuard(guard), null)(json));
}

/** Every entry of the storage format. */
export const records = {
  formatVersion: {
    name: 'formatVersion',
    parse: createParser(isNumber, null),
  } satisfies StoredRecord<number | null>,

  settings: {
    name: 'settings',
    parse: createParser(isSettings, DEFAULT_SETTINGS),
  } satisfies StoredRecord<Settings>,

  accounts: {
    name: 'accounts',
    parse: createRebuildableListParser(isAccount),
  } satisfies StoredRecord<Account[] | null>,

  /** A copy of one account, from which a corrupt account list is rebuilt. */
  getProfileRecord: (accountId: string): StoredRecord<Account | null> => ({
    accountId,
    name: PROFILE_NAME,
    parse: createParser(isAccount, null),
  }),

  getDefaultsRecord: (accountId: string): StoredRecord<AccountDefaults> => ({
    accountId,
    name: 'defaults',
    parse: createParser(isAccountDefaults, { recentVehicles: [] }),
  }),

  /** Most recently scanned first. */
  getNoteIndexRecord: (accountId: string): StoredRecord<NoteSummary[] | null> => ({
    accountId,
    name: 'index',
    parse: createRebuildableListParser(isNoteSummary),
  }),

  getNoteRecord: (accountId: string, noteId: string): StoredRecord<StoredNote | null> => ({
    accountId,
    name: NOTE_NAME_PREFIX + noteId,
    parse: createParser(isStoredNote, null),
  }),

  /** Oldest first. They outlive the note's own record. */
  getDeclarationsRecord: (accountId: string, noteId: string): StoredRecord<Declaration[]> => ({
    accountId,
    name: `declarations/${noteId}`,
    parse: json => filterValid(json, isDeclaration),
  }),

  /** The recent starts of hidden notes. They index the declarations that have no MARK yet. */
  getHiddenStartsRecord: (accountId: string): StoredRecord<HiddenStart[]> => ({
    accountId,
    name: 'hiddenStarts',
    parse: json => filterValid(json, isHiddenStart),
  }),

  getListedContentRecord: (accountId: string, mark: string): StoredRecord<NoteContent | null> => ({
    accountId,
    name: `listed/${mark}`,
    parse: createParser(isNoteContent, null),
  }),

  /** The MARKs that have a listed content record, most recently listed first. */
  getListedMarksRecord: (accountId: string): StoredRecord<string[]> => ({
    accountId,
    name: 'listedMarks',
    parse: json => filterValid(json, isString),
  }),

  getBatchWorkRecord: (accountId: string): StoredRecord<BatchWork> => ({
    accountId,
    name: 'batch',
    parse: createParser(isBatchWork, { collectedUrls: [] }),
  }),
};
