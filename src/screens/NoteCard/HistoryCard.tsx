import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { LinkButton } from '../../components/LinkButton';
import { Row, RowBody } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import { findLocalDetails, type Declaration } from '../../domain/declaration';
import type { Movement } from '../../domain/movement';
import type { StoredNote } from '../../domain/storedNote';
import { describeMovement, summarizeMovement } from '../../i18n/describeNote';
import { formatEventTime, joinParts } from '../../i18n/formatters';
import { spacing } from '../../theme/metrics';
import { getMovementAppearance } from '../../theme/noteAppearance';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';

const INITIAL_EVENT_COUNT = 5;

interface HistoryCardProps {
  note: StoredNote;
  declarations: Declaration[];
  getCompanyName(vat: string): string | undefined;
  onOpen(movementId: string): void;
}

export function HistoryCard({
  note,
  declarations,
  getCompanyName,
  onOpen,
}: HistoryCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const movements = note.state?.movements ?? [];
  const shownMovements = isExpanded ? movements : movements.slice(0, INITIAL_EVENT_COUNT);

  function renderMovement(movement: Movement, index: number): ReactElement {
    const { id, type, outcome, at, actorVat } = movement;
    const localReason = findLocalDetails(declarations, movement)?.reason;
    const title = describeMovement(t, movement);
    const summary = localReason
      ? t('note.history.localReason', { reason: t('format.quoted', { text: localReason }) })
      : summarizeMovement(t, note, movement);
    const origin = joinParts([
      formatEventTime(t, at),
      getCompanyName(actorVat) ?? t('common.vatValue', { vat: actorVat }),
    ]);
    const isLast = index === shownMovements.length - 1;
    return (
      <Touchable
        key={id}
        label={[title, summary, origin].filter(Boolean).join(', ')}
        onPress={() => onOpen(id)}
        style={styles.event}
      >
        <View style={styles.marker}>
          <IconTile {...getMovementAppearance(type, outcome)} />
          {!isLast && <View style={styles.rail} />}
        </View>
        <Row style={[styles.details, !isLast && styles.spacedDetails]}>
          <RowBody>
            <ThemedText variant="strong">{title}</ThemedText>
            {summary !== '' && (
              <ThemedText variant="detail" color="textSecondary" numberOfLines={3}>
                {summary}
              </ThemedText>
            )}
            <ThemedText variant="caption" color="textTertiary" numberOfLines={2}>
              {origin}
            </ThemedText>
          </RowBody>
          <Icon name="chevron-right" />
        </Row>
      </Touchable>
    );
  }

  return (
    <Card heading={{ icon: 'history', title: t('note.history.title') }}>
      {movements.length === 0 ? (
        <ThemedText variant="detail" color="textSecondary">
          {t('note.history.empty')}
        </ThemedText>
      ) : (
        <View>{shownMovements.map(renderMovement)}</View>
      )}
      {shownMovements.length < movements.length && (
        <LinkButton
          label={t('note.history.showAll', { total: movements.length })}
          icon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    event: { flexDirection: 'row', gap: 10 },
    marker: { alignItems: 'center' },
    rail: { flex: 1, width: 2, marginVertical: 2, backgroundColor: palette.divider },
    details: { flex: 1, alignSelf: 'flex-start', paddingTop: 3 },
    spacedDetails: { paddingBottom: spacing.sm },
  });
