import { type BlockPublic, copySchedules, type SchedulesCopy } from '@hushblock/api-client';
import { Checkbox } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { CheckboxList } from '../../components/checkbox-list';
import { DialogForm } from '../../components/dialogs/dialog-form';
import { openDialog } from '../../components/dialogs/open-dialog';
import { Notice } from '../../components/notice';
import { formatCount } from '../../utils/text';

interface CopySchedulesFormProps {
  sourceBlock: BlockPublic;
  otherBlocks: BlockPublic[];
}

function CopySchedulesForm({ sourceBlock, otherBlocks }: CopySchedulesFormProps): ReactElement {
  const form = useForm<SchedulesCopy>({
    initialValues: { targetBlockIds: [] },
    validate: { targetBlockIds: isNotEmpty('Choose at least one block.') },
  });
  const targetBlocks = otherBlocks.filter(({ id }) => form.values.targetBlockIds.includes(id));
  const overwrittenCount = targetBlocks.filter((block) => block.scheduleCount > 0).length;
  const isAllSelected = targetBlocks.length === otherBlocks.length;

  return (
    <DialogForm
      form={form}
      submitLabel="Copy schedules"
      successMessage={`Schedules copied to ${formatCount(targetBlocks.length, 'block')}`}
      onSubmit={(body) => copySchedules({ path: { block_id: sourceBlock.id }, body })}
    >
      <CheckboxList
        label="Copy to"
        options={otherBlocks.map(({ id, label, scheduleCount }) => ({
          value: id,
          label,
          description:
            scheduleCount > 0 ? `Has ${formatCount(scheduleCount, 'schedule')}` : undefined,
        }))}
        {...form.getInputProps('targetBlockIds')}
      />
      <Checkbox
        label="Select all"
        ml={13}
        checked={isAllSelected}
        onChange={() =>
          form.setFieldValue('targetBlockIds', isAllSelected ? [] : otherBlocks.map(({ id }) => id))
        }
      />
      {overwrittenCount > 0 && (
        <Notice tone="warning">
          This replaces the current schedules of {formatCount(overwrittenCount, 'block')}.
        </Notice>
      )}
    </DialogForm>
  );
}

export function openCopySchedulesDialog(sourceBlock: BlockPublic, blocks: BlockPublic[]): void {
  const otherBlocks = blocks.filter(({ id }) => id !== sourceBlock.id);
  openDialog(
    `Copy the schedules of ${sourceBlock.label}`,
    <CopySchedulesForm sourceBlock={sourceBlock} otherBlocks={otherBlocks} />,
  );
}
