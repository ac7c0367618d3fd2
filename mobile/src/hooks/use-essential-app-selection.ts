import { useState } from 'react';

import type { LaunchableApp } from '../adapters/lock-module';
import {
  useEssentialAppAllowance,
  type EssentialAppAllowance,
} from './use-essential-app-allowance';

interface EssentialAppSelection extends EssentialAppAllowance {
  /** The saved apps come first, so they are visible without scrolling. */
  sortedApps: LaunchableApp[];
  hasChanges: boolean;
  togglePackage: (packageName: string) => void;
}

/** An unsaved selection from `apps`. It leaves out a saved app that has been uninstalled. */
export function useEssentialAppSelection(apps: LaunchableApp[]): EssentialAppSelection {
  const allowance = useEssentialAppAllowance();
  const savedApps = apps.filter((app) => allowance.packageNames.includes(app.packageName));
  const sortedApps = [...savedApps, ...apps.filter((app) => !savedApps.includes(app))];
  const savedNames = savedApps.map((app) => app.packageName);
  const [packageNames, setPackageNames] = useState(savedNames);
  const hasChanges =
    packageNames.length !== savedNames.length ||
    packageNames.some((name) => !savedNames.includes(name));

  function togglePackage(packageName: string): void {
    const otherNames = packageNames.filter((name) => name !== packageName);
    setPackageNames(packageNames.includes(packageName) ? otherNames : [...otherNames, packageName]);
  }

  return { ...allowance, sortedApps, packageNames, hasChanges, togglePackage };
}
