import type { ReactElement } from 'react';

import { Cube } from '../../../mobile/src/components/illustrations/cube';
import { DEV_TOOLS_URL, PANEL_URL } from '../addresses';
import { AppGrid } from '../system-ui/app-grid';
import { BlocksCard } from './blocks-card';
import styles from './control-panel.module.css';
import { DeviceCard, PermissionsCard } from './device-cards';
import { GuideCard } from './guide-card';
import { StickersCard } from './stickers-card';
import { TimeCard } from './time-card';
import { Card, Note } from './ui';
import { usePreviewData } from './use-preview-data';

export function ControlPanel(): ReactElement {
  const { data, isError } = usePreviewData();
  return (
    <>
      <header className={styles.header}>
        <Cube size={40} />
        <div>
          <h1>Hushblock preview</h1>
          <Note>The real app and server, on a simulated phone.</Note>
        </div>
        <a href={PANEL_URL} target="_blank" rel="noreferrer">
          Open the web panel
        </a>
      </header>
      {isError && (
        <p role="alert" className={styles.error}>
          No answer from {DEV_TOOLS_URL}. Check that <strong>npm run dev</strong> is still running.
        </p>
      )}
      <div className={styles.columns}>
        <div>
          {data && <GuideCard data={data} />}
          {data && <BlocksCard organisations={data.organisations} />}
        </div>
        <div>
          <Card title="Open an app" icon="layers">
            <AppGrid />
          </Card>
          <TimeCard />
          <DeviceCard />
          <PermissionsCard />
          <StickersCard />
        </div>
      </div>
    </>
  );
}
