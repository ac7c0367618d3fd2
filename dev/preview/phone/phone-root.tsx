import { type ReactElement, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { version } from '../../../mobile/package.json';
import type { AppConfig } from '../../../mobile/src/adapters';
import { AppRoot } from '../../../mobile/src/app-root';
import { waitForState } from '../../fake-adapters';
import { PACKAGE_NAMES } from '../../fake-lock-module';
import { SERVER_URL } from '../addresses';
import { phone } from './current-phone';
import { SAFE_AREA_INSETS } from './preview-phone';

const config: AppConfig = {
  serverUrl: SERVER_URL,
  appVersion: version,
  platformVersion: 'Browser preview',
};

// After a reboot the launcher is in front, and the app does not run until it is opened.
const appLaunch = waitForState(
  phone.stores.lockModule,
  ({ foregroundPackage }) => foregroundPackage === PACKAGE_NAMES.hushblock,
);

export function PhoneRoot(): ReactElement {
  use(appLaunch);
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
        <AppRoot adapters={phone.adapters} config={config} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
