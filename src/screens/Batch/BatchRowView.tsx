import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { NoteHeadline } from '../../components/NoteHeadline';
import { NoteStatusBadge } from '../../components/NoteStatusBadge';
import { Row, RowBody } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import type { BadgeKind } from '../../domain/noteSummary';
import type { Appearance } from '../../theme/noteAppearance';
import { usePalette } from '../../theme/usePalette';

const MARKERS = {
  checked: { icon: 'checkbox-marked', tone: 'red' },
  unchecked: { icon: 'checkbox-blank-outline', tone: 'neutral' },
  excluded: { icon: 'checkbox-blank-off-outline', tone: 'neutral' },
  pending: { icon: 'clock-outline', tone: 'neutral' },
  accepted: { icon: 'check-circle', tone: 'green' },
  unanswered: { icon: 'timer-sand', tone: 'amber' },
  failed: { icon: 'alert-circle', tone: 'red' },
} satisfies Record<string, Appearance>;

export type RowMarker = keyof typeof MARKERS | 'busy';

interface BatchRowViewProps {
  url: string;
  marker: RowMarker;
  title: string;
  caption: string;
  badge?: BadgeKind;
  onPress(url: string): void;
}

/** Its props are plain values, so that one note's result draws one row of the 50 again. */
export const BatchRowView = memo(function RenderBatchRowView({
  url,
  marker,
  title,
  caption,
  badge,
  onPress,
}: BatchRowViewProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCheckbox = marker === 'checked' || marker === 'unchecked';
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? marker === 'checked' : undefined}
      label={[title, caption, badge && t(`status.${badge}`)].filter(Boolean).join(', ')}
      onPress={() => onPress(url)}
    >
      <Row style={styles.row}>
        <View style={styles.marker}>
          {marker === 'busy' ? (
            <ActivityIndicator aria-hidden color={palette.textTertiary} />
          ) : (
            <Icon name={MARKERS[marker].icon} tone={MARKERS[marker].tone} size={26} />
          )}
        </View>
        <RowBody>
          <NoteHeadline title={title}>{badge && <NoteStatusBadge kind={badge} />}</NoteHeadline>
          {caption !== '' && (
            <ThemedText variant="caption" color="textTertiary">
              {caption}
            </ThemedText>
          )}
        </RowBody>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingVertical: 10 },
  marker: { width: 26, alignItems: 'center' },
});
