import type { BlockPublic } from '@hushblock/api-client';
import { Group, Image, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';

import logoUrl from '../../assets/logo.svg';
import { QrImage } from '../../components/qr-image';
import { formatShortId } from '../../utils/text';
import classes from './print.module.css';

export function BlockLabel({ block }: { block: BlockPublic }): ReactElement {
  return (
    <article aria-label={`Label for ${block.label}`} className={classes.label}>
      <Group gap={6} w="100%">
        <Image src={logoUrl} alt="" w={22} h={22} />
        <Text size="sm" fw={700}>
          Hushblock
        </Text>
        <Text size="xs" c="var(--color-print-text-muted)" ml="auto">
          {formatShortId(block.id)}
        </Text>
      </Group>
      <Title order={2} lh={1.1}>
        {block.label}
      </Title>
      <QrImage label={`QR code for ${block.label}`} text={block.payload} size="48mm" />
      <Text size="sm" fw={700} c="var(--color-print-primary)">
        Tap or scan to lock. Again to unlock.
      </Text>
    </article>
  );
}
