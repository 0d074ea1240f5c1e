import type { TFunction } from 'i18next';
import { getOtherParty, type BadgeKind } from '../../domain/noteSummary';
import { getVisibleContent } from '../../domain/storedNote';
import type { BatchRow } from './useBatchRows';

/** How a row is named: by the other party, else its MARK, else its position. */
export function describeBatchRow(
  t: TFunction,
  { note, position }: BatchRow,
  vat: string,
): { title: string; number?: string; badge?: BadgeKind } {
  const content = note && getVisibleContent(note);
  return {
    title:
      (content && getOtherParty(content, vat)) ?? note?.mark ?? t('batch.position', { position }),
    number: content?.number,
    badge: note?.state?.status,
  };
}
