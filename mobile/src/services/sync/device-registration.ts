import { registerDevice } from '@hushblock/api-client';

import { getMemberId } from '../../domain/account';
import { deviceTokenSchema } from '../../schema/api-responses';
import { selectRegistration } from '../../store/selectors';
import type { ServiceContext } from '../service-context';

export async function ensureDeviceRegistered({
  api,
  config,
  stores,
}: ServiceContext): Promise<void> {
  const memberId = getMemberId(stores.account.getState());
  if (!memberId || selectRegistration(stores)) return;

  const { deviceId } = stores.installation.getState();
  const body = {
    id: deviceId,
    hasNfc: stores.device.getState().nfcState !== 'unsupported',
    platformVersion: config.platformVersion,
  };
  const { data } = await api.sendAsAccount((options) => registerDevice({ ...options, body }));
  const { deviceToken } = deviceTokenSchema.validateSync(data);
  await stores.credentials.updateState((state) =>
    state.tokens && getMemberId(stores.account.getState()) === memberId
      ? { ...state, registration: { memberId, deviceId, deviceToken } }
      : state,
  );
}

/** Gives the module the token with which it uploads its lock and fetches releases. */
export async function updateModuleCredentials({
  adapters,
  config,
  stores,
}: ServiceContext): Promise<void> {
  const registration = selectRegistration(stores);
  // If the app has lost its copy during a lock, the module's copy still delivers a release.
  if (!registration && stores.lock.getState().activeLockSession) return;

  await adapters.lockModule.setServerCredentials(
    registration && { serverUrl: config.serverUrl, deviceToken: registration.deviceToken },
  );
}
