import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { fonts, MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { FieldMessage } from './FieldFrame';
import { IconButton } from './IconButton';
import { SplitRow } from './Row';
import { ThemedText } from './ThemedText';
import { ThemedTextInput } from './ThemedTextInput';

interface StepperRowProps {
  title: string;
  caption?: string;
  /** Highlights the caption: the amount is below the declared one. */
  isShort?: boolean;
  text: string;
  keyboardType: 'number-pad' | 'decimal-pad';
  error?: string;
  inputRef?: Ref<TextInput>;
  onChangeText(text: string): void;
  onStep(step: 1 | -1): void;
}

/** An amount that can be stepped by one or typed. */
export function StepperRow(props: StepperRowProps): ReactElement {
  const { title, caption, isShort, text, keyboardType, error, inputRef, onChangeText, onStep } =
    props;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      <SplitRow>
        <View style={styles.titles}>
          <ThemedText variant="strong">{title}</ThemedText>
          {caption !== undefined && (
            <ThemedText
              variant={isShort ? 'label' : 'caption'}
              color="textTertiary"
              tone={isShort ? 'amber' : undefined}
            >
              {caption}
            </ThemedText>
          )}
        </View>
        <View style={styles.stepper}>
          <IconButton
            label={t('common.decrease', { name: title })}
            icon="minus"
            color="textPrimary"
            onPress={() => onStep(-1)}
            style={styles.button}
          />
          <ThemedTextInput
            ref={inputRef}
            aria-label={title}
            accessibilityHint={error ?? caption}
            value={text}
            onChangeText={onChangeText}
            keyboardType={keyboardType}
            returnKeyType="done"
            selectTextOnFocus
            style={[styles.input, error !== undefined && styles.invalid]}
          />
          <IconButton
            label={t('common.increase', { name: title })}
            icon="plus"
            color="textPrimary"
            onPress={() => onStep(1)}
            style={styles.button}
          />
        </View>
      </SplitRow>
      <FieldMessage error={error} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { gap: spacing.xs, paddingVertical: spacing.sm },
    // A long title takes the whole line, and the stepper the next.
    titles: { flexGrow: 1000, maxWidth: '100%' },
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      flexGrow: 1,
      flexBasis: 184,
    },
    button: { borderRadius: radius.control, backgroundColor: palette.tones.neutral.fill },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      padding: 0,
      borderBottomWidth: 1,
      borderColor: palette.outline,
      fontFamily: fonts.bold,
      fontSize: 18,
      textAlign: 'center',
      color: palette.textPrimary,
    },
    invalid: { borderColor: palette.tones.red.text, color: palette.tones.red.text },
  });
