import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useAppCore } from '../context/useAppCore';
import { DEFAULT_SETTINGS, resolveLanguage } from '../domain/settings';
import { useRecord } from '../hooks/useRecord';
import { createI18n } from '../i18n/createI18n';
import { records } from '../services/storage/records';
import { darkPalette, lightPalette } from '../theme/palette';
import { PaletteContext } from '../theme/usePalette';

/** Supplies the language and palette that the settings, or else the phone, choose. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { system } = useAppCore();
  const settings = useRecord(records.settings) ?? DEFAULT_SETTINGS;
  const systemScheme = useColorScheme();
  const language = resolveLanguage(settings, system.getLocale());
  const i18n = useMemo(() => createI18n(language), [language]);
  const scheme = settings.appearance === 'system' ? systemScheme : settings.appearance;
  return (
    <I18nextProvider i18n={i18n}>
      <PaletteContext value={scheme === 'dark' ? darkPalette : lightPalette}>
        {children}
      </PaletteContext>
    </I18nextProvider>
  );
}
