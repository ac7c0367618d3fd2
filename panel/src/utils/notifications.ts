import { notifications } from '@mantine/notifications';

import { getErrorMessage } from '../api/errors';

export function showSuccess(message: string): void {
  notifications.show({ message, color: 'success', role: 'status' });
}

export function showError(title: string, error: unknown): void {
  notifications.show({ title, message: getErrorMessage(error), color: 'error', autoClose: false });
}
