import type { SettingsScreen } from '../adapters/lock-module';
import type { PermissionStatus } from '../adapters/permission';
import { canUnlockByNfc } from '../domain/read-method';
import { runInBackground } from './run-in-background';
import type { ServiceContext } from './service-context';

export interface PermissionsService {
  /** Reads NFC and every permission again. Android sends no event for most of them. */
  refreshDeviceState: () => Promise<void>;
  completePermissions: () => Promise<void>;
  openSettings: (screen: SettingsScreen) => void;
  /** Shows the prompt, or opens Settings if Android no longer shows it. */
  requestNotificationAccess: () => void;
  requestCameraAccess: () => Promise<PermissionStatus>;
  setCameraUnavailable: (isCameraUnavailable: boolean) => void;
}

export function createPermissionsService({ adapters, stores }: ServiceContext): PermissionsService {
  const { camera, lockModule, nfcReader } = adapters;

  async function refreshDeviceState(): Promise<void> {
    const [nfcState, protection, cameraPermission, notificationPermission] = await Promise.all([
      nfcReader.getState(),
      lockModule.getProtectionState(),
      camera.permission.getStatus(),
      adapters.notificationPermission.getStatus(),
    ]);
    stores.device.setState({ nfcState, protection, cameraPermission, notificationPermission });
  }

  function canReadBlock(): boolean {
    const { nfcState, cameraPermission, isCameraUnavailable } = stores.device.getState();
    const canScan = cameraPermission === 'granted' && !isCameraUnavailable;
    return canScan || canUnlockByNfc(nfcState, stores.lock.getState().activeLockSession);
  }

  function openSettings(screen: SettingsScreen): void {
    runInBackground(lockModule.openSettings(screen, canReadBlock()));
  }

  async function requestNotificationAccess(): Promise<void> {
    if (stores.device.getState().notificationPermission === 'blocked') {
      return openSettings('notifications');
    }
    const notificationPermission = await adapters.notificationPermission.requestAccess();
    stores.device.setState({ notificationPermission });
  }

  async function requestCameraAccess(): Promise<PermissionStatus> {
    const cameraPermission = await camera.permission.requestAccess();
    stores.device.setState({ cameraPermission });
    return cameraPermission;
  }

  return {
    refreshDeviceState,
    completePermissions: () =>
      stores.account.updateState((state) => ({ ...state, hasCompletedPermissions: true })),
    openSettings,
    requestNotificationAccess: () => runInBackground(requestNotificationAccess()),
    requestCameraAccess,
    setCameraUnavailable: (isCameraUnavailable) => stores.device.setState({ isCameraUnavailable }),
  };
}
