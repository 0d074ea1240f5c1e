import type { DocumentRateLimit } from '../DocumentRateLimit';
import type { Registry } from '../Registry';
import type { SimulatorSettings } from '../settings';

export interface ServerState {
  registry: Registry;
  settings: SimulatorSettings;
  documentRateLimit: DocumentRateLimit;
}
