import { useRef, useState, type ReactElement } from 'react';
import { Icon } from '../Icon';
import { CodesCard } from './CodesCard';
import { GuideCard } from './GuideCard';
import { LoginsCard } from './LoginsCard';
import { DEFAULT_DISPLAY, PhoneFrame } from './PhoneFrame';
import { PhoneCard } from './PhoneCard';
import { PlatformCard } from './PlatformCard';
import { SystemActivityCard } from './SystemActivityCard';
import { usePhoneHandle } from './usePhoneHandle';

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const phone = usePhoneHandle(frameRef);
  const [display, setDisplay] = useState(DEFAULT_DISPLAY);

  return (
    <div className="page">
      <PhoneFrame frameRef={frameRef} display={display} />
      <main className="panel">
        <header className="panel-header">
          <span className="logo">
            <Icon name="truck-check-outline" />
          </span>
          <div>
            <h1>Eftase preview</h1>
            <p>The real app on a simulated myDATA. Nothing leaves this computer.</p>
          </div>
          <nav>
            <button title="Kill the app and keep its storage" onClick={() => phone?.restartApp()}>
              <Icon name="restart" /> Restart app
            </button>
            <button title="Remove all accounts and notes" onClick={() => phone?.reinstallApp()}>
              <Icon name="cellphone-arrow-down" /> Fresh install
            </button>
            <button
              title="Bring back the sample accounts and notes"
              onClick={() => location.reload()}
            >
              <Icon name="backup-restore" /> Reset all
            </button>
          </nav>
        </header>
        <GuideCard />
        {phone && (
          <div className="columns">
            <div className="column">
              <CodesCard phone={phone} />
              <LoginsCard />
            </div>
            <div className="column">
              <SystemActivityCard system={phone.services.system} />
              <PlatformCard simulator={phone.simulator} />
              <PhoneCard phone={phone} display={display} onDisplayChange={setDisplay} />
            </div>
          </div>
        )}
      </main>
    </div>
  );
}
