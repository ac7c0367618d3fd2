import { modals } from '@mantine/modals';
import type { ReactNode } from 'react';

import { showSuccess } from '../../utils/notifications';

export function openDialog(title: string, content: ReactNode, width?: number): void {
  // An accidental click on the overlay must not discard typed text.
  modals.open({ title, children: content, size: width, closeOnClickOutside: false });
}

export function closeDialog(): void {
  modals.closeAll();
}

export function completeDialog(successMessage: string): void {
  closeDialog();
  showSuccess(successMessage);
}
