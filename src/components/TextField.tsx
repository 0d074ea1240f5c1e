import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, spacing, typography } from '../theme/metrics';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { FieldFrame, type FieldMessages } from './FieldFrame';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

export interface TextFieldProps extends ThemedTextInputProps, FieldMessages {
  label: string;
  isLabelHidden?: boolean;
  isRequired?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** For identifiers and secrets, which the keyboard must not correct, suggest or learn. */
export const VERBATIM_INPUT: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
};

export function TextField({
  label,
  isLabelHidden = false,
  isRequired = false,
  leading,
  trailing,
  error,
  warning,
  hint,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const visibleLabel = isRequired ? `${label}\u00a0*` : label;
  return (
    <FieldFrame
      label={isLabelHidden ? undefined : visibleLabel}
      isFocused={isFocused}
      error={error}
      warning={warning}
      hint={hint}
    >
      {leading}
      <ThemedTextInput
        {...inputProps}
        aria-label={label}
        accessibilityHint={error ?? warning ?? hint}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </FieldFrame>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    // A line height would push the text of a single-line iOS input off centre.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      fontFamily: typography.input.fontFamily,
      fontSize: typography.input.fontSize,
      color: palette.textPrimary,
    },
    multiline: { minHeight: 92, paddingTop: spacing.md, textAlignVertical: 'top' },
  });
