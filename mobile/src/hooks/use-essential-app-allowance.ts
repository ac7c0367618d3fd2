import {
  exceedsExemptPackageLimit,
  getExemptPackageLimit,
  getExemptPackages,
} from '../domain/essential-apps';
import { useAccountState } from './use-account';

export interface EssentialAppAllowance {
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
