import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionBar } from '../../components/ActionBar';
import { ACTION_BUTTONS } from '../../components/actionButtons';
import { Button } from '../../components/Button';
import { Placeholder } from '../../components/Placeholder';
import type { Role } from '../../domain/account';
import { canAddressAction, findMainAction, getAllowedActions } from '../../domain/allowedActions';
import type { Action } from '../../domain/movement';
import { isClosedStatus } from '../../domain/note';
import type { StoredNote } from '../../domain/storedNote';
import { useReturnToScan } from '../../hooks/useReturnToScan';

type ActionBarContent =
  | { kind: 'loading' }
  /** `needsScan`: the note was opened by MARK, and an allowed action needs its QR URL. */
  | { kind: 'actions'; actions: Action[]; needsScan: boolean }
  | { kind: 'scanNext' };

/** `role` is undefined until both the status and the role are known. Undefined means no bar. */
export function getActionBarContent(
  note: StoredNote,
  vat: string,
  role: Role | undefined,
  isJustDeclared: boolean,
): ActionBarContent | undefined {
  if (!role && !isClosedStatus(note.state?.status)) {
    return { kind: 'loading' };
  }
  const allowedActions = role ? getAllowedActions(note, role, vat) : [];
  if (allowedActions.length === 0) {
    return isJustDeclared ? { kind: 'scanNext' } : undefined;
  }
  const actions = allowedActions.filter(action => canAddressAction(note, action));
  return { kind: 'actions', actions, needsScan: actions.length < allowedActions.length };
}

export function ActionBarSkeleton(): ReactElement {
  return (
    <ActionBar>
      <Placeholder height={56} />
    </ActionBar>
  );
}

interface NoteActionBarProps {
  content: ActionBarContent;
  isDisabled: boolean;
  onAction(action: Action): void;
}

export function NoteActionBar({ content, isDisabled, onAction }: NoteActionBarProps): ReactElement {
  const { t } = useTranslation();
  const returnToScan = useReturnToScan();

  if (content.kind === 'loading') {
    return <ActionBarSkeleton />;
  }
  if (content.kind === 'scanNext') {
    return (
      <ActionBar>
        <Button label={t('note.scanNext')} icon="qrcode-scan" onPress={returnToScan} />
      </ActionBar>
    );
  }

  const { actions, needsScan } = content;
  const mainAction = needsScan ? undefined : (findMainAction(actions) ?? actions[0]);
  // Beside Start, Transfer is shown disabled: it becomes possible once transport has started.
  const shownActions = new Set<Action>(mainAction === 'start' ? ['transfer', ...actions] : actions);
  const otherActions = [...shownActions].filter(action => action !== mainAction);

  // The key makes a new action a new button, which ends a press that began on the old one.
  function renderButton(action: Action): ReactElement {
    const { icon, variant } = ACTION_BUTTONS[action];
    const isMain = action === mainAction;
    return (
      <Button
        key={action}
        icon={isMain ? icon : undefined}
        variant={variant}
        isCompact={!isMain}
        style={styles.button}
        label={t(`action.${action}`)}
        isDisabled={isDisabled || !actions.includes(action)}
        onPress={() => onAction(action)}
      />
    );
  }

  return (
    <ActionBar secondary={otherActions.length > 0 && otherActions.map(renderButton)}>
      {mainAction ? (
        renderButton(mainAction)
      ) : (
        <Button label={t('note.scanCode')} icon="qrcode-scan" onPress={returnToScan} />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
