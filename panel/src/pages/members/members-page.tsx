import { getOrganisationOptions } from '@hushblock/api-client/react-query';
import { useQuery } from '@tanstack/react-query';
import { Profile2User } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/empty-state';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { DeletionRequestsCard } from './deletion-requests-card';
import { InviteCard } from './invite-card';
import { MemberListCard } from './member-list-card';

export function MembersPage(): ReactElement {
  const organisationQuery = useQuery(getOrganisationOptions());

  return (
    <Page title="Members" description="Everyone who joined with your invite code.">
      <QueryState query={organisationQuery}>
        {({ inviteCode, setup }) => (
          <>
            <InviteCard inviteCode={inviteCode} />
            <MemberListCard />
            {!setup.hasOtherMember && (
              <EmptyState
                icon={Profile2User}
                title="It's just you so far"
                description="Share the invite code above, and people enter it in the Hushblock app."
              />
            )}
            <DeletionRequestsCard />
          </>
        )}
      </QueryState>
    </Page>
  );
}
