import type { ReactElement } from 'react';

import { revealPhone } from '../page/page-store';
import { usePhone } from '../page/phone-context';
import styles from './control-panel.module.css';
import { DeviceSwitch, type DeviceSwitchName } from './device-switch';
import { ButtonGroup, Card, PillButton } from './ui';

export function DeviceCard(): ReactElement {
  const { rebootPhone, reinstallApp } = usePhone();

  function runAction(action: () => void): void {
    revealPhone();
    action();
  }

  return (
    <Card title="Device" icon="phone">
      <SwitchGrid
        names={['network', 'timeFormat', 'nfc', 'nfcHardware', 'cameraHardware', 'fullStorage']}
      />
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
      <SwitchGrid names={['accessibility', 'overlay', 'notifications', 'camera']} />
    </Card>
  );
}

function SwitchGrid({ names }: { names: DeviceSwitchName[] }): ReactElement {
  return (
    <div className={styles.switches}>
      {names.map((name) => (
        <DeviceSwitch key={name} name={name} />
      ))}
    </div>
  );
}
