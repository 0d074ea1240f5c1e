import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import type { AppServices } from '../../src/services/AppServices';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { MyDataClient } from '../../src/services/platform/myData/MyDataClient';
import { ProviderLinkClient } from '../../src/services/platform/providers/ProviderLinkClient';
import { EntryBadge } from './EntryBadge';

const services: AppServices = {
  ...createNativeServices('test'),
  platform: new MyDataClient({ environment: 'test', fetch }),
  providers: new ProviderLinkClient({ environment: 'test', fetch }),
};

/** The app on AADE's test environment. */
function TestEnvironmentApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <EntryBadge label="AADE test" />
    </>
  );
}

AppRegistry.registerComponent(appName, () => TestEnvironmentApp);
