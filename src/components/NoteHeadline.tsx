import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SplitRow } from './Row';
import { ThemedText } from './ThemedText';

interface NoteHeadlineProps {
  title: string;
  caption?: string;
  /** For a row that must keep its height. */
  isSingleLine?: boolean;
  /** The badge. It moves below the text when the two do not fit. */
  children?: ReactNode;
}

/** How every list names a note. */
export function NoteHeadline({
  title,
  caption,
  isSingleLine = false,
  children,
}: NoteHeadlineProps): ReactElement {
  return (
    <SplitRow>
      <View style={[styles.text, isSingleLine && styles.singleLineText]}>
        <ThemedText variant="strong" numberOfLines={isSingleLine ? 1 : 2}>
          {title}
        </ThemedText>
        {caption !== undefined && (
          <ThemedText
            variant="caption"
            color="textTertiary"
            numberOfLines={isSingleLine ? 1 : undefined}
          >
            {caption}
          </ThemedText>
        )}
      </View>
      {children}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
  singleLineText: { flexBasis: 150 },
});
