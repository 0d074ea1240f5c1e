import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, TAB_BAR_HEIGHT } from '../theme/metrics';

/** The height from the bottom of the screen to the top of the floating tab bar. */
export function useTabBarClearance(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.sm) + TAB_BAR_HEIGHT;
}
