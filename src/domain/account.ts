import type { Vehicle } from './movement';

export const ROLES = ['issuer', 'carrier', 'recipient'] as const;
export type Role = (typeof ROLES)[number];

/** Which side of a document the company is on: `incoming` as recipient, `outgoing` as issuer. */
export const NOTE_DIRECTIONS = ['incoming', 'outgoing'] as const;
export type NoteDirection = (typeof NOTE_DIRECTIONS)[number];

export interface Account {
  id: string;
  label: string;
  apiUser: string;
  /** Name of the keychain entry. The key itself is never part of an Account. */
  keyRef: string;
  vat: string;
  isActive: boolean;
  createdAt: string;
}

/** What an account did last. It presets forms and the role selector. */
export interface AccountDefaults {
  /** Most recent first. */
  recentVehicles: Vehicle[];
  lastRole?: Role;
  lastContentDirection?: NoteDirection;
}
