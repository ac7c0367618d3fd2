import { getProfile } from '@hushblock/api-client';

import type { Profile } from '../../domain/profile';
import { profileSchema } from '../../schema/api-responses';
import type { AuthorisedOptions } from '../api/create-api';
import type { ServiceContext } from '../service-context';

export async function fetchProfile(options: AuthorisedOptions): Promise<Profile> {
  const { data } = await getProfile(options);
  profileSchema.validateSync(data);
  return data;
}

export async function refreshProfile({ api, stores }: ServiceContext): Promise<void> {
  const previousProfile = stores.account.getState().profile;
  if (!previousProfile) return;

  const profile = await api.sendAsAccount(fetchProfile);
  // A profile that changed during the request is newer than this response.
  await stores.account.updateState((state) =>
    state.profile === previousProfile ? { ...state, profile } : state,
  );
}
