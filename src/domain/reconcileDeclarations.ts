import type { Declaration } from './declaration';
import type { DeclarationRequest } from './declarationRequest';
import { isTransportAction, type Movement, type Outcome } from './movement';
import { foldText } from './search';

function isSameOutcome(movement: Movement, outcome: Outcome): boolean {
  const isOutcomeEvent = movement.type === 'delivery' || movement.type === 'receiptConfirm';
  return isOutcomeEvent && (movement.outcome ?? outcome) === outcome;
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
      return isSameOutcome(movement, request.outcome);
    case 'receiptConfirm':
      return isSameOutcome(movement, 'full');
    case 'reject':
    case 'return':
      return movement.type === request.action;
  }
}

function findOwnMovement(
  { eventMark, knownMovementIds, request }: Declaration,
  candidates: Movement[],
): Movement | undefined {
  return (
    candidates.find(movement => eventMark !== undefined && movement.eventMark === eventMark) ??
    candidates
      .filter(movement => !knownMovementIds.includes(movement.id))
      .filter(movement => matchesRequest(movement, request))
      .at(-1)
  );
}

/**
 * Joins each declaration to the event that it made, which also makes it `accepted`. An event
 * belongs to one declaration, and the latest declaration chooses first. No request may be in
 * flight, so a `sending` declaration is one that an app kill interrupted.
 */
export function reconcileDeclarations(
  declarations: Declaration[],
  movements: Movement[],
  vat: string,
): Declaration[] {
  const claimedIds = new Set(declarations.map(declaration => declaration.movementId));

  function reconcileDeclaration(declaration: Declaration): Declaration {
    if (declaration.state === 'refused' || declaration.movementId) {
      return declaration;
    }
    const candidates = movements.filter(
      ({ id, actorVat }) => actorVat === vat && !claimedIds.has(id),
    );
    const movement = findOwnMovement(declaration, candidates);
    if (movement) {
      claimedIds.add(movement.id);
      return { ...declaration, state: 'accepted', failure: undefined, movementId: movement.id };
    }
    return declaration.state === 'sending' ? { ...declaration, state: 'unconfirmed' } : declaration;
  }

  return [...declarations].reverse().map(reconcileDeclaration).reverse();
}
