import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { TextField, VERBATIM_INPUT } from '../../components/TextField';
import { VatField } from '../../components/VatField';
import { useAccount } from '../../hooks/useAccounts';
import { useFailureNotice } from '../../hooks/useFailureNotice';
import type { ScreenProps } from '../../navigation/routes';
import { MAX_FIELD_LENGTH, usePasteLink } from './usePasteLink';

export function PasteLinkScreen({ route }: ScreenProps<'PasteLink'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount(route.params.accountId);
  const getFailureNotice = useFailureNotice(account);
  const paste = usePasteLink(account);
  return (
    <ScreenLayout
      title={t('paste.title')}
      caption={account.label}
      footer={
        <ActionBar>
          <Button
            label={t('paste.open')}
            icon="arrow-right"
            isBusy={paste.isOpening}
            onPress={paste.openText}
          />
        </ActionBar>
      }
    >
      <ScrollContent>
        {paste.failure && <Notice {...getFailureNotice(paste.failure, 'read')} />}
        <Card heading={{ icon: 'link-variant', title: t('paste.heading') }}>
          <TextField
            {...VERBATIM_INPUT}
            label={t('paste.field')}
            hint={t('paste.hint')}
            error={paste.textError}
            value={paste.text}
            onChangeText={paste.changeText}
            multiline
            maxLength={MAX_FIELD_LENGTH}
            keyboardType="url"
            returnKeyType="go"
            submitBehavior="blurAndSubmit"
            onSubmitEditing={paste.openText}
            style={styles.input}
          />
          {paste.needsIssuerVat ? (
            <VatField
              control={paste.vatForm.control}
              name="issuerVat"
              label={t('paste.issuerVat')}
              hint={t('paste.issuerVatHint')}
              isRequired
              autoFocus
              returnKeyType="go"
              onSubmitEditing={paste.openText}
            />
          ) : (
            <Button
              label={t('paste.fromClipboard')}
              icon="content-paste"
              variant="outline"
              isCompact
              onPress={paste.pasteAndOpen}
            />
          )}
        </Card>
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 160 },
});
