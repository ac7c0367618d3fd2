export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A Wednesday. London is on UTC in January. */
export const START_TIME_MS = Date.parse('2027-01-13T09:00:00Z');

/** Call it at the top of a test file. Time then starts at `START_TIME_MS` and moves only on request. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['setImmediate'] }));
  afterEach(() => {
    jest.clearAllTimers();
    jest.restoreAllMocks();
  });
}

/** Runs all the work that waits for no timer. */
export function flushPromises() {
  return new Promise<void>((resolve) => setImmediate(resolve));
}
