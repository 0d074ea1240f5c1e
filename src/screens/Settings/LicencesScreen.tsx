import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { ThemedText } from '../../components/ThemedText';
import { LICENCE_TEXTS, LICENSED_WORKS, type LicensedWork } from './licences';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();

  function showLicence({ name, licence, copyright }: LicensedWork): void {
    showSheet(
      name,
      <ThemedText variant="caption" color="textSecondary">
        {`Copyright © ${copyright}\n\n${LICENCE_TEXTS[licence]}`}
      </ThemedText>,
    );
  }

  return (
    <ScreenLayout title={t('licences.title')} caption={t('common.appName')}>
      <ScrollContent>
        <Card isList>
          <DividedList>
            {LICENSED_WORKS.map(work => (
              <ListRow
                key={work.name}
                title={work.name}
                caption={work.licence}
                onPress={() => showLicence(work)}
              />
            ))}
          </DividedList>
        </Card>
      </ScrollContent>
    </ScreenLayout>
  );
}
