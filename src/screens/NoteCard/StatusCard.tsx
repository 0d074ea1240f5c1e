import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Copyable } from '../../components/Copyable';
import { Divider } from '../../components/DividedList';
import { Footnote } from '../../components/Footnote';
import { NoteStatusBadge } from '../../components/NoteStatusBadge';
import { SplitRow } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import { VehiclePlate } from '../../components/VehiclePlate';
import type { Account } from '../../domain/account';
import { findLatestTransport, getDeclaredPackages } from '../../domain/history';
import { getNextStep } from '../../domain/nextStep';
import { isClosedStatus, type NoteState } from '../../domain/note';
import { getVisibleContent, type StoredNote } from '../../domain/storedNote';
import { describePackages } from '../../i18n/describeNote';
import { formatDay } from '../../i18n/formatters';
import { spacing } from '../../theme/metrics';
import { NoteRoute } from './NoteRoute';
import { RoleSelector } from './RoleSelector';
import { StatusTrack } from './StatusTrack';
import type { RoleChoice } from './useNoteRole';

interface StatusCardProps {
  account: Account;
  note: StoredNote;
  state: NoteState;
  roleChoice: RoleChoice;
}

export function StatusCard({ account, note, state, roleChoice }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  const { status } = state;
  const content = getVisibleContent(note);
  const nextStep = getNextStep(note, account.vat, roleChoice.role) ?? 'unknown';
  const isMoving = status === 'inTransit' || status === 'returning';
  const transport = isMoving ? findLatestTransport(state.movements) : undefined;
  const sideFact = content
    ? { label: t('note.issueDate'), value: formatDay(t, content.issueDate) }
    : { label: t('note.packages'), value: describePackages(t, getDeclaredPackages(note)) };

  return (
    <Card>
      <SplitRow>
        <NoteStatusBadge kind={status} isLarge />
        <RoleSelector account={account} note={note} roleChoice={roleChoice} />
      </SplitRow>
      <StatusTrack state={state} />
      <SplitRow>
        <ThemedText
          variant="strong"
          tone={status === 'cancelled' ? 'red' : undefined}
          style={styles.nextStep}
        >
          {t(`nextStep.${nextStep}`)}
        </ThemedText>
        {transport?.vehiclePlate && (
          <VehiclePlate plate={transport.vehiclePlate} transportType={transport.transportType} />
        )}
      </SplitRow>
      {status === 'unknown' && (
        <Footnote
          icon="information-outline"
          text={t('note.aadeStatus', { text: state.statusText })}
        />
      )}
      {note.content?.isRecipientNonObligated && (status === 'issued' || status === 'inTransit') && (
        <Footnote icon="information-outline" text={t('note.nonObligated')} />
      )}
      {!note.qrUrl && !isClosedStatus(status) && (
        <Footnote icon="qrcode" text={t('note.needsScan')} />
      )}
      <Divider />
      {content && <NoteRoute content={content} />}
      {content && <Divider />}
      <SplitRow style={styles.facts}>
        <Copyable name={t('common.mark')} value={state.mark}>
          <ThemedText variant="caption" color="textTertiary">
            {t('common.mark')}
          </ThemedText>
          <ThemedText variant="strong" color="textIdentifier" isNumeric>
            {state.mark}
          </ThemedText>
        </Copyable>
        {sideFact.value !== '' && (
          <View style={styles.sideFact}>
            <ThemedText variant="caption" color="textTertiary">
              {sideFact.label}
            </ThemedText>
            <ThemedText variant="strong">{sideFact.value}</ThemedText>
          </View>
        )}
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { marginVertical: -spacing.xs },
  nextStep: { flexGrow: 1, flexBasis: '52%' },
  sideFact: { flexShrink: 1, alignItems: 'flex-end' },
});
