import type { AccountState } from './account';

export type AppStage = 'welcome' | 'join' | 'permissions' | 'home';

export function getAppStage(account: AccountState, isLocked: boolean): AppStage {
  // The reader is on Home, so a locked phone must be able to reach it.
  if (isLocked) return 'home';
  if (!account.profile || account.isSignInExpired) return 'welcome';
  if (!account.profile.membership) return 'join';
  return account.hasCompletedPermissions ? 'home' : 'permissions';
}
