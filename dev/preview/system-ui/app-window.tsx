import type { ReactElement, ReactNode } from 'react';

import { Icon } from '../../../mobile/src/components/ui/icon';
import { usePhone } from '../page/phone-context';
import styles from './app-window.module.css';

interface AppWindowProps {
  title: string;
  backTarget?: 'launcher' | 'hushblock';
  children: ReactNode;
}

export function AppWindow({
  title,
  backTarget = 'launcher',
  children,
}: AppWindowProps): ReactElement {
  const { controls } = usePhone();
  return (
    <section aria-label={title} className={styles.window}>
      <header>
        <button aria-label="Back" onClick={() => controls.openApp(backTarget)}>
          <Icon name="back" color="text" />
        </button>
        <h2>{title}</h2>
      </header>
      {children}
    </section>
  );
}
