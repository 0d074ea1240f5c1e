import type { HapticsService } from '../../src/services/AppServices';

export interface MemoryHaptics extends HapticsService {
  /** Oldest first. */
  readonly pulses: Parameters<HapticsService['playPulse']>[0][];
}

export function createMemoryHaptics(): MemoryHaptics {
  const haptics: MemoryHaptics = {
    pulses: [],
    playPulse(kind) {
      haptics.pulses.push(kind);
    },
  };
  return haptics;
}
