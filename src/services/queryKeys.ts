import type { QueryKey } from '@tanstack/react-query';
import type { NoteListQuery } from './platform/PlatformClient';

/** Everything of one account shares a prefix, so that deleting the account drops all of it. */
export const queryKeys = {
  startup: ['startup'],
  account: (accountId: string): QueryKey => ['account', accountId],
  record: (accountId: string | undefined, name: string): QueryKey =>
    accountId ? ['account', accountId, 'record', name] : ['record', name],
  keyCheck: (accountId: string, keyRef: string): QueryKey => ['account', accountId, 'key', keyRef],
  noteRead: (accountId: string, locatorId: string, keyRef: string): QueryKey => [
    'account',
    accountId,
    'read',
    locatorId,
    keyRef,
  ],
  noteContent: (accountId: string, mark?: string): QueryKey => [
    'account',
    accountId,
    'content',
    mark,
  ],
  pickedRole: (accountId: string, mark?: string): QueryKey => ['account', accountId, 'role', mark],
  batchProgress: (accountId: string): QueryKey => ['account', accountId, 'batchProgress'],
  group: (accountId: string, groupId: string): QueryKey => ['account', accountId, 'group', groupId],
  noteList: (accountId: string, { direction, dayCount }: NoteListQuery): QueryKey => [
    'account',
    accountId,
    'list',
    direction,
    dayCount,
  ],
  listedState: (accountId: string, mark: string, listUpdatedAt: number): QueryKey => [
    'account',
    accountId,
    'listed',
    mark,
    listUpdatedAt,
  ],
};
