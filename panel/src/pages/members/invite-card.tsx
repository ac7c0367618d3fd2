import { regenerateInviteCode } from '@hushblock/api-client';
import { getOrganisationOptions } from '@hushblock/api-client/react-query';
import { Button, Group, Skeleton, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { Printer, Refresh } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { CopyTextButton } from '../../components/copy-text-button';
import { openConfirmation } from '../../components/dialogs/confirmation-dialog';
import { InviteCode } from '../../components/invite-code';
import { QrImage } from '../../components/qr-image';
import { QueryState } from '../../components/query-state';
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

export function InviteCard(): ReactElement {
  const organisationQuery = useQuery(getOrganisationOptions());

  return (
    <SectionCard aria-label="Invite">
      <QueryState query={organisationQuery} skeleton={<Skeleton height={88} />}>
        {({ inviteCode }) => (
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
        )}
      </QueryState>
    </SectionCard>
  );
}
