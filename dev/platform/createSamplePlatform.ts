import { createFakePlatform, type FakePlatform } from './createFakePlatform';
import { addExtremeNotes } from './samples/extremeNotes';
import { addSampleGroups } from './samples/groups';
import { addLinkNotes } from './samples/linkNotes';
import { addRoleNotes } from './samples/roleNotes';
import { addStatusNotes } from './samples/statusNotes';
import type { MyDataSimulator } from './simulator/MyDataSimulator';
import type { SimulatorSettings } from './simulator/settings';

export type SampleNotes = ReturnType<typeof addSampleNotes>;
export type SampleGroups = ReturnType<typeof addSampleGroups>;

export interface SamplePlatform extends FakePlatform {
  notes: SampleNotes;
  groups: SampleGroups;
}

function addSampleNotes(simulator: MyDataSimulator) {
  return {
    ...addStatusNotes(simulator),
    ...addRoleNotes(simulator),
    ...addLinkNotes(simulator),
    ...addExtremeNotes(simulator),
  };
}

/** A fake platform with named notes and groups. MARKs and URLs are the same on every call. */
export function createSamplePlatform(settings?: Partial<SimulatorSettings>): SamplePlatform {
  const fakePlatform = createFakePlatform(settings);
  return {
    ...fakePlatform,
    notes: addSampleNotes(fakePlatform.simulator),
    groups: addSampleGroups(fakePlatform.simulator),
  };
}
