import type { StoreApi } from 'zustand/vanilla';

import type { FakePhone, FakePhoneState } from '../../fake-adapters';

export const SAFE_AREA_INSETS = { top: 40, right: 0, bottom: 20, left: 0 };

/** What the iframe offers to the page's controls and to the end-to-end tests. */
export interface PreviewPhone extends FakePhone {
  cameraStore: StoreApi<{ isOpen: boolean }>;
  rebootPhone: () => void;
  reinstallApp: () => void;
}

declare global {
  interface Window {
    /** Set on the outer page while the iframe is running. */
    previewPhone?: PreviewPhone;
    /** If the outer page sets this, the phone boots from it and saves nothing. */
    seededPhoneState?: FakePhoneState;
  }
}

export const PHONE_CHANGE_EVENT = 'previewphonechange';

export function publishPhone(phone: PreviewPhone | undefined): void {
  window.parent.previewPhone = phone;
  window.parent.dispatchEvent(new Event(PHONE_CHANGE_EVENT));
}
