import type { AxiosAdapter } from 'axios';

import type { AppLifecycle } from './app-lifecycle';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { Haptics } from './haptics';
import type { EnumerableStorage, KeyValueStorage } from './key-value-storage';
import type { LockModule } from './lock-module';
import type { NfcReader, NfcWriter } from './nfc';
import type { RuntimePermission } from './permission';
import type { SignInBrowser } from './sign-in-browser';

/** Everything that the device supplies. An entry point passes an implementation to `<AppRoot>`. */
export interface Adapters {
  appLifecycle: AppLifecycle;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  createUuid: () => string;
  haptics: Haptics;
  httpTransport: AxiosAdapter;
  lockModule: LockModule;
  nfcReader: NfcReader;
  nfcWriter: NfcWriter;
  notificationPermission: RuntimePermission;
  secureStorage: KeyValueStorage;
  signInBrowser: SignInBrowser;
  storage: EnumerableStorage;
}

export interface AppConfig {
  /** Without a trailing slash. */
  serverUrl: string;
  appVersion: string;
  /** As administrators see it, for example `Android 15`. */
  platformVersion: string;
}
