import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { useToast } from '../../components/overlays/ToastProvider';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import type { NoteSummary } from '../../domain/noteSummary';
import { describeSummary } from '../../i18n/describeSummary';

/** Returns the function that opens a row's menu, from which the note can be removed. */
export function useNoteOptions(account: Account): (summary: NoteSummary) => void {
  const { t } = useTranslation();
  const { notes, declarations } = useAppCore();
  const { askConfirmation, showChoices } = useOverlays();
  const showToast = useToast();

  return useCallback(
    summary => {
      async function removeNote(): Promise<void> {
        const note = await notes.readNote(account, summary.locator);
        const sent = await declarations.readDeclarations(account.id, note);
        const hasLocalDetails = sent.some(
          ({ localDetails, movementId }) => localDetails && movementId,
        );
        const isConfirmed =
          !(hasLocalDetails || summary.isUnconfirmed) ||
          (await askConfirmation({
            title: t('noteList.remove.title'),
            message: t(
              summary.isUnconfirmed
                ? 'noteList.remove.unconfirmed'
                : 'noteList.remove.localDetails',
            ),
            confirmLabel: t('noteList.remove.confirm'),
          }));
        if (isConfirmed) {
          await notes.removeNote(account, summary.locator);
          showToast('success', t('noteList.remove.done'));
        }
      }

      showChoices({
        title: describeSummary(t, summary).title,
        choices: [
          {
            value: 'remove',
            title: t('noteList.remove.choice'),
            caption: t('noteList.remove.caption'),
            leading: <IconTile icon="trash-can-outline" size={44} />,
          },
        ],
        onSelect: () => removeNote().catch(() => showToast('error', t('failure.storageFailed'))),
      });
    },
    [account, askConfirmation, declarations, notes, showChoices, showToast, t],
  );
}
