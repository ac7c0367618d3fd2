import type { ReactElement } from 'react';

import { FailureBanner } from '../../components/common/failure-banner';
import { MessageSheet } from '../../components/common/message-sheet';
import { Banner } from '../../components/ui/banner';
import { useServices } from '../../hooks/use-app-dependencies';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useQueuedLockSessions } from '../../hooks/use-history-entries';
import { formatCount } from '../../utils/format-text';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const signOut = useAsyncAction(useServices().auth.signOut);
  const queuedCount = useQueuedLockSessions().length;
  return (
    <MessageSheet
      icon="signOut"
      title="Sign out?"
      description="Your blocks won't lock this phone until you sign in again."
      action={{ label: 'Yes, sign out', isLoading: signOut.isPending, onPress: signOut.runAction }}
      onClose={onClose}
    >
      {queuedCount > 0 && (
        <Banner
          icon="upload"
          title={`${formatCount(queuedCount, 'lock')} will upload when you next sign in.`}
        />
      )}
      <FailureBanner reason={signOut.failureReason} />
    </MessageSheet>
  );
}
