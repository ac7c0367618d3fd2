/** `blocked` means that Android no longer shows the prompt, so only Settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface RuntimePermission {
  getStatus(): Promise<PermissionStatus>;
  requestAccess(): Promise<PermissionStatus>;
}
