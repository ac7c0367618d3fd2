import { Drawer, Stack, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Category } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';

import { useMembership } from '../hooks/use-membership';
import type { NavigationItem } from './navigation-items';
import { NavigationLink } from './navigation-link';
import linkClasses from './navigation-link.module.css';
import classes from './shell.module.css';

const TAB_COUNT = 3;

/** Phone-width navigation: the first items are tabs, and the others are in a sheet. */
export function TabBar({ items }: { items: NavigationItem[] }): ReactElement {
  const { organisation } = useMembership();
  const { pathname } = useLocation();
  const [isSheetOpen, sheet] = useDisclosure();
  const overflowItems = items.slice(TAB_COUNT);
  const isOverflowActive = overflowItems.some((item) => pathname.startsWith(item.to));

  return (
    <nav aria-label="Main" className={classes.tabBar}>
      {items.slice(0, TAB_COUNT).map((item) => (
        <NavigationLink key={item.to} item={item} variant="tab" />
      ))}
      {overflowItems.length > 0 && (
        <UnstyledButton
          className={linkClasses.tab}
          aria-haspopup="dialog"
          aria-current={isOverflowActive && 'page'}
          onClick={sheet.open}
        >
          <Category size={25} variant={isOverflowActive ? 'Bold' : 'Linear'} aria-hidden />
          More
        </UnstyledButton>
      )}
      <Drawer opened={isSheetOpen} onClose={sheet.close} title={organisation.name}>
        <Stack gap={4}>
          {overflowItems.map((item) => (
            <NavigationLink key={item.to} item={item} variant="row" onClick={sheet.close} />
          ))}
        </Stack>
      </Drawer>
    </nav>
  );
}
