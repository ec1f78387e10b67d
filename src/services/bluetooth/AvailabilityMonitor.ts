import type {Permissions, PermissionStatus} from '../AppServices';
import type {BleTransport, RadioState} from './BleTransport';
import type {BluetoothAvailability} from './DeviceGateway';

const AVAILABILITY_BY_PERMISSION = {
  unchecked: 'checking',
  requestable: 'permissionRequired',
  denied: 'permissionDenied',
  unavailable: 'unsupported',
} as const;

const AVAILABILITY_BY_RADIO_STATE = {
  unknown: 'checking',
  unsupported: 'unsupported',
  unauthorized: 'permissionDenied',
  poweredOff: 'poweredOff',
  poweredOn: 'ready',
} as const;

/** Combines the permission and the radio state. */
export class AvailabilityMonitor {
  private permission: PermissionStatus | 'unchecked' = 'unchecked';
  private radioState: RadioState = 'unknown';
  private isMonitoringRadio = false;

  constructor(
    private readonly transport: BleTransport,
    private readonly permissions: Permissions,
    private readonly onUpdate: () => void,
  ) {}

  getAvailability(): BluetoothAvailability {
    return this.permission === 'granted'
      ? AVAILABILITY_BY_RADIO_STATE[this.radioState]
      : AVAILABILITY_BY_PERMISSION[this.permission];
  }

  async checkPermission(): Promise<void> {
    const status = await this.permissions.checkBluetooth();
    // Android reports a refused permission as 'requestable' to a check.
    const isStillDenied = this.permission === 'denied' && status === 'requestable';
    this.setPermission(isStillDenied ? 'denied' : status);
  }

  async requestPermission(): Promise<void> {
    const status = await this.permissions.requestBluetooth();
    this.setPermission(status === 'requestable' ? 'denied' : status);
  }

  private setPermission(permission: PermissionStatus): void {
    this.permission = permission;
    if (permission === 'granted' && !this.isMonitoringRadio) {
      this.isMonitoringRadio = true;
      this.transport.monitorRadioState(radioState => {
        this.radioState = radioState;
        this.onUpdate();
      });
    }
    this.onUpdate();
  }
}
