import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BadgeKind } from '../domain/noteSummary';
import { radius, spacing } from '../theme/metrics';
import { STATUS_APPEARANCE, type Appearance } from '../theme/noteAppearance';
import { usePalette } from '../theme/usePalette';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

const BADGE_APPEARANCE: Record<BadgeKind, Appearance> = {
  ...STATUS_APPEARANCE,
  unread: { tone: 'amber', icon: 'cloud-off-outline' },
  hidden: { tone: 'neutral', icon: 'eye-off-outline' },
  declared: { tone: 'green', icon: 'check' },
  unconfirmed: { tone: 'amber', icon: 'timer-sand' },
};

export function NoteStatusBadge({
  kind,
  isLarge = false,
}: {
  kind: BadgeKind;
  isLarge?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = BADGE_APPEARANCE[kind];
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor }]}>
      <Icon name={icon} tone={tone} size={isLarge ? 20 : 14} />
      <ThemedText
        role={isLarge ? 'heading' : undefined}
        variant={isLarge ? 'button' : 'smallLabel'}
        tone={tone}
      >
        {t(`status.${kind}`)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
  large: { gap: 6, paddingHorizontal: 14, paddingVertical: spacing.sm },
});
