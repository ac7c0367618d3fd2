import { Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errors';
import { showSuccess } from '../../utils/notifications';
import { Notice } from '../notice';
import { DialogActions } from './dialog-actions';
import { closeDialog, openDialog } from './open-dialog';

interface ConfirmationProps {
  /** What follows from confirming. */
  consequence: string;
  warning?: string;
  confirmLabel: string;
  tone?: 'primary' | 'error';
  successMessage?: string;
  onConfirm: () => Promise<unknown>;
}

function Confirmation({
  consequence,
  warning,
  confirmLabel,
  tone = 'error',
  successMessage,
  onConfirm,
}: ConfirmationProps): ReactElement {
  const mutation = useMutation({
    mutationFn: onConfirm,
    onSuccess: () => {
      closeDialog();
      if (successMessage) showSuccess(successMessage);
    },
  });

  return (
    <Stack>
      <Text c="dimmed">{consequence}</Text>
      {warning && <Notice tone="warning">{warning}</Notice>}
      {mutation.isError && <Notice tone="error">{getErrorMessage(mutation.error)}</Notice>}
      <DialogActions
        submitLabel={confirmLabel}
        color={tone}
        loading={mutation.isPending}
        onClick={() => mutation.mutate()}
      />
    </Stack>
  );
}

/** Asks before running `onConfirm`. The dialog stays open and shows the error if it rejects. */
export function openConfirmation({ title, ...props }: ConfirmationProps & { title: string }): void {
  openDialog(title, <Confirmation {...props} />);
}
