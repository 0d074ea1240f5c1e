import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../../context/useRequiredContext';
import { FONT_SCALE_LIMITS, radius, shadows, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../Icon';
import { ThemedText } from '../ThemedText';
import { useOverlayTransition } from './useOverlayTransition';

const TOAST_KINDS = {
  success: { fill: 'success', icon: 'check-circle', durationMs: 4000 },
  warning: { fill: 'repeat', icon: 'alert', durationMs: 6000 },
  error: { fill: 'destructive', icon: 'alert-circle', durationMs: 7000 },
} as const;

type ToastKind = keyof typeof TOAST_KINDS;
type ShowToast = (kind: ToastKind, message: string) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** Toasts sit outside the navigator, so one outlives the screen that showed it. Taps pass through. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ kind: ToastKind; message: string }>();
  const [isOpen, setIsOpen] = useState(false);
  const { progress, isMounted } = useOverlayTransition(isOpen);

  const showToast = useCallback<ShowToast>((kind, message) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ kind, message });
    setIsOpen(true);
  }, []);

  useEffect(() => {
    const timer = toast && setTimeout(() => setIsOpen(false), TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && isMounted && (
        <Animated.View
          testID="toast"
          style={[
            styles.toast,
            {
              top: top + 2,
              opacity: progress,
              backgroundColor: palette[TOAST_KINDS[toast.kind].fill],
            },
          ]}
        >
          <Icon name={TOAST_KINDS[toast.kind].icon} size={22} color="onFill" />
          <ThemedText
            variant="action"
            color="onFill"
            numberOfLines={5}
            maxFontSizeMultiplier={FONT_SCALE_LIMITS.actionBar}
          >
            {toast.message}
          </ThemedText>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    padding: spacing.md,
    borderRadius: radius.control,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
