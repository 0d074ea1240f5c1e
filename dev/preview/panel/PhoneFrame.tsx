import { useSyncExternalStore, type ReactElement, type RefObject } from 'react';
import { getPhonePath } from '../phoneOptions';

const PHONE_SIZES = {
  small: { width: 320, height: 568, borderRadius: 8 },
  medium: { width: 390, height: 844, borderRadius: 44 },
  large: { width: 430, height: 932, borderRadius: 48 },
};
const BEZEL_WIDTH = 10;
const PAGE_PADDING = 20;
const INITIAL_LATENCY_MS = 400;

export interface Display {
  size: keyof typeof PHONE_SIZES;
  colorScheme: 'light' | 'dark';
}

export const DEFAULT_DISPLAY: Display = { size: 'medium', colorScheme: 'light' };

interface Props {
  frameRef: RefObject<HTMLIFrameElement | null>;
  display: Display;
}

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** The phone is an iframe, so that modals stay inside it. It shrinks to fit the window. */
export function PhoneFrame({ frameRef, display }: Props): ReactElement {
  const windowHeight = useSyncExternalStore(subscribeToResize, () => window.innerHeight);
  const screen = PHONE_SIZES[display.size];
  const outerWidth = screen.width + 2 * BEZEL_WIDTH;
  const outerHeight = screen.height + 2 * BEZEL_WIDTH;
  const scale = Math.min(1, (windowHeight - 2 * PAGE_PADDING) / outerHeight);

  return (
    <aside className="phone" style={{ width: outerWidth * scale, height: outerHeight * scale }}>
      <div
        className="phone-body"
        style={{ scale, padding: BEZEL_WIDTH, borderRadius: screen.borderRadius + BEZEL_WIDTH }}
      >
        {/* The colour scheme of an iframe element sets prefers-color-scheme inside it. */}
        <iframe
          ref={frameRef}
          title="Phone"
          src={getPhonePath({ latencyMs: INITIAL_LATENCY_MS })}
          style={{ ...screen, colorScheme: display.colorScheme }}
        />
      </div>
    </aside>
  );
}
