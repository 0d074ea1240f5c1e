import type { SystemService } from '../../src/services/AppServices';

export interface MemorySystem extends SystemService {
  locale: string;
  openSettingsCount: number;
  /** Oldest first. */
  readonly sharedTexts: string[];
}

export function createMemorySystem(): MemorySystem {
  const system: MemorySystem = {
    locale: 'en-GB',
    openSettingsCount: 0,
    sharedTexts: [],
    getLocale: () => system.locale,
    async openSettings() {
      system.openSettingsCount++;
    },
    async shareText(text) {
      system.sharedTexts.push(text);
    },
  };
  return system;
}
