import { createBlocks } from '@hushblock/api-client';
import { Textarea } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { DialogForm } from '../../components/dialogs/dialog-form';
import { openDialog } from '../../components/dialogs/open-dialog';
import { useMembership } from '../../hooks/use-membership';
import { ORGANISATION_TYPES } from '../../utils/organisation-types';
import { formatCount, splitLines } from '../../utils/text';
import { DefaultDurationInput, parseDefaultLockMinutes } from './default-duration-input';

function AddBlocksForm(): ReactElement {
  const { exampleBlockLabels } = ORGANISATION_TYPES[useMembership().organisation.type];
  const form = useForm({
    initialValues: { labels: '', defaultLockMinutes: '' },
    validate: { labels: isNotEmpty('Enter at least one label.') },
  });
  const labels = splitLines(form.values.labels);

  return (
    <DialogForm
      form={form}
      listItems={labels}
      submitLabel={labels.length > 1 ? `Add ${labels.length} blocks` : 'Add block'}
      successMessage={`${formatCount(labels.length, 'block')} added`}
      onSubmit={({ defaultLockMinutes }) =>
        createBlocks({
          body: { labels, defaultLockMinutes: parseDefaultLockMinutes(defaultLockMinutes) },
        })
      }
    >
      <Textarea
        label="Labels"
        description="One block per line. You can paste a column from a spreadsheet."
        placeholder={exampleBlockLabels.join('\n')}
        rows={4}
        resize="vertical"
        data-autofocus
        {...form.getInputProps('labels')}
      />
      <DefaultDurationInput {...form.getInputProps('defaultLockMinutes')} />
    </DialogForm>
  );
}

export function openAddBlocksDialog(): void {
  openDialog('Add blocks', <AddBlocksForm />);
}
