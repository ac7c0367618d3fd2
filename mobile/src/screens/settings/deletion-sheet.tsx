import type { ReactElement } from 'react';

import { FailureBanner } from '../../components/common/failure-banner';
import { MessageSheet } from '../../components/common/message-sheet';
import { Banner } from '../../components/ui/banner';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useIsLocked } from '../../hooks/use-lock';

interface DeletionSheetProps {
  isRequested: boolean;
  onClose: () => void;
}

export function DeletionSheet({ isRequested, onClose }: DeletionSheetProps): ReactElement {
  const deletion = useAsyncAction(useServices().auth.requestDeletion);
  const lockBanner = useIsLocked() && (
    <Banner icon="lock" title="Your lock carries on" detail="Deletion starts after it ends." />
  );

  if (isRequested) {
    return (
      <MessageSheet
        icon="check"
        tone="success"
        title="Deletion requested"
        description="You'll get an email when your account and its data are gone."
        onClose={onClose}
      >
        {lockBanner}
      </MessageSheet>
    );
  }
  return (
    <MessageSheet
      icon="trash"
      tone="error"
      title="Delete your data?"
      description="Your account, your membership and all your locks will be deleted. This can't be undone."
      action={{
        label: 'Delete my data',
        variant: 'destructive',
        isLoading: deletion.isPending,
        onPress: deletion.runAction,
      }}
      onClose={onClose}
    >
      {lockBanner}
      <FailureBanner reason={deletion.failureReason} />
    </MessageSheet>
  );
}
