import { ROLES, type Role } from './account';
import { findMainAction, getAllowedActions } from './allowedActions';
import type { MovementType } from './movement';
import type { StoredNote } from './storedNote';

const ACTOR_ROLES: Record<MovementType, Role | undefined> = {
  start: 'carrier',
  transfer: 'carrier',
  returnStart: 'carrier',
  delivery: 'carrier',
  receiptConfirm: 'recipient',
  reject: 'recipient',
  return: 'issuer',
  unknown: undefined,
};

/** The roles that the note's content or history proves for the company with `vat`. */
export function getKnownRoles({ content, state }: StoredNote, vat: string): Role[] {
  const documentVats = {
    issuer: content?.issuerVat,
    carrier: content?.carrierVat,
    recipient: content?.recipientVat,
  };
  const ownMovements = state?.movements.filter(movement => movement.actorVat === vat) ?? [];
  return ROLES.filter(
    role =>
      documentVats[role] === vat ||
      ownMovements.some(movement => ACTOR_ROLES[movement.type] === role),
  );
}

/** The roles that the role selector offers. Without content, no role can be ruled out. */
export function getSelectableRoles(note: StoredNote, vat: string): Role[] {
  const knownRoles = getKnownRoles(note, vat);
  if (knownRoles.length === 0 || (!note.content && !note.wasHidden)) {
    return [...ROLES];
  }
  const status = note.state?.status;
  const canCollect =
    knownRoles.includes('recipient') && (status === 'issued' || status === 'inTransit');
  return ROLES.filter(role => knownRoles.includes(role) || (role === 'carrier' && canCollect));
}

/** The known role that has the next step. The carrier goes first, since it holds the goods. */
export function findActingRole(note: StoredNote, vat: string): Role | undefined {
  const knownRoles = getKnownRoles(note, vat);
  return (['carrier', 'recipient', 'issuer'] as const).find(
    role => knownRoles.includes(role) && findMainAction(getAllowedActions(note, role, vat)),
  );
}

/** The role that the card opens with. `lastRole` applies when the note proves none. */
export function getPresetRole(note: StoredNote, vat: string, lastRole?: Role): Role {
  return findActingRole(note, vat) ?? getKnownRoles(note, vat)[0] ?? lastRole ?? 'carrier';
}
