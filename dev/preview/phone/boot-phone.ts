import { getAdapter } from 'axios';
import { createStore } from 'zustand/vanilla';

import { createFakeAdapters, type FakePhoneState } from '../../fake-adapters';
import { startBackgroundTasks } from './background-tasks';
import { addCameraImage } from './camera-image';
import { popupSignInBrowser } from './popup-sign-in-browser';
import { type PreviewPhone, publishPhone } from './preview-phone';

const STORAGE_KEY = 'hushblock-preview/v1';

function loadState(): FakePhoneState {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as FakePhoneState;
}

function saveState(state: FakePhoneState): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}

/** Restores the fake phone from `localStorage`, and saves it there on every change. */
export function bootPhone(): PreviewPhone {
  const { seededPhoneState } = window.parent;
  const phone = createFakeAdapters({
    createUuid: () => crypto.randomUUID(),
    httpTransport: getAdapter('xhr'),
    signInBrowser: popupSignInBrowser,
    initialState: seededPhoneState ?? loadState(),
  });
  const savedStores = seededPhoneState ? [] : Object.values(phone.stores);
  const subscriptions = savedStores.map((store) =>
    store.subscribe(() => saveState(phone.exportState())),
  );
  startBackgroundTasks(phone);

  function restartWithState(state: FakePhoneState): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    saveState(state);
    publishPhone(undefined);
    location.reload();
  }

  const cameraStore = createStore(() => ({ isOpen: false }));
  return {
    ...phone,
    adapters: { ...phone.adapters, camera: addCameraImage(phone, cameraStore) },
    cameraStore,
    rebootPhone() {
      phone.controls.rebootDevice();
      restartWithState(phone.exportState());
    },
    reinstallApp() {
      const device = phone.stores.device.getState();
      restartWithState({
        device: {
          ...device,
          cameraPermission: 'requestable',
          notificationPermission: 'requestable',
        },
      });
    },
  };
}
