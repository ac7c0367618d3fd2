import { getRetryDelayMs } from './backoff';

it.each([
  { failureCount: 1, jitter: 1, expectedDelayMs: 2_000 },
  { failureCount: 3, jitter: 1, expectedDelayMs: 8_000 },
  { failureCount: 3, jitter: 0, expectedDelayMs: 4_000 },
  { failureCount: 2_000, jitter: 1, expectedDelayMs: 300_000 },
])(
  'waits $expectedDelayMs ms after $failureCount failures with jitter $jitter',
  ({ failureCount, jitter, expectedDelayMs }) => {
    expect(getRetryDelayMs(failureCount, jitter)).toBe(expectedDelayMs);
  },
);
