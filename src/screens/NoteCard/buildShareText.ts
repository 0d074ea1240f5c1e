import type { TFunction } from 'i18next';
import type { Movement } from '../../domain/movement';
import type { NoteState } from '../../domain/note';
import { getVisibleContent, type StoredNote } from '../../domain/storedNote';
import { describeMovement, summarizeMovement } from '../../i18n/describeNote';
import { formatDateTime, formatDay, joinParts } from '../../i18n/formatters';
import { describeContentSource } from './describeContentSource';

/** A plain-text summary. It holds no link, since whoever has the QR URL can declare transport. */
export function buildShareText(
  t: TFunction,
  note: StoredNote,
  state: NoteState,
  getCompanyName: (vat: string) => string | undefined,
): string {
  const content = getVisibleContent(note);

  function describeCompany(vat: string, name = getCompanyName(vat)): string {
    return joinParts([name, vat !== '' && t('common.vatValue', { vat })]);
  }

  function describeEvent(movement: Movement): string {
    return `- ${joinParts([
      formatDateTime(t, movement.at, 'short'),
      describeMovement(t, movement),
      summarizeMovement(t, note, movement),
      describeCompany(movement.actorVat),
      movement.eventMark && `${t('movementDetail.eventMark')} ${movement.eventMark}`,
    ])}`;
  }

  const status = state.status === 'unknown' ? state.statusText : t(`status.${state.status}`);
  const source = describeContentSource(t, note);
  const contentLines = content
    ? [
        `${t('note.issueDate')}: ${formatDay(t, content.issueDate)}`,
        `${t('role.issuer')}: ${describeCompany(content.issuerVat, content.issuerName)}`,
        `${t('role.recipient')}: ${describeCompany(content.recipientVat, content.recipientName)}`,
      ]
    : [];
  return [
    `${t('note.title')} ${content?.number ?? ''}`.trim(),
    `${t('common.mark')}: ${state.mark}`,
    `${t('note.statusLine', { status })} (${formatDateTime(t, note.fetchedAt ?? note.scannedAt, 'short')})`,
    ...contentLines,
    ...(source ? [source] : []),
    '',
    `${t('note.history.title')}:`,
    ...(state.movements.length > 0
      ? state.movements.map(describeEvent)
      : [t('note.history.empty')]),
  ].join('\n');
}
