import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import type { IconName } from '../theme/noteAppearance';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { RowBody } from './Row';
import { ThemedText } from './ThemedText';

export interface NoticeProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A tinted message that stays on the screen. */
export function Notice({
  message,
  detail,
  tone = 'red',
  icon = 'alert-circle-outline',
  action,
}: NoticeProps): ReactElement {
  const palette = usePalette();
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: palette.tones[tone].fill }]}>
      <Icon name={icon} tone={tone} />
      <RowBody style={styles.body}>
        <ThemedText variant="action" tone={tone}>
          {message}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText variant="caption" tone={tone}>
            {detail}
          </ThemedText>
        )}
        {action && <LinkButton {...action} icon="arrow-right" tone={tone} />}
      </RowBody>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  body: { gap: 2 },
});
