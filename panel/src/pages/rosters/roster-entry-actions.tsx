import { deleteRosterEntry, type RosterEntryPublic } from '@hushblock/api-client';
import { setNoSupportedPhoneMutation } from '@hushblock/api-client/react-query';
import { useMutation } from '@tanstack/react-query';
import { Mobile, UserRemove } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { ActionsMenu } from '../../components/actions-menu';
import { openConfirmation } from '../../components/dialogs/confirmation-dialog';
import { showError } from '../../utils/notifications';

interface RosterEntryActionsProps {
  entry: RosterEntryPublic;
  rosterName: string;
}

export function RosterEntryActions({ entry, rosterName }: RosterEntryActionsProps): ReactElement {
  const { email, noSupportedPhone } = entry;
  const name = entry.displayName ?? email;
  const phoneUpdate = useMutation({
    ...setNoSupportedPhoneMutation(),
    onError: (error) => showError(`${name} wasn't updated`, error),
  });

  function confirmRemove(): void {
    openConfirmation({
      title: `Take ${name} out of ${rosterName}?`,
      consequence: "They leave this list only. Their membership and locks don't change.",
      confirmLabel: 'Take out',
      successMessage: `${name} is no longer in ${rosterName}`,
      onConfirm: () => deleteRosterEntry({ path: { entry_id: entry.id } }),
    });
  }

  return (
    <ActionsMenu
      subject={name}
      actions={[
        {
          label: noSupportedPhone ? 'Has a supported phone' : 'Has no supported phone',
          icon: Mobile,
          onSelect: () =>
            phoneUpdate.mutate({ body: { email, noSupportedPhone: !noSupportedPhone } }),
        },
        {
          label: 'Take out of this list',
          icon: UserRemove,
          isDestructive: true,
          onSelect: confirmRemove,
        },
      ]}
    />
  );
}
