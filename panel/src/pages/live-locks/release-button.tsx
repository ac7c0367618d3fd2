import { releaseLockSession } from '@hushblock/api-client';
import { Button } from '@mantine/core';
import type { ReactElement } from 'react';

import { openConfirmation } from '../../components/dialogs/confirmation-dialog';

interface ReleaseButtonProps {
  lockSessionId: string;
  displayName: string;
}

export function ReleaseButton({ lockSessionId, displayName }: ReleaseButtonProps): ReactElement {
  // Rows reorder under the pointer and a release cannot be undone, so the name is confirmed.
  function confirmRelease(): void {
    openConfirmation({
      title: `Release ${displayName}?`,
      consequence:
        'Their apps unlock as soon as the phone is online. To lock again, they tap a block.',
      confirmLabel: 'Release',
      tone: 'primary',
      onConfirm: () => releaseLockSession({ path: { lock_session_id: lockSessionId } }),
    });
  }

  return (
    <Button
      variant="outline"
      px={24}
      aria-label={`Release ${displayName}`}
      onClick={confirmRelease}
    >
      Release
    </Button>
  );
}
