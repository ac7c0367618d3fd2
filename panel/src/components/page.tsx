import { ActionIcon, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ArrowLeft2 } from 'iconsax-reactjs';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

import classes from './page.module.css';

interface PageProps {
  title: string;
  description: string;
  badge?: ReactNode;
  backLink?: { to: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  description,
  badge,
  backLink,
  actions,
  children,
}: PageProps): ReactElement {
  useDocumentTitle(`${title} · Hushblock`);

  return (
    <Stack gap={18}>
      <Group justify="space-between" className="screen-only">
        <Group wrap="nowrap" className={classes.heading}>
          {backLink && (
            <ActionIcon
              component={Link}
              to={backLink.to}
              aria-label={backLink.label}
              variant="default"
              radius="md"
            >
              <ArrowLeft2 size={18} aria-hidden />
            </ActionIcon>
          )}
          <div>
            <Group gap="sm">
              <Title className={classes.title}>{title}</Title>
              {badge}
            </Group>
            <Text c="dimmed" fz={15}>
              {description}
            </Text>
          </div>
        </Group>
        {actions && <div className={classes.actions}>{actions}</div>}
      </Group>
      {children}
    </Stack>
  );
}
