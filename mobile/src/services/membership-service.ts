import { joinOrganisation, previewInvite, type PreviewInviteResponse } from '@hushblock/api-client';

import { updateProfile } from '../domain/account';
import { membershipSchema } from '../schema/api-responses';
import { inviteCodeSchema } from '../schema/invite-code';
import { RequestError } from './api/request-error';
import type { ServiceContext } from './service-context';

export interface InvitePreview extends PreviewInviteResponse {
  inviteCode: string;
}

export interface MembershipService {
  /** `text` is the code as typed, pasted or scanned. */
  previewInvite: (text: string) => Promise<InvitePreview>;
  joinOrganisation: (inviteCode: string) => Promise<void>;
}

export function createMembershipService({ api, stores }: ServiceContext): MembershipService {
  return {
    async previewInvite(text) {
      // The text of an unrelated QR code can be private, so it is not sent.
      if (!inviteCodeSchema.isValidSync(text)) {
        throw new RequestError('inviteCodeNotFound', 'text is not a well-formed invite code');
      }
      const body = { inviteCode: inviteCodeSchema.cast(text) };
      const { data } = await api.sendAsAccount((options) => previewInvite({ ...options, body }));
      return { ...data, ...body };
    },

    async joinOrganisation(inviteCode) {
      const accountId = stores.account.getState().profile?.account.id;
      const { data: membership } = await api.sendAsAccount((options) =>
        joinOrganisation({ ...options, body: { inviteCode } }),
      );
      membershipSchema.validateSync(membership);
      await stores.account.updateState((state) => ({
        ...updateProfile(state, accountId, { membership, removedMembership: null }),
        hasCompletedPermissions: false,
      }));
    },
  };
}
