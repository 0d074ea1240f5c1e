import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { Footnote } from '../../components/Footnote';
import { FormTextField } from '../../components/FormTextField';
import { getMaxReasonLength } from '../../domain/forms/declarationSchema';
import type { DeclarationForm } from '../../hooks/useDeclarationForm';

const PRESETS = {
  delivery: ['closed', 'wrongAddress', 'noAccess'],
  reject: ['damaged', 'wrongGoods', 'notOrdered'],
  return: ['refused', 'undelivered', 'damaged'],
} as const;

export function ReasonFormCard({
  form: { control },
  action,
}: {
  form: DeclarationForm;
  action: keyof typeof PRESETS;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'reason' });
  const presets: string[] = PRESETS[action].map(preset => t(`declaration.preset.${preset}`));
  const maxLength = getMaxReasonLength(action);
  const counter = `${field.value.length}/${maxLength}`;

  /** A preset replaces another preset, and goes in front of text that the user typed. */
  function applyPreset(preset: string): void {
    const current = presets.find(other => field.value.startsWith(other)) ?? '';
    const typedText = field.value.slice(current.length).replace(/^[.,\s]+/, '');
    field.onChange(typedText ? `${preset}. ${typedText}` : preset);
  }

  return (
    <Card
      heading={{
        icon: 'comment-text-outline',
        title: t('declaration.reason'),
        caption: action === 'return' ? t('common.optional') : undefined,
      }}
    >
      <ChipGroup>
        {presets.map(preset => (
          <Chip
            key={preset}
            label={preset}
            isSelected={field.value.startsWith(preset)}
            onPress={() => applyPreset(preset)}
          />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="reason"
        label={t('declaration.reason')}
        isLabelHidden
        placeholder={t('declaration.reasonPlaceholder')}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        hint={counter}
        warning={field.value.length > maxLength ? counter : undefined}
      />
      {action === 'reject' ? (
        <Footnote icon="shield-check-outline" text={t('declaration.reasonSent')} />
      ) : (
        <Footnote icon="cellphone" text={t('declaration.reasonLocal')} />
      )}
    </Card>
  );
}
