import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import type { AppServices } from '../../src/services/AppServices';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { createSamplePlatform } from '../platform/createSamplePlatform';
import { listSampleValues } from './listSampleValues';
import { SampleValuePicker } from './SampleValuePicker';

const samplePlatform = createSamplePlatform({ latencyMs: 400 });
const sampleSections = listSampleValues(samplePlatform);

const services: AppServices = {
  ...createNativeServices('sample'),
  platform: samplePlatform.platform,
  providers: samplePlatform.providers,
};

/** The app on the in-memory simulator, with the phone's own camera, keychain and storage. */
function SamplePlatformApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <SampleValuePicker sections={sampleSections} onPick={services.clipboard.writeText} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => SamplePlatformApp);
