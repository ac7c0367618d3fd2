import { releaseAllLocks } from '@hushblock/api-client';
import { Button } from '@mantine/core';
import { Unlock } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { openConfirmation } from '../../components/dialogs/confirmation-dialog';
import { formatReleaseScope } from '../../utils/release-scope';
import { formatCount, formatNumber } from '../../utils/text';
import type { LiveLockScope } from './use-live-lock-scope';

interface ReleaseAllButtonProps {
  scope: LiveLockScope;
  releasableCount: number;
  onReleased: (bulkReleaseId: string) => void;
}

export function ReleaseAllButton({
  scope,
  releasableCount,
  onReleased,
}: ReleaseAllButtonProps): ReactElement {
  const { filters, rosterId, blockId } = scope;
  const hasKnownLocks = releasableCount > 0;

  function confirmRelease(): void {
    const roster = filters?.rosters.find(({ id }) => id === rosterId);
    const block = filters?.blocks.find(({ id }) => id === blockId);
    const scopeText = formatReleaseScope({ rosterName: roster?.name, blockLabel: block?.name });
    openConfirmation({
      title: `Release ${scopeText}?`,
      consequence: hasKnownLocks
        ? `${formatCount(releasableCount, 'phone')} will unlock. So will any that locked offline, once it reconnects. To lock again, people tap a block.`
        : 'No phone is waiting for a release. Any that locked offline will unlock once it reconnects.',
      confirmLabel: 'Release all',
      tone: 'primary',
      onConfirm: async () => {
        const { data: bulkRelease } = await releaseAllLocks({ body: { rosterId, blockId } });
        onReleased(bulkRelease.id);
      },
    });
  }

  return (
    <Button
      variant={hasKnownLocks ? 'filled' : 'outline'}
      leftSection={<Unlock size={18} aria-hidden />}
      onClick={confirmRelease}
    >
      {hasKnownLocks ? `Release all ${formatNumber(releasableCount)}` : 'Release all'}
    </Button>
  );
}
