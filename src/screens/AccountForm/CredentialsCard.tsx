import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { LinkButton } from '../../components/LinkButton';
import { useOverlays } from '../../components/overlays/useOverlays';
import { VERBATIM_INPUT } from '../../components/TextField';
import type { AccountFormValues } from '../../domain/forms/accountForm';
import { parseCredential } from '../../domain/input/text';
import { CredentialsHelp } from './CredentialsHelp';

/** A Latin keyboard. On Android, only a password keyboard is sure not to learn what is typed. */
const LATIN_KEYBOARD = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface CredentialsCardProps {
  form: UseFormReturn<AccountFormValues>;
  hasSavedKey: boolean;
  onSubmit(): void;
}

export function CredentialsCard({
  form,
  hasSavedKey,
  onSubmit,
}: CredentialsCardProps): ReactElement {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const [isKeyShown, setIsKeyShown] = useState(false);
  return (
    <Card heading={{ icon: 'key-outline', title: t('accountForm.api') }}>
      <FormTextField
        {...VERBATIM_INPUT}
        control={form.control}
        name="apiUser"
        label={t('accountForm.apiUser')}
        isRequired
        parse={parseCredential}
        keyboardType={LATIN_KEYBOARD}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('apiKey')}
      />
      <FormTextField
        {...VERBATIM_INPUT}
        control={form.control}
        name="apiKey"
        label={t('accountForm.apiKey')}
        isRequired={!hasSavedKey}
        hint={hasSavedKey ? t('accountForm.keepKey') : undefined}
        secureTextEntry={!isKeyShown}
        // Android's visible-password keyboard would cancel the masking.
        keyboardType={isKeyShown ? LATIN_KEYBOARD : 'default'}
        // Any other content type makes iOS offer to save the key in iCloud.
        textContentType="oneTimeCode"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            label={t(isKeyShown ? 'accountForm.hideKey' : 'accountForm.showKey')}
            icon={isKeyShown ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setIsKeyShown(!isKeyShown)}
          />
        }
      />
      <LinkButton
        label={t('accountForm.help.title')}
        icon="help-circle-outline"
        onPress={() => showSheet(t('accountForm.help.title'), <CredentialsHelp />)}
      />
    </Card>
  );
}
