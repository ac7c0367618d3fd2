import type { ReactElement } from 'react';

import { FactRow } from '../../components/common/fact-row';
import { FailureBanner } from '../../components/common/failure-banner';
import { MessageSheet } from '../../components/common/message-sheet';
import { organisationIcons, type OrganisationType } from '../../config/organisation-labels';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';

interface JoinSheetProps {
  inviteCode: string;
  organisationName: string;
  organisationType: OrganisationType;
  onClose: () => void;
}

export function JoinSheet({
  inviteCode,
  organisationName,
  organisationType,
  onClose,
}: JoinSheetProps): ReactElement {
  const join = useAsyncAction(useServices().membership.joinOrganisation);
  return (
    <MessageSheet
      icon={organisationIcons[organisationType]}
      title={`Join ${organisationName}?`}
      action={{
        label: 'Join',
        isLoading: join.isPending,
        onPress: () => join.runAction(inviteCode),
      }}
      closeLabel="Not my group"
      onClose={onClose}
    >
      <FactRow icon="eye" tone="success">
        They see who you are, and when, on which block and for how long you lock.
      </FactRow>
      <FactRow icon="eyeOff">
        They never see your apps, messages or anything you do on your phone.
      </FactRow>
      <FailureBanner reason={join.failureReason} />
    </MessageSheet>
  );
}
