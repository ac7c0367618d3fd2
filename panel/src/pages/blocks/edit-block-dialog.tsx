import { type BlockPublic, updateBlock } from '@hushblock/api-client';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { DialogForm } from '../../components/dialogs/dialog-form';
import { openDialog } from '../../components/dialogs/open-dialog';
import { DefaultDurationInput, parseDefaultLockMinutes } from './default-duration-input';

function EditBlockForm({ block }: { block: BlockPublic }): ReactElement {
  const form = useForm({
    initialValues: { label: block.label, defaultLockMinutes: block.defaultLockMinutes ?? '' },
  });

  return (
    <DialogForm
      form={form}
      submitLabel="Save"
      successMessage="Block saved"
      onSubmit={({ label, defaultLockMinutes }) =>
        updateBlock({
          path: { block_id: block.id },
          body: { label, defaultLockMinutes: parseDefaultLockMinutes(defaultLockMinutes) },
        })
      }
    >
      <TextInput
        label="Label"
        description="Its printed QR code and stickers keep working."
        data-autofocus
        {...form.getInputProps('label')}
      />
      <DefaultDurationInput {...form.getInputProps('defaultLockMinutes')} />
    </DialogForm>
  );
}

export function openEditBlockDialog(block: BlockPublic): void {
  openDialog('Edit block', <EditBlockForm block={block} />);
}
