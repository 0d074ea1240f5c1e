import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OpenDeclarationCard } from '../../components/OpenDeclarationCard';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent, type ScrollContentHandle } from '../../components/ScrollContent';
import type { Account } from '../../domain/account';
import {
  getDefaultValues,
  getMeasuredLines,
  restoreValues,
} from '../../domain/forms/declarationValues';
import type { Vehicle } from '../../domain/movement';
import type { StoredNote } from '../../domain/storedNote';
import { useDeclarationForm } from '../../hooks/useDeclarationForm';
import type { LiveNote } from '../../hooks/useNote';
import { describeNoteAndParty } from '../../i18n/describeNote';
import type { StackRoutes } from '../../navigation/routes';
import { CARD_GAP } from '../../theme/metrics';
import { ActionFields } from './ActionFields';
import { SubmitButton } from './SubmitButton';
import { useSubmission } from './useSubmission';

/** The stored data as it was when the form opened. */
export interface FormSource {
  note: StoredNote;
  recentVehicles: Vehicle[];
}

interface DeclarationFormViewProps extends FormSource {
  params: StackRoutes['DeclarationForm'];
  account: Account;
  live: LiveNote;
}

export function DeclarationFormView({
  params,
  account,
  note,
  live,
  recentVehicles,
}: DeclarationFormViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { action, role, seenMovementIds } = params;
  const { openDeclaration } = live;
  const [{ lines, defaultValues }] = useState(() => {
    const decimalSeparator = t('format.decimalSeparator');
    const defaults = getDefaultValues({
      action,
      role,
      account,
      note,
      recentVehicles,
      decimalSeparator,
    });
    const isRepeat = openDeclaration?.request.action === action;
    return {
      lines: getMeasuredLines(note),
      defaultValues: isRepeat
        ? restoreValues(defaults, openDeclaration, note, decimalSeparator)
        : defaults,
    };
  });
  const form = useDeclarationForm(action, defaultValues, lines);
  const { isSending, hasNoteChanged, notice, submitForm } = useSubmission(
    params,
    account,
    live,
    form,
  );
  const scrollRef = useRef<ScrollContentHandle>(null);
  const shownDeclaration = isSending ? undefined : openDeclaration;

  useEffect(() => scrollRef.current?.scrollToTop(), [notice, shownDeclaration?.id]);

  // The form focuses the first invalid text field. Package errors have none, and come last.
  const { errors, submitCount } = form.formState;
  const hasOnlyPackageError = Object.keys(errors).join() === 'packages';
  useEffect(() => {
    if (hasOnlyPackageError) {
      scrollRef.current?.scrollToEnd();
    }
  }, [hasOnlyPackageError, submitCount]);

  return (
    <ScreenLayout
      title={t(action === 'reject' ? 'declaration.rejectTitle' : `action.${action}`)}
      caption={describeNoteAndParty(note, account.vat) ?? account.label}
      footer={
        hasNoteChanged ? (
          <ActionBar>
            <Button
              label={t('declaration.viewNote')}
              icon="arrow-left"
              onPress={navigation.goBack}
            />
          </ActionBar>
        ) : (
          <ActionBar declaringAccount={account}>
            <SubmitButton
              action={action}
              form={form}
              lines={lines}
              isOwnRecipient={note.content?.recipientVat === account.vat}
              openDeclaration={shownDeclaration}
              isSending={isSending}
              onPress={submitForm}
            />
          </ActionBar>
        )
      }
    >
      <ScrollContent ref={scrollRef}>
        {notice && <Notice {...notice} />}
        {shownDeclaration && (
          <OpenDeclarationCard declaration={shownDeclaration} read={live.read} />
        )}
        {!seenMovementIds && !shownDeclaration && (
          <Notice
            tone="amber"
            icon="eye-off-outline"
            message={t('declaration.blind')}
            detail={t('declaration.blindHint', { label: account.label })}
          />
        )}
        <View style={[styles.fields, isSending && styles.lockedFields]}>
          <ActionFields
            action={action}
            form={form}
            account={account}
            note={note}
            lines={lines}
            recentVehicles={recentVehicles}
          />
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: CARD_GAP },
  lockedFields: { pointerEvents: 'none' },
});
