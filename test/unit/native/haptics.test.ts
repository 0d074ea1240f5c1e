import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from '../../../src/services/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
] as const)('plays %s as %s, subject to the system settings', (kind, expectedType) => {
  haptics.playPulse(kind);

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType, {
    enableVibrateFallback: true,
    ignoreAndroidSystemSettings: false,
  });
});
