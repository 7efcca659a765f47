export type PermissionName = 'camera' | 'bluetooth' | 'notifications';

/** `blocked` means that the system no longer prompts, so only its settings can grant it. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  isGranted(name: PermissionName): Promise<boolean>;
  request(name: PermissionName): Promise<PermissionResult>;
  openSystemSettings(page: 'app' | 'bluetooth' | 'speech'): Promise<void>;
}
