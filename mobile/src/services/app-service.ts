import type { Unsubscribe } from '../adapters/unsubscribe';
import { isSignedIn } from '../domain/account';
import { NewerFormatError } from '../store/stored-value';
import type { ServiceContext } from './service-context';
import { type EventTargets, subscribeToEvents } from './subscribe-to-events';

export interface AppService {
  /** Resolves when the launch store has its outcome. It awaits no request and reads no history. */
  startApp: () => Promise<void>;
  stopApp: () => void;
}

async function loadStores({ adapters, stores }: ServiceContext): Promise<void> {
  const { account, blockChecks, credentials, installation, lock } = stores;
  await Promise.all(
    [account, blockChecks, credentials, installation, lock].map((store) => store.loadState()),
  );
  await installation.updateState((state) =>
    state.deviceId ? state : { ...state, deviceId: adapters.createUuid() },
  );
}

/** Android can invalidate the keystore key that protects the tokens. */
function expireSignInWithoutTokens({ stores }: ServiceContext): Promise<void> {
  const hasTokens = stores.credentials.getState().tokens !== null;
  return stores.account.updateState((state) =>
    isSignedIn(state) && !hasTokens ? { ...state, isSignInExpired: true } : state,
  );
}

export function createAppService(context: ServiceContext, services: EventTargets): AppService {
  const { launch } = context.stores;
  let isStarted = false;
  let unsubscribe: Unsubscribe | null = null;

  async function startApp(): Promise<void> {
    isStarted = true;
    try {
      await Promise.all([loadStores(context), services.permissions.refreshDeviceState()]);
    } catch (error) {
      console.warn('Launch failed', error);
      launch.setState({ status: error instanceof NewerFormatError ? 'updateRequired' : 'failed' });
      return;
    }
    // Full storage must not keep a locked member from the reader. Every read reconciles again.
    await expireSignInWithoutTokens(context)
      .then(services.lock.reconcileLockState)
      .catch((error: unknown) => console.warn('Reconciling at launch failed', error));
    if (isStarted) unsubscribe ??= subscribeToEvents(context, services);
    launch.setState({ status: 'ready' });
  }

  function stopApp(): void {
    isStarted = false;
    unsubscribe?.();
    unsubscribe = null;
  }

  return { startApp, stopApp };
}
