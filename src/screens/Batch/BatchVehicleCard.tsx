import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { Row, RowBody } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import { VehicleFormCard } from '../../components/VehicleFormCard';
import type { Account } from '../../domain/account';
import type { Vehicle } from '../../domain/movement';
import type { DeclarationForm } from '../../hooks/useDeclarationForm';
import { joinParts } from '../../i18n/formatters';

interface BatchVehicleCardProps {
  form: DeclarationForm;
  account: Account;
  recentVehicles: Vehicle[];
}

/** The remembered vehicle in one line. It is the full form without one, or after "Change". */
export function BatchVehicleCard(props: BatchVehicleCardProps): ReactElement {
  const { t } = useTranslation();
  const { vehiclePlate, transportType, trailerPlate } = props.form.getValues();
  const [isExpanded, setIsExpanded] = useState(vehiclePlate === '' || props.form.formState.isDirty);
  if (isExpanded) {
    return <VehicleFormCard {...props} title={t('declaration.vehicle')} />;
  }
  return (
    <Card>
      <Row>
        <RowBody>
          <ThemedText variant="caption" color="textTertiary">
            {t(`transportType.${transportType}`)}
          </ThemedText>
          <ThemedText variant="display">{joinParts([vehiclePlate, trailerPlate])}</ThemedText>
        </RowBody>
        <LinkButton label={t('batch.change')} onPress={() => setIsExpanded(true)} />
      </Row>
    </Card>
  );
}
