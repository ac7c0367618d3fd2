import type { RuntimePermission } from '../../mobile/src/adapters/permission';
import { type FakeDeviceStore, type PermissionName, waitForState } from './device-state';

/** A request shows `permissionPrompt` and waits for `answerPermissionPrompt`. */
export function createFakePermission(
  device: FakeDeviceStore,
  permissionName: PermissionName,
): RuntimePermission {
  return {
    getStatus: async () => device.getState()[permissionName],
    async requestAccess() {
      if (device.getState()[permissionName] === 'requestable') {
        device.setState({ permissionPrompt: permissionName });
        await waitForState(device, ({ permissionPrompt }) => permissionPrompt === null);
      }
      return device.getState()[permissionName];
    },
  };
}

export function answerPermissionPrompt(device: FakeDeviceStore, isGranted: boolean): void {
  const { permissionPrompt } = device.getState();
  if (!permissionPrompt) throw new Error('No permission prompt is showing');
  device.setState({
    [permissionPrompt]: isGranted ? 'granted' : 'blocked',
    permissionPrompt: null,
  });
}
