import type { MemberPublic } from '@hushblock/api-client';
import { Badge, Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import { type Column, DataTable } from '../../components/data-table';
import { PersonLabel } from '../../components/person-label';
import { useNow } from '../../hooks/use-now';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { ROLE_LABELS } from '../../utils/roles';
import { formatCount } from '../../utils/text';
import { MemberActions } from './member-actions';

function describePhone({ device, noSupportedPhone }: MemberPublic): string {
  if (noSupportedPhone) return 'No supported phone';
  if (!device) return 'No phone yet';
  return `${device.platformVersion} · ${device.hasNfc ? 'NFC' : 'QR only'}`;
}

function renderPhone(member: MemberPublic): ReactElement {
  return (
    <Group gap={6}>
      <span>{describePhone(member)}</span>
      {member.isLocked && <Badge color="success">Locked</Badge>}
      {member.exemptPackageLimit > 0 && (
        <Badge color="neutral">{formatCount(member.exemptPackageLimit, 'essential app')}</Badge>
      )}
    </Group>
  );
}

export function MembersTable({ members }: { members: MemberPublic[] }): ReactElement {
  const now = useNow();
  const { formatTimeAgo } = useTimeFormatter();

  const columns: Column<MemberPublic>[] = [
    {
      header: 'Member',
      renderCell: ({ displayName, email }) => <PersonLabel name={displayName} detail={email} />,
    },
    {
      header: 'Role',
      renderCell: ({ role }) => (
        <Badge color={role === 'member' ? 'neutral' : 'primary'}>{ROLE_LABELS[role]}</Badge>
      ),
    },
    { header: 'Phone', renderCell: renderPhone },
    {
      header: 'Last contact',
      renderCell: ({ device }) => (
        <Text inherit c="dimmed">
          {formatTimeAgo(device?.lastSeenAt ?? null, now)}
        </Text>
      ),
    },
  ];

  return (
    <DataTable
      label="Members"
      columns={columns}
      rows={members}
      getRowKey={({ id }) => id}
      renderAction={(member) => <MemberActions member={member} />}
    />
  );
}
