import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Account } from '../domain/account';
import { parseVat } from '../domain/input/vat';
import {
  hasPlate,
  NO_VEHICLE_NUMBER,
  parseTrailerPlate,
  parseVehicleNumber,
} from '../domain/input/vehicle';
import { TRANSPORT_TYPES, type TransportType, type Vehicle } from '../domain/movement';
import type { DeclarationForm } from '../hooks/useDeclarationForm';
import { fonts } from '../theme/metrics';
import { Card } from './Card';
import { Chip, ChipGroup } from './Chip';
import { FormTextField } from './FormTextField';
import { LinkButton } from './LinkButton';
import { SelectField } from './SelectField';
import { VERBATIM_INPUT } from './TextField';
import { VatField } from './VatField';

interface VehicleFormCardProps {
  form: DeclarationForm;
  account: Account;
  recentVehicles: Vehicle[];
  title: string;
  caption?: string;
}

export function VehicleFormCard({
  form,
  account,
  recentVehicles,
  title,
  caption,
}: VehicleFormCardProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [vehiclePlate, transportType, trailerPlate, carrierVat] = useWatch({
    control,
    name: ['vehiclePlate', 'transportType', 'trailerPlate', 'carrierVat'],
  });
  const [isTrailerAdded, setIsTrailerAdded] = useState(false);
  const isRoadVehicle = hasPlate(transportType);
  const parsedCarrier = parseVat(carrierVat);
  const isOtherCarrier = 'value' in parsedCarrier && parsedCarrier.value !== account.vat;
  const changeOptions = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };

  function selectVehicle(vehicle: Vehicle): void {
    form.setValue('transportType', vehicle.transportType, changeOptions);
    form.setValue('trailerPlate', vehicle.trailerPlate ?? '', changeOptions);
    form.setValue('vehiclePlate', vehicle.vehiclePlate, changeOptions);
  }

  function selectTransportType(type: TransportType): void {
    form.setValue('transportType', type, changeOptions);
    if (vehiclePlate === NO_VEHICLE_NUMBER) {
      form.setValue('vehiclePlate', '');
    }
  }

  return (
    <Card heading={{ icon: 'truck-outline', title, caption }}>
      {recentVehicles.length > 0 && (
        <ChipGroup>
          {recentVehicles.map(vehicle => (
            <Chip
              key={vehicle.vehiclePlate}
              label={
                vehicle.transportType === 'noVehicle'
                  ? t('transportType.noVehicle')
                  : vehicle.vehiclePlate
              }
              isSelected={
                vehicle.vehiclePlate === vehiclePlate && vehicle.transportType === transportType
              }
              onPress={() => selectVehicle(vehicle)}
            />
          ))}
        </ChipGroup>
      )}
      {transportType !== 'noVehicle' && (
        <FormTextField
          {...VERBATIM_INPUT}
          control={control}
          name="vehiclePlate"
          label={t(isRoadVehicle ? 'declaration.plate' : 'declaration.vehicleName')}
          isRequired
          parse={text => parseVehicleNumber(text, transportType)}
          autoCapitalize={isRoadVehicle ? 'characters' : 'words'}
          returnKeyType="done"
          style={isRoadVehicle && styles.plate}
        />
      )}
      <SelectField
        label={t('declaration.transportType')}
        choices={TRANSPORT_TYPES.map(value => ({ value, title: t(`transportType.${value}`) }))}
        value={transportType}
        onChange={selectTransportType}
      />
      <VatField
        control={control}
        name="carrierVat"
        label={t('declaration.carrierVat')}
        returnKeyType="done"
        warning={
          isOtherCarrier ? t('declaration.otherCarrier', { label: account.label }) : undefined
        }
      />
      {isRoadVehicle &&
        (isTrailerAdded || trailerPlate !== '' ? (
          <FormTextField
            {...VERBATIM_INPUT}
            control={control}
            name="trailerPlate"
            label={t('declaration.trailer')}
            parse={parseTrailerPlate}
            autoCapitalize="characters"
            autoFocus={isTrailerAdded}
            onChange={() => setIsTrailerAdded(true)}
            returnKeyType="done"
            style={styles.plate}
          />
        ) : (
          <LinkButton
            label={t('declaration.addTrailer')}
            icon="plus"
            onPress={() => setIsTrailerAdded(true)}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  plate: { fontFamily: fonts.bold, fontSize: 18, letterSpacing: 1.5 },
});
