import type { Action } from '../domain/movement';
import type { IconName } from '../theme/noteAppearance';
import type { ButtonVariant } from './Button';

/** How each action's button looks on the card. */
export const ACTION_BUTTONS: Record<Action, { icon: IconName; variant: ButtonVariant }> = {
  start: { icon: 'truck-fast-outline', variant: 'primary' },
  transfer: { icon: 'swap-horizontal', variant: 'neutral' },
  delivery: { icon: 'package-variant-closed-check', variant: 'success' },
  returnStart: { icon: 'arrow-u-left-top', variant: 'primary' },
  return: { icon: 'keyboard-return', variant: 'primary' },
  receiptConfirm: { icon: 'check-all', variant: 'success' },
  reject: { icon: 'close-circle-outline', variant: 'outline' },
};
