import { useStore } from 'zustand';

import type { ReadMethod } from '../adapters/lock-module';
import { isProtectionOn } from '../domain/protection';
import { getReadMethod } from '../domain/read-method';
import type { DeviceState } from '../store/create-stores';
import { useServices } from './use-app-dependencies';

export function useDeviceState(): DeviceState {
  return useStore(useServices().stores.device);
}

export function useIsProtectionOn(): boolean {
  return isProtectionOn(useDeviceState().protection);
}

export function useReadMethod(): ReadMethod {
  const { preferredReadMethod } = useStore(useServices().stores.installation);
  return getReadMethod(useDeviceState().nfcState, preferredReadMethod);
}
