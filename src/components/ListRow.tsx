import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';
import { Icon } from './Icon';
import { Row, RowBody } from './Row';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  caption?: string;
  leading?: ReactNode;
  /** A pressable row shows a chevron unless this is given. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  caption,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <Row style={styles.row}>
      {leading}
      <RowBody>
        <ThemedText variant="strong">{title}</ThemedText>
        {caption !== undefined && (
          <ThemedText variant="caption" color="textTertiary">
            {caption}
          </ThemedText>
        )}
      </RowBody>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </Row>
  );
  return onPress ? (
    <Touchable {...props} label={caption ? `${title}, ${caption}` : title} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
