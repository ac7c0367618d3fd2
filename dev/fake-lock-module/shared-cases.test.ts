import cases from '../../mobile/modules/app-lock/core/src/test/resources/lock-cases.json';
import type { LockRequest } from '../../mobile/src/adapters/lock-module';
import { FakeLockModule } from './fake-lock-module';
import { PACKAGE_NAMES } from './packages';

const MINUTE_MS = 60_000;
const START_TIME_MS = Date.parse('2026-03-02T09:00:00Z');

type Step =
  | { action: 'startLock'; id: string; scheduledEndMinute?: number }
  | { action: 'stopLock'; id: string; endReason: 'tap' | 'remote' }
  | { action: 'acknowledgeLockEnd'; id: string }
  | { action: 'setEssentialPackage'; packageName: string }
  | { action: 'openPackage'; packageName: string; className?: string }
  | { action: 'advanceTime' | 'changeWallClock' | 'reboot'; minutes: number }
  | { action: 'openSettings'; canReadBlock: boolean }
  | { action: 'setProtection'; accessibility: boolean; overlay: boolean };

let time: { wallClockMs: number; elapsedRealtimeMs: number; bootCount: number };
let lockModule: FakeLockModule;

beforeEach(() => {
  time = { wallClockMs: START_TIME_MS, elapsedRealtimeMs: 0, bootCount: 1 };
  lockModule = new FakeLockModule({
    clock: {
      getWallClockMs: () => time.wallClockMs,
      getElapsedRealtimeMs: () => time.elapsedRealtimeMs,
      getBootCount: () => time.bootCount,
    },
    httpTransport: jest.fn(),
    initialState: { protection: { accessibility: true, overlay: true } },
  });
});

// The Kotlin core passes the same table in SharedCasesTest.kt.
test.each(cases)('$name', async ({ steps, expected }) => {
  const errorCode = await applySteps(steps as Step[]).then(
    () => null,
    (error: { code: string }) => error.code,
  );

  expect({ ...(await readPhoneState()), errorCode }).toMatchObject(expected);
});

async function applySteps(steps: Step[]) {
  for (const step of steps) await applyStep(step);
}

function applyStep(step: Step) {
  switch (step.action) {
    case 'startLock':
      return lockModule.startLock(buildLockRequest(step.id, step.scheduledEndMinute));
    case 'stopLock':
      return lockModule.stopLock(step.id, step.endReason, null);
    case 'acknowledgeLockEnd':
      return lockModule.acknowledgeLockEnd(step.id);
    case 'setEssentialPackage':
      return lockModule.setExemptPackages([step.packageName]);
    case 'openPackage':
      return lockModule.openPackage(step.packageName, step.className);
    case 'openSettings':
      return lockModule.openSettings('nfc', step.canReadBlock);
    case 'setProtection':
      return lockModule.setProtection({ accessibility: step.accessibility, overlay: step.overlay });
    case 'advanceTime':
      time.wallClockMs += step.minutes * MINUTE_MS;
      time.elapsedRealtimeMs += step.minutes * MINUTE_MS;
      return lockModule.evaluateLock();
    case 'changeWallClock':
      time.wallClockMs += step.minutes * MINUTE_MS;
      return lockModule.evaluateLock();
    case 'reboot':
      time.wallClockMs += step.minutes * MINUTE_MS;
      time.elapsedRealtimeMs = 0;
      time.bootCount += 1;
      return lockModule.restoreAfterReboot();
  }
}

function buildLockRequest(lockSessionId: string, scheduledEndMinute?: number): LockRequest {
  return {
    lockSessionId,
    deviceId: 'device-1',
    blockId: 'block-1',
    blockLabel: 'Science Lab 2',
    startMethod: 'nfc',
    startedAtMs: START_TIME_MS,
    scheduledEndAtMs: scheduledEndMinute ? START_TIME_MS + scheduledEndMinute * MINUTE_MS : null,
    hardEndAtMs: START_TIME_MS + 720 * MINUTE_MS,
  };
}

async function readPhoneState() {
  const status = await lockModule.getLockStatus();
  return {
    lockSessionId: status?.lockSessionId ?? null,
    interrupted: status?.interrupted,
    clockChanged: status?.clockChanged,
    remainingMinutes: status && status.remainingMs / MINUTE_MS,
    endReason: status?.end?.endReason ?? null,
    endedAtMinute: status?.end && (status.end.endedAtMs - START_TIME_MS) / MINUTE_MS,
    screen: getScreen(),
    notification: lockModule.store.getState().notification,
  };
}

function getScreen() {
  const { isOverlayVisible, foregroundPackage } = lockModule.store.getState();
  if (isOverlayVisible) return 'overlay';
  return foregroundPackage === PACKAGE_NAMES.launcher ? 'launcher' : 'app';
}
