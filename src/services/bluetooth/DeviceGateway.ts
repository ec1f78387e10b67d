import type {
  Device,
  KnownDevice,
  LaserReading,
  LightState,
  NearbyDevice,
} from '../../domain/device';

export type Unsubscribe = () => void;

export type BluetoothAvailability =
  'checking' | 'permissionRequired' | 'permissionDenied' | 'unsupported' | 'poweredOff' | 'ready';

export type ScanFailure = 'locationOff' | 'scanFailed';

export type ScanState = 'idle' | 'searching' | ScanFailure;

export interface GatewayStatus {
  availability: BluetoothAvailability;
  scanState: ScanState;
  /** The devices that the user has connected, or is connecting. */
  devices: Device[];
  /** The other supported devices that advertised recently, in order of discovery. */
  nearbyDevices: NearbyDevice[];
}

export type LaserProblem = 'wrongMode' | 'wrongUnit' | 'measurementError';

export interface DeviceNotice {
  deviceName: string;
  code: LaserProblem | 'outOfRange' | 'lowBattery';
}

export interface DeviceGateway {
  /** Registers the stored devices that the gateway does not have yet. Connects nothing. */
  restoreDevices(knownDevices: readonly KnownDevice[]): void;
  /** Checks the permission without prompting, reconnects known devices and queries each light. */
  enterForeground(): Promise<void>;
  /** Pauses scanning. Links stay open, because Android's pairing dialog also backgrounds the app. */
  enterBackground(): void;
  requestPermission(): Promise<void>;
  getStatus(): GatewayStatus;

  /** Searches for supported devices for 30 s, or until the returned function is called. */
  scan(): Unsubscribe;
  /** Reconnects each known device that advertises, until the returned function is called. */
  watchKnownDevices(): Unsubscribe;
  /** Connects a nearby or known device. Resolves when the attempts end; the status holds the outcome. */
  connect(deviceId: string): Promise<void>;
  /** Closes the link or cancels the attempt, and disables automatic reconnection. */
  disconnect(deviceId: string): void;
  forget(deviceId: string): void;
  renameDevice(deviceId: string, name: string): void;

  /** Makes the laser measure. The value arrives through `onReading`. */
  triggerMeasurement(deviceId: string): Promise<void>;
  /**
   * Sets power and `brightness` (percent; 0 switches off). Rapid calls are coalesced. Resolves once
   * the light has reported the last requested state, and rejects if it does not.
   */
  setLight(deviceId: string, on: boolean, brightness: number): Promise<void>;

  onStatus(listener: (status: GatewayStatus) => void): Unsubscribe;
  /** Delivers the readings that pass the duplicate and range filters. */
  onReading(listener: (reading: LaserReading) => void): Unsubscribe;
  onLightState(listener: (state: LightState) => void): Unsubscribe;
  onNotice(listener: (notice: DeviceNotice) => void): Unsubscribe;
}
