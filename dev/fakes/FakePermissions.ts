import type {Permissions, PermissionStatus, PhotoSource} from '../../src/services/AppServices';

export type PermissionName = 'bluetooth' | PhotoSource;

export class FakePermissions implements Permissions {
  /** A request turns 'requestable' into 'granted' and leaves any other status as it is. */
  statuses: Record<PermissionName, PermissionStatus> = {
    bluetooth: 'requestable',
    camera: 'requestable',
    library: 'requestable',
  };
  openSettingsCount = 0;

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses[name] = status;
  }

  async checkBluetooth(): Promise<PermissionStatus> {
    return this.statuses.bluetooth;
  }

  async requestBluetooth(): Promise<PermissionStatus> {
    if (this.statuses.bluetooth === 'requestable') {
      this.setStatus('bluetooth', 'granted');
    }
    return this.statuses.bluetooth;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
