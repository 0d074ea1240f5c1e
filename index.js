import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';
import { MyDataClient } from './src/services/platform/myData/MyDataClient';
import { ProviderLinkClient } from './src/services/platform/providers/ProviderLinkClient';

/** @type {import('./src/services/AppServices').AppServices} */
const services = {
  ...createNativeServices(),
  platform: new MyDataClient({ environment: 'production', fetch }),
  providers: new ProviderLinkClient({ environment: 'production', fetch }),
};

function ProductionApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ProductionApp);
