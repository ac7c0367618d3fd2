import { type AxiosAdapter, AxiosError } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../../mobile/src/adapters';
import { FakeLockModule, type FakeLockModuleState, PACKAGE_NAMES } from '../fake-lock-module';
import { createDeviceControls, type DeviceControls } from './device-controls';
import { type FakeDeviceState, INITIAL_DEVICE_STATE, subscribeToValue } from './device-state';
import { createFakeCamera } from './fake-camera';
import { createFakeClock } from './fake-clock';
import { createFakeNfc } from './fake-nfc';
import { createFakePermission } from './fake-permission';
import { createFakeProcess, type FakeProcess } from './fake-process';
import { createFakeStorage, type StoredItems } from './fake-storage';

/** What the device drops when the app's process ends. */
const NO_PROCESS_STATE = { isReaderActive: false, isWaitingForTag: false, permissionPrompt: null };

export interface FakePhoneState {
  device?: Partial<FakeDeviceState>;
  lockModule?: Partial<FakeLockModuleState>;
  storage?: StoredItems;
  secureStorage?: StoredItems;
}

interface FakeAdaptersOptions extends Pick<
  Adapters,
  'createUuid' | 'httpTransport' | 'signInBrowser'
> {
  /** Defaults to `Date.now`. */
  getSourceTimeMs?: () => number;
  initialState?: FakePhoneState;
}

export interface FakePhone {
  adapters: Adapters;
  controls: DeviceControls;
  lockModule: FakeLockModule;
  stores: {
    device: StoreApi<FakeDeviceState>;
    lockModule: StoreApi<FakeLockModuleState>;
    storage: StoreApi<StoredItems>;
    secureStorage: StoreApi<StoredItems>;
  };
  /** Returns JSON that `initialState` accepts. */
  exportState: () => FakePhoneState;
  /** Returns adapters that stop working when their process is killed. */
  startProcess: () => FakeProcess;
}

export function createFakeAdapters(options: FakeAdaptersOptions): FakePhone {
  const { createUuid, signInBrowser, getSourceTimeMs = () => Date.now(), initialState } = options;
  const device = createStore<FakeDeviceState>(() => ({
    ...INITIAL_DEVICE_STATE,
    bootTimeMs: getSourceTimeMs(),
    ...initialState?.device,
    ...NO_PROCESS_STATE,
  }));
  const storage = createStore<StoredItems>(() => initialState?.storage ?? {});
  const secureStorage = createStore<StoredItems>(() => initialState?.secureStorage ?? {});

  const httpTransport: AxiosAdapter = (request) =>
    device.getState().isOnline
      ? options.httpTransport(request)
      : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request));
  const clock = createFakeClock(device, getSourceTimeMs);
  const nfc = createFakeNfc(device);
  const lockModule = new FakeLockModule({
    clock,
    httpTransport,
    initialState: initialState?.lockModule,
  });

  const adapters: Adapters = {
    appLifecycle: {
      addListener: (listener) =>
        subscribeToValue(
          lockModule.store,
          (state) => state.foregroundPackage === PACKAGE_NAMES.hushblock,
          listener,
        ),
      hideSplashScreen: () => undefined,
    },
    camera: createFakeCamera(device),
    clock,
    connectivity: {
      addListener(listener) {
        listener(device.getState().isOnline);
        return subscribeToValue(device, (state) => state.isOnline, listener);
      },
    },
    createUuid,
    haptics: {
      playFeedback: async (lastHapticFeedback) => device.setState({ lastHapticFeedback }),
    },
    httpTransport,
    lockModule,
    nfcReader: nfc.nfcReader,
    nfcWriter: nfc.nfcWriter,
    notificationPermission: createFakePermission(device, 'notificationPermission'),
    secureStorage: createFakeStorage(secureStorage, device),
    signInBrowser,
    storage: createFakeStorage(storage, device),
  };

  return {
    adapters,
    controls: createDeviceControls(device, clock, nfc, lockModule),
    lockModule,
    stores: { device, lockModule: lockModule.store, storage, secureStorage },
    exportState: () => ({
      device: device.getState(),
      lockModule: lockModule.store.getState(),
      storage: storage.getState(),
      secureStorage: secureStorage.getState(),
    }),
    startProcess: () => createFakeProcess(adapters, () => device.setState(NO_PROCESS_STATE)),
  };
}
