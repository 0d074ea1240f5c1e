import { createRoot } from 'react-dom/client';
import App from '../../../App';
import '../fonts.css';
import { parsePhoneOptions } from '../phoneOptions';
import './phone.css';
import { startPhone } from './startPhone';
import { SystemBars } from './SystemBars';

async function renderPhone(): Promise<void> {
  // A phone has its fonts before the first layout.
  await Promise.all(Array.from(document.fonts, font => font.load()));

  const root = createRoot(document.getElementById('root') as HTMLElement);
  let launchCount = 0;
  window.eftase = await startPhone(parsePhoneOptions(location.search), services =>
    root.render(
      <>
        <App key={launchCount++} services={services} />
        <SystemBars />
      </>,
    ),
  );
}

void renderPhone();
