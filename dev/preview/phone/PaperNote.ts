import type { MemoryCamera } from '../../services/memoryCamera';

const FRAME_INTERVAL_MS = 100;
/** Longer than the app's 2 s read lock, so that a code shown during the lock is still read. */
const HOLD_DURATION_MS = 2500;

/** The paper in front of the simulated camera. It is an external store for React. */
export class PaperNote {
  private readonly listeners = new Set<() => void>();
  private frameTimer: number | undefined;

  constructor(
    private readonly camera: MemoryCamera,
    private code: string,
  ) {}

  readonly getCode = (): string => this.code;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Delivers `code` in every frame, as a real camera does. Returns false if the camera is off. */
  showCode(code: string): boolean {
    window.clearInterval(this.frameTimer);
    if (!this.camera.showCodes([code])) {
      return false;
    }
    this.code = code;
    this.listeners.forEach(listener => listener());

    const endTime = Date.now() + HOLD_DURATION_MS;
    this.frameTimer = window.setInterval(() => {
      if (Date.now() > endTime || !this.camera.showCodes([code])) {
        window.clearInterval(this.frameTimer);
      }
    }, FRAME_INTERVAL_MS);
    return true;
  }
}
