import { useSearchParams } from 'react-router';

import { useMembership } from '../../hooks/use-membership';
import { useNow } from '../../hooks/use-now';
import { type DateRange, getToday, parseDateRange } from './date-range';

interface DateRangeState {
  range: DateRange;
  today: string;
  selectPreset: (dayCount: number) => void;
  selectRange: (range: DateRange) => void;
}

export function useDateRange(): DateRangeState {
  const [searchParams, setSearchParams] = useSearchParams();
  const today = getToday(useNow(), useMembership().organisation.timezone);
  return {
    range: parseDateRange(searchParams, today),
    today,
    selectPreset: (dayCount) => setSearchParams({ days: String(dayCount) }, { replace: true }),
    selectRange: ({ startDate, endDate }) =>
      setSearchParams({ startDate, endDate }, { replace: true }),
  };
}
