import { randomId } from '@mantine/hooks';
import { modals } from '@mantine/modals';
import { Fragment, type ReactNode } from 'react';

/** One dialog is open at a time. */
const DIALOG_ID = 'dialog';

export function openDialog(title: string, content: ReactNode): void {
  modals.open({
    modalId: DIALOG_ID,
    title,
    // The key stops a dialog from inheriting the state of one that is still animating out.
    children: <Fragment key={randomId()}>{content}</Fragment>,
    // An accidental click on the overlay must not discard typed text.
    closeOnClickOutside: false,
  });
}

export function setCloseOnEscape(closeOnEscape: boolean): void {
  modals.updateModal({ modalId: DIALOG_ID, closeOnEscape });
}

export function closeDialog(): void {
  modals.closeAll();
}
