import { useStore } from 'zustand';

import type { PreviewOrganisation } from '../../stack/preview-data';
import { usePhone } from '../page/phone-context';

/** The organisation whose id is in the phone's stored account, or else the first one. */
export function usePhoneOrganisation(
  organisations: PreviewOrganisation[],
): PreviewOrganisation | undefined {
  const storedAccount = useStore(usePhone().stores.storage, (items) => items.account);
  return organisations.find(({ id }) => storedAccount?.includes(id)) ?? organisations[0];
}
