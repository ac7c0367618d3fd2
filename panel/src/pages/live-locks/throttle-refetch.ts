/**
 * Returns a trigger that runs `refetch` at most once per `intervalMs`, and never concurrently.
 * Triggers during a run or its interval cause one more run, so the last change is always fetched.
 * A plain throttle would restart a slow request on every interval and never let it complete.
 */
export function throttleRefetch(refetch: () => Promise<unknown>, intervalMs: number): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      const interval = new Promise((resolve) => setTimeout(resolve, intervalMs));
      await Promise.allSettled([refetch(), interval]);
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}
