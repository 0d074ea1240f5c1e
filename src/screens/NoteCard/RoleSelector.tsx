import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { useOverlays } from '../../components/overlays/useOverlays';
import { Placeholder } from '../../components/Placeholder';
import { ThemedText } from '../../components/ThemedText';
import { Touchable } from '../../components/Touchable';
import type { Account, Role } from '../../domain/account';
import { isClosedStatus } from '../../domain/note';
import { getKnownRoles } from '../../domain/roles';
import type { StoredNote } from '../../domain/storedNote';
import { spacing } from '../../theme/metrics';
import type { RoleChoice } from './useNoteRole';

interface RoleSelectorProps {
  account: Account;
  note: StoredNote;
  roleChoice: RoleChoice;
}

export function RoleSelector({
  account,
  note,
  roleChoice,
}: RoleSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  const { showChoices } = useOverlays();
  const { role, selectableRoles, pickRole } = roleChoice;
  const knownRoles = getKnownRoles(note, account.vat);
  const isClosed = isClosedStatus(note.state?.status);

  if (isClosed && knownRoles.length === 0) {
    return null;
  }
  if (!role) {
    return <Placeholder width={80} />;
  }
  const label = (
    <ThemedText variant="detail" color="textSecondary">
      {t(`note.role.${role}`)}
    </ThemedText>
  );
  if (isClosed || selectableRoles.length === 1) {
    return label;
  }

  function describeRole(value: Role): string {
    const isCollecting = value === 'carrier' && knownRoles.includes('recipient');
    return t(`note.roleCaption.${isCollecting ? 'collecting' : value}`);
  }

  return (
    <Touchable
      label={t(`note.role.${role}`)}
      accessibilityHint={t('note.role.title')}
      onPress={() =>
        showChoices({
          title: t('note.role.title'),
          choices: selectableRoles.map(value => ({
            value,
            title: t(`role.${value}`),
            caption: describeRole(value),
          })),
          selectedValue: role,
          onSelect: pickRole,
        })
      }
      style={styles.selector}
    >
      {label}
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center', gap: 2, marginVertical: -spacing.sm },
});
