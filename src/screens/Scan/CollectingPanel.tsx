import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { Row } from '../../components/Row';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { clearCollectedUrls } from '../../services/storage/batchWork';
import { spacing } from '../../theme/metrics';

interface CollectingPanelProps {
  account: Account;
  collectedCount: number;
  /** The collected codes stay. */
  onClose(): void;
}

export function CollectingPanel({
  account,
  collectedCount,
  onClose,
}: CollectingPanelProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useAppCore();
  const navigation = useNavigation();
  const { askConfirmation } = useOverlays();

  // Android's Back leaves this mode before it leaves the app.
  useFocusEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  });

  async function clearCodes(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('scan.several.clearTitle'),
      message: t('scan.several.clearMessage'),
      confirmLabel: t('scan.several.clear'),
    });
    if (isConfirmed) {
      await clearCollectedUrls(store, account.id);
    }
  }

  return (
    <View style={styles.panel}>
      <ListRow
        leading={<IconTile icon="layers-plus" size={44} />}
        title={t('scan.several.count', { count: collectedCount })}
        caption={collectedCount === 0 ? t('scan.several.hint') : undefined}
        trailing={<IconButton label={t('common.close')} icon="close" onPress={onClose} />}
      />
      <Row>
        {collectedCount > 0 && (
          <Button
            label={t('scan.several.clear')}
            variant="neutral"
            onPress={clearCodes}
            style={styles.clear}
          />
        )}
        <Button
          label={t('scan.several.continue')}
          icon="arrow-right"
          isDisabled={collectedCount === 0}
          onPress={() => navigation.navigate('Batch', { accountId: account.id })}
          style={styles.continue}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  clear: { flexGrow: 1 },
  continue: { flexGrow: 3, flexShrink: 1 },
});
