import type { ReactElement } from 'react';
import type { AppServices, ScannerViewProps } from '../../../src/services/AppServices';
import { createSamplePlatform } from '../../platform/createSamplePlatform';
import { FakePlatformClient } from '../../platform/FakePlatformClient';
import { generateNotes } from '../../platform/samples/generateNotes';
import { seedLargeStorage } from '../../seedLargeStorage';
import { seedSampleAccounts } from '../../seedSampleAccounts';
import { createAppProcess, type AppProcess } from '../../services/createAppProcess';
import { createMemoryServices } from '../../services/createMemoryServices';
import { createMemoryCamera } from '../../services/memoryCamera';
import type { PhoneHandle } from '../PhoneHandle';
import type { PhoneOptions } from '../phoneOptions';
import { PaperNote } from './PaperNote';
import { PaperViewfinder } from './PaperViewfinder';
import { WebcamViewfinder } from './WebcamViewfinder';

/** Builds the simulator and the phone's services, and calls `renderApp` at every app start. */
export async function startPhone(
  options: PhoneOptions,
  renderApp: (services: AppServices) => void,
): Promise<PhoneHandle> {
  const sample = createSamplePlatform();
  const { simulator, companies, notes, groups } = sample;
  const camera = createMemoryCamera(Viewfinder);
  const paper = new PaperNote(camera, notes.issued.printedUrl);
  const services = { ...createMemoryServices(sample), camera };
  let appProcess: AppProcess | undefined;

  function Viewfinder(props: ScannerViewProps): ReactElement {
    return handle.usesWebcam ? (
      <WebcamViewfinder {...props} />
    ) : (
      <PaperViewfinder paper={paper} isTorchOn={props.isTorchOn} />
    );
  }

  function restartApp(): void {
    appProcess?.kill();
    // The client counts its document calls in memory, which a killed process loses.
    services.platform = new FakePlatformClient(simulator);
    appProcess = createAppProcess(services);
    renderApp(appProcess.services);
  }

  const handle: PhoneHandle = {
    simulator,
    companies,
    notes,
    groups,
    services,
    usesWebcam: options.usesWebcam,
    scanCode: text => paper.showCode(text),
    generateNotes: generatorOptions => generateNotes(simulator, generatorOptions),
    seedLargeStorage: size => seedLargeStorage(services, sample, size),
    restartApp,
    reinstallApp() {
      services.storage.values.clear();
      services.keychain.values.clear();
      restartApp();
    },
  };

  if (!options.isFreshInstall) {
    await seedSampleAccounts(services, sample);
    simulator.resetDocumentLimits();
    simulator.clearRequests();
  }
  simulator.settings.latencyMs = options.latencyMs;
  services.system.locale = options.locale;
  camera.permission = options.initialPermission;
  restartApp();
  return handle;
}
