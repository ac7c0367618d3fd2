import type { ExportLockSessionsData, ExportMemberTotalsData } from '@hushblock/api-client';
import { client } from '@hushblock/api-client/default-client';
import { Button, Menu } from '@mantine/core';
import { DocumentDownload } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { useDateRange } from './use-date-range';

/** The items are plain links, so the browser streams each file to disk. */
export function ExportMenu(): ReactElement {
  const { range: query } = useDateRange();
  const lockSessionsUrl = client.buildUrl<ExportLockSessionsData>({
    url: '/admin/exports/sessions',
    query,
  });
  const memberTotalsUrl = client.buildUrl<ExportMemberTotalsData>({
    url: '/admin/exports/member-totals',
    query,
  });

  return (
    <Menu>
      <Menu.Target>
        <Button variant="outline" leftSection={<DocumentDownload size={18} aria-hidden />}>
          Export CSV
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item component="a" href={lockSessionsUrl} download>
          Every lock
        </Menu.Item>
        <Menu.Item component="a" href={memberTotalsUrl} download>
          Totals per member
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
