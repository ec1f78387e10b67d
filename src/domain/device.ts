export const DEVICE_TYPES = ['laser', 'light'] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

export const LASER_RANGE_MM = {minimum: 50, maximum: 200_000} as const;
export const MAX_DEVICE_NAME_LENGTH = 40;

const LOW_BATTERY_PCT = 15;
const STRONG_SIGNAL_DBM = -65;
const FAIR_SIGNAL_DBM = -80;

export type SignalStrength = 'strong' | 'fair' | 'weak';

export type ConnectionFailure = 'unreachable' | 'noReply' | 'pairingRequired' | 'unsupportedDevice';

export interface DeviceIdentity {
  /** The peripheral id: a MAC address on Android, a UUID on iOS. */
  id: string;
  name: string;
  type: DeviceType;
  driverId: string;
}

export interface NearbyDevice extends DeviceIdentity {
  signalStrength: SignalStrength;
}

/** The stored part of a device. */
export interface KnownDevice extends DeviceIdentity {
  /** When the device last connected, or null if it never has. */
  lastSeen: string | null;
  /** False before the first connection and after the user disconnects. */
  shouldReconnect: boolean;
}

export interface Device extends KnownDevice {
  state: 'disconnected' | 'connecting' | 'connected' | 'error';
  /** True from a link loss until a retry succeeds or the last one fails. */
  isRetrying: boolean;
  /** The cause of the 'error' state. */
  failure: ConnectionFailure | null;
  batteryPct: number | null;
  /** The low-battery flag of a device that reports one. */
  hasBatteryWarning: boolean;
  canTrigger: boolean;
}

export interface LaserReading {
  deviceId: string;
  valueMm: number;
  /** False if the driver cannot confirm that the value is a single distance. */
  isConfirmed: boolean;
}

/** The state that a light last reported. */
export interface LightState {
  deviceId: string;
  on: boolean;
  /** Percent, or null if the light has reported no level, as while it plays a colour effect. */
  brightness: number | null;
  reportedAtMs: number;
}

export function isInLaserRange(valueMm: number): boolean {
  return valueMm >= LASER_RANGE_MM.minimum && valueMm <= LASER_RANGE_MM.maximum;
}

export function isBatteryLow({batteryPct, hasBatteryWarning}: Device): boolean {
  return hasBatteryWarning || (batteryPct !== null && batteryPct <= LOW_BATTERY_PCT);
}

/** Returns true while a connection attempt is in flight or scheduled. */
export function isConnectionPending(device: Device): boolean {
  return device.state === 'connecting' || device.isRetrying;
}

/** Returns 0 unless the light is on, and null if it is on at an unreported level. */
export function getOutputLevelPct(state: LightState | undefined): number | null {
  return state?.on ? state.brightness : 0;
}

export function getSignalStrength(rssiDbm: number | null): SignalStrength {
  if (rssiDbm === null || rssiDbm < FAIR_SIGNAL_DBM) {
    return 'weak';
  }
  return rssiDbm < STRONG_SIGNAL_DBM ? 'fair' : 'strong';
}
