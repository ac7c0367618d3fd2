import type { ReactElement } from 'react';

import type { EndReason } from '../../adapters/lock-module';
import { Message } from '../../components/common/message';
import { Button } from '../../components/ui/button';
import { IconChip } from '../../components/ui/icon-chip';
import { Sheet } from '../../components/ui/sheet';
import { Column } from '../../components/ui/stack';
import { Text } from '../../components/ui/text';
import { endReasonStyles } from '../../config/lock-labels';
import { getDurationMs } from '../../domain/history';
import type { EndNotice } from '../../domain/lock-state';
import { useServices } from '../../hooks/use-app-dependencies';
import { useFormatTime } from '../../hooks/use-format-time';
import { formatDuration } from '../../utils/format-time';

export function LockEndedSheet({ notice }: { notice: EndNotice }): ReactElement {
  const { lock, reader } = useServices();
  const formatTime = useFormatTime();
  const { blockLabel, endReason, endedAtMs } = notice.lockSession;
  const endTime = formatTime(endedAtMs);
  const explanations: Record<EndReason, string> = {
    tap: `You tapped out of ${blockLabel} at ${endTime}.`,
    schedule: `The ${blockLabel} schedule ended at ${endTime}.\nNo need to tap.`,
    timeout: `Your ${blockLabel} lock reached the 12-hour limit at ${endTime}.\nNo need to tap.`,
    remote: `Your group released your ${blockLabel} lock at ${endTime}.\nNo need to tap.`,
  };

  return (
    <Sheet onClose={lock.dismissEndNotice}>
      <IconChip
        icon={notice.relockRead ? 'unlock' : endReasonStyles[endReason].icon}
        tone="success"
        isLarge
      />
      {notice.relockRead ? (
        <Message title="Your lock has already ended" description={explanations[endReason]} />
      ) : (
        <Column accessible gap="xs">
          <Text color="textMuted" align="center">
            Unlocked after
          </Text>
          <Text variant="figure" align="center">
            {formatDuration(getDurationMs(notice.lockSession))}
          </Text>
          <Text color="textMuted" align="center">
            {explanations[endReason]}
          </Text>
        </Column>
      )}
      <Column gap="sm">
        <Button label="Done" onPress={lock.dismissEndNotice} />
        {notice.relockRead && (
          <Button label="Lock again" icon="lock" variant="outline" onPress={reader.confirmRelock} />
        )}
      </Column>
    </Sheet>
  );
}
