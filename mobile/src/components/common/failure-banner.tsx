import type { ReactElement } from 'react';

import { failureMessages } from '../../config/failure-messages';
import type { FailureReason } from '../../services/api/request-error';
import { Banner } from '../ui/banner';

export function FailureBanner({ reason }: { reason?: FailureReason }): ReactElement | null {
  if (!reason) return null;
  return (
    <Banner
      icon={reason === 'network' ? 'offline' : 'error'}
      tone="error"
      title={failureMessages[reason]}
    />
  );
}
