import { useState } from 'react';

import type { LaunchableApp } from '../adapters/lock-module';
import {
  exceedsExemptPackageLimit,
  getExemptPackageLimit,
  getExemptPackages,
} from '../domain/essential-apps';
import { useAccountState } from './use-account';

interface EssentialAppAllowance {
  limit: number;
  packageNames: string[];
  mustChooseAgain: boolean;
}

export function useEssentialAppAllowance(): EssentialAppAllowance {
  const accountState = useAccountState();
  return {
    limit: getExemptPackageLimit(accountState),
    packageNames: getExemptPackages(accountState),
    mustChooseAgain: exceedsExemptPackageLimit(accountState),
  };
}

interface EssentialAppSelection extends EssentialAppAllowance {
  /** The saved apps come first, so they are visible without scrolling. */
  sortedApps: LaunchableApp[];
  togglePackage: (packageName: string) => void;
}

/** An unsaved selection from `apps`. It leaves out a saved app that has been uninstalled. */
export function useEssentialAppSelection(apps: LaunchableApp[]): EssentialAppSelection {
  const allowance = useEssentialAppAllowance();
  const savedApps = apps.filter((app) => allowance.packageNames.includes(app.packageName));
  const sortedApps = [...savedApps, ...apps.filter((app) => !savedApps.includes(app))];
  const [packageNames, setPackageNames] = useState(savedApps.map((app) => app.packageName));

  function togglePackage(packageName: string): void {
    const otherNames = packageNames.filter((name) => name !== packageName);
    setPackageNames(packageNames.includes(packageName) ? otherNames : [...otherNames, packageName]);
  }

  return { ...allowance, sortedApps, packageNames, togglePackage };
}
