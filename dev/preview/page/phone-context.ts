import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { FakeDeviceState } from '../../fake-adapters';
import type { FakeLockModuleState } from '../../fake-lock-module';
import { PHONE_CHANGE_EVENT, type PreviewPhone } from '../phone/preview-phone';

const CLOCK_INTERVAL_MS = 1000;

export const PhoneContext = createContext<PreviewPhone | undefined>(undefined);

function subscribeToPhone(listener: () => void): () => void {
  window.addEventListener(PHONE_CHANGE_EVENT, listener);
  return () => window.removeEventListener(PHONE_CHANGE_EVENT, listener);
}

/** Returns undefined while the iframe is loading. */
export function usePublishedPhone(): PreviewPhone | undefined {
  return useSyncExternalStore(subscribeToPhone, () => window.previewPhone);
}

export function usePhone(): PreviewPhone {
  const phone = use(PhoneContext);
  if (!phone) throw new Error('usePhone was called before the phone had booted');
  return phone;
}

export function useDeviceState(): FakeDeviceState {
  return useStore(usePhone().stores.device);
}

export function useLockModule<Value>(selectValue: (state: FakeLockModuleState) => Value): Value {
  return useStore(usePhone().stores.lockModule, selectValue);
}

export function useWallClockMs(): number {
  const { adapters, stores } = usePhone();
  const [nowMs, setNowMs] = useState(() => adapters.clock.getNowMs());

  useEffect(() => {
    const updateTime = (): void => setNowMs(adapters.clock.getNowMs());
    const timer = setInterval(updateTime, CLOCK_INTERVAL_MS);
    const unsubscribe = stores.device.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [adapters, stores]);

  return nowMs;
}
