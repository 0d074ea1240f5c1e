import type { NoteState, NoteStatus } from './note';

export type TrackStep =
  | 'issued'
  | 'inTransit'
  | 'delivered'
  | 'received'
  | 'completed'
  | 'partiallyDelivered'
  | 'deliveryFailed'
  | 'rejected'
  | 'return'
  | 'cancelled';

export interface ProgressTrack {
  /** `isReached` is false for a step that lies ahead, and for one that the note skipped. */
  steps: Array<{ step: TrackStep; isReached: boolean }>;
  currentStep: TrackStep;
}

/** The rejection or incomplete delivery that makes the goods return, if there is one. */
function findReturnCause({ status, movements }: NoteState): TrackStep | undefined {
  if (status === 'partiallyDelivered' || status === 'deliveryFailed' || status === 'rejected') {
    return status;
  }
  if (movements.some(movement => movement.type === 'reject')) {
    return 'rejected';
  }
  const outcome = movements.find(movement => movement.type === 'delivery')?.outcome;
  if (outcome === 'partial') {
    return 'partiallyDelivered';
  }
  return outcome === 'failed' ? 'deliveryFailed' : undefined;
}

function getPath(state: NoteState): TrackStep[] {
  const { status } = state;
  if (status === 'cancelled') {
    return ['issued', 'cancelled'];
  }
  const returnCause = findReturnCause(state);
  if (status === 'received' || status === 'completed') {
    return ['issued', 'inTransit', returnCause ?? 'delivered', status];
  }
  if (returnCause) {
    return ['issued', 'inTransit', returnCause, 'return'];
  }
  return status === 'returning' || status === 'returned'
    ? ['issued', 'inTransit', 'return']
    : ['issued', 'inTransit', 'delivered', 'received'];
}

function getCurrentStep(status: Exclude<NoteStatus, 'unknown'>): TrackStep {
  return status === 'returning' || status === 'returned' ? 'return' : status;
}

/** The steps of the note's real path, or undefined for a status that the app does not know. */
export function getProgressTrack(state: NoteState): ProgressTrack | undefined {
  if (state.status === 'unknown') {
    return undefined;
  }
  const path = getPath(state);
  const currentStep = getCurrentStep(state.status);
  const currentIndex = path.indexOf(currentStep);
  const types = state.movements.map(movement => movement.type);
  const isSkipped = (step: TrackStep): boolean =>
    (step === 'inTransit' && !types.includes('start')) ||
    (step === 'delivered' && !types.includes('delivery'));
  return {
    currentStep,
    steps: path.map((step, index) => ({
      step,
      isReached: index === currentIndex || (index < currentIndex && !isSkipped(step)),
    })),
  };
}
