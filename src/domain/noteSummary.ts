import { findLatestTransport } from './history';
import { getNextStep, isOwnStep, type NextStep } from './nextStep';
import type { NoteContent, NoteStatus } from './note';
import { findActingRole } from './roles';
import { foldText } from './search';
import { getNoteIds, getVisibleContent, type NoteLocator, type StoredNote } from './storedNote';

/** One row of a note list. The note index holds these, so that a list reads no note. */
export interface NoteSummary {
  /** The storage identifier first. */
  ids: [string, ...string[]];
  locator: NoteLocator;
  mark?: string;
  number?: string;
  otherParty?: string;
  vehiclePlate?: string;
  status?: NoteStatus;
  nextStep?: NextStep;
  scannedAt: number;
  isHidden?: boolean;
  isUnconfirmed?: boolean;
  isStateOutdated?: boolean;
  /** Names, numbers and plates, folded by `foldText`. */
  searchText: string;
}

/** The issuer for the recipient, and the recipient for everyone else. */
export function getOtherParty(content: NoteContent, vat: string): string | undefined {
  const otherParty =
    content.recipientVat === vat
      ? content.issuerName || content.issuerVat
      : content.recipientName || content.recipientVat;
  return otherParty || undefined;
}

function getSearchText(note: StoredNote): string {
  const content = getVisibleContent(note);
  const movements = note.state?.movements ?? [];
  const values = new Set([
    note.mark,
    content?.number,
    content?.issuerName,
    content?.issuerVat,
    content?.recipientName,
    content?.recipientVat,
    content?.vehiclePlate,
    ...movements.flatMap(movement => [movement.vehiclePlate, movement.actorVat]),
  ]);
  return [...values].flatMap(value => (value ? [foldText(value)] : [])).join(' ');
}

export function summarizeNote(note: StoredNote, vat: string): NoteSummary {
  const ids = getNoteIds(note);
  const content = getVisibleContent(note);
  const url = note.scannedUrls[0];
  return {
    ids,
    locator: note.mark || !url ? { mark: ids[0] } : { url },
    mark: note.mark,
    number: content?.number || undefined,
    otherParty: content && getOtherParty(content, vat),
    vehiclePlate: findLatestTransport(note.state?.movements ?? [])?.vehiclePlate,
    status: note.state?.status,
    nextStep: note.isStateOutdated ? undefined : getNextStep(note, vat, findActingRole(note, vat)),
    scannedAt: note.scannedAt,
    isHidden: note.wasHidden && !note.state,
    isUnconfirmed: note.isUnconfirmed,
    isStateOutdated: note.isStateOutdated,
    searchText: getSearchText(note),
  };
}

/** The company has the next step, or has a declaration or an offline scan to check. */
export function isWaitingForCompany(summary: NoteSummary): boolean {
  const isUnread = !summary.status && !summary.isHidden;
  return isOwnStep(summary.nextStep) || summary.isUnconfirmed === true || isUnread;
}

/** A status, or the reason why a note shows none. */
export type BadgeKind = NoteStatus | 'unread' | 'hidden' | 'unconfirmed' | 'declared';

export function getBadgeKind({
  status,
  isHidden,
  isUnconfirmed,
  isStateOutdated,
}: NoteSummary): BadgeKind {
  if (isUnconfirmed) {
    return 'unconfirmed';
  }
  if (isStateOutdated) {
    return 'declared';
  }
  return status ?? (isHidden ? 'hidden' : 'unread');
}
