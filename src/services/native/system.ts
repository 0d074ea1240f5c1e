import { Linking, Share } from 'react-native';
import type { SystemService } from '../AppServices';

export const system: SystemService = {
  // I18nManager reports a locale on Android only. Hermes takes Intl's default from the system.
  getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  openSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
