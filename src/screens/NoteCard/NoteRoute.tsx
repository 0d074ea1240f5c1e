import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Copyable } from '../../components/Copyable';
import { Icon } from '../../components/Icon';
import { RowBody } from '../../components/Row';
import { ThemedText } from '../../components/ThemedText';
import type { NoteContent } from '../../domain/note';
import { spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';

interface RouteStopProps {
  role: 'issuer' | 'recipient';
  name: string;
  address: string;
  vat: string;
}

function RouteStop({ role, name, address, vat }: RouteStopProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const vatText = vat ? t('common.vatValue', { vat }) : t('note.noVat');
  const isIssuer = role === 'issuer';
  const details = (
    <>
      <ThemedText variant="heading">{name || t(`role.${role}`)}</ThemedText>
      {address !== '' && (
        <ThemedText variant="detail" color="textSecondary">
          {address}
        </ThemedText>
      )}
      <ThemedText variant="caption" color="textTertiary">
        {vatText}
      </ThemedText>
    </>
  );
  return (
    <View style={styles.stop}>
      <View style={styles.marker}>
        <Icon name={isIssuer ? 'record-circle' : 'map-marker'} color="onPrimaryContainer" />
        {isIssuer && <View style={styles.rail} />}
      </View>
      <RowBody style={isIssuer && styles.firstStop}>
        {vat ? (
          <Copyable
            name={t('common.vat')}
            value={vat}
            label={[t(`role.${role}`), name, address, vatText].join(', ')}
          >
            {details}
          </Copyable>
        ) : (
          details
        )}
      </RowBody>
    </View>
  );
}

/** From the issuer's loading address to the recipient's delivery address. */
export const NoteRoute = memo(function RenderNoteRoute({
  content,
}: {
  content: NoteContent;
}): ReactElement {
  return (
    <View>
      <RouteStop
        role="issuer"
        name={content.issuerName}
        address={content.loadPlace}
        vat={content.issuerVat}
      />
      <RouteStop
        role="recipient"
        name={content.recipientName}
        address={content.deliveryPlace}
        vat={content.recipientVat}
      />
    </View>
  );
});

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    stop: { flexDirection: 'row', gap: 10 },
    firstStop: { paddingBottom: 10 },
    marker: { alignItems: 'center' },
    rail: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: palette.divider },
  });
