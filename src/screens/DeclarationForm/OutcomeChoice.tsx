import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { OUTCOMES, type Outcome } from '../../domain/movement';
import { radius, shadows, spacing } from '../../theme/metrics';
import type { Appearance } from '../../theme/noteAppearance';
import { usePalette } from '../../theme/usePalette';

const OUTCOME_APPEARANCE: Record<Outcome, Appearance> = {
  full: { tone: 'green', icon: 'check-circle-outline' },
  partial: { tone: 'amber', icon: 'circle-half-full' },
  failed: { tone: 'red', icon: 'close-circle-outline' },
};

export function OutcomeChoice({
  outcome,
  onChange,
}: {
  outcome: Outcome;
  onChange(outcome: Outcome): void;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View role="radiogroup" style={styles.choices}>
      {OUTCOMES.map(value => {
        const isSelected = value === outcome;
        const tone = isSelected ? OUTCOME_APPEARANCE[value].tone : undefined;
        const { fill, text } = tone
          ? palette.tones[tone]
          : { fill: palette.surface, text: palette.surface };
        const label = t(`declaration.outcome.${value}`);
        return (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.choice, { backgroundColor: fill, borderColor: text }]}
          >
            <Icon name={OUTCOME_APPEARANCE[value].icon} size={26} tone={tone} />
            <ThemedText variant="strong" color="textSecondary" tone={tone}>
              {label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  choice: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    boxShadow: shadows.card,
  },
});
