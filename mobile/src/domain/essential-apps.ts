import type { LaunchableApp } from '../adapters/lock-module';
import type { AccountState } from './account';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

export function getExemptPackageLimit({ profile }: AccountState): number {
  return profile?.membership?.exemptPackageLimit ?? 0;
}

export function exceedsExemptPackageLimit(account: AccountState): boolean {
  return account.essentialPackageNames.length > getExemptPackageLimit(account);
}

/** After the limit is lowered, the earliest choices apply until the member chooses again. */
export function getExemptPackages(account: AccountState): string[] {
  return account.essentialPackageNames.slice(0, getExemptPackageLimit(account));
}

function normaliseSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').trim().toLowerCase();
}

export function searchApps(apps: LaunchableApp[], query: string): LaunchableApp[] {
  const searchText = normaliseSearchText(query);
  return apps.filter(({ label }) => normaliseSearchText(label).includes(searchText));
}
