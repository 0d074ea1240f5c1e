import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppCore } from '../context/useAppCore';
import type { Account } from '../domain/account';
import type { NoteLocator } from '../domain/storedNote';
import { prepareNoteCard } from '../services/notes/noteReadQuery';

/** Returns the function that opens a note's card. The card shows the stored copy while it reads. */
export function useOpenNote(account: Account): (locator: NoteLocator) => void {
  const core = useAppCore();
  const navigation = useNavigation();
  return useCallback(
    locator => {
      prepareNoteCard(core, account, locator);
      navigation.navigate('NoteCard', { accountId: account.id, locator });
    },
    [account, core, navigation],
  );
}
