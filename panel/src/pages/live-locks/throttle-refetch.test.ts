import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { throttleRefetch } from './throttle-refetch';

const INTERVAL_MS = 1000;

function createRefetch(durationMs = 0) {
  return vi.fn(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

it('refetches at once for the first event', () => {
  const refetch = createRefetch();

  throttleRefetch(refetch, INTERVAL_MS)();

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('refetches once a second during 100 events in ten seconds, and once after them', async () => {
  const refetch = createRefetch(50);
  const triggerRefetch = throttleRefetch(refetch, INTERVAL_MS);

  for (let eventIndex = 0; eventIndex < 100; eventIndex += 1) {
    setTimeout(triggerRefetch, eventIndex * 100);
  }
  await vi.runAllTimersAsync();

  expect(refetch).toHaveBeenCalledTimes(11);
});

it('does not start a refetch while a slow one is running', async () => {
  const refetch = createRefetch(3000);
  const triggerRefetch = throttleRefetch(refetch, INTERVAL_MS);

  triggerRefetch();
  triggerRefetch();
  await vi.advanceTimersByTimeAsync(2999);

  expect(refetch).toHaveBeenCalledTimes(1);
});

it('keeps refetching after a failure', async () => {
  const refetch = createRefetch().mockRejectedValueOnce(new Error('Network Error'));
  const triggerRefetch = throttleRefetch(refetch, INTERVAL_MS);

  triggerRefetch();
  triggerRefetch();
  await vi.runAllTimersAsync();

  expect(refetch).toHaveBeenCalledTimes(2);
});
