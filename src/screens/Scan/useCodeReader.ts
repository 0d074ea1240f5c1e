import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useToast } from '../../components/overlays/ToastProvider';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { ScanFrameFilter } from '../../domain/ScanFrameFilter';
import type { ScannedCode } from '../../domain/links/parseScannedCode';
import { checkUnknownLink } from '../../services/notes/checkUnknownLink';
import { getGroupQuery } from '../../services/notes/groupQuery';
import { prepareNoteCard } from '../../services/notes/noteReadQuery';
import { collectUrl } from '../../services/storage/batchWork';

export type ScanFeedback = 'idle' | 'checking' | 'note' | 'group' | 'added' | 'repeat';

export const GREEN_OVERLAY_MS = 300;
/** While collecting, no screen follows the overlay, so it stays long enough to be read. */
const COLLECT_FEEDBACK_MS = 700;

function wait(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Handles what the camera reads: opens a note or a group, or adds a note to the load. */
export function useCodeReader(
  account: Account,
  isCameraActive: boolean,
  isCollecting: boolean,
): { feedback: ScanFeedback; onCodesRead(texts: string[]): void } {
  const { t } = useTranslation();
  const core = useAppCore();
  const navigation = useNavigation();
  const showToast = useToast();
  const { isOverlayOpen } = useOverlays();
  const [feedback, setFeedback] = useState<ScanFeedback>('idle');
  const isHandling = useRef(false);
  const accountId = account.id;
  const [frameFilter] = useState(() => new ScanFrameFilter(core.platform.environment));

  // Another account or mode may read the last code again at once.
  useEffect(() => frameFilter.reset(), [accountId, frameFilter, isCollecting]);

  useEffect(() => {
    if (isCameraActive) {
      frameFilter.resumeReads(Date.now());
    } else {
      frameFilter.removeExpiredTexts(Date.now());
    }
  }, [frameFilter, isCameraActive]);

  function refuseCode(message: string): void {
    core.haptics.playPulse('error');
    showToast('error', message);
  }

  async function signalRead(signal: ScanFeedback, durationMs: number): Promise<void> {
    frameFilter.lockReads(Date.now());
    setFeedback(signal);
    core.haptics.playPulse(signal === 'repeat' ? 'warning' : 'success');
    AccessibilityInfo.announceForAccessibility(t(`scan.feedback.${signal}`));
    await wait(durationMs);
  }

  async function collectNote(url: string): Promise<void> {
    const result = await collectUrl(core.store, accountId, url);
    return result === 'full'
      ? refuseCode(t('scan.several.full'))
      : signalRead(result, COLLECT_FEEDBACK_MS);
  }

  function showCard(url: string): void {
    if (navigation.isFocused()) {
      navigation.navigate('NoteCard', { accountId, locator: { url } });
    }
  }

  async function handleUnknownLink(url: string): Promise<void> {
    setFeedback('checking');
    const verdict = await checkUnknownLink(core, account, url);
    if (verdict === 'notANote') {
      return refuseCode(t('scan.invalid.notALink'));
    }
    if (isCollecting) {
      return collectNote(url);
    }
    if (verdict === 'note') {
      await signalRead('note', GREEN_OVERLAY_MS);
    }
    showCard(url);
  }

  async function handleCode(code: ScannedCode): Promise<void> {
    switch (code.kind) {
      case 'invalid':
        return refuseCode(t(`scan.invalid.${code.cause}`));
      case 'mark':
        return refuseCode(t('scan.invalid.notALink'));
      case 'unknownLink':
        return handleUnknownLink(code.qrUrl);
      case 'group':
        void core.queryClient.prefetchQuery(getGroupQuery(core, account, code.groupId));
        await signalRead('group', GREEN_OVERLAY_MS);
        return navigation.navigate('Batch', { accountId, groupId: code.groupId });
      case 'note':
      case 'provider':
        if (isCollecting) {
          return collectNote(code.qrUrl);
        }
        prepareNoteCard(core, account, { url: code.qrUrl });
        await signalRead('note', GREEN_OVERLAY_MS);
        return showCard(code.qrUrl);
    }
  }

  async function onCodesRead(texts: string[]): Promise<void> {
    const isPaused = isHandling.current || !navigation.isFocused() || isOverlayOpen();
    const code = frameFilter.readFrame(texts, Date.now(), isPaused);
    if (!code) {
      return;
    }
    isHandling.current = true;
    try {
      await handleCode(code);
    } catch {
      refuseCode(t('failure.storageFailed'));
    } finally {
      isHandling.current = false;
      setFeedback('idle');
    }
  }

  return { feedback, onCodesRead };
}
