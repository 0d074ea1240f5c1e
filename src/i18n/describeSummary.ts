import type { TFunction } from 'i18next';
import type { NoteSummary } from '../domain/noteSummary';

/** The two names of a list row: the best that the note has, and what else identifies it. */
export function describeSummary(
  t: TFunction,
  summary: NoteSummary,
): { title: string; reference?: string } {
  const { otherParty, number, mark, vehiclePlate } = summary;
  return otherParty
    ? { title: otherParty, reference: number ?? mark }
    : { title: number ?? mark ?? t('note.title'), reference: vehiclePlate };
}
