import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import type { MeasuredLine } from '../../domain/forms/declarationValues';
import type { StoredNote } from '../../domain/storedNote';
import type { DeclarationForm } from '../../hooks/useDeclarationForm';
import { DeclarationSummary } from './DeclarationSummary';
import { LinesFormCard } from './LinesFormCard';
import { OutcomeChoice } from './OutcomeChoice';
import { PackagesFormCard } from './PackagesFormCard';
import { ReasonFormCard } from './ReasonFormCard';

export function DeliveryFields({
  form,
  note,
  lines,
}: {
  form: DeclarationForm;
  note: StoredNote;
  lines: MeasuredLine[];
}): ReactElement {
  const { t } = useTranslation();
  const outcome = useController({ control: form.control, name: 'outcome' }).field;
  const absence = useController({ control: form.control, name: 'isRecipientAbsent' }).field;
  return (
    <>
      <OutcomeChoice outcome={outcome.value} onChange={outcome.onChange} />
      {outcome.value === 'full' && <DeclarationSummary action="delivery" note={note} />}
      {outcome.value === 'partial' && lines.length > 0 && (
        <LinesFormCard form={form} lines={lines} />
      )}
      {outcome.value === 'partial' && <PackagesFormCard form={form} isPartialDelivery />}
      {outcome.value === 'failed' ? (
        <ReasonFormCard form={form} action="delivery" />
      ) : (
        <Card isList>
          <SwitchRow
            title={t('declaration.recipientAbsent')}
            isOn={absence.value}
            onChange={absence.onChange}
          />
        </Card>
      )}
    </>
  );
}
