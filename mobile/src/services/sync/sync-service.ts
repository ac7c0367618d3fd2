import { Mutex } from 'async-mutex';

import { getRetryDelayMs } from '../../domain/backoff';
import { markMembershipRemoved } from '../../domain/profile';
import { type FailureReason, getFailureReason, RequestError } from '../api/request-error';
import type { ServiceContext } from '../service-context';

/** In running order. Uploads precede releases, since only an uploaded lock can be released. */
const TASK_NAMES = [
  'registration',
  'uploads',
  'releases',
  'blockChecks',
  'profile',
  'history',
] as const;

type SyncTaskName = (typeof TASK_NAMES)[number];
type SyncTasks = Record<SyncTaskName, () => Promise<void>>;

/** Failures that the remaining tasks of the pass would meet too. */
const PASS_ENDING_REASONS: FailureReason[] = ['network', 'rateLimited'];

export interface SyncService {
  /** Resolves after the next pass, and never rejects: failed tasks are retried with backoff. */
  runTasks: (taskNames: readonly SyncTaskName[]) => Promise<void>;
  syncNow: () => Promise<void>;
  startSync: () => void;
  stopSync: () => void;
}

export function createSyncService(
  { adapters: { clock }, stores }: ServiceContext,
  tasks: SyncTasks,
): SyncService {
  const mutex = new Mutex();
  const dueTaskNames = new Set<SyncTaskName>();
  let isStarted = false;
  let nextPass: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let pausedUntilMonotonicMs = 0;

  async function runTask(taskName: SyncTaskName): Promise<void> {
    const { profile } = stores.account.getState();
    try {
      await tasks[taskName]();
    } catch (error) {
      const reason = getFailureReason(error);
      // Signing in runs every task, so there is nothing to retry.
      if (reason === 'signInExpired') return;
      if (reason !== 'memberRemoved' || !profile) throw error;
      // A profile that changed during the request is newer than this response.
      await stores.account.updateState((state) =>
        state.profile === profile ? { ...state, profile: markMembershipRemoved(profile) } : state,
      );
    }
  }

  /** Resolves to false if a task failed. Failed and skipped tasks stay due. */
  async function runDueTasks(): Promise<boolean> {
    const taskNames = TASK_NAMES.filter((taskName) => dueTaskNames.has(taskName));
    const unfinishedTaskNames = new Set(taskNames);
    dueTaskNames.clear();
    for (const taskName of taskNames) {
      if (!isStarted) break;
      try {
        await runTask(taskName);
        unfinishedTaskNames.delete(taskName);
      } catch (error) {
        const reason = getFailureReason(error);
        if (reason === 'unexpected') console.warn(`Sync task ${taskName} failed`, error);
        const retryAfterMs = error instanceof RequestError ? error.retryAfterMs : 0;
        pausedUntilMonotonicMs = clock.getMonotonicMs() + retryAfterMs;
        if (retryAfterMs > 0 || PASS_ENDING_REASONS.includes(reason)) break;
      }
    }
    unfinishedTaskNames.forEach((taskName) => dueTaskNames.add(taskName));
    return unfinishedTaskNames.size === 0;
  }

  function scheduleRetry(delayMs: number): void {
    if (isStarted) retryTimer = setTimeout(() => void runTasks([]), delayMs);
  }

  async function runPass(): Promise<void> {
    nextPass = null;
    clearTimeout(retryTimer);
    // A tap or a return to the app skips the backoff, but not the server's Retry-After.
    const pauseMs = pausedUntilMonotonicMs - clock.getMonotonicMs();
    if (pauseMs > 0) return scheduleRetry(pauseMs);

    dueTaskNames.add('registration');
    failureCount = (await runDueTasks()) ? 0 : failureCount + 1;
    if (failureCount > 0) scheduleRetry(getRetryDelayMs(failureCount, Math.random()));
  }

  function runTasks(taskNames: readonly SyncTaskName[]): Promise<void> {
    taskNames.forEach((taskName) => dueTaskNames.add(taskName));
    nextPass ??= mutex.runExclusive(runPass);
    return nextPass;
  }

  return {
    runTasks,
    syncNow: () => runTasks(TASK_NAMES),
    startSync() {
      isStarted = true;
    },
    stopSync() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
  };
}
