import type { ReactElement } from 'react';

import { AppWindow } from './app-window';
import { INSTALLED_APPS } from './installed-apps';
import styles from './sample-apps.module.css';

const DIALER_KEYS = [...'123456789*0#'];
const POST_HUES = [265, 20, 190];

export function DialerApp(): ReactElement {
  return (
    <AppWindow title="Phone">
      <p className={styles.figure}>
        <strong>112</strong>
        Emergency services
      </p>
      <div className={styles.keypad}>
        {DIALER_KEYS.map((key) => (
          <span key={key}>{key}</span>
        ))}
      </div>
    </AppWindow>
  );
}

export function MessagesApp(): ReactElement {
  return (
    <AppWindow title="Messages">
      <div className={styles.conversation}>
        <p>I’ll pick you up at 15:30 today.</p>
        <p>Thanks! At the main gate?</p>
        <p>Yes, see you there.</p>
      </div>
    </AppWindow>
  );
}

export function GlucoseApp(): ReactElement {
  return (
    <AppWindow title="Glucose Monitor">
      <p className={styles.figure}>
        <strong>5.8</strong>
        mmol/L and steady
      </p>
    </AppWindow>
  );
}

export function FeedApp({ packageName }: { packageName: string }): ReactElement {
  const app = INSTALLED_APPS.find((candidate) => candidate.packageName === packageName);
  return (
    <AppWindow title={app?.label ?? packageName}>
      {POST_HUES.map((hue) => (
        <div key={hue} className={styles.post} style={{ color: `hsl(${hue} 70% 60%)` }}>
          <span />
          <span />
          <span />
        </div>
      ))}
    </AppWindow>
  );
}
