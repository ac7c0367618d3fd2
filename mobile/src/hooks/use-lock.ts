import { useStore } from 'zustand';

import type { ActiveLockSession } from '../domain/lock-session';
import type { EndNotice } from '../domain/lock-state';
import { useServices } from './use-app-dependencies';

export function useActiveLockSession(): ActiveLockSession | null {
  return useStore(useServices().stores.lock, (state) => state.activeLockSession);
}

export function useIsLocked(): boolean {
  return useStore(useServices().stores.lock, (state) => state.activeLockSession !== null);
}

export function useEndNotice(): EndNotice | null {
  return useStore(useServices().stores.lock, (state) => state.endNotice);
}
