import type { TokenPair } from '@hushblock/api-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '../adapters';
import type { KeyValueStorage } from '../adapters/key-value-storage';
import type { ProtectionState, ReadMethod } from '../adapters/lock-module';
import type { NfcState } from '../adapters/nfc';
import type { PermissionStatus } from '../adapters/permission';
import { type AccountState, SIGNED_OUT_ACCOUNT } from '../domain/account';
import type { BlockCheckIndex } from '../domain/block';
import type { HistoryEntry } from '../domain/history';
import type { LockState } from '../domain/lock-state';
import { createPersistedStore, type PersistedStore } from './persisted-store';

export interface LaunchState {
  /** `updateRequired` means that storage holds a value written by a later release. */
  status: 'loading' | 'ready' | 'failed' | 'updateRequired';
}

export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  nfcState: NfcState;
  protection: ProtectionState;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  isCameraUnavailable: boolean;
}

export interface HistoryState {
  status: 'loading' | 'ready' | 'failed';
  /** The stored months loaded so far, newest first. The upload queue is not included. */
  entries: HistoryEntry[];
  hasOlderEntries: boolean;
  /** False until the member's history has been downloaded to this installation once. */
  isRestored: boolean;
}

export interface InstallationState {
  /** Empty until the first launch generates it. */
  deviceId: string;
  preferredReadMethod: ReadMethod;
  /** The member whose history was last downloaded in full. */
  restoredMemberId: string | null;
}

export interface DeviceRegistration {
  memberId: string;
  deviceId: string;
  deviceToken: string;
}

export interface CredentialsState {
  tokens: TokenPair | null;
  registration: DeviceRegistration | null;
}

export interface BlockChecksState {
  /** The member for whom the checks were downloaded. */
  memberId: string | null;
  checksByBlockId: BlockCheckIndex | null;
  etag: string | null;
}

export interface Stores {
  launch: StoreApi<LaunchState>;
  device: StoreApi<DeviceState>;
  history: StoreApi<HistoryState>;
  installation: PersistedStore<InstallationState>;
  account: PersistedStore<AccountState>;
  credentials: PersistedStore<CredentialsState>;
  blockChecks: PersistedStore<BlockChecksState>;
  lock: PersistedStore<LockState>;
}

/**
 * The keystore can fail to decrypt a value for good. Signing in again replaces the tokens, whereas
 * a failed launch would keep a locked member from the reader.
 */
function treatReadFailureAsMissing(secureStorage: KeyValueStorage): KeyValueStorage {
  return {
    ...secureStorage,
    getItem: (key) =>
      secureStorage.getItem(key).catch((error: unknown) => {
        console.warn(`Secure value ${key} cannot be read`, error);
        return null;
      }),
  };
}

export function createStores({ storage, secureStorage }: Adapters): Stores {
  const tokenStorage = treatReadFailureAsMissing(secureStorage);
  return {
    launch: createStore<LaunchState>(() => ({ status: 'loading' })),
    device: createStore<DeviceState>(() => ({
      isOnline: true,
      isForeground: true,
      nfcState: 'unsupported',
      protection: { accessibility: false, overlay: false },
      cameraPermission: 'requestable',
      notificationPermission: 'requestable',
      isCameraUnavailable: false,
    })),
    history: createStore<HistoryState>(() => ({
      status: 'loading',
      entries: [],
      hasOlderEntries: false,
      isRestored: false,
    })),
    installation: createPersistedStore<InstallationState>(storage, 'installation', {
      deviceId: '',
      preferredReadMethod: 'nfc',
      restoredMemberId: null,
    }),
    account: createPersistedStore(storage, 'account', SIGNED_OUT_ACCOUNT),
    credentials: createPersistedStore<CredentialsState>(tokenStorage, 'credentials', {
      tokens: null,
      registration: null,
    }),
    blockChecks: createPersistedStore<BlockChecksState>(storage, 'block-checks', {
      memberId: null,
      checksByBlockId: null,
      etag: null,
    }),
    lock: createPersistedStore<LockState>(storage, 'lock', {
      activeLockSession: null,
      queue: [],
      endNotice: null,
    }),
  };
}
