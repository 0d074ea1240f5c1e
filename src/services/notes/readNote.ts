import type { Account } from '../../domain/account';
import { FailureError, getFailure, isNoNoteFailure, type Failure } from '../../domain/failure';
import { findProviderName } from '../../domain/links/providers';
import { isTransportAction } from '../../domain/movement';
import type { NoteReference, NoteState } from '../../domain/note';
import { getNoteReference, type NoteLocator, type StoredNote } from '../../domain/storedNote';
import { isKeyRefused } from '../accounts/isKeyRefused';
import type { AppCore } from '../AppCore';
import { reconcileNote } from '../declarations/reconcileNote';
import type { Credentials } from '../platform/PlatformClient';
import { records } from '../storage/records';

export interface NoteRead {
  note: StoredNote;
  /** AADE knows the note but hides it from this company. `note.state` is then absent or old. */
  isHidden: boolean;
}

type StatusReply = { reference: NoteReference } & ({ state: NoteState } | { failure: Failure });

async function requestStatus(
  core: AppCore,
  credentials: Credentials,
  reference: NoteReference,
): Promise<StatusReply> {
  try {
    return { reference, state: await core.platform.getNote(credentials, reference) };
  } catch (error) {
    return { reference, failure: getFailure(error) };
  }
}

/** When AADE does not know a listed provider's link, the provider names the note's own URL. */
async function requestStatusViaProvider(
  core: AppCore,
  credentials: Credentials,
  reference: NoteReference,
): Promise<StatusReply> {
  const reply = await requestStatus(core, credentials, reference);
  const isUnknown = 'failure' in reply && reply.failure.kind === 'unknownQr';
  if (!isUnknown || !('qrUrl' in reference) || !findProviderName(reference.qrUrl)) {
    return reply;
  }
  const qrUrl = await core.providers.findNoteUrl(reference.qrUrl);
  return requestStatus(core, credentials, { qrUrl });
}

async function saveState(
  core: AppCore,
  account: Account,
  locator: NoteLocator,
  changes: { qrUrl?: string; state: NoteState; fetchedAt: number },
): Promise<StoredNote> {
  const { mark, movements } = changes.state;
  const hasTransportEvent = movements.some(
    ({ type, actorVat }) => isTransportAction(type) && actorVat === account.vat,
  );
  const listedContent = await core.store.read(records.getListedContentRecord(account.id, mark));
  return core.notes.updateNote(account, locator, ({ fetchedAt = 0, content, wasHidden }) => {
    // A slow response must not replace that of a later request. A time in the future means only
    // that the phone's clock was set back.
    const isSuperseded = fetchedAt > changes.fetchedAt && fetchedAt <= Date.now();
    const knownContent = content ?? listedContent ?? undefined;
    return {
      ...(isSuperseded ? {} : changes),
      mark,
      // A company that can read a note it never carried is on the document: the refusal had
      // another cause, such as a key that AADE refused at the time.
      wasHidden: wasHidden && (hasTransportEvent || isSuperseded),
      content: knownContent,
      qrUrl: changes.qrUrl ?? knownContent?.qrUrl,
    };
  });
}

/**
 * Reads the note's status from AADE, stores it, and reconciles the note's declarations with it.
 * Rejects with a FailureError, in which `unauthorized` means that the key itself was refused.
 */
export async function readNote(
  core: AppCore,
  account: Account,
  locator: NoteLocator,
): Promise<NoteRead> {
  const [credentials, storedNote] = await Promise.all([
    core.accounts.getCredentials(account),
    core.notes.readNote(account, locator),
  ]);
  const fetchedAt = Date.now();
  const reply = await requestStatusViaProvider(core, credentials, getNoteReference(storedNote));
  const qrUrl = 'qrUrl' in reply.reference ? reply.reference.qrUrl : undefined;

  if ('state' in reply) {
    await saveState(core, account, locator, { qrUrl, state: reply.state, fetchedAt });
    return { note: await reconcileNote(core, account, locator), isHidden: false };
  }

  const { failure } = reply;
  const isHidden =
    failure.kind === 'notParty' ||
    (failure.kind === 'unauthorized' && !(await isKeyRefused(core, account)));
  if (isHidden) {
    if (qrUrl) {
      await core.notes.updateNote(account, locator, ({ state }) =>
        state ? {} : { qrUrl, wasHidden: true },
      );
    }
    return { note: await reconcileNote(core, account, locator), isHidden };
  }
  if (isNoNoteFailure(failure) && !storedNote.qrUrl && !storedNote.state) {
    await core.notes.removeNote(account, locator);
  }
  throw new FailureError(failure);
}
