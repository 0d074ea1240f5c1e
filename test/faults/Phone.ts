import { createAppProcess } from '../../dev/services/createAppProcess';
import { createMemoryKeychain } from '../../dev/services/memoryKeychain';
import { createMemoryStorage } from '../../dev/services/memoryStorage';
import { createAppCore } from '../../src/services/AppCore';
import { MyDataClient } from '../../src/services/platform/myData/MyDataClient';
import { ProviderLinkClient } from '../../src/services/platform/providers/ProviderLinkClient';
import { waitForDelay } from './FaultyNetwork';

/** One phone: storage that lasts, and an app process that a kill replaces. */
export class Phone {
  readonly storage = createMemoryStorage();
  readonly keychain = createMemoryKeychain();
  account;
  core;
  /** The open declaration form. A kill closes it. */
  form;
  offlineUntil = 0;
  /** The app is killed at the storage or network operation that takes this to 0. */
  remainingOperationCount = Infinity;
  private process;

  constructor(
    readonly name,
    private readonly network,
    private readonly activityLog,
    private readonly storageDelayMs,
  ) {
    this.launchApp();
  }

  killApp() {
    this.activityLog.recordKill(this);
    this.process.kill();
    this.form = undefined;
    this.remainingOperationCount = Infinity;
    this.launchApp();
  }

  private launchApp() {
    const isRunning = () => this.process === process;
    const process = createAppProcess({
      ...this.createClients(isRunning),
      storage: this.createStorage(isRunning),
      keychain: this.keychain,
    } as any);
    this.process = process;
    this.core = createAppCore(process.services);
  }

  private countOperation() {
    if (--this.remainingOperationCount === 0) {
      this.killApp();
    }
  }

  /** Operations run in order after a delay. A kill loses those that have not run. */
  private createStorage(isRunning) {
    const delayOperation =
      name =>
      async (...args) => {
        await waitForDelay(this.storageDelayMs);
        if (isRunning()) {
          const result = this.storage[name](...args);
          this.countOperation();
          return result;
        }
      };
    const names = ['getItem', 'setItem', 'multiRemove', 'getAllKeys'];
    return Object.fromEntries(names.map(name => [name, delayOperation(name)]));
  }

  private createClients(isRunning) {
    let declared;
    const fetch = async (url, request) => {
      const post =
        request.method === 'POST' ? this.activityLog.recordPost(this, declared) : undefined;
      declared = undefined;
      if (Date.now() < this.offlineUntil) {
        throw new TypeError('Network request failed');
      }
      const response = this.network.transmitRequest(url, request, post);
      if (isRunning()) {
        this.countOperation();
      }
      return response;
    };
    const platform = new MyDataClient({ environment: 'production', fetch });
    const declareMovement = platform.declareMovement.bind(platform);
    platform.declareMovement = (credentials, reference, request) => {
      declared = { reference, request };
      return declareMovement(credentials, reference, request);
    };
    return { platform, providers: new ProviderLinkClient({ environment: 'production', fetch }) };
  }
}
