import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyStateView } from '../../components/EmptyStateView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { ScrollContent } from '../../components/ScrollContent';
import { findLocalDetails } from '../../domain/declaration';
import { useAccount } from '../../hooks/useAccounts';
import { useStoredNote } from '../../hooks/useStoredNotes';
import { describeMovement, getNoteName } from '../../i18n/describeNote';
import { formatDateTime } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { getMovementAppearance } from '../../theme/noteAppearance';
import { LocalDetailsCard } from './LocalDetailsCard';
import { PackagesCard, ReasonCard, RecordCard, VehicleCard } from './MovementCards';

export function MovementDetailScreen({ route }: ScreenProps<'MovementDetail'>): ReactElement {
  const { t } = useTranslation();
  const { accountId, locator, movementId } = route.params;
  const { note, declarations, isLoading } = useStoredNote(useAccount(accountId), locator);
  const movement = note?.state?.movements.find(({ id }) => id === movementId);
  const localDetails = movement && findLocalDetails(declarations, movement);

  return (
    <ScreenLayout title={t('movementDetail.title')} caption={getNoteName(note)}>
      <ScrollContent>
        {note && movement && (
          <>
            <EmptyStateView
              {...getMovementAppearance(movement.type, movement.outcome)}
              title={describeMovement(t, movement)}
              message={formatDateTime(t, movement.at, 'long')}
            />
            <ReasonCard movement={movement} />
            <VehicleCard note={note} movement={movement} />
            <PackagesCard note={note} movement={movement} />
            {localDetails && <LocalDetailsCard details={localDetails} />}
            <RecordCard note={note} movement={movement} />
          </>
        )}
        {!movement && !isLoading && (
          <EmptyStateView icon="history" title={t('movementDetail.missing')} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
