import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccounts';
import { useNote } from '../../hooks/useNote';
import type { ScreenProps } from '../../navigation/routes';
import { HiddenNoteView } from './HiddenNoteView';
import { NoteView } from './NoteView';
import { UnreadNoteView } from './UnreadNoteView';

export function NoteCardScreen({ route }: ScreenProps<'NoteCard'>): ReactElement {
  const { accountId, locator } = route.params;
  const account = useAccount(accountId);
  const live = useNote(account, locator);
  const viewProps = { account, locator, live };

  if (live.read?.failure?.kind === 'notParty') {
    return <HiddenNoteView {...viewProps} />;
  }
  return live.note?.state ? (
    <NoteView {...viewProps} note={live.note} state={live.note.state} />
  ) : (
    <UnreadNoteView {...viewProps} />
  );
}
