import { Group, Paper, type PaperProps, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

interface SectionCardProps extends PaperProps {
  title?: string;
  description?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function SectionCard({
  title,
  description,
  action,
  children,
  ...paperProps
}: SectionCardProps): ReactElement {
  return (
    <Paper
      component="section"
      aria-label={title}
      bd="1px solid var(--color-border)"
      radius="lg"
      shadow="xs"
      p="lg"
      miw={0}
      {...paperProps}
    >
      <Stack gap="sm" h="100%">
        {title && (
          <Group justify="space-between" gap="xs">
            <Stack gap={2} flex={description ? '1 1 12rem' : 'auto'} miw={0}>
              <Title order={2}>{title}</Title>
              {description && (
                <Text c="dimmed" size="sm">
                  {description}
                </Text>
              )}
            </Stack>
            {action}
          </Group>
        )}
        {children}
      </Stack>
    </Paper>
  );
}
