import { randomId } from '@mantine/hooks';
import { modals } from '@mantine/modals';
import { Fragment, type ReactNode } from 'react';

export function openDialog(title: string, content: ReactNode): void {
  modals.open({
    title,
    // The key stops a dialog from inheriting the state of one that is still animating out.
    children: <Fragment key={randomId()}>{content}</Fragment>,
    // An accidental click on the overlay must not discard typed text.
    closeOnClickOutside: false,
  });
}

export function closeDialog(): void {
  modals.closeAll();
}
