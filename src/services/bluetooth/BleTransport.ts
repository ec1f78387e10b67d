import type {ConnectionFailure} from '../../domain/device';
import type {ScanFailure, Unsubscribe} from './DeviceGateway';

export type RadioState = 'unknown' | 'unsupported' | 'unauthorized' | 'poweredOff' | 'poweredOn';

export type ScanMode = 'lowLatency' | 'balanced';

export interface Advertisement {
  deviceId: string;
  /** The advertised name, then the name cached by the system. Either can be absent. */
  names: string[];
  serviceUuids: string[];
  rssiDbm: number | null;
}

export interface ScanListener {
  onAdvertisement(advertisement: Advertisement): void;
  /** The scan has ended. */
  onFailure(failure: ScanFailure): void;
}

/** One connection with its discovered characteristics. UUIDs are in lower-case 128-bit form. */
export interface BleLink {
  /** The signal given to `connect`. Timers that belong to the link must stop when it aborts. */
  readonly signal: AbortSignal;
  /** Rejects if the link or a subscription without `isOptional` fails before `signal` aborts. */
  readonly loss: Promise<never>;
  hasCharacteristic(uuid: string): boolean;
  isNotifiable(uuid: string): boolean;
  readValue(uuid: string): Promise<Uint8Array>;
  writeValue(uuid: string, bytes: Uint8Array): Promise<void>;
  /** Calls `listener` until `signal` aborts. Nothing confirms that the subscription is active. */
  monitorValue(
    uuid: string,
    listener: (bytes: Uint8Array) => void,
    options?: {isOptional: boolean},
  ): void;
  requestMtu(byteCount: number): Promise<void>;
}

/** GATT operations. Call nothing before the permission is granted: iOS would prompt for it. */
export interface BleTransport {
  /** Calls `listener` with the current state and with every change, for the life of the app. */
  monitorRadioState(listener: (state: RadioState) => void): void;
  /** The caller stops one scan before it starts another. */
  startScan(mode: ScanMode, listener: ScanListener): Unsubscribe;
  /** Connects and discovers. Aborting `signal` cancels the attempt or closes the link. */
  connect(deviceId: string, timeoutMs: number, signal: AbortSignal): Promise<BleLink>;
}

/** An error with a known cause. The gateway treats any other error as 'unreachable'. */
export class ConnectionError extends Error {
  readonly failure: ConnectionFailure;

  constructor(failure: ConnectionFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

export function getConnectionFailure(error: unknown): ConnectionFailure {
  return error instanceof ConnectionError ? error.failure : 'unreachable';
}

/** Expands a 16-bit UUID, such as '180f', with the Bluetooth base UUID. */
export function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}
