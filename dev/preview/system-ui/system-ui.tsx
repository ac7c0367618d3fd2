import type { ReactElement } from 'react';

import { PACKAGE_NAMES } from '../../fake-lock-module';
import { useLockModule } from '../page/phone-context';
import { Launcher } from './launcher';
import { LockOverlay } from './lock-overlay';
import { PermissionPrompt } from './permission-prompt';
import { DialerApp, FeedApp, GlucoseApp, MessagesApp } from './sample-apps';
import { SettingsApp } from './settings-app';
import { SystemBars } from './system-bars';

/** Everything on the screen that is not Hushblock's own window. */
export function SystemUi(): ReactElement {
  const isOverlayVisible = useLockModule((state) => state.isOverlayVisible);
  return (
    <>
      <div inert={isOverlayVisible}>
        <ForegroundApp />
      </div>
      {isOverlayVisible && <LockOverlay />}
      <PermissionPrompt />
      <SystemBars />
    </>
  );
}

function ForegroundApp(): ReactElement | null {
  const packageName = useLockModule((state) => state.foregroundPackage);
  switch (packageName) {
    case PACKAGE_NAMES.hushblock:
      return null;
    case PACKAGE_NAMES.launcher:
      return <Launcher />;
    case PACKAGE_NAMES.settings:
      return <SettingsApp />;
    case PACKAGE_NAMES.dialer:
      return <DialerApp />;
    case PACKAGE_NAMES.sms:
      return <MessagesApp />;
    case PACKAGE_NAMES.glucoseMonitor:
      return <GlucoseApp />;
    default:
      return <FeedApp packageName={packageName} />;
  }
}
