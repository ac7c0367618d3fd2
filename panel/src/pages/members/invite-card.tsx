import { regenerateInviteCode } from '@hushblock/api-client';
import { Button, Group, Stack, Text } from '@mantine/core';
import { Printer, Refresh } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { CopyTextButton } from '../../components/copy-text-button';
import { openConfirmation } from '../../components/dialogs/confirmation-dialog';
import { InviteCode } from '../../components/invite-code';
import { QrImage } from '../../components/qr-image';
import { SectionCard } from '../../components/section-card';

function confirmRegenerate(): void {
  openConfirmation({
    title: 'Make a new invite code?',
    consequence:
      'The current code and its printed invites stop working. People who have already joined stay members.',
    confirmLabel: 'Make new code',
    successMessage: 'Invite code replaced',
    onConfirm: () => regenerateInviteCode(),
  });
}

export function InviteCard({ inviteCode }: { inviteCode: string }): ReactElement {
  return (
    <SectionCard aria-label="Invite">
      <Group justify="space-between">
        <Group wrap="nowrap">
          <QrImage label="Invite QR code" text={inviteCode} size={88} />
          <Stack gap={2}>
            <Text c="dimmed" fz={15} fw={600}>
              Invite code
            </Text>
            <InviteCode code={inviteCode} c="primary" fz={{ base: 'xl', xs: 40 }} />
          </Stack>
        </Group>
        <Group gap="xs" grow preventGrowOverflow={false}>
          <CopyTextButton label="Copy code" text={inviteCode} />
          <Button
            variant="outline"
            leftSection={<Refresh size={18} aria-hidden />}
            onClick={confirmRegenerate}
          >
            New code
          </Button>
          <Button
            component={Link}
            to="/members/poster"
            leftSection={<Printer size={18} aria-hidden />}
          >
            Print invite
          </Button>
        </Group>
      </Group>
    </SectionCard>
  );
}
