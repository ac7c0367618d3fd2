import { Group, Image, Text, Title } from '@mantine/core';
import type { ReactElement } from 'react';

import logoOnDarkUrl from '../../assets/logo-on-dark.svg';
import { InviteCode } from '../../components/invite-code';
import { QrImage } from '../../components/qr-image';
import classes from './print.module.css';

interface InvitePosterProps {
  organisationName: string;
  inviteCode: string;
}

export function InvitePoster({ organisationName, inviteCode }: InvitePosterProps): ReactElement {
  return (
    <article aria-label="Invite poster" className={classes.poster}>
      <div className={classes.posterHeader}>
        <Group gap={10}>
          <Image src={logoOnDarkUrl} alt="" w={36} h={36} />
          <Text size="lg" fw={700}>
            Hushblock
          </Text>
        </Group>
        <Title order={2} fz="min(12mm, 8vw)" lh={1.15}>
          Join {organisationName}
        </Title>
      </div>
      <QrImage label="Invite QR code" text={inviteCode} size="72mm" />
      <InviteCode code={inviteCode} fz="min(15mm, 10vw)" c="var(--color-print-primary)" mb="md" />
      <ol className={classes.steps}>
        <li>Open Hushblock on your Android phone and sign in.</li>
        <li>Scan this QR in the app, or type the code.</li>
        <li>Tap a block to lock. Tap it again to unlock.</li>
      </ol>
      <Text c="var(--color-print-text-muted)" maw="140mm">
        Calls and SMS always work. Your group sees when your phone was locked, and never what you do
        on it.
      </Text>
    </article>
  );
}
