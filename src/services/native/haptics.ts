import HapticFeedback from 'react-native-haptic-feedback';
import type { HapticsService } from '../AppServices';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const haptics: HapticsService = {
  playPulse(kind) {
    HapticFeedback.trigger(FEEDBACK_TYPES[kind], {
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: false,
    });
  },
};
