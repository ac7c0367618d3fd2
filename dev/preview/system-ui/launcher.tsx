import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Cube } from '../../../mobile/src/components/illustrations/cube';
import { formatTime } from '../../../mobile/src/utils/format-time';
import { useDeviceState, useLockModule, usePhone, useWallClockMs } from '../page/phone-context';
import { AppGrid } from './app-grid';
import styles from './launcher.module.css';

const NOTIFICATION_TITLES = { protectionOff: 'Lock protection off', lockEnded: 'Lock ended' };

export function Launcher(): ReactElement {
  const { controls } = usePhone();
  const { uses24HourFormat } = useDeviceState();
  const notification = useLockModule((state) => state.notification);
  const nowMs = useWallClockMs();

  return (
    <section aria-label="Launcher" className={styles.launcher}>
      <div className={styles.clock}>
        <strong>{formatTime(nowMs, uses24HourFormat)}</strong>
        {format(nowMs, 'EEEE d MMMM')}
      </div>
      <div>
        {notification && (
          <button className={styles.notification} onClick={() => controls.openApp('hushblock')}>
            <Cube size={28} />
            <strong>{NOTIFICATION_TITLES[notification]}</strong>
          </button>
        )}
      </div>
      <AppGrid />
    </section>
  );
}
