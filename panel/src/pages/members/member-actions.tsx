import { type MemberPublic, removeMember } from '@hushblock/api-client';
import { restoreMemberMutation } from '@hushblock/api-client/react-query';
import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Edit2, UserRemove } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { ActionsMenu } from '../../components/actions-menu';
import { openConfirmation } from '../../components/dialogs/confirmation-dialog';
import { useMembership } from '../../hooks/use-membership';
import { showError, showSuccess } from '../../utils/notifications';
import { openEditMemberDialog } from './edit-member-dialog';

export function MemberActions({ member }: { member: MemberPublic }): ReactElement {
  const isSelf = useMembership().memberId === member.id;
  const path = { member_id: member.id };
  const restoration = useMutation({
    ...restoreMemberMutation(),
    onSuccess: () => showSuccess(`${member.displayName} restored`),
    onError: (error) => showError(`${member.displayName} wasn't restored`, error),
  });

  function confirmRemove(): void {
    openConfirmation({
      title: `Remove ${member.displayName}?`,
      consequence:
        "Any lock on their phone ends, and they can't rejoin until you restore them. Their past locks stay in your reports.",
      warning: isSelf ? "This is you. You'll lose access to this panel." : undefined,
      confirmLabel: 'Remove member',
      successMessage: `${member.displayName} removed`,
      onConfirm: () => removeMember({ path }),
    });
  }

  if (member.removedAt) {
    return (
      <Button
        variant="outline"
        aria-label={`Restore ${member.displayName}`}
        loading={restoration.isPending}
        onClick={() => restoration.mutate({ path })}
      >
        Restore
      </Button>
    );
  }

  return (
    <ActionsMenu
      subject={member.displayName}
      actions={[
        { label: 'Edit role and phone', icon: Edit2, onSelect: () => openEditMemberDialog(member) },
        { label: 'Remove', icon: UserRemove, isDestructive: true, onSelect: confirmRemove },
      ]}
    />
  );
}
