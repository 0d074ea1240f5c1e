import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SplitRow } from './Row';
import { ThemedText } from './ThemedText';

/** A label with its value on the right. A text value is set in bold. */
export function ValueRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <SplitRow style={styles.row}>
      <ThemedText color="textSecondary" style={styles.label}>
        {label}
      </ThemedText>
      {typeof children === 'string' ? (
        <ThemedText variant="strong">{children}</ThemedText>
      ) : (
        children
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  label: { flexGrow: 1, flexBasis: '35%' },
});
