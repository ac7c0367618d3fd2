import type { ReactElement } from 'react';

import type { SettingsScreen } from '../../../mobile/src/adapters/lock-module';
import { DeviceSwitch, type DeviceSwitchName } from '../controls/device-switch';
import { useLockModule } from '../page/phone-context';
import { AppWindow } from './app-window';
import styles from './settings-app.module.css';

const PAGES: Record<SettingsScreen | 'main', { title: string; switchNames: DeviceSwitchName[] }> = {
  main: {
    title: 'Settings',
    switchNames: ['network', 'nfc', 'accessibility', 'overlay', 'notifications', 'camera'],
  },
  accessibility: { title: 'Accessibility', switchNames: ['accessibility'] },
  overlay: { title: 'Special app access', switchNames: ['overlay'] },
  notifications: { title: 'Notifications', switchNames: ['notifications'] },
  nfc: { title: 'Connections', switchNames: ['nfc'] },
  appInfo: { title: 'App info', switchNames: ['camera', 'notifications'] },
};

export function SettingsApp(): ReactElement {
  const requestedScreen = useLockModule((state) => state.settingsScreen);
  const { title, switchNames } = PAGES[requestedScreen ?? 'main'];
  return (
    <AppWindow title={title} backTarget={requestedScreen ? 'hushblock' : 'launcher'}>
      <div className={styles.switches}>
        {switchNames.map((name) => (
          <DeviceSwitch key={name} name={name} />
        ))}
      </div>
    </AppWindow>
  );
}
