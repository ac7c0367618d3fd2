import type { ReactElement } from 'react';

import { IconButton } from '../../components/ui/icon-button';
import { Row } from '../../components/ui/stack';
import type { HistoryWeek } from '../../hooks/use-history-week';

export function WeekPager({ week }: { week: HistoryWeek }): ReactElement {
  const { weekOffset, hasPreviousWeek, showWeek } = week;
  return (
    <Row gap="sm">
      <IconButton
        icon="back"
        label="Previous week"
        isDisabled={!hasPreviousWeek}
        onPress={() => showWeek(weekOffset - 1)}
      />
      <IconButton
        icon="forward"
        label="Next week"
        isDisabled={weekOffset === 0}
        onPress={() => showWeek(weekOffset + 1)}
      />
    </Row>
  );
}
