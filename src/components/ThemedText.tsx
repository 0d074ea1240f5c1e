import { useContext, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONT_SCALE_LIMITS, typography, type TextVariant } from '../theme/metrics';
import type { ColorName, Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { FontScaleLimit } from './FontScaleLimit';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Replaces `color`. */
  tone?: Tone;
  isCentered?: boolean;
  /** Gives digits one width, for identifiers and counts. */
  isNumeric?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'textPrimary',
  tone,
  isCentered,
  isNumeric,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  const palette = usePalette();
  const isHeadline = isNumeric || typography[variant].fontSize > typography.heading.fontSize;
  const scaleLimit = Math.min(
    useContext(FontScaleLimit),
    FONT_SCALE_LIMITS[isHeadline ? 'headline' : 'content'],
  );
  return (
    <Text
      maxFontSizeMultiplier={scaleLimit}
      {...textProps}
      style={[
        variantStyles[variant],
        styles.text,
        textProps.adjustsFontSizeToFit && styles.fitted,
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        { color: tone ? palette.tones[tone].text : palette[color] },
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  // Fitting scales the font but not a fixed line height. In a frame that is a rounding error
  // shorter than that height, no size fits, and both platforms fall back to 4 pt.
  fitted: { lineHeight: undefined },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
