import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList } from '../../components/DividedList';
import { Footnote } from '../../components/Footnote';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';

const STEPS = [
  { step: 'signIn', icon: 'numeric-1' },
  { step: 'register', icon: 'numeric-2' },
  { step: 'copy', icon: 'numeric-3' },
] as const;

export function CredentialsHelp(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="amber" icon="alert-outline" message={t('accountForm.help.notTaxisnet')} />
      <DividedList>
        {STEPS.map(({ step, icon }) => (
          <ListRow
            key={step}
            leading={<IconTile icon={icon} size={44} />}
            title={t(`accountForm.help.${step}.title`)}
            caption={t(`accountForm.help.${step}.caption`)}
          />
        ))}
      </DividedList>
      <Footnote icon="information-outline" text={t('accountForm.help.ownUser')} />
    </>
  );
}
