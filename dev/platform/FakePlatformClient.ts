import type { Action } from '../../src/domain/movement';
import type { NoteReference, NoteState } from '../../src/domain/note';
import { MyDataClient } from '../../src/services/platform/myData/MyDataClient';
import type { Credentials } from '../../src/services/platform/PlatformClient';
import type { MyDataSimulator } from './simulator/MyDataSimulator';

/** The production client on the simulator's `fetch`, plus the allowed actions that AADE omits. */
export class FakePlatformClient extends MyDataClient {
  private readonly allowedActionsByMark = new Map<string, Action[] | undefined>();

  constructor(simulator: MyDataSimulator) {
    super({ environment: 'production', fetch: simulator.fetch });
  }

  /** Every later read of `note` lists `actions`. Pass undefined to list none again. */
  setAllowedActions(note: { mark: string }, actions: Action[] | undefined): void {
    this.allowedActionsByMark.set(note.mark, actions);
  }

  override async getNote(credentials: Credentials, reference: NoteReference): Promise<NoteState> {
    const state = await super.getNote(credentials, reference);
    const allowedActions = this.allowedActionsByMark.get(state.mark);
    return allowedActions ? { ...state, allowedActions } : state;
  }
}
