import type { LaunchableApp } from '../adapters/lock-module';
import { getExemptPackageLimit } from '../domain/essential-apps';
import type { LockService } from './lock/lock-service';
import type { ServiceContext } from './service-context';

export type SaveSelectionResult = 'saved' | 'locked' | 'overLimit';

export interface EssentialAppsService {
  listApps: () => Promise<LaunchableApp[]>;
  /** The selection applies from the next lock, and never leaves the phone. */
  saveSelection: (packageNames: string[]) => Promise<SaveSelectionResult>;
}

export function createEssentialAppsService(
  { adapters, stores }: ServiceContext,
  lock: LockService,
): EssentialAppsService {
  return {
    async listApps() {
      const apps = await adapters.lockModule.listLaunchableApps();
      // Sorting with localeCompare is slow on Hermes (facebook/hermes#867).
      const collator = new Intl.Collator();
      return [...apps].sort((first, second) => collator.compare(first.label, second.label));
    },

    saveSelection: (packageNames) =>
      lock.runWhileUnlocked<SaveSelectionResult>(async () => {
        const essentialPackageNames = [...new Set(packageNames)];
        const limit = getExemptPackageLimit(stores.account.getState());
        if (essentialPackageNames.length > limit) return 'overLimit';
        await stores.account.updateState((state) => ({ ...state, essentialPackageNames }));
        return 'saved';
      }),
  };
}
