export { getDeadlineMs } from './deadlines';
export { FakeLockModule } from './fake-lock-module';
export { LAUNCHABLE_APPS, PACKAGE_NAMES } from './packages';
export { connectReleaseStream } from './release-stream';
export { type DeviceClock, type FakeLockModuleState, getActiveLock } from './state';
