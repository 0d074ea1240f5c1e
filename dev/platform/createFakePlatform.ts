import { ProviderLinkClient } from '../../src/services/platform/providers/ProviderLinkClient';
import type { ProviderClient } from '../../src/services/platform/ProviderClient';
import { FakePlatformClient } from './FakePlatformClient';
import { COMPANIES } from './samples/companies';
import { MyDataSimulator } from './simulator/MyDataSimulator';
import type { SimulatorSettings } from './simulator/settings';

export interface FakePlatform {
  platform: FakePlatformClient;
  providers: ProviderClient;
  simulator: MyDataSimulator;
  companies: typeof COMPANIES;
}

/** The production clients on a simulator that has the test logins and no notes. */
export function createFakePlatform(settings?: Partial<SimulatorSettings>): FakePlatform {
  const simulator = new MyDataSimulator(settings);
  Object.values(COMPANIES).forEach(company => simulator.addCompany(company));
  return {
    platform: new FakePlatformClient(simulator),
    providers: new ProviderLinkClient({ environment: 'production', fetch: simulator.fetch }),
    simulator,
    companies: COMPANIES,
  };
}
