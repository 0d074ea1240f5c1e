import type { QueryKey } from '@tanstack/react-query';
import type { NoteListQuery } from './platform/PlatformClient';

/** Every key of one account shares a prefix, so that deleting the account removes all its queries. */
function createAccountKey(accountId: string, ...parts: unknown[]): QueryKey {
  return ['account', accountId, ...parts];
}

/** Members are nouns, as is React Query's convention for a key factory. */
export const queryKeys = {
  startup: ['startup'],
  account: (accountId: string): QueryKey => createAccountKey(accountId),
  record: (accountId: string | undefined, name: string): QueryKey =>
    accountId ? createAccountKey(accountId, 'record', name) : ['record', name],
  keyCheck: (accountId: string, keyRef: string): QueryKey =>
    createAccountKey(accountId, 'key', keyRef),
  noteRead: (accountId: string, locatorId: string, keyRef: string): QueryKey =>
    createAccountKey(accountId, 'read', locatorId, keyRef),
  noteContent: (accountId: string, mark?: string): QueryKey =>
    createAccountKey(accountId, 'content', mark),
  pickedRole: (accountId: string, mark?: string): QueryKey =>
    createAccountKey(accountId, 'role', mark),
  batchProgress: (accountId: string): QueryKey => createAccountKey(accountId, 'batchProgress'),
  group: (accountId: string, groupId: string): QueryKey =>
    createAccountKey(accountId, 'group', groupId),
  noteList: (accountId: string, { direction, dayCount }: NoteListQuery): QueryKey =>
    createAccountKey(accountId, 'list', direction, dayCount),
  listedState: (accountId: string, mark: string, listUpdatedAt: number): QueryKey =>
    createAccountKey(accountId, 'listed', mark, listUpdatedAt),
};
