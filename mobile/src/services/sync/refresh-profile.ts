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

/** Also restores a profile that storage lost, since the tokens are stored separately. */
export async function refreshProfile({ api, stores }: ServiceContext): Promise<void> {
  const previousProfile = stores.account.getState().profile;
  const profile = await api.sendAsAccount(fetchProfile);

  await stores.account.updateState((state) => {
    // A change of profile or a sign-out during the request is newer than this response.
    const isStale = state.profile !== previousProfile || !stores.credentials.getState().tokens;
    return isStale ? state : { ...state, profile };
  });
}
