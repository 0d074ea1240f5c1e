import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';

export function Divider(): ReactElement {
  return <View style={useThemedStyles(createStyles).divider} />;
}

/** Draws a divider between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    divider: { height: 1, backgroundColor: palette.divider },
  });
