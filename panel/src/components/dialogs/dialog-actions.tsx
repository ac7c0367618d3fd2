import { Button, type ButtonProps, Flex } from '@mantine/core';
import type { ReactElement } from 'react';

import { closeDialog } from './open-dialog';

interface DialogActionsProps extends Pick<ButtonProps, 'color' | 'loading' | 'disabled'> {
  submitLabel: string;
  /** Not needed inside a form, which the button submits. */
  onClick?: () => void;
}

export function DialogActions({ submitLabel, ...buttonProps }: DialogActionsProps): ReactElement {
  return (
    <Flex direction={{ base: 'column-reverse', sm: 'row' }} justify="flex-end" gap="xs" mt="xs">
      <Button variant="subtle" onClick={closeDialog}>
        Cancel
      </Button>
      <Button type="submit" {...buttonProps}>
        {submitLabel}
      </Button>
    </Flex>
  );
}
