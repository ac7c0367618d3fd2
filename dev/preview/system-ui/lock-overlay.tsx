import type { ReactElement } from 'react';

import { Cube } from '../../../mobile/src/components/illustrations/cube';
import { Halo } from '../../../mobile/src/components/illustrations/halo';
import { Button } from '../../../mobile/src/components/ui/button';
import { Icon } from '../../../mobile/src/components/ui/icon';
import { lockedTheme } from '../../../mobile/src/config/theme';
import { ThemeContext } from '../../../mobile/src/providers/theme-context';
import { formatTime } from '../../../mobile/src/utils/format-time';
import { getActiveLock, getDeadlineMs } from '../../fake-lock-module';
import { useDeviceState, useLockModule, usePhone } from '../page/phone-context';
import styles from './lock-overlay.module.css';

/** A drawing of the overlay. On a phone, the Kotlin module draws it from its own layout. */
export function LockOverlay(): ReactElement | null {
  const { openApp } = usePhone().controls;
  const { uses24HourFormat } = useDeviceState();
  const request = useLockModule((state) => getActiveLock(state)?.request);
  if (!request) return null;

  return (
    <ThemeContext value={lockedTheme}>
      <section aria-label="Lock overlay" className={styles.overlay}>
        <strong className={styles.brand}>
          <Cube size={26} />
          Hushblock
        </strong>
        <div className={styles.message}>
          <Halo size={240}>
            <Icon name="lock" size={64} variant="Bold" />
          </Halo>
          <h2>Locked until {formatTime(getDeadlineMs(request), uses24HourFormat)}</h2>
          <p>
            To unlock, <button onClick={() => openApp('hushblock')}>open Hushblock</button> and tap
            the <strong>{request.blockLabel}</strong> block.
          </p>
        </div>
        <Button label="Go home" onPress={() => openApp('launcher')} />
        <Button
          label="Emergency call"
          icon="call"
          variant="outline"
          onPress={() => openApp('dialer')}
        />
      </section>
    </ThemeContext>
  );
}
