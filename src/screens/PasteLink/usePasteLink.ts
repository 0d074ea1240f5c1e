import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import type { Failure } from '../../domain/failure';
import { parseVat } from '../../domain/input/vat';
import { parseScannedCode } from '../../domain/links/parseScannedCode';
import type { NoteLocator } from '../../domain/storedNote';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { ScreenProps } from '../../navigation/routes';
import { checkUnknownLink } from '../../services/notes/checkUnknownLink';
import {
  prepareNoteCard,
  markNoteScanned,
  restartNoteRead,
} from '../../services/notes/noteReadQuery';

/** Above the limit for a link, so that a cut text is still refused, and small enough to draw. */
export const MAX_FIELD_LENGTH = 5000;

interface PasteLink {
  text: string;
  textError?: string;
  failure?: Failure;
  /** AADE did not find the MARK among the account's own notes. */
  needsIssuerVat: boolean;
  vatForm: UseFormReturn<{ issuerVat: string }>;
  isOpening: boolean;
  changeText(text: string): void;
  openText(): void;
  pasteAndOpen(): void;
}

export function usePasteLink(account: Account): PasteLink {
  const { t } = useTranslation();
  const core = useAppCore();
  const navigation = useNavigation<ScreenProps<'PasteLink'>['navigation']>();
  const [text, setText] = useState('');
  const [textError, setTextError] = useState<string>();
  const [failure, setFailure] = useState<Failure>();
  const [markNeedingVat, setMarkNeedingVat] = useState<string>();
  const vatForm = useForm({ defaultValues: { issuerVat: '' } });
  const [isOpening, runOpen] = useSingleFlight();
  const accountId = account.id;

  function changeText(newText: string): void {
    setText(newText);
    setTextError(undefined);
    setFailure(undefined);
  }

  function showCard(locator: NoteLocator): void {
    if (navigation.isFocused()) {
      navigation.replace('NoteCard', { accountId, locator });
    }
  }

  /** The first attempt sends no VAT number, which AADE accepts from the issuer. */
  async function openMark(mark: string): Promise<void> {
    const vat = markNeedingVat === mark ? parseVat(vatForm.getValues('issuerVat')) : undefined;
    if (vat && 'error' in vat) {
      return vatForm.setError('issuerVat', { message: vat.error }, { shouldFocus: true });
    }
    vatForm.clearErrors();
    const locator = { mark, issuerVat: vat?.value };
    const read = await restartNoteRead(core, account, locator);
    const isTurnedDown = ['refused', 'platformError', 'notParty'].includes(
      read.failure?.kind ?? '',
    );
    if (isTurnedDown && !vat) {
      return setMarkNeedingVat(mark);
    }
    const isStored = (await core.notes.readNote(account, locator).catch(() => undefined))?.state;
    if (read.failure && read.failure.kind !== 'notParty' && !isStored) {
      return setFailure(read.failure);
    }
    markNoteScanned(core, account, locator);
    showCard(locator);
  }

  async function openCode(codeText: string): Promise<void> {
    setFailure(undefined);
    const code = parseScannedCode(codeText, core.platform.environment);
    switch (code.kind) {
      case 'invalid':
        return setTextError(
          t(codeText.trim() === '' ? 'paste.required' : `scan.invalid.${code.cause}`),
        );
      case 'mark':
        return openMark(code.mark);
      case 'group':
        return navigation.replace('Batch', { accountId, groupId: code.groupId });
      case 'unknownLink':
        if ((await checkUnknownLink(core, account, code.qrUrl)) === 'notANote') {
          return setTextError(t('scan.invalid.notALink'));
        }
        return showCard({ url: code.qrUrl });
      case 'note':
      case 'provider':
        prepareNoteCard(core, account, { url: code.qrUrl });
        return showCard({ url: code.qrUrl });
    }
  }

  async function openClipboard(): Promise<void> {
    const pastedText = await core.clipboard.readText().catch(() => '');
    if (pastedText.trim() === '') {
      return setTextError(t('paste.clipboardEmpty'));
    }
    changeText(pastedText.slice(0, MAX_FIELD_LENGTH));
    return openCode(pastedText);
  }

  const code = parseScannedCode(text, core.platform.environment);
  return {
    text,
    textError,
    failure,
    needsIssuerVat: code.kind === 'mark' && code.mark === markNeedingVat,
    vatForm,
    isOpening,
    changeText,
    openText: () => runOpen(() => openCode(text)),
    pasteAndOpen: () => runOpen(openClipboard),
  };
}
