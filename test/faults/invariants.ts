const EVENT_TYPES = {
  start: /^RegisterTransfer/,
  transfer: /^RegisterTransfer/,
  returnStart: /^RegisterTransfer/,
  delivery: /^ConfirmOutcome$/,
  receiptConfirm: /^ConfirmOutcome$/,
  reject: /^Rejection$/,
  return: /^ConfirmReturn$/,
};
const OUTCOMES = { full: 'FULL', partial: 'PARTIAL', failed: 'NONE' };

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function isEventOf(event, { request, knownMovementIds }, vat) {
  return (
    event.actorVat === vat &&
    !knownMovementIds.includes(event.mark) &&
    EVENT_TYPES[request.action].test(event.type) &&
    event.transport?.vehicleNumber === request.vehiclePlate &&
    (!request.outcome || event.delivery.outcome === OUTCOMES[request.outcome]) &&
    (!request.outcome || event.delivery.packages[0]?.quantity === request.packages[0]?.count)
  );
}

/** One intended declaration makes at most one event. */
export function findDoubleDeclarations({ posts }) {
  const recorded = posts.filter(post => post.eventMark);
  return findDuplicates(recorded.map(post => `${post.phone.name} ${post.intention}`)).map(
    intention => `${intention} was recorded twice`,
  );
}

/** A form reports "accepted" only for a recorded request, and a failure only for one that is not. */
export function findFalseResults({ taps, posts }) {
  return taps.flatMap(tap => {
    const state = tap.result?.declaration?.state ?? tap.result?.kind;
    const isRecorded = posts.some(post => post.tap === tap && post.eventMark);
    const isTrue = !state || state === 'unconfirmed' || (state === 'accepted') === isRecorded;
    return isTrue ? [] : [`${tap.phone.name} reported ${tap.intention} as ${state}`];
  });
}

/** After a read, each accepted declaration has an event of its own, and each event is known. */
export function findWrongDeclarations({ posts }, phone, note, declarations) {
  const accepted = declarations.filter(({ state }) => state === 'accepted');
  const recordedCount = posts.filter(
    post => post.phone === phone && post.note === note && post.eventMark,
  ).length;
  const unrecorded = accepted.filter(declaration => {
    const mark = declaration.eventMark ?? declaration.movementId;
    const event = note.events.find(other => other.mark === mark);
    return !event || !isEventOf(event, declaration, phone.account.vat);
  });
  const sharedMarks = findDuplicates(accepted.map(other => other.movementId ?? other.eventMark));
  return [
    ...unrecorded.map(({ request }) => `${request.action} is accepted without its event`),
    ...sharedMarks.map(mark => `event ${mark} has two declarations`),
    ...(accepted.length < recordedCount ? ['a recorded declaration is not accepted'] : []),
  ].map(violation => `${phone.name} ${note.mark}: ${violation}`);
}

export function findLeakedKey({ name, storage }, apiKey) {
  const isLeaked = [...storage.values.values()].some(value => value.includes(apiKey));
  return isLeaked ? [`${name} stored the API key`] : [];
}
