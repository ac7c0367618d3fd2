import { Button } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { type ReactElement, useEffect } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';

import { closeDialog } from '../components/dialogs/open-dialog';
import { useMembership } from '../hooks/use-membership';
import { getNavigationItems } from './navigation-items';
import classes from './shell.module.css';
import { Sidebar } from './sidebar';
import { TabBar } from './tab-bar';

export function Shell(): ReactElement {
  const { role, organisation } = useMembership();
  const { pathname } = useLocation();
  const items = getNavigationItems(role, organisation.type);

  // The browser's back button would otherwise leave a dialog open over another page.
  useEffect(() => closeDialog, [pathname]);

  return (
    <ModalsProvider>
      <div className={classes.shell}>
        <Button component="a" href="#content" className={classes.skipLink}>
          Skip to content
        </Button>
        <Sidebar items={items} />
        <main id="content" tabIndex={-1} className={classes.content}>
          <Outlet />
        </main>
        <TabBar items={items} />
      </div>
      <ScrollRestoration />
    </ModalsProvider>
  );
}
