import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { usePrefersReducedMotion } from '../../hooks/usePrefersReducedMotion';

const ENTER_MS = 240;
const EXIT_MS = 200;

/** `progress` runs from 0 to 1 on opening. `isMounted` stays true until the exit has ended. */
export function useOverlayTransition(isOpen: boolean): {
  progress: Animated.Value;
  isMounted: boolean;
} {
  const prefersReducedMotion = usePrefersReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [wasOpen, setWasOpen] = useState(false);

  useEffect(() => {
    const fullDuration = isOpen ? ENTER_MS : EXIT_MS;
    const duration = prefersReducedMotion ? 0 : fullDuration;
    Animated.timing(progress, { toValue: isOpen ? 1 : 0, duration, useNativeDriver: true }).start();
    const timer = setTimeout(() => setWasOpen(isOpen), isOpen ? 0 : duration);
    return () => clearTimeout(timer);
  }, [isOpen, prefersReducedMotion, progress]);

  return { progress, isMounted: isOpen || wasOpen };
}
