import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { Movement } from '../../domain/movement';
import { useReturnToScan } from '../../hooks/useReturnToScan';
import { describeMovement } from '../../i18n/describeNote';
import { formatTime } from '../../i18n/formatters';

/** Words the result from the event that AADE recorded, not from what the user asked for. */
export function RecordedNotice({
  movement,
  offersScanNext,
}: {
  movement: Movement;
  offersScanNext: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const returnToScan = useReturnToScan();
  return (
    <>
      <Notice
        tone="green"
        icon="check-circle"
        message={t('note.recorded', {
          event: describeMovement(t, movement),
          time: formatTime(movement.at),
        })}
      />
      {offersScanNext && (
        <Button
          label={t('note.scanNext')}
          icon="qrcode-scan"
          variant="outline"
          isCompact
          onPress={returnToScan}
        />
      )}
    </>
  );
}
