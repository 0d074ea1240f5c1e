import type { Declaration } from './declaration';
import type { DeclarationRequest } from './declarationRequest';
import { isTransportAction, type Movement, type Outcome, type Package } from './movement';
import { foldText } from './search';

function isSameOutcome(movement: Movement, outcome: Outcome): boolean {
  const isOutcomeEvent = movement.type === 'delivery' || movement.type === 'receiptConfirm';
  return isOutcomeEvent && (movement.outcome ?? outcome) === outcome;
}

function countPackages(packages: Package[]): number {
  return packages.reduce((total, { count }) => total + count, 0);
}

/** Two partial deliveries can differ, and each has its own quantities kept on the phone. */
function hasOtherPackageCount(movement: Movement, packages: Package[]): boolean {
  return (
    movement.outcome === 'partial' &&
    movement.packages.length > 0 &&
    countPackages(movement.packages) !== countPackages(packages)
  );
}

/** Compares by AADE call, not by action. A detail that the event lacks cannot contradict. */
function matchesRequest(movement: Movement, request: DeclarationRequest): boolean {
  switch (request.action) {
    case 'start':
    case 'transfer':
    case 'returnStart':
      return (
        isTransportAction(movement.type) &&
        foldText(movement.vehiclePlate ?? request.vehiclePlate) === foldText(request.vehiclePlate)
      );
    case 'delivery':
      return (
        isSameOutcome(movement, request.outcome) &&
        !hasOtherPackageCount(movement, request.packages)
      );
    case 'receiptConfirm':
      return isSameOutcome(movement, 'full');
    case 'reject':
    case 'return':
      return movement.type === request.action;
  }
}

/** Returns the event among `candidates`, newest first, that `declaration` made. */
type Matcher = (declaration: Declaration, candidates: Movement[]) => Movement | undefined;

const matchByMark: Matcher = ({ eventMark }, candidates) =>
  candidates.find(movement => eventMark !== undefined && movement.eventMark === eventMark);

const matchByRequest: Matcher = ({ knownMovementIds, request }, candidates) =>
  candidates
    .filter(({ id }) => !knownMovementIds.includes(id))
    .filter(movement => matchesRequest(movement, request))
    .at(-1);

const matchIfAccepted: Matcher = (declaration, candidates) =>
  declaration.state === 'accepted' ? matchByRequest(declaration, candidates) : undefined;

/** Most reliable first, so that no unconfirmed declaration takes an accepted one's event. */
const MATCHERS = [matchByMark, matchIfAccepted, matchByRequest];

/** Event ids by declaration id. An event has one declaration, and the latest has priority. */
function assignMovements(declarations: Declaration[], movements: Movement[]): Map<string, string> {
  const movementIds = new Map<string, string>();
  const claimedIds = new Set(declarations.map(declaration => declaration.movementId));
  const unjoined = declarations
    .filter(({ state, movementId }) => state !== 'refused' && !movementId)
    .reverse();
  for (const findMovement of MATCHERS) {
    for (const declaration of unjoined.filter(({ id }) => !movementIds.has(id))) {
      const candidates = movements.filter(({ id }) => !claimedIds.has(id));
      const movement = findMovement(declaration, candidates);
      if (movement) {
        claimedIds.add(movement.id);
        movementIds.set(declaration.id, movement.id);
      }
    }
  }
  return movementIds;
}

/**
 * Joins each declaration to the event that it made, which also makes it `accepted`. No request may
 * be in flight, so a `sending` declaration is one that an app kill interrupted.
 */
export function reconcileDeclarations(
  declarations: Declaration[],
  movements: Movement[],
  vat: string,
  now: number,
): Declaration[] {
  const ownMovements = movements.filter(({ actorVat }) => actorVat === vat);
  const movementIds = assignMovements(declarations, ownMovements);
  return declarations.map((declaration): Declaration => {
    const movementId = movementIds.get(declaration.id);
    if (movementId) {
      const { acceptedAt = now } = declaration;
      return { ...declaration, state: 'accepted', failure: undefined, acceptedAt, movementId };
    }
    return declaration.state === 'sending' ? { ...declaration, state: 'unconfirmed' } : declaration;
  });
}
