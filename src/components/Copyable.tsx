import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAppCore } from '../context/useAppCore';
import { useToast } from './overlays/ToastProvider';
import { Touchable } from './Touchable';

interface CopyableProps {
  /** What `value` is, such as "MARK". */
  name: string;
  value: string;
  /** For children that show more than `name` and `value`. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Copies `value` on a long press. */
export function Copyable({
  name,
  value,
  label = `${name} ${value}`,
  style,
  children,
}: CopyableProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard, haptics } = useAppCore();
  const showToast = useToast();

  function copyValue(): void {
    clipboard.writeText(value);
    haptics.playPulse('success');
    showToast('success', t('common.copied', { name }));
  }

  return (
    <Touchable
      label={label}
      accessibilityHint={t('common.copyHint', { name })}
      // A double tap arrives as the `activate` action from TalkBack, and as a tap from VoiceOver.
      accessibilityActions={[{ name: 'activate', label: t('common.copy') }]}
      onAccessibilityAction={copyValue}
      onAccessibilityTap={copyValue}
      onLongPress={copyValue}
      style={style}
    >
      {children}
    </Touchable>
  );
}
