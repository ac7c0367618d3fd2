import { deleteOrganisation } from '@hushblock/api-client';
import { Button, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { DialogForm } from '../../components/dialogs/dialog-form';
import { openDialog } from '../../components/dialogs/open-dialog';
import { SectionCard } from '../../components/section-card';
import { useMembership } from '../../hooks/use-membership';

// Phone keyboards capitalise words and substitute curly apostrophes.
const nameCollator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

function DeleteOrganisationForm({ name }: { name: string }): ReactElement {
  const form = useForm({
    initialValues: { typedName: '' },
    validate: {
      typedName: (typedName) =>
        nameCollator.compare(typedName, name) === 0 ? null : "That isn't the organisation's name.",
    },
  });

  return (
    <DialogForm
      form={form}
      submitLabel="Delete everything"
      tone="error"
      successMessage={`${name} deleted`}
      onSubmit={() => deleteOrganisation()}
    >
      <Text c="dimmed">
        Every block stops working, everyone loses their membership, and all lock history is erased.
        This can&apos;t be undone.
      </Text>
      <TextInput
        label={`Type “${name}” to confirm`}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('typedName')}
      />
    </DialogForm>
  );
}

export function DeleteOrganisationCard(): ReactElement {
  const { name } = useMembership().organisation;

  return (
    <SectionCard
      title="Delete organisation"
      description="Erases its blocks, members and history. Not possible while a phone is locked."
      action={
        <Button
          variant="outline"
          color="error"
          onClick={() => openDialog(`Delete ${name}?`, <DeleteOrganisationForm name={name} />)}
        >
          Delete organisation
        </Button>
      }
    />
  );
}
