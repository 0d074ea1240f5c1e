import type { Environment } from './environment';
import { parseScannedCode, type ScannedCode } from './links/parseScannedCode';

export const READ_LOCK_MS = 2000;
/** A code that the camera has not seen for this long has left the frame. */
const OUT_OF_FRAME_MS = 1500;

/** When a paper prints several codes, the first kind in this list is read. */
const KIND_PRIORITY: Array<ScannedCode['kind']> = [
  'note',
  'provider',
  'group',
  'unknownLink',
  'mark',
  'invalid',
];

/** Turns the camera's stream of frames into single reads. All its state changes synchronously. */
export class ScanFrameFilter {
  private lockedUntil = 0;
  /** The time at which each handled text was last in the frame. */
  private readonly handledTexts = new Map<string, number>();

  constructor(private readonly environment: Environment) {}

  /** Returns the code to handle, if the frame holds one that is new and reads are not locked. */
  readFrame(texts: string[], now: number, isPaused: boolean): ScannedCode | undefined {
    this.removeExpiredTexts(now);
    for (const text of texts) {
      if (this.handledTexts.has(text)) {
        this.handledTexts.set(text, now);
      }
    }
    if (isPaused || now < this.lockedUntil) {
      return undefined;
    }
    const codes = texts
      .map(text => ({ text, code: parseScannedCode(text, this.environment) }))
      .sort(
        (first, second) =>
          KIND_PRIORITY.indexOf(first.code.kind) - KIND_PRIORITY.indexOf(second.code.kind),
      );
    // Codes of a lower priority are on the same paper. Another of the same kind is another note.
    const preferredKind = codes[0]?.code.kind;
    const chosen = codes.find(
      ({ text, code }) => code.kind === preferredKind && !this.handledTexts.has(text),
    );
    for (const entry of codes) {
      if (entry === chosen || entry.code.kind !== preferredKind) {
        this.handledTexts.set(entry.text, now);
      }
    }
    return chosen?.code;
  }

  /** Starts the pause that follows a successful read. */
  lockReads(now: number): void {
    this.lockedUntil = now + READ_LOCK_MS;
  }

  reset(): void {
    this.lockedUntil = 0;
    this.handledTexts.clear();
  }

  /** Removes the codes that have left the frame. Call it when the camera stops. */
  removeExpiredTexts(now: number): void {
    for (const [text, seenAt] of this.handledTexts) {
      if (now - seenAt > OUT_OF_FRAME_MS) {
        this.handledTexts.delete(text);
      }
    }
  }

  /** The camera saw nothing while it was off, so the last code may still be in front of it. */
  resumeReads(now: number): void {
    for (const text of this.handledTexts.keys()) {
      this.handledTexts.set(text, now);
    }
  }
}
