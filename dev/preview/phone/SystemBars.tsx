import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Icon } from '../Icon';

/** The status bar and the home bar, drawn above the app and its modals. */
export function SystemBars(): ReactElement {
  return createPortal(
    <>
      <div className="status-bar" aria-hidden>
        <span className="status-bar-clock" />
        <span>
          <Icon name="signal-cellular-3" />
          <Icon name="wifi" />
          <Icon name="battery" />
        </span>
      </div>
      <div className="home-bar" />
    </>,
    document.body,
  );
}
