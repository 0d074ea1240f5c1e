import type { TFunction } from 'i18next';
import type { DeclarationRequest } from '../domain/declarationRequest';
import { findDeclaredCount, getDeclaredPackages } from '../domain/history';
import type { Movement, Outcome, Package } from '../domain/movement';
import type { Unit } from '../domain/note';
import { getOtherParty } from '../domain/noteSummary';
import { getVisibleContent, type StoredNote } from '../domain/storedNote';
import { formatNumber, joinParts } from './formatters';

/** The printed number, else the MARK. Undefined for a note that was never read. */
export function getNoteName(note: StoredNote | undefined): string | undefined {
  return note && (getVisibleContent(note)?.number || note.mark);
}

export function describeNoteAndParty(note: StoredNote, vat: string): string | undefined {
  const content = getVisibleContent(note);
  return joinParts([getNoteName(note), content && getOtherParty(content, vat)]) || undefined;
}

export function describeQuantity(
  t: TFunction,
  amount: number | string,
  unit: Unit | undefined,
): string {
  const text = typeof amount === 'number' ? formatNumber(t, amount) : amount;
  return unit ? `${text} ${t(`unit.${unit}`)}` : text;
}

export function describeLine(t: TFunction, line: { lineNo: number; description: string }): string {
  return line.description || t('note.goods.unnamedLine', { number: line.lineNo });
}

export function describePackageKind(t: TFunction, { kind, title }: Omit<Package, 'count'>): string {
  return title || t(`packageKind.${kind}`);
}

/** With `declaredPackages`, a kind that was declared reads `1 of 2 pallets`. */
export function describePackages(
  t: TFunction,
  packages: Package[],
  declaredPackages: Package[] = [],
): string {
  function describePackage({ kind, count, title }: Package): string {
    const declaredCount = findDeclaredCount(declaredPackages, { kind, title });
    const totalCount = declaredCount ?? count;
    const total = title
      ? `${totalCount} × ${title}`
      : t(`packageCount.${kind}`, { count: totalCount });
    return declaredCount === undefined ? total : t('declaration.partOf', { part: count, total });
  }
  return packages.map(describePackage).join(', ');
}

function describeEvent(
  t: TFunction,
  type: DeclarationRequest['action'],
  outcome: Outcome | undefined,
): string {
  if (type === 'delivery' && outcome) {
    return t(`movement.${outcome}`);
  }
  return type === 'receiptConfirm' && outcome === 'partial'
    ? t('movement.partialReceipt')
    : t(`movement.${type}`);
}

export function describeMovement(t: TFunction, { type, outcome, eventName }: Movement): string {
  return type === 'unknown' ? eventName : describeEvent(t, type, outcome);
}

/** The title that the request's event has in the history. */
export function describeRequest(t: TFunction, request: DeclarationRequest): string {
  return describeEvent(
    t,
    request.action,
    request.action === 'delivery' ? request.outcome : undefined,
  );
}

/** One line: the reason when there is one, else the vehicle and packages. */
export function summarizeMovement(t: TFunction, note: StoredNote, movement: Movement): string {
  const { reason } = movement;
  const declaredPackages =
    movement.outcome === 'partial' ? getDeclaredPackages(note, movement) : [];
  return reason
    ? t('format.quoted', { text: reason })
    : joinParts([
        movement.vehiclePlate,
        describePackages(t, movement.packages, declaredPackages),
        movement.isRecipientAbsent && t('declaration.recipientAbsent'),
      ]);
}
