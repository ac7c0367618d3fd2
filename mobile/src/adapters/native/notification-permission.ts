import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { AppLock } from '../../../modules/app-lock';
import type { RuntimePermission } from '../permission';
import { toPermissionStatus } from './permission-status';

/** The lock module posts to these channels. Creating an existing channel changes nothing. */
async function createChannels(): Promise<void> {
  await setNotificationChannelAsync(AppLock.protectionChannelId, {
    name: 'Lock protection off',
    importance: AndroidImportance.HIGH,
  });
  await setNotificationChannelAsync(AppLock.lockEndedChannelId, {
    name: 'Lock ended',
    // Silent, or a whole class's phones would sound at the end of a lesson.
    importance: AndroidImportance.LOW,
  });
}

export const notificationPermission: RuntimePermission = {
  // The app reads the status at every launch, so the channels exist before any lock.
  async getStatus() {
    await createChannels();
    return toPermissionStatus(await getPermissionsAsync());
  },
  requestAccess: async () => toPermissionStatus(await requestPermissionsAsync()),
};
