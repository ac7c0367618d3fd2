import { addRosterEntries, type RosterPublic } from '@hushblock/api-client';
import { Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { DialogForm } from '../../components/dialogs/dialog-form';
import { openDialog } from '../../components/dialogs/open-dialog';
import { showSuccess } from '../../utils/notifications';
import { formatCount } from '../../utils/text';
import { parsePeople, validatePeople } from './parse-people';

function AddPeopleForm({ rosterId }: { rosterId: string }): ReactElement {
  const form = useForm({ initialValues: { entries: '' }, validate: { entries: validatePeople } });
  const entries = parsePeople(form.values.entries);

  async function addPeople(): Promise<void> {
    const { data } = await addRosterEntries({ path: { roster_id: rosterId }, body: { entries } });
    showSuccess(
      data.addedCount === 0
        ? 'Everyone was already on the list'
        : `${formatCount(data.addedCount, 'person', 'people')} added`,
    );
  }

  return (
    <DialogForm
      form={form}
      listItems={entries.map(({ email }) => email)}
      submitLabel={entries.length > 1 ? `Add ${entries.length} people` : 'Add person'}
      onSubmit={addPeople}
    >
      <Textarea
        label="Email addresses"
        description="One person per line, with or without a name. No email is sent to them."
        placeholder={'Maya Okafor, maya@example.com\njonas@example.com'}
        rows={6}
        resize="vertical"
        autoCapitalize="none"
        spellCheck={false}
        data-autofocus
        {...form.getInputProps('entries')}
      />
    </DialogForm>
  );
}

export function openAddPeopleDialog(roster: RosterPublic): void {
  openDialog(`Add people to ${roster.name}`, <AddPeopleForm rosterId={roster.id} />);
}
