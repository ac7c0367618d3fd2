import Airplane from 'iconsax-react-native/dist/esm/Airplane';
import BatteryFull from 'iconsax-react-native/dist/esm/BatteryFull';
import Wifi from 'iconsax-react-native/dist/esm/Wifi';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatTime } from '../../../mobile/src/utils/format-time';
import { type FakeLockModuleState, getActiveLock, PACKAGE_NAMES } from '../../fake-lock-module';
import { useDeviceState, useLockModule, usePhone, useWallClockMs } from '../page/phone-context';
import styles from './system-bars.module.css';

function hasDarkBackground(state: FakeLockModuleState, isCameraOpen: boolean): boolean {
  if (state.foregroundPackage === PACKAGE_NAMES.hushblock) {
    return isCameraOpen || getActiveLock(state) !== null;
  }
  return state.isOverlayVisible || state.foregroundPackage === PACKAGE_NAMES.launcher;
}

export function SystemBars(): ReactElement {
  const { cameraStore, controls } = usePhone();
  const { isOnline, uses24HourFormat } = useDeviceState();
  const isCameraOpen = useStore(cameraStore, ({ isOpen }) => isOpen);
  const isDark = useLockModule((state) => hasDarkBackground(state, isCameraOpen));
  const nowMs = useWallClockMs();
  const NetworkIcon = isOnline ? Wifi : Airplane;

  return (
    <div style={{ color: isDark ? '#FFFFFF' : undefined }}>
      <div className={styles.statusBar}>
        <strong>{formatTime(nowMs, uses24HourFormat)}</strong>
        <NetworkIcon size={16} color="currentColor" variant="Bold" />
        <BatteryFull size={20} color="currentColor" variant="Bold" />
      </div>
      <button
        className={styles.gestureBar}
        aria-label="Open the launcher"
        onClick={() => controls.openApp('launcher')}
      />
    </div>
  );
}
