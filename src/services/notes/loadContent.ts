import type { Account, NoteDirection } from '../../domain/account';
import type { AppCore } from '../AppCore';
import { updateDefaults } from '../storage/accountDefaults';
import { records } from '../storage/records';

/** Fetches and stores the note's document. Resolves to false when AADE has none for this company. */
export async function loadContent(core: AppCore, account: Account, mark: string): Promise<boolean> {
  const [credentials, { lastContentDirection }] = await Promise.all([
    core.accounts.getCredentials(account),
    core.store.read(records.getDefaultsRecord(account.id)),
  ]);
  const directions: NoteDirection[] =
    lastContentDirection === 'incoming' ? ['incoming', 'outgoing'] : ['outgoing', 'incoming'];

  for (const direction of directions) {
    const content = await core.platform.getNoteContent(credentials, mark, direction);
    if (content) {
      await core.notes.updateNote(account, { mark }, ({ qrUrl }) => ({
        content,
        qrUrl: qrUrl ?? content.qrUrl,
      }));
      await updateDefaults(core.store, account.id, () => ({
        lastContentDirection: direction,
        lastRole: direction === 'incoming' ? 'recipient' : 'issuer',
      }));
      return true;
    }
  }
  return false;
}
