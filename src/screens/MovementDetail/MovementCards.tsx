import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Copyable } from '../../components/Copyable';
import { DividedList } from '../../components/DividedList';
import { ThemedText } from '../../components/ThemedText';
import { ValueRow } from '../../components/ValueRow';
import { VehiclePlate } from '../../components/VehiclePlate';
import { findDeclaredCount, getDeclaredPackages } from '../../domain/history';
import { hasPlate } from '../../domain/input/vehicle';
import type { Movement } from '../../domain/movement';
import type { StoredNote } from '../../domain/storedNote';
import { useCompanyNames } from '../../hooks/useCompanyNames';
import { describePackageKind } from '../../i18n/describeNote';

interface MovementCardProps {
  note: StoredNote;
  movement: Movement;
}

function CopyableRow({
  label,
  value,
  isMark,
}: {
  label: string;
  value: string;
  isMark?: boolean;
}): ReactElement {
  return (
    <Copyable name={label} value={value}>
      <ValueRow label={label}>
        <ThemedText variant="strong" color={isMark ? 'textIdentifier' : 'textPrimary'} isNumeric>
          {value}
        </ThemedText>
      </ValueRow>
    </Copyable>
  );
}

export function ReasonCard({ movement }: { movement: Movement }): ReactElement | null {
  const { t } = useTranslation();
  return movement.reason ? (
    <Card heading={{ icon: 'comment-text-outline', title: t('declaration.reason') }}>
      <ThemedText>{movement.reason}</ThemedText>
    </Card>
  ) : null;
}

export function VehicleCard({ note, movement }: MovementCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { vehiclePlate, trailerPlate, transportType, carrierVat } = movement;
  const carrierName = useCompanyNames(note)(carrierVat);
  if (!vehiclePlate && !transportType && !carrierVat) {
    return null;
  }
  return (
    <Card isList heading={{ icon: 'truck-outline', title: t('declaration.vehicle') }}>
      <DividedList>
        {vehiclePlate && (
          <ValueRow
            label={t(hasPlate(transportType) ? 'movementDetail.plate' : 'declaration.vehicle')}
          >
            <VehiclePlate plate={vehiclePlate} transportType={transportType} />
          </ValueRow>
        )}
        {trailerPlate && (
          <ValueRow label={t('movementDetail.trailer')}>
            <VehiclePlate plate={trailerPlate} />
          </ValueRow>
        )}
        {transportType && (
          <ValueRow label={t('declaration.transportType')}>
            {t(`transportType.${transportType}`)}
          </ValueRow>
        )}
        {carrierName && <ValueRow label={t('role.carrier')}>{carrierName}</ValueRow>}
        {carrierVat && <CopyableRow label={t('declaration.carrierVat')} value={carrierVat} />}
      </DividedList>
    </Card>
  );
}

export function PackagesCard({ note, movement }: MovementCardProps): ReactElement | null {
  const { t } = useTranslation();
  const declaredPackages =
    movement.outcome === 'partial' ? getDeclaredPackages(note, movement) : [];
  if (movement.packages.length === 0) {
    return null;
  }
  return (
    <Card
      isList
      heading={{
        icon: 'package-variant-closed',
        title: t(movement.outcome ? 'declaration.packagesDelivered' : 'declaration.packages'),
      }}
    >
      <DividedList>
        {movement.packages.map((item, index) => {
          const declaredCount = findDeclaredCount(declaredPackages, item);
          return (
            <ValueRow key={index} label={describePackageKind(t, item)}>
              {declaredCount === undefined ? `${item.count}` : `${item.count}/${declaredCount}`}
            </ValueRow>
          );
        })}
      </DividedList>
    </Card>
  );
}

export function RecordCard({ note, movement }: MovementCardProps): ReactElement {
  const { t } = useTranslation();
  const actorName = useCompanyNames(note)(movement.actorVat);
  return (
    <Card isList heading={{ icon: 'shield-check-outline', title: t('movementDetail.record') }}>
      <DividedList>
        {movement.isRecipientAbsent && (
          <ValueRow label={t('role.recipient')}>{t('declaration.recipientAbsent')}</ValueRow>
        )}
        {actorName && <ValueRow label={t('movementDetail.declaredBy')}>{actorName}</ValueRow>}
        <CopyableRow label={t('movementDetail.declaringVat')} value={movement.actorVat} />
        {movement.eventMark && (
          <CopyableRow label={t('movementDetail.eventMark')} value={movement.eventMark} isMark />
        )}
      </DividedList>
    </Card>
  );
}
