import { Group, Stack, Text, Title, type TitleOrder } from '@mantine/core';
import type { Icon } from 'iconsax-reactjs';
import type { ReactElement, ReactNode } from 'react';

import classes from './empty-state.module.css';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  titleOrder?: TitleOrder;
  description: string;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon: StateIcon,
  title,
  titleOrder = 2,
  description,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" gap="xs" py="xl" ta="center">
      <div className={classes.rings} aria-hidden>
        <StateIcon size={52} variant="Bulk" />
      </div>
      <Title order={titleOrder} fz="xl" maw="100%">
        {title}
      </Title>
      <Text c="dimmed" className={classes.description}>
        {description}
      </Text>
      {children && (
        <Group justify="center" gap="sm" mt="xs">
          {children}
        </Group>
      )}
    </Stack>
  );
}
