import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { FormTextField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent, type ScrollContentHandle } from '../../components/ScrollContent';
import { VatField } from '../../components/VatField';
import { changesCredentials } from '../../domain/forms/accountForm';
import { useAccounts } from '../../hooks/useAccounts';
import { describeFailure } from '../../i18n/describeFailure';
import type { ScreenProps } from '../../navigation/routes';
import { CredentialsCard } from './CredentialsCard';
import { useAccountForm } from './useAccountForm';

export function AccountFormScreen({ route }: ScreenProps<'AccountForm'>): ReactElement {
  const { t } = useTranslation();
  const accounts = useAccounts();
  const [previous] = useState(() => accounts.find(({ id }) => id === route.params?.accountId));
  const { form, failure, isSaving, submitForm, deleteAccount } = useAccountForm(previous);
  const scrollRef = useRef<ScrollContentHandle>(null);
  const isRename = previous !== undefined && !changesCredentials(form.watch(), previous);

  useEffect(() => {
    if (failure) {
      scrollRef.current?.scrollToTop();
      AccessibilityInfo.announceForAccessibility(describeFailure(t, failure, 'verify').message);
    }
  }, [failure, t]);

  return (
    <ScreenLayout
      title={t(previous ? 'accounts.edit' : 'accounts.add')}
      caption={t('accountForm.caption')}
      footer={
        <ActionBar>
          <Button
            label={t(isRename ? 'accountForm.save' : 'accountForm.testAndSave')}
            icon={isRename ? 'check' : 'shield-check-outline'}
            isBusy={isSaving}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      <ScrollContent ref={scrollRef}>
        {failure && <Notice {...describeFailure(t, failure, 'verify')} />}
        <Card heading={{ icon: 'domain', title: t('accountForm.company') }}>
          <FormTextField
            control={form.control}
            name="label"
            label={t('accountForm.label')}
            isRequired
            autoCapitalize="words"
            autoCorrect={false}
            textContentType="organizationName"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('vat')}
          />
          <VatField
            control={form.control}
            name="vat"
            label={t('accountForm.vat')}
            isRequired
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('apiUser')}
          />
        </Card>
        <CredentialsCard form={form} hasSavedKey={previous !== undefined} onSubmit={submitForm} />
        <Footnote icon="information-outline" text={t('common.independence')} />
        {previous && (
          <Button
            label={t('accounts.remove.confirm')}
            icon="trash-can-outline"
            variant="outline"
            isCompact
            isDisabled={isSaving}
            onPress={() => deleteAccount(previous)}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
