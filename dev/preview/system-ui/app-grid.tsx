import type { ReactElement } from 'react';

import { revealPhone } from '../page/page-store';
import { usePhone } from '../page/phone-context';
import styles from './app-grid.module.css';
import { INSTALLED_APPS, type InstalledApp } from './installed-apps';

export function AppGrid(): ReactElement {
  const { lockModule } = usePhone();

  function openApp({ packageName, label }: InstalledApp): void {
    const action = lockModule.openPackage(packageName);
    revealPhone(action === 'goHome' ? `The lock cannot cover ${label}, so it closed it.` : null);
  }

  return (
    <div className={styles.grid}>
      {INSTALLED_APPS.map((app) => (
        <button key={app.packageName} className={styles.app} onClick={() => openApp(app)}>
          <span className={styles.icon} style={{ background: app.iconBackground }}>
            {app.icon}
          </span>
          {app.label}
        </button>
      ))}
    </div>
  );
}
