import { useServices } from './use-app-dependencies';
import { useDeviceState } from './use-device';

export type PermissionName = 'accessibility' | 'overlay' | 'notifications' | 'camera';

export interface PermissionStep {
  name: PermissionName;
  isGranted: boolean;
  /** Whether `requestAccess` shows Android's prompt rather than opening Settings. */
  hasPrompt: boolean;
  requestAccess: () => void;
}

export function usePermissionSteps(): PermissionStep[] {
  const { protection, notificationPermission, cameraPermission } = useDeviceState();
  const { openSettings, requestNotificationAccess, requestCameraAccess } =
    useServices().permissions;
  const hasCameraPrompt = cameraPermission === 'requestable';
  return [
    {
      name: 'accessibility',
      isGranted: protection.accessibility,
      hasPrompt: false,
      requestAccess: () => openSettings('accessibility'),
    },
    {
      name: 'overlay',
      isGranted: protection.overlay,
      hasPrompt: false,
      requestAccess: () => openSettings('overlay'),
    },
    {
      name: 'notifications',
      isGranted: notificationPermission === 'granted',
      hasPrompt: notificationPermission === 'requestable',
      requestAccess: requestNotificationAccess,
    },
    {
      name: 'camera',
      isGranted: cameraPermission === 'granted',
      hasPrompt: hasCameraPrompt,
      requestAccess: hasCameraPrompt ? requestCameraAccess : () => openSettings('appInfo'),
    },
  ];
}
