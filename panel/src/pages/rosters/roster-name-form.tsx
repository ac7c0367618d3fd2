import type { RosterInput } from '@hushblock/api-client';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';

import { DialogForm } from '../../components/dialogs/dialog-form';

interface RosterNameFormProps {
  initialName?: string;
  placeholder?: string;
  onSubmit: (body: RosterInput) => Promise<unknown>;
}

export function RosterNameForm({
  initialName = '',
  placeholder,
  onSubmit,
}: RosterNameFormProps): ReactElement {
  const form = useForm({ initialValues: { name: initialName } });

  return (
    <DialogForm form={form} submitLabel="Save" onSubmit={onSubmit}>
      <TextInput
        label="Name"
        placeholder={placeholder}
        data-autofocus
        {...form.getInputProps('name')}
      />
    </DialogForm>
  );
}
