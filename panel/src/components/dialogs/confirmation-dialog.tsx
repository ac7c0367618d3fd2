import { Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { Notice } from '../notice';
import { DialogForm } from './dialog-form';
import { openDialog } from './open-dialog';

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
  const form = useForm();

  return (
    <DialogForm
      form={form}
      submitLabel={confirmLabel}
      tone={tone}
      successMessage={successMessage}
      onSubmit={onConfirm}
    >
      <Text c="dimmed">{consequence}</Text>
      {warning && <Notice tone="warning">{warning}</Notice>}
    </DialogForm>
  );
}

/** Asks before running `onConfirm`. The dialog stays open and shows the error if it rejects. */
export function openConfirmation({ title, ...props }: ConfirmationProps & { title: string }): void {
  openDialog(title, <Confirmation {...props} />);
}
