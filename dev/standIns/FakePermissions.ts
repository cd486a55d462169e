import type { PermissionName, Permissions, PermissionStatus } from '../../src/platform/files';

export class FakePermissions implements Permissions {
  openSettingsCount = 0;
  private readonly statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    photos: 'granted',
  };

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses[name] = status;
  }

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses[name];
  }

  /** The user grants every prompt. */
  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses[name] === 'undetermined') {
      this.statuses[name] = 'granted';
    }
    return this.statuses[name];
  }

  openSettings = async (): Promise<void> => {
    this.openSettingsCount += 1;
  };
}
