import { getMemberId } from '../domain/account';
import type { BlockCheckIndex } from '../domain/block';
import { getUploadingMemberId } from '../domain/profile';
import type { DeviceRegistration, Stores } from './create-stores';

// Stores are written one after another, so a value can briefly belong to the previous member.

export function selectBlockChecks({ account, blockChecks }: Stores): BlockCheckIndex | null {
  const { memberId, checksByBlockId } = blockChecks.getState();
  return memberId === getMemberId(account.getState()) ? checksByBlockId : null;
}

export function selectRegistration(stores: Stores): DeviceRegistration | null {
  const { registration } = stores.credentials.getState();
  const isCurrent =
    registration?.memberId === getUploadingMemberId(stores.account.getState().profile) &&
    registration.deviceId === stores.installation.getState().deviceId;
  return isCurrent ? registration : null;
}
