import { CHECK_PERIOD_MS, isDefiniteRefusal, type Declaration } from '../../domain/declaration';
import { getFailure } from '../../domain/failure';
import { createId } from '../../domain/id';
import { getLocatorId, getNoteReference, type StoredNote } from '../../domain/storedNote';
import type { AppCore } from '../AppCore';
import { readNote } from '../notes/readNote';
import { REQUEST_TIMEOUT_MS, type Credentials } from '../platform/PlatformClient';
import { saveDeclarationDefaults } from '../storage/accountDefaults';
import { checkIntent, type DeclarationIntent, type NotSent } from './checkIntent';
import { commitHiddenStart, hasUnsettledHiddenStart } from './hiddenStarts';
import { reconcileNote } from './reconcileNote';

/** The state of a sent declaration is `accepted`, `refused` or `unconfirmed`. */
export type SubmitResult = NotSent | { kind: 'sent'; declaration: Declaration };

interface PreparedDeclaration {
  kind: 'prepared';
  declaration: Declaration;
  note: StoredNote;
  credentials: Credentials;
}

function createDeclaration(
  intent: DeclarationIntent,
  note: StoredNote,
  previous: Declaration | undefined,
): Declaration {
  const { role, request, localDetails, batchId } = intent;
  const now = Date.now();
  return {
    id: createId(),
    role,
    request,
    localDetails,
    batchId,
    state: 'sending',
    // Declarations are ordered by `sentAt`, and the phone's clock can be set back.
    sentAt: Math.max(now, previous?.sentAt ?? 0),
    // This value applies after an app kill, when the duration of the request is unknown.
    checkUntil: now + REQUEST_TIMEOUT_MS + CHECK_PERIOD_MS,
    knownMovementIds: note.state?.movements.map(movement => movement.id) ?? [],
  };
}

/** Reads the status, checks the intent against it, and saves the Declaration as `sending`. */
async function prepareDeclaration(
  core: AppCore,
  intent: DeclarationIntent,
): Promise<PreparedDeclaration | NotSent> {
  const { account, locator } = intent;
  const readStartedAt = Date.now();
  const [{ isHidden }, credentials] = await Promise.all([
    readNote(core, account, locator),
    core.accounts.getCredentials(account),
  ]);
  return core.store.runExclusive(async () => {
    const note = await core.notes.readNote(account, locator);
    const declarations = await core.declarations.readDeclarations(account.id, note);
    const notSent = checkIntent(intent, { note, isHidden }, declarations, readStartedAt);
    if (notSent) {
      return notSent;
    }
    if (isHidden && note.qrUrl) {
      if (await hasUnsettledHiddenStart(core, account, note.qrUrl, readStartedAt)) {
        return { kind: 'blocked' };
      }
      await commitHiddenStart(core, account, note.qrUrl);
    }
    const declaration = createDeclaration(intent, note, declarations.at(-1));
    await core.declarations.commitDeclarations(account.id, note, [...declarations, declaration]);
    core.declarations.inFlightIds.add(declaration.id);
    return { kind: 'prepared', declaration, note, credentials };
  });
}

/** Makes the one request. Only a success or a definite refusal settles the declaration. */
async function sendDeclaration(
  core: AppCore,
  { declaration, note, credentials }: PreparedDeclaration,
): Promise<Declaration> {
  let result: Pick<Declaration, 'state' | 'acceptedAt' | 'eventMark' | 'failure'>;
  try {
    const reference = getNoteReference(note);
    const { eventMark } = await core.platform.declareMovement(
      credentials,
      reference,
      declaration.request,
    );
    result = { state: 'accepted', acceptedAt: Date.now(), eventMark };
  } catch (error) {
    const failure = getFailure(error);
    result = { state: isDefiniteRefusal(failure) ? 'refused' : 'unconfirmed', failure };
  }
  return { ...declaration, ...result, checkUntil: Date.now() + CHECK_PERIOD_MS };
}

/** Ignores storage errors: they must not hide AADE's response, and a later read reconciles. */
async function saveResult(
  core: AppCore,
  { account, locator }: DeclarationIntent,
  settled: Declaration,
): Promise<void> {
  await core.store
    .runExclusive(async () => {
      const note = await core.notes.readNote(account, locator);
      const others = await core.declarations.readDeclarations(account.id, note);
      core.declarations.putDeclarations(account.id, note, [
        ...others.filter(({ id }) => id !== settled.id),
        settled,
      ]);
    })
    .catch(() => undefined);
  core.declarations.inFlightIds.delete(settled.id);
  await reconcileNote(core, account, locator).catch(() => undefined);
  if (settled.state !== 'refused') {
    await saveDeclarationDefaults(core.store, account.id, settled.role, settled.request);
  }
}

/** Marks the note in the lists while its declaration has no answer, after an app kill too. */
async function markNoteUnconfirmed(
  core: AppCore,
  { account, locator }: DeclarationIntent,
): Promise<void> {
  await core.notes
    .updateNote(account, locator, () => ({ isUnconfirmed: true }))
    .catch(() => undefined);
}

/**
 * The only way to send a declaration. It sends at most one request, and never rejects. The caller
 * reads the note again afterwards, which joins the declaration to its event.
 */
export async function submitDeclaration(
  core: AppCore,
  intent: DeclarationIntent,
): Promise<SubmitResult> {
  const lock = `${intent.account.id}/${getLocatorId(intent.locator)}`;
  if (core.submitLocks.has(lock)) {
    return { kind: 'blocked' };
  }
  core.submitLocks.add(lock);
  try {
    const prepared = await prepareDeclaration(core, intent).catch((error: unknown): NotSent => ({
      kind: 'failed',
      failure: getFailure(error),
    }));
    if (prepared.kind !== 'prepared') {
      return prepared;
    }
    const [declaration] = await Promise.all([
      sendDeclaration(core, prepared),
      markNoteUnconfirmed(core, intent),
    ]);
    await saveResult(core, intent, declaration);
    return { kind: 'sent', declaration };
  } finally {
    core.submitLocks.delete(lock);
  }
}
