import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useToast } from '../../components/overlays/ToastProvider';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useAppCore } from '../../context/useAppCore';
import type { Account } from '../../domain/account';
import { getFailure, type Failure } from '../../domain/failure';
import {
  createAccountSchema,
  isDuplicateAccount,
  type AccountFormValues,
} from '../../domain/forms/accountForm';
import type { InputError } from '../../domain/input/parseResult';
import { createJoiResolver } from '../../hooks/createJoiResolver';
import { useAccountRemoval } from '../../hooks/useAccountRemoval';
import { useAccounts } from '../../hooks/useAccounts';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { saveAccountForm } from '../../services/accounts/saveAccountForm';
import type { ScreenProps } from '../../navigation/routes';

interface AccountForm {
  form: UseFormReturn<AccountFormValues>;
  failure?: Failure;
  isSaving: boolean;
  submitForm(): Promise<void>;
  deleteAccount(account: Account): Promise<void>;
}

/** The key lives in the form's state alone. A mutation would copy it into the query cache. */
export function useAccountForm(previous: Account | undefined): AccountForm {
  const { t } = useTranslation();
  const core = useAppCore();
  const navigation = useNavigation<ScreenProps<'AccountForm'>['navigation']>();
  const otherAccounts = useAccounts().filter(account => account.id !== previous?.id);
  const { askConfirmation } = useOverlays();
  const showToast = useToast();
  const removeAccount = useAccountRemoval();
  const [failure, setFailure] = useState<Failure>();
  const [isSaving, runSave] = useSingleFlight();
  const { label = '', vat = '', apiUser = '' } = previous ?? {};
  const form = useForm<AccountFormValues>({
    defaultValues: { label, vat, apiUser, apiKey: '' },
    resolver: createJoiResolver(() => createAccountSchema(!previous)),
  });
  const allowLeave = useDiscardPrompt(form.formState.isDirty);
  const saveController = useRef<AbortController>(undefined);

  // A form that is discarded during verification must not be saved.
  useEffect(() => () => saveController.current?.abort(), []);

  /** When the account is gone, the screens below that were opened for it close too. */
  function closeScreen(isAccountGone: boolean): void {
    allowLeave();
    if (navigation.isFocused()) {
      navigation[isAccountGone ? 'popToTop' : 'goBack']();
    }
  }

  function confirmVatChange(): Promise<boolean> {
    return askConfirmation({
      title: t('accountForm.vatChange.title'),
      message: t('accountForm.vatChange.message'),
      confirmLabel: t('accountForm.vatChange.confirm'),
    });
  }

  async function saveValues(values: AccountFormValues): Promise<void> {
    if (isDuplicateAccount(values, otherAccounts)) {
      return form.setError('apiUser', { message: 'duplicateAccount' satisfies InputError });
    }
    const isVatChanged = previous !== undefined && previous.vat !== values.vat;
    if (isVatChanged && !(await confirmVatChange())) {
      return;
    }
    Keyboard.dismiss();
    setFailure(undefined);
    saveController.current = new AbortController();
    const { signal } = saveController.current;
    try {
      await saveAccountForm(core, values, previous, signal);
      if (!signal.aborted) {
        showToast('success', t('accountForm.saved'));
        closeScreen(isVatChanged);
      }
    } catch (error) {
      setFailure(getFailure(error));
    }
  }

  return {
    form,
    failure,
    isSaving,
    submitForm: () => runSave(form.handleSubmit(saveValues)),
    deleteAccount: async account => {
      if (await removeAccount(account)) {
        closeScreen(true);
      }
    },
  };
}
