import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { useAppCore } from '../../context/useAppCore';
import { APPEARANCE_SETTINGS, DEFAULT_SETTINGS, LANGUAGE_SETTINGS } from '../../domain/settings';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import { records } from '../../services/storage/records';
import { APP_VERSION } from './appVersion';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { store } = useAppCore();
  const { showChoices } = useOverlays();
  const settings = useRecord(records.settings) ?? DEFAULT_SETTINGS;

  function chooseLanguage(): void {
    showChoices({
      title: t('settings.language.title'),
      choices: LANGUAGE_SETTINGS.map(value => ({ value, title: t(`settings.language.${value}`) })),
      selectedValue: settings.language,
      onSelect: language => store.put(records.settings, { ...settings, language }),
    });
  }

  function chooseAppearance(): void {
    showChoices({
      title: t('settings.appearance.title'),
      choices: APPEARANCE_SETTINGS.map(value => ({
        value,
        title: t(`settings.appearance.${value}`),
      })),
      selectedValue: settings.appearance,
      onSelect: appearance => store.put(records.settings, { ...settings, appearance }),
    });
  }

  return (
    <ScreenLayout title={t('settings.title')} caption={t('common.appName')}>
      <ScrollContent>
        <Card isList>
          <DividedList>
            <ListRow
              leading={<IconTile icon="translate" size={44} />}
              title={t('settings.language.title')}
              caption={t(`settings.language.${settings.language}`)}
              onPress={chooseLanguage}
            />
            <ListRow
              leading={<IconTile icon="theme-light-dark" size={44} />}
              title={t('settings.appearance.title')}
              caption={t(`settings.appearance.${settings.appearance}`)}
              onPress={chooseAppearance}
            />
          </DividedList>
        </Card>
        <Card isList>
          <DividedList>
            <ListRow
              leading={<IconTile icon="information-outline" size={44} />}
              title={t('about.title')}
              caption={t('about.caption')}
              onPress={() => navigation.navigate('About')}
            />
            <ListRow
              leading={<IconTile icon="scale-balance" size={44} />}
              title={t('licences.title')}
              caption={t('licences.caption')}
              onPress={() => navigation.navigate('Licences')}
            />
          </DividedList>
        </Card>
        <ThemedText variant="caption" color="textTertiary" isCentered>
          {t('about.version', { version: APP_VERSION })}
        </ThemedText>
      </ScrollContent>
    </ScreenLayout>
  );
}
