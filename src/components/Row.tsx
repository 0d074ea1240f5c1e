import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme/metrics';

/** Children side by side. */
export function Row({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.row, style]} />;
}

/** Children at both ends of a line. They wrap when large text leaves no room. */
export function SplitRow({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.splitRow, style]} />;
}

/** The column that takes the remaining width of a Row. */
export function RowBody({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.body, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  body: { flex: 1 },
});
