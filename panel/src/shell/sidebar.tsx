import { Box, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { IconChip } from '../components/icon-chip';
import { Logo } from '../components/logo';
import { useMembership } from '../hooks/use-membership';
import { ORGANISATION_TYPES } from '../utils/organisation-types';
import { ROLE_LABELS } from '../utils/roles';
import type { NavigationItem } from './navigation-items';
import { NavigationLink } from './navigation-link';
import classes from './shell.module.css';

export function Sidebar({ items }: { items: NavigationItem[] }): ReactElement {
  const { organisation, role } = useMembership();

  return (
    <nav aria-label="Main" className={classes.sidebar}>
      <Box px="sm">
        <Logo />
      </Box>
      <Stack gap={4} flex={1}>
        {items.map((item) => (
          <NavigationLink key={item.to} item={item} variant="row" />
        ))}
      </Stack>
      <Group gap="sm" px="xs" wrap="nowrap">
        <IconChip icon={ORGANISATION_TYPES[organisation.type].icon} />
        <Box miw={0}>
          <Text fz={15} fw={700} lh={1.25} lineClamp={2}>
            {organisation.name}
          </Text>
          <Text c="dimmed" size="xs">
            {ROLE_LABELS[role]}
          </Text>
        </Box>
      </Group>
    </nav>
  );
}
