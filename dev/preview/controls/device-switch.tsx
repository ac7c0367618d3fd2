import type { ReactElement } from 'react';

import { useDeviceState, useLockModule, usePhone } from '../page/phone-context';
import { Switch, type SwitchProps } from './ui';

export type DeviceSwitchName =
  | 'network'
  | 'nfc'
  | 'nfcHardware'
  | 'cameraHardware'
  | 'fullStorage'
  | 'timeFormat'
  | 'accessibility'
  | 'overlay'
  | 'notifications'
  | 'camera';

/** One setting of the phone, shown both in the controls and in the phone's Settings app. */
export function DeviceSwitch({ name }: { name: DeviceSwitchName }): ReactElement {
  const { setDeviceState, setProtection } = usePhone().controls;
  const device = useDeviceState();
  const protection = useLockModule((state) => state.protection);

  const switches: Record<DeviceSwitchName, SwitchProps> = {
    network: {
      label: 'Network',
      isOn: device.isOnline,
      onChange: (isOnline) => setDeviceState({ isOnline }),
    },
    nfc: {
      label: 'NFC',
      isOn: device.nfcState === 'enabled',
      isDisabled: device.nfcState === 'unsupported',
      onChange: (isOn) => setDeviceState({ nfcState: isOn ? 'enabled' : 'disabled' }),
    },
    nfcHardware: {
      label: 'Has an NFC chip',
      isOn: device.nfcState !== 'unsupported',
      onChange: (isOn) => setDeviceState({ nfcState: isOn ? 'enabled' : 'unsupported' }),
    },
    cameraHardware: {
      label: 'Camera works',
      isOn: device.isCameraAvailable,
      onChange: (isCameraAvailable) => setDeviceState({ isCameraAvailable }),
    },
    fullStorage: {
      label: 'Storage is full',
      isOn: device.isStorageFull,
      onChange: (isStorageFull) => setDeviceState({ isStorageFull }),
    },
    timeFormat: {
      label: '24-hour time',
      isOn: device.uses24HourFormat,
      onChange: (uses24HourFormat) => setDeviceState({ uses24HourFormat }),
    },
    accessibility: {
      label: 'Accessibility service',
      isOn: protection.accessibility,
      onChange: (accessibility) => setProtection({ accessibility }),
    },
    overlay: {
      label: 'Draw over apps',
      isOn: protection.overlay,
      onChange: (overlay) => setProtection({ overlay }),
    },
    notifications: {
      label: 'Notifications',
      isOn: device.notificationPermission === 'granted',
      onChange: (isOn) => setDeviceState({ notificationPermission: isOn ? 'granted' : 'blocked' }),
    },
    camera: {
      label: 'Camera',
      isOn: device.cameraPermission === 'granted',
      onChange: (isOn) => setDeviceState({ cameraPermission: isOn ? 'granted' : 'blocked' }),
    },
  };

  return <Switch {...switches[name]} />;
}
