import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { MovementType, Outcome } from '../domain/movement';
import type { NoteStatus } from '../domain/note';
import type { Tone } from './palette';

export type IconName = MaterialDesignIconsIconName;

export interface Appearance {
  tone: Tone;
  icon: IconName;
}

export const STATUS_APPEARANCE: Record<NoteStatus, Appearance> = {
  issued: { tone: 'neutral', icon: 'file-document-outline' },
  inTransit: { tone: 'blue', icon: 'truck-fast-outline' },
  delivered: { tone: 'teal', icon: 'package-variant-closed-check' },
  partiallyDelivered: { tone: 'amber', icon: 'circle-half-full' },
  deliveryFailed: { tone: 'orange', icon: 'alert-outline' },
  rejected: { tone: 'red', icon: 'close-circle-outline' },
  returning: { tone: 'violet', icon: 'arrow-u-left-top' },
  returned: { tone: 'violet', icon: 'keyboard-return' },
  received: { tone: 'green', icon: 'check-all' },
  completed: { tone: 'green', icon: 'check-circle-outline' },
  cancelled: { tone: 'red', icon: 'cancel' },
  unknown: { tone: 'neutral', icon: 'help-circle-outline' },
};

const MOVEMENT_APPEARANCE: Record<MovementType, Appearance> = {
  start: STATUS_APPEARANCE.inTransit,
  transfer: { tone: 'blue', icon: 'swap-horizontal' },
  delivery: STATUS_APPEARANCE.delivered,
  returnStart: STATUS_APPEARANCE.returning,
  return: STATUS_APPEARANCE.returned,
  receiptConfirm: STATUS_APPEARANCE.received,
  reject: STATUS_APPEARANCE.rejected,
  unknown: STATUS_APPEARANCE.unknown,
};

export function getMovementAppearance(type: MovementType, outcome?: Outcome): Appearance {
  if (outcome === 'partial') {
    return STATUS_APPEARANCE.partiallyDelivered;
  }
  return outcome === 'failed' ? STATUS_APPEARANCE.deliveryFailed : MOVEMENT_APPEARANCE[type];
}
