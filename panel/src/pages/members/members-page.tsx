import type { ReactElement } from 'react';

import { Page } from '../../components/page';
import { DeletionRequestsCard } from './deletion-requests-card';
import { InviteCard } from './invite-card';
import { MemberListCard } from './member-list-card';

export function MembersPage(): ReactElement {
  return (
    <Page title="Members" description="Everyone who has joined with your invite code.">
      <InviteCard />
      <MemberListCard />
      <DeletionRequestsCard />
    </Page>
  );
}
