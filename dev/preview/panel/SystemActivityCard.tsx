import type { ReactElement } from 'react';
import type { MemorySystem } from '../../services/memorySystem';
import { Card } from './Card';

/** Shows what the app handed to the operating system, until it is dismissed. */
export function SystemActivityCard({ system }: { system: MemorySystem }): ReactElement | null {
  const sharedText = system.sharedTexts.at(-1);
  if (!sharedText && system.openSettingsCount === 0) {
    return null;
  }

  function clearActivity(): void {
    system.sharedTexts.length = 0;
    system.openSettingsCount = 0;
  }

  return (
    <Card
      icon="export-variant"
      title="Opened on the phone"
      accessory={
        <button className="link" onClick={clearActivity}>
          Dismiss
        </button>
      }
    >
      {system.openSettingsCount > 0 && (
        <p>
          <b>Settings.</b> Change the camera permission under Phone, below.
        </p>
      )}
      {sharedText && (
        <>
          <p>
            <b>Share sheet,</b> with this text:
          </p>
          <pre>{sharedText}</pre>
        </>
      )}
    </Card>
  );
}
