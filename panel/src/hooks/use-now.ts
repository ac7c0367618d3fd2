import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

const UPDATE_INTERVAL_MS = 15_000;

/** The current time, updated often enough for text such as "5 min ago". */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS, { autoInvoke: true });
  return now;
}
