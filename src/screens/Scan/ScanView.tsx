import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { FontScaleLimit } from '../../components/FontScaleLimit';
import { IconButton } from '../../components/IconButton';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { useRecord } from '../../hooks/useRecord';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import { records } from '../../services/storage/records';
import { CARD_GAP, FONT_SCALE_LIMITS, radius, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { AccountChip } from './AccountChip';
import { CameraProblemView } from './CameraProblemView';
import { CollectingPanel } from './CollectingPanel';
import { RecentNotes } from './RecentNotes';
import { useCamera } from './useCamera';
import { useCodeReader } from './useCodeReader';
import { useInterruptedRun } from './useInterruptedRun';
import { Viewfinder } from './Viewfinder';

export function ScanView({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { ScannerView } = useAppCore().camera;
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const paddingBottom = useTabBarClearance() + spacing.sm;
  const camera = useCamera();
  const [isCollecting, setIsCollecting] = useState(false);
  const { feedback, onCodesRead } = useCodeReader(account, camera.viewProps.isActive, isCollecting);
  const batchWork = useRecord(records.getBatchWorkRecord(account.id));
  const collectedCount = batchWork?.collectedUrls.length ?? 0;
  const runId = batchWork?.run?.id;
  useInterruptedRun(account.id, batchWork?.run);

  // A load that has become a run is complete.
  useEffect(() => setIsCollecting(false), [runId]);

  return (
    <FontScaleLimit value={FONT_SCALE_LIMITS.fixedBar}>
      <View style={styles.screen}>
        <View
          style={[styles.cameraArea, { paddingTop: top }, isCollecting && styles.collectingArea]}
        >
          {camera.isGranted && (
            <View style={[styles.camera, camera.problem && styles.hiddenCamera]}>
              <ScannerView
                key={camera.attemptCount}
                {...camera.viewProps}
                onCodesRead={onCodesRead}
              />
            </View>
          )}
          <View style={styles.controls}>
            <AccountChip account={account} />
            {camera.hasTorch && (
              <IconButton
                label={t(camera.viewProps.isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
                icon="flashlight"
                color={camera.viewProps.isTorchOn ? 'plateText' : 'onFill'}
                onPress={camera.toggleTorch}
                style={[styles.torch, camera.viewProps.isTorchOn && styles.torchOn]}
              />
            )}
          </View>
          {camera.problem ? (
            <CameraProblemView problem={camera.problem} onRetry={camera.restartCamera} />
          ) : (
            <Viewfinder feedback={feedback} isActive={camera.viewProps.isActive} />
          )}
          {!isCollecting && (
            <View style={styles.controls}>
              <Button
                label={t('paste.title')}
                icon="link-variant"
                variant="scanner"
                isCompact
                onPress={() => navigation.navigate('PasteLink', { accountId: account.id })}
                style={styles.modeButton}
              />
              {(!camera.problem || collectedCount > 0) && (
                <Button
                  label={
                    collectedCount > 0
                      ? t('scan.several.resume', { total: collectedCount })
                      : t('scan.several.start')
                  }
                  icon="layers-plus"
                  variant="scanner"
                  isCompact
                  onPress={() => setIsCollecting(true)}
                  style={styles.modeButton}
                />
              )}
            </View>
          )}
        </View>
        <View style={[styles.sheet, { paddingBottom }]}>
          {isCollecting ? (
            <CollectingPanel
              account={account}
              collectedCount={collectedCount}
              onClose={() => setIsCollecting(false)}
            />
          ) : (
            <RecentNotes
              key={account.id}
              account={account}
              hasOpenBatch={runId !== undefined}
              isFrozen={feedback !== 'idle' || !camera.viewProps.isActive}
            />
          )}
        </View>
      </View>
    </FontScaleLimit>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.scannerBackground },
    cameraArea: { flex: 1, paddingBottom: spacing.xs },
    collectingArea: { paddingBottom: '10%' },
    // The image continues behind the rounded corners of the sheet.
    camera: { position: 'absolute', top: 0, right: 0, bottom: -radius.sheet, left: 0 },
    hiddenCamera: { opacity: 0 },
    // The viewfinder's dimmed surround reaches under its neighbours.
    controls: {
      zIndex: 1,
      flexDirection: 'row',
      justifyContent: 'space-between',
      gap: CARD_GAP,
      paddingHorizontal: spacing.md,
      paddingVertical: CARD_GAP,
    },
    torch: {
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: palette.scannerOutline,
      backgroundColor: palette.scannerControl,
    },
    torchOn: { backgroundColor: palette.onFill },
    modeButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
    sheet: {
      paddingHorizontal: spacing.lg,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: palette.surface,
    },
  });
