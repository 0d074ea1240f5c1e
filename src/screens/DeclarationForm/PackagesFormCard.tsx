import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { FieldMessage } from '../../components/FieldFrame';
import { LinkButton } from '../../components/LinkButton';
import { useOverlays } from '../../components/overlays/useOverlays';
import { StepperRow } from '../../components/StepperRow';
import { TextField } from '../../components/TextField';
import type { PackageInput } from '../../domain/forms/declarationValues';
import { MAX_PACKAGE_COUNT, parseCount } from '../../domain/input/quantity';
import { PACKAGE_KINDS } from '../../domain/movement';
import type { DeclarationForm } from '../../hooks/useDeclarationForm';
import { describeInputError } from '../../i18n/describeInputError';
import { describePackageKind } from '../../i18n/describeNote';
import { spacing } from '../../theme/metrics';

/** A row at 0 stays on the form and is left out of the request. */
export function PackagesFormCard({
  form: { control },
  isPartialDelivery,
}: {
  form: DeclarationForm;
  isPartialDelivery: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { showChoices } = useOverlays();
  const { field } = useController({ control, name: 'packages' });
  const errors = useFormState({ control, name: 'packages' }).errors.packages;
  const packages = field.value;

  function addPackages(): void {
    const kinds = PACKAGE_KINDS.filter(
      kind => kind === 'other' || !packages.some(item => item.kind === kind),
    );
    showChoices({
      title: t('declaration.addPackages'),
      choices: kinds.map(value => ({ value, title: t(`packageKind.${value}`) })),
      onSelect: kind => field.onChange([...packages, { kind, count: '1', title: '' }]),
    });
  }

  function describeCount({ count, declaredCount }: PackageInput): string | undefined {
    if (declaredCount === undefined || 'error' in parseCount(count)) {
      return undefined;
    }
    return Number(count) !== declaredCount
      ? t('declaration.partOf', { part: Number(count), total: declaredCount })
      : t(isPartialDelivery ? 'declaration.allOf' : 'declaration.fromNote', {
          total: declaredCount,
        });
  }

  function renderPackage(item: PackageInput, index: number): ReactElement {
    const { kind, declaredCount } = item;
    const count = Number(item.count) || 0;
    const hasTitleField = kind === 'other' && declaredCount === undefined;
    const changeItem = (changes: Partial<PackageInput>): void =>
      field.onChange(packages.map(other => (other === item ? { ...item, ...changes } : other)));
    return (
      <View key={index} style={hasTitleField && styles.titledRow}>
        <StepperRow
          title={describePackageKind(t, hasTitleField ? { kind } : item)}
          caption={describeCount(item)}
          isShort={count < (declaredCount ?? 0)}
          text={item.count}
          keyboardType="number-pad"
          error={describeInputError(t, errors?.[index]?.count)}
          onChangeText={text => changeItem({ count: text })}
          onStep={step =>
            changeItem({
              count: String(Math.min(Math.max(Math.round(count) + step, 0), MAX_PACKAGE_COUNT)),
            })
          }
        />
        {hasTitleField && (
          <TextField
            label={t('declaration.packageTitle')}
            isRequired
            value={item.title}
            error={describeInputError(t, errors?.[index]?.title)}
            returnKeyType="done"
            onChangeText={title => changeItem({ title })}
          />
        )}
      </View>
    );
  }

  return (
    <Card
      heading={{
        icon: 'package-variant-closed',
        title: t(isPartialDelivery ? 'declaration.packagesDelivered' : 'declaration.packages'),
        caption: isPartialDelivery ? undefined : t('common.optional'),
      }}
    >
      {packages.length > 0 && <DividedList>{packages.map(renderPackage)}</DividedList>}
      <FieldMessage error={describeInputError(t, errors)} />
      <LinkButton label={t('declaration.addPackages')} icon="plus" onPress={addPackages} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titledRow: { paddingBottom: spacing.md },
});
