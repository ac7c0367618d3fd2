import type { BulkReleaseProgress } from '@hushblock/api-client';
import { getBulkReleaseProgressOptions } from '@hushblock/api-client/react-query';
import { CloseButton, Group, Progress, Skeleton, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { TickCircle, Unlock } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { IconChip } from '../../components/icon-chip';
import { QueryState } from '../../components/query-state';
import { SectionCard } from '../../components/section-card';
import { formatCount, formatNumber } from '../../utils/text';
import { LIVE_QUERY_OPTIONS } from './live-queries';

function ProgressSummary({ lockCount, endedCount }: BulkReleaseProgress): ReactElement {
  const waitingCount = lockCount - endedCount;
  const isComplete = waitingCount === 0;

  return (
    <>
      <IconChip icon={isComplete ? TickCircle : Unlock} tone={isComplete ? 'success' : 'primary'} />
      <Stack gap={4} flex={1}>
        <Text role="status" fw={700}>
          {lockCount === 0
            ? 'Release sent'
            : `${formatNumber(endedCount)} of ${formatNumber(lockCount)} released`}
        </Text>
        {!isComplete && (
          <Progress
            aria-label="Release progress"
            value={(endedCount / lockCount) * 100}
            size={10}
            radius="xl"
            transitionDuration={400}
          />
        )}
        <Text c="dimmed" size="sm">
          {isComplete
            ? 'A phone that locked offline is released when it reconnects.'
            : `Waiting for ${formatCount(waitingCount, 'phone')} to wake up or come online.`}
        </Text>
      </Stack>
    </>
  );
}

interface ReleaseProgressProps {
  bulkReleaseId: string;
  onDismiss: () => void;
}

export function ReleaseProgress({ bulkReleaseId, onDismiss }: ReleaseProgressProps): ReactElement {
  const progressQuery = useQuery({
    ...getBulkReleaseProgressOptions({ path: { bulk_release_id: bulkReleaseId } }),
    ...LIVE_QUERY_OPTIONS,
  });

  return (
    <SectionCard>
      <QueryState query={progressQuery} skeleton={<Skeleton height={62} />}>
        {(progress) => (
          <Group wrap="nowrap">
            <ProgressSummary {...progress} />
            <CloseButton
              aria-label="Dismiss release progress"
              size={44}
              iconSize={20}
              radius="xl"
              onClick={onDismiss}
            />
          </Group>
        )}
      </QueryState>
    </SectionCard>
  );
}
