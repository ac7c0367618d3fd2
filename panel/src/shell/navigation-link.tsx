import { UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import { NavLink, useMatch } from 'react-router';

import type { NavigationItem } from './navigation-items';
import classes from './navigation-link.module.css';

interface NavigationLinkProps {
  item: NavigationItem;
  variant: 'row' | 'tab';
  onClick?: () => void;
}

export function NavigationLink({ item, variant, onClick }: NavigationLinkProps): ReactElement {
  const isActive = useMatch({ path: item.to, end: false }) !== null;
  return (
    <UnstyledButton component={NavLink} to={item.to} className={classes[variant]} onClick={onClick}>
      <item.icon
        size={variant === 'tab' ? 25 : 21}
        variant={isActive ? 'Bold' : 'Linear'}
        aria-hidden
      />
      {item.label}
    </UnstyledButton>
  );
}
