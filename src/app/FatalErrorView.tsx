import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyStateView } from '../components/EmptyStateView';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollContent } from '../components/ScrollContent';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';

interface FatalErrorViewProps {
  cause: 'storageFailed' | 'newerFormat' | 'crashed';
  onRestart?(): void;
}

/** Stands in for the whole navigator. */
export function FatalErrorView({ cause, onRestart }: FatalErrorViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={useThemedStyles(createStyles).screen}>
      <ScreenHeader title={t('common.appName')} caption={t('common.tagline')} />
      <ScrollContent>
        <EmptyStateView
          icon="alert-circle-outline"
          tone="red"
          title={t(`startup.${cause}.title`)}
          message={t(`startup.${cause}.message`)}
          action={onRestart && { label: t('startup.restart'), icon: 'restart', onPress: onRestart }}
        />
      </ScrollContent>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
  });
