import { Button, Flex, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';

import { getFieldErrors, quoteListItemErrors } from '../../api/errors';
import { showSuccess } from '../../utils/notifications';
import { FormError } from '../form-error';
import { closeDialog, setCloseOnEscape } from './open-dialog';

interface DialogFormProps<Values extends object> {
  form: UseFormReturnType<Values>;
  submitLabel: string;
  tone?: 'primary' | 'error';
  successMessage?: string;
  /** The text of each item, if the form submits a list from one input. */
  listItems?: string[];
  onSubmit: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

/** Closes its dialog after a save. A refused save keeps the input and marks the fields at fault. */
export function DialogForm<Values extends object>({
  form,
  submitLabel,
  tone,
  successMessage,
  listItems = [],
  onSubmit,
  children,
}: DialogFormProps<Values>): ReactElement {
  const mutation = useMutation({
    mutationFn: onSubmit,
    onSuccess: () => {
      if (successMessage) showSuccess(successMessage);
    },
    onError: (error) => form.setErrors(quoteListItemErrors(getFieldErrors(error), listItems)),
  });

  // Escape must not discard input. A layout effect applies this before the next key press.
  const isDirty = form.isDirty();
  useLayoutEffect(() => setCloseOnEscape(!isDirty), [isDirty]);

  // A callback passed to `mutate` is skipped after unmount, so it cannot close a later dialog.
  const submitForm = form.onSubmit((values) => mutation.mutate(values, { onSuccess: closeDialog }));

  return (
    <form noValidate onSubmit={submitForm}>
      <Stack>
        {children}
        <FormError error={mutation.error} inlineFields={Object.keys(form.values)} />
        <Flex direction={{ base: 'column-reverse', sm: 'row' }} justify="flex-end" gap="xs" mt="xs">
          <Button variant="subtle" onClick={closeDialog}>
            Cancel
          </Button>
          <Button type="submit" color={tone} loading={mutation.isPending || mutation.isSuccess}>
            {submitLabel}
          </Button>
        </Flex>
      </Stack>
    </form>
  );
}
