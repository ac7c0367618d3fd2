import type { Adapters } from '../../mobile/src/adapters';
import type { Unsubscribe } from '../../mobile/src/adapters/unsubscribe';

/** The adapter methods whose effect outlives the process. */
const WRITE_METHOD_NAMES = new Set<PropertyKey>([
  'setItem',
  'removeItem',
  'startLock',
  'stopLock',
  'acknowledgeLockEnd',
  'setExemptPackages',
  'setServerCredentials',
]);

/** One run of the app's JavaScript. */
export interface FakeProcess {
  adapters: Adapters;
  isAlive: () => boolean;
  /** Drops the process's listeners. Its later adapter calls have no effect and never settle. */
  killProcess: () => void;
  /** Lets `writeCount` more writes through, and kills the process instead of the next. */
  killAfterWrites: (writeCount: number) => void;
}

export function createFakeProcess(adapters: Adapters, onKill: () => void): FakeProcess {
  const subscriptions: Unsubscribe[] = [];
  let isAlive = true;
  let remainingWriteCount = Infinity;

  function killProcess(): void {
    if (!isAlive) return;
    isAlive = false;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    onKill();
  }

  function callMethod(methodName: PropertyKey, callAdapter: () => unknown): unknown {
    if (WRITE_METHOD_NAMES.has(methodName)) {
      if (remainingWriteCount === 0) killProcess();
      remainingWriteCount -= 1;
    }
    const isSubscription = String(methodName).endsWith('Listener');
    if (!isAlive) return isSubscription ? () => undefined : new Promise(() => undefined);
    const result = callAdapter();
    if (isSubscription) subscriptions.push(result as Unsubscribe);
    return result;
  }

  function bindToProcess<Adapter extends object>(adapter: Adapter): Adapter {
    return new Proxy(adapter, {
      get(target, methodName) {
        const method: unknown = Reflect.get(target, methodName);
        if (typeof method !== 'function') return method;
        return (...parameters: unknown[]) =>
          callMethod(methodName, () => method.apply(target, parameters));
      },
    });
  }

  return {
    adapters: {
      ...adapters,
      appLifecycle: bindToProcess(adapters.appLifecycle),
      connectivity: bindToProcess(adapters.connectivity),
      lockModule: bindToProcess(adapters.lockModule),
      nfcReader: bindToProcess(adapters.nfcReader),
      nfcWriter: bindToProcess(adapters.nfcWriter),
      secureStorage: bindToProcess(adapters.secureStorage),
      storage: bindToProcess(adapters.storage),
      httpTransport: (request) =>
        isAlive ? adapters.httpTransport(request) : new Promise(() => undefined),
    },
    isAlive: () => isAlive,
    killProcess,
    killAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
  };
}
