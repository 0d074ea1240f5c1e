export const LANGUAGES = ['el', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;

export interface Settings {
  language: (typeof LANGUAGE_SETTINGS)[number];
  appearance: (typeof APPEARANCE_SETTINGS)[number];
}

export const DEFAULT_SETTINGS: Settings = { language: 'system', appearance: 'system' };

export function resolveLanguage(settings: Settings, systemLocale: string): Language {
  if (settings.language !== 'system') {
    return settings.language;
  }
  return /^el\b/i.test(systemLocale.replace('_', '-')) ? 'el' : 'en';
}
