import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius } from '../theme/metrics';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { ThemedText } from './ThemedText';

export interface FieldMessages {
  error?: string;
  /** Shown when there is no error. It does not block the form. */
  warning?: string;
  hint?: string;
}

interface FieldFrameProps extends FieldMessages {
  label?: string;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldMessage({ error, warning, hint }: FieldMessages): ReactElement | null {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  if (error ?? warning) {
    return (
      <ThemedText role="alert" variant="caption" tone={error ? 'red' : 'amber'}>
        {error ?? warning}
      </ThemedText>
    );
  }
  return hint ? (
    <ThemedText variant="caption" color="textTertiary">
      {hint}
    </ThemedText>
  ) : null;
}

/** The label above a field, its outline, and the message below it. */
export function FieldFrame({
  label,
  isFocused,
  children,
  ...messages
}: FieldFrameProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <ThemedText aria-hidden variant="label" color="textSecondary">
          {label}
        </ThemedText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          messages.error !== undefined && styles.invalid,
        ]}
      >
        {children}
      </View>
      <FieldMessage {...messages} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: MIN_TOUCH_SIZE,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.inputBackground,
    },
    focused: { borderColor: palette.textPrimary, boxShadow: `0 0 0 1px ${palette.textPrimary}` },
    invalid: {
      borderColor: palette.tones.red.text,
      boxShadow: `0 0 0 1px ${palette.tones.red.text}`,
    },
  });
