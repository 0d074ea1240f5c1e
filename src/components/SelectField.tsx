import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { useOverlays, type Choice } from './overlays/useOverlays';
import { Row } from './Row';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> {
  label: string;
  choices: Array<Choice<Value>>;
  value: Value;
  onChange(value: Value): void;
}

export function SelectField<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const { showChoices } = useOverlays();
  const valueTitle = choices.find(choice => choice.value === value)?.title;
  return (
    <FieldFrame label={label}>
      <Touchable
        label={`${label}, ${valueTitle}`}
        onPress={() =>
          showChoices({ title: label, choices, selectedValue: value, onSelect: onChange })
        }
        style={styles.target}
      >
        <Row>
          <ThemedText variant="input" style={styles.value}>
            {valueTitle}
          </ThemedText>
          <Icon name="chevron-down" />
        </Row>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  value: { flex: 1 },
});
