import type { AppServices } from '../../src/services/AppServices';

export interface AppProcess {
  /** Hand these to App. */
  services: AppServices;
  /** From now on no network, storage or keychain call of this process starts or settles. */
  kill(): void;
}

/**
 * One run of the app on a phone. Unmounting App leaves its promises running, so that a batch would
 * continue; after `kill` they stay pending, as if the operating system had ended the process.
 */
export function createAppProcess(services: AppServices): AppProcess {
  let isKilled = false;

  function suspendIfKilled(): Promise<never> | undefined {
    return isKilled ? new Promise(() => {}) : undefined;
  }

  function wrapService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get(target, name) {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') {
          return member;
        }
        return (...args: unknown[]) => {
          const result: unknown = suspendIfKilled() ?? member.apply(target, args);
          return result instanceof Promise ? result.finally(suspendIfKilled) : result;
        };
      },
    });
  }

  return {
    services: {
      ...services,
      platform: wrapService(services.platform),
      providers: wrapService(services.providers),
      storage: wrapService(services.storage),
      keychain: wrapService(services.keychain),
    },
    kill() {
      isKilled = true;
    },
  };
}
