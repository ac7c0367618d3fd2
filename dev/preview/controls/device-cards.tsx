import type { ReactElement } from 'react';

import { revealPhone } from '../page/page-store';
import { usePhone } from '../page/phone-context';
import styles from './control-panel.module.css';
import { DeviceSwitch } from './device-switch';
import { ButtonGroup, Card, PillButton } from './ui';

export function DeviceCard(): ReactElement {
  const { rebootPhone, reinstallApp } = usePhone();

  function runAction(action: () => void): void {
    revealPhone();
    action();
  }

  return (
    <Card title="Device" icon="phone">
      <div className={styles.switches}>
        <DeviceSwitch name="network" />
        <DeviceSwitch name="timeFormat" />
        <DeviceSwitch name="nfc" />
        <DeviceSwitch name="nfcHardware" />
        <DeviceSwitch name="cameraHardware" />
        <DeviceSwitch name="fullStorage" />
      </div>
      <ButtonGroup>
        <PillButton onClick={() => runAction(rebootPhone)}>Reboot</PillButton>
        <PillButton onClick={() => runAction(reinstallApp)}>Reinstall Hushblock</PillButton>
      </ButtonGroup>
    </Card>
  );
}

export function PermissionsCard(): ReactElement {
  return (
    <Card title="Permissions" icon="shield">
      <div className={styles.switches}>
        <DeviceSwitch name="accessibility" />
        <DeviceSwitch name="overlay" />
        <DeviceSwitch name="notifications" />
        <DeviceSwitch name="camera" />
      </div>
    </Card>
  );
}
