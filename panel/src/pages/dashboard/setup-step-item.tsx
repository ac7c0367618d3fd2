import { Badge, Box, Button, Group, Text, Title } from '@mantine/core';
import { type Icon, TickCircle } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { IconChip } from '../../components/icon-chip';
import classes from './setup-checklist.module.css';

export interface SetupStep {
  title: string;
  description: string;
  icon: Icon;
  isDone: boolean;
  action?: { label: string; onClick: () => void };
}

interface SetupStepItemProps {
  step: SetupStep;
  isCurrent: boolean;
}

export function SetupStepItem({ step, isCurrent }: SetupStepItemProps): ReactElement {
  const { title, description, icon, isDone, action } = step;

  return (
    <Group component="li" aria-current={isCurrent && 'step'} className={classes.step}>
      <IconChip icon={isDone ? TickCircle : icon} tone={isDone ? 'success' : 'primary'} />
      <Box flex={1}>
        <Title order={3}>{title}</Title>
        <Text c="dimmed" size="sm">
          {description}
        </Text>
      </Box>
      {isDone && <Badge color="success">Done</Badge>}
      {!isDone && action && (
        <Button
          variant={isCurrent ? 'filled' : 'outline'}
          w={{ base: '100%', xs: 140 }}
          onClick={action.onClick}
        >
          {action.label}
        </Button>
      )}
    </Group>
  );
}
