import { useStore } from 'zustand';

import { getAppStage, type AppStage } from '../domain/app-stage';
import type { Membership } from '../domain/profile';
import type { AccountState } from '../domain/account';
import { useServices } from './use-app-dependencies';
import { useIsLocked } from './use-lock';

export function useAccountState(): AccountState {
  return useStore(useServices().stores.account);
}

export function useMembership(): Membership | null {
  return useAccountState().profile?.membership ?? null;
}

export function useAppStage(): AppStage {
  return getAppStage(useAccountState(), useIsLocked());
}
