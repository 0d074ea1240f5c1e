import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ThemedText } from '../../components/ThemedText';
import { useAppCore } from '../../context/useAppCore';
import { spacing } from '../../theme/metrics';
import type { CameraProblem } from './useCamera';

export function CameraProblemView({
  problem,
  onRetry,
}: {
  problem: CameraProblem;
  onRetry(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { system } = useAppCore();
  return (
    <ScrollView style={styles.view} contentContainerStyle={styles.content}>
      <Icon name="camera-off-outline" size={44} color="onHeaderSecondary" />
      <ThemedText role="heading" variant="title" color="onFill" isCentered>
        {t(`scan.problem.${problem}.title`)}
      </ThemedText>
      <ThemedText variant="detail" color="onHeaderSecondary" isCentered style={styles.message}>
        {t(`scan.problem.${problem}.message`)}
      </ThemedText>
      {problem === 'denied' && (
        <Button
          label={t('scan.openSettings')}
          icon="cog-outline"
          isCompact
          onPress={() => system.openSettings()}
        />
      )}
      {problem === 'cameraFailed' && (
        <Button label={t('common.tryAgain')} icon="refresh" isCompact onPress={onRetry} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  message: { marginBottom: spacing.xs },
});
