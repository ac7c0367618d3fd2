import { useState } from 'react';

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
  togglePackage: (packageName: string) => void;
}

/** An unsaved selection. A saved app that is not in `installedPackageNames` is left out of it. */
export function useEssentialAppSelection(installedPackageNames: string[]): EssentialAppSelection {
  const allowance = useEssentialAppAllowance();
  const [packageNames, setPackageNames] = useState(() =>
    allowance.packageNames.filter((name) => installedPackageNames.includes(name)),
  );

  function togglePackage(packageName: string): void {
    const otherNames = packageNames.filter((name) => name !== packageName);
    setPackageNames(packageNames.includes(packageName) ? otherNames : [...otherNames, packageName]);
  }

  return { ...allowance, packageNames, togglePackage };
}
