import type { Account } from '../../domain/account';
import { getBatchResult } from '../../domain/batch';
import type { AppCore } from '../AppCore';
import { records } from '../storage/records';

/** How many selected notes of the account's saved run have no accepted declaration. */
export async function countUnfinishedItems(core: AppCore, account: Account): Promise<number> {
  const { run } = await core.store.read(records.getBatchWorkRecord(account.id));
  if (!run) {
    return 0;
  }
  const results = await Promise.all(
    run.items
      .filter(item => item.isSelected)
      .map(async item => {
        const note = await core.notes.readNote(account, { url: item.url });
        const declarations = await core.declarations.readDeclarations(account.id, note);
        return getBatchResult(run.id, item, declarations, Date.now());
      }),
  );
  return results.filter(result => result.state !== 'accepted').length;
}
