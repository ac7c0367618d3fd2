import type { StoreApi } from 'zustand/vanilla';

import type { HapticFeedback } from '../../mobile/src/adapters/haptics';
import type { NfcState } from '../../mobile/src/adapters/nfc';
import type { PermissionStatus } from '../../mobile/src/adapters/permission';
import type { Unsubscribe } from '../../mobile/src/adapters/unsubscribe';

export type PermissionName = 'cameraPermission' | 'notificationPermission';

export interface FakeSticker {
  uid: string;
  text: string | null;
  capacityBytes: number;
  isWritable: boolean;
  canMakeReadOnly: boolean;
  leavesFieldDuringWrite: boolean;
}

/** Plain JSON, so that the preview can render and persist it. */
export interface FakeDeviceState {
  nfcState: NfcState;
  isOnline: boolean;
  isCameraAvailable: boolean;
  isStorageFull: boolean;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  uses24HourFormat: boolean;
  /** The QR code in front of the camera. */
  qrCodeText: string | null;
  /** The sticker that was last held to the phone. */
  sticker: FakeSticker | null;
  isStickerHeld: boolean;
  isReaderActive: boolean;
  isWaitingForTag: boolean;
  permissionPrompt: PermissionName | null;
  lastHapticFeedback: HapticFeedback | null;
  wallClockOffsetMs: number;
  /** The time source's reading at which elapsed realtime is zero. */
  bootTimeMs: number;
  bootCount: number;
}

export type FakeDeviceStore = StoreApi<FakeDeviceState>;

export const INITIAL_DEVICE_STATE: FakeDeviceState = {
  nfcState: 'enabled',
  isOnline: true,
  isCameraAvailable: true,
  isStorageFull: false,
  cameraPermission: 'requestable',
  notificationPermission: 'requestable',
  uses24HourFormat: true,
  qrCodeText: null,
  sticker: null,
  isStickerHeld: false,
  isReaderActive: false,
  isWaitingForTag: false,
  permissionPrompt: null,
  lastHapticFeedback: null,
  wallClockOffsetMs: 0,
  bootTimeMs: 0,
  bootCount: 1,
};

export function subscribeToValue<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
  listener: (value: Value) => void,
): Unsubscribe {
  return store.subscribe((state, previous) => {
    if (selectValue(state) !== selectValue(previous)) listener(selectValue(state));
  });
}

export function waitForState<State>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  predicate: (state: State) => boolean,
): Promise<State> {
  if (predicate(store.getState())) return Promise.resolve(store.getState());
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    });
  });
}
