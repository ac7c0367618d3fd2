import { deleteRoster, renameRoster, type RosterPublic } from '@hushblock/api-client';
import { Button, Group } from '@mantine/core';
import { Edit2, Lock1, Trash } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';

import { ActionsMenu } from '../../components/actions-menu';
import { openConfirmation } from '../../components/dialogs/confirmation-dialog';
import { openDialog } from '../../components/dialogs/open-dialog';
import { RosterNameForm } from './roster-name-form';
import { useRosterTerms } from './rosters-guard';

export function RosterActions({ roster }: { roster: RosterPublic }): ReactElement {
  const terms = useRosterTerms();
  const navigate = useNavigate();
  const path = { roster_id: roster.id };

  function openRenameDialog(): void {
    openDialog(
      `Rename ${terms.singular}`,
      <RosterNameForm
        initialName={roster.name}
        onSubmit={(body) => renameRoster({ path, body })}
      />,
    );
  }

  function confirmDelete(): void {
    openConfirmation({
      title: `Delete ${roster.name}?`,
      consequence: 'Only the list is deleted. Its people stay members, and their locks carry on.',
      confirmLabel: `Delete ${terms.singular}`,
      successMessage: `${roster.name} deleted`,
      onConfirm: async () => {
        await deleteRoster({ path });
        await navigate('/rosters', { replace: true, flushSync: true });
      },
    });
  }

  return (
    <Group gap="xs" wrap="nowrap">
      <Button
        component={Link}
        to={`/live-locks?roster=${roster.id}`}
        variant="outline"
        flex="1 0 auto"
        leftSection={<Lock1 size={18} aria-hidden />}
      >
        See who is locked
      </Button>
      <ActionsMenu
        subject={roster.name}
        actions={[
          { label: 'Rename', icon: Edit2, onSelect: openRenameDialog },
          { label: 'Delete', icon: Trash, isDestructive: true, onSelect: confirmDelete },
        ]}
      />
    </Group>
  );
}
