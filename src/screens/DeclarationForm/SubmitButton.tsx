import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ACTION_BUTTONS } from '../../components/actionButtons';
import { Button } from '../../components/Button';
import { DeclareButton } from '../../components/DeclareButton';
import { type Declaration } from '../../domain/declaration';
import { getSentOutcome } from '../../domain/forms/declarationSchema';
import type { MeasuredLine } from '../../domain/forms/declarationValues';
import type { Action } from '../../domain/movement';
import { conflictsWithOpenDeclaration } from '../../domain/openDeclaration';
import type { DeclarationForm } from '../../hooks/useDeclarationForm';
import { useNow } from '../../hooks/useNow';

interface SubmitButtonProps {
  action: Action;
  form: DeclarationForm;
  lines: MeasuredLine[];
  isOwnRecipient: boolean;
  openDeclaration?: Declaration;
  isSending: boolean;
  onPress(): void;
}

/** Its label says what will be sent, or how long an earlier declaration still holds it back. */
export function SubmitButton(props: SubmitButtonProps): ReactElement {
  const { action, form, lines, isOwnRecipient, openDeclaration, isSending, onPress } = props;
  const { t } = useTranslation();
  const outcome = useWatch({
    control: form.control,
    compute: values => getSentOutcome(values, lines),
  });
  const mustWait =
    openDeclaration && conflictsWithOpenDeclaration(openDeclaration, action, isOwnRecipient);
  const waitUntil = mustWait ? openDeclaration.checkUntil : undefined;
  const now = useNow(1000, waitUntil);

  if (waitUntil !== undefined && now < waitUntil) {
    const seconds = Math.ceil((waitUntil - now) / 1000);
    const isRepeat = openDeclaration?.request.action === action;
    const label = t(isRepeat ? 'declaration.resend.countdown' : 'declaration.resend.wait', {
      seconds,
    });
    return <Button label={label} icon="timer-sand" isDisabled onPress={onPress} />;
  }

  const button = {
    ...ACTION_BUTTONS[action],
    label: t(`action.${action}`),
    isBusy: isSending,
    onPress,
  };
  if (action === 'transfer') {
    return <DeclareButton {...button} variant="primary" label={t('declaration.submit.transfer')} />;
  }
  if (action === 'delivery') {
    const look = outcome === 'full' ? {} : ({ variant: 'primary', icon: 'send-outline' } as const);
    return <DeclareButton {...button} {...look} label={t(`declaration.submit.${outcome}`)} />;
  }
  return <DeclareButton {...button} />;
}
