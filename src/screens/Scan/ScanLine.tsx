import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { usePrefersReducedMotion } from '../../hooks/usePrefersReducedMotion';
import { radius } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';

const CYCLE_MS = 3600;

/** Sweeps `travel` points above and below the centre. With reduced motion it rests there. */
export function ScanLine({ travel }: { travel: number }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const prefersReducedMotion = usePrefersReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (prefersReducedMotion) {
      phase.setValue(0);
      return () => undefined;
    }
    const sweep = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: CYCLE_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    sweep.start();
    return sweep.stop;
  }, [phase, prefersReducedMotion]);

  const translateY = phase.interpolate({
    inputRange: [0, 0.25, 0.75, 1],
    outputRange: [0, travel, -travel, 0],
  });
  return <Animated.View style={[styles.line, { transform: [{ translateY }] }]} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    line: {
      width: '86%',
      height: 2,
      borderRadius: radius.pill,
      backgroundColor: palette.scannerLine,
    },
  });
