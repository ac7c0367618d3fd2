import {
  createMemberTestApp,
  type MemberOptions,
  type TestApp,
} from '../../../../dev/test-app/create-test-app';
import { AppDriver } from './app-driver';

export async function launchTestApp<App extends TestApp>(testApp: App) {
  const app = new AppDriver(testApp);
  await app.launchApp();
  testApp.network.requests.length = 0;
  return { ...testApp, app };
}

export async function launchMemberApp(options?: MemberOptions) {
  return launchTestApp(await createMemberTestApp(options));
}

/** Locked on the library block since `START_TIME_MS`. */
export async function launchLockedApp(options?: MemberOptions) {
  const memberApp = await launchMemberApp(options);
  await memberApp.app.tapTag(memberApp.blocks.library.payload);
  const lockSession = memberApp.app.lockState.activeLockSession;
  if (!lockSession) throw new Error('Tapping the library block did not start a lock session');
  return { ...memberApp, lockSessionId: lockSession.id };
}
