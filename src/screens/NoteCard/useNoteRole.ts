import { useAppCore } from '../../context/useAppCore';
import type { Account, Role } from '../../domain/account';
import { findActingRole, getPresetRole, getSelectableRoles } from '../../domain/roles';
import type { StoredNote } from '../../domain/storedNote';
import { useRecord, useSessionValue } from '../../hooks/useRecord';
import { queryKeys } from '../../services/queryKeys';
import { setSessionValue } from '../../services/sessionValues';
import { records } from '../../services/storage/records';

export interface RoleChoice {
  /** Undefined while the content that decides it is loading. */
  role?: Role;
  selectableRoles: Role[];
  pickRole(role: Role): void;
}

/** The role that the user picked for this note since the app opened, else the preset one. */
export function useNoteRole(
  account: Account,
  note: StoredNote,
  isContentLoading: boolean,
): RoleChoice {
  const { queryClient } = useAppCore();
  const queryKey = queryKeys.pickedRole(account.id, note.mark);
  const pickedRole = useSessionValue<Role>(queryKey);
  const defaults = useRecord(records.getDefaultsRecord(account.id));
  const selectableRoles = getSelectableRoles(note, account.vat);
  const isSettled = !isContentLoading && defaults !== undefined;
  const presetRole = isSettled
    ? getPresetRole(note, account.vat, defaults.lastRole)
    : findActingRole(note, account.vat);
  return {
    role: selectableRoles.find(role => role === pickedRole) ?? presetRole,
    selectableRoles,
    pickRole: role => setSessionValue(queryClient, queryKey, role),
  };
}
