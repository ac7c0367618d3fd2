import type { BlockPublic } from '@hushblock/api-client';
import { Badge, Box, Button, Code, Group, Stack, Text, Title } from '@mantine/core';
import { BoxRemove, Calendar, Edit2, Printer, Refresh } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { ActionsMenu, type MenuAction } from '../../components/actions-menu';
import { QrImage } from '../../components/qr-image';
import { SectionCard } from '../../components/section-card';
import { formatMinutes } from '../../utils/duration';
import { formatCount, formatNumber, formatShortId } from '../../utils/text';
import classes from './block-card.module.css';
import { confirmRetireBlock, confirmRotateSecret } from './block-confirmations';
import { openEditBlockDialog } from './edit-block-dialog';

export function BlockCard({ block }: { block: BlockPublic }): ReactElement {
  const actions: MenuAction[] = [
    { label: 'Edit', icon: Edit2, onSelect: () => openEditBlockDialog(block) },
    { label: 'Replace code', icon: Refresh, onSelect: () => confirmRotateSecret(block) },
    {
      label: 'Retire',
      icon: BoxRemove,
      isDestructive: true,
      onSelect: () => confirmRetireBlock(block),
    },
  ];

  return (
    <SectionCard aria-label={block.label}>
      <Group align="flex-start" gap="sm" wrap="nowrap" flex={1}>
        <QrImage label={`QR code for ${block.label}`} text={block.payload} size={96} />
        <Stack gap="xs" flex={1} miw={0}>
          <Group align="flex-start" gap={0} wrap="nowrap">
            <Box flex={1} miw={0}>
              <Title order={2}>{block.label}</Title>
              <Text c="dimmed" fz={13}>
                {formatShortId(block.id)}
              </Text>
            </Box>
            <Box mt={-8} mr={-8}>
              <ActionsMenu subject={block.label} actions={actions} />
            </Box>
          </Group>
          <Group gap={6}>
            {block.tagUid ? (
              <Badge color="success">Tag written</Badge>
            ) : (
              <Badge color="neutral">No tag yet</Badge>
            )}
            {block.defaultLockMinutes !== null && (
              <Badge color="neutral">Locks for {formatMinutes(block.defaultLockMinutes)}</Badge>
            )}
            {block.activeLockCount > 0 && (
              <Badge>{formatNumber(block.activeLockCount)} locked</Badge>
            )}
          </Group>
        </Stack>
      </Group>
      <Code className={classes.payload}>{block.payload}</Code>
      <Group gap="xs" grow>
        <Button
          component={Link}
          to={`/blocks/labels?block=${block.id}`}
          variant="light"
          px="xs"
          leftSection={<Printer size={18} aria-hidden />}
        >
          Print label
        </Button>
        <Button
          component={Link}
          to={`/schedules?block=${block.id}`}
          variant="light"
          px="xs"
          leftSection={<Calendar size={18} aria-hidden />}
        >
          {block.scheduleCount === 0 ? 'No schedule' : formatCount(block.scheduleCount, 'schedule')}
        </Button>
      </Group>
    </SectionCard>
  );
}
