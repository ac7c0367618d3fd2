import Airplane from 'iconsax-react-native/dist/esm/Airplane';
import BatteryFull from 'iconsax-react-native/dist/esm/BatteryFull';
import Wifi from 'iconsax-react-native/dist/esm/Wifi';
import type { ReactElement } from 'react';

import { formatTime } from '../../../mobile/src/utils/format-time';
import { useDeviceState, usePhone, useWallClockMs } from '../page/phone-context';
import styles from './system-bars.module.css';

export function SystemBars(): ReactElement {
  const { controls } = usePhone();
  const { isOnline, uses24HourFormat } = useDeviceState();
  const nowMs = useWallClockMs();
  const NetworkIcon = isOnline ? Wifi : Airplane;
  const indicators = (
    <>
      <strong>{formatTime(nowMs, uses24HourFormat)}</strong>
      <NetworkIcon size={16} color="currentColor" variant="Bold" />
      <BatteryFull size={20} color="currentColor" variant="Bold" />
    </>
  );

  return (
    <>
      <div className={styles.inversionLayer}>{indicators}</div>
      <div className={styles.contrastLayer} aria-hidden>
        {indicators}
      </div>
      <button
        className={styles.gestureBar}
        aria-label="Open the launcher"
        onClick={() => controls.openApp('launcher')}
      />
    </>
  );
}
