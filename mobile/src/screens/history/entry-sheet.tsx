import type { ReactElement } from 'react';

import { DetailRow } from '../../components/common/detail-row';
import { MessageSheet } from '../../components/common/message-sheet';
import { Banner } from '../../components/ui/banner';
import { Card } from '../../components/ui/card';
import { endReasonStyles, readMethodLabels } from '../../config/lock-labels';
import { getDurationMs, type HistoryEntry } from '../../domain/history';
import { useFormatTime } from '../../hooks/use-format-time';
import { useTodayStartMs } from '../../hooks/use-today-start-ms';
import { formatDay, formatDuration } from '../../utils/format-time';
import { getEntryFlags } from './entry-flags';

interface EntrySheetProps {
  entry: HistoryEntry;
  onClose: () => void;
}

export function EntrySheet({ entry, onClose }: EntrySheetProps): ReactElement {
  const formatTime = useFormatTime();
  const todayStartMs = useTodayStartMs();
  const { icon, tone, description } = endReasonStyles[entry.endReason];
  const formatDayAndTime = (timeMs: number): string =>
    `${formatDay(timeMs, todayStartMs)}, ${formatTime(timeMs)}`;

  return (
    <MessageSheet
      icon={icon}
      tone={tone}
      title={entry.blockLabel}
      description={`Locked for ${formatDuration(getDurationMs(entry))}`}
      onClose={onClose}
    >
      <Card>
        <DetailRow label="Started" value={formatDayAndTime(entry.startedAtMs)} />
        <DetailRow label="Ended" value={formatDayAndTime(entry.endedAtMs)} />
        <DetailRow label="Ended by" value={description} />
        <DetailRow label="Locked with" value={readMethodLabels[entry.startMethod]} />
        {entry.endMethod && (
          <DetailRow label="Unlocked with" value={readMethodLabels[entry.endMethod]} />
        )}
      </Card>
      {getEntryFlags(entry).map((flag) => (
        <Banner
          key={flag.label}
          icon={flag.icon}
          tone={flag.tone}
          title={flag.label}
          detail={flag.explanation}
        />
      ))}
    </MessageSheet>
  );
}
