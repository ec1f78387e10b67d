import {getSignalStrength, type NearbyDevice} from '../../domain/device';
import type {Advertisement, BleTransport, ScanMode} from './BleTransport';
import {matchesAdvertisement} from './DeviceDriver';
import type {ScanFailure} from './DeviceGateway';
import {DRIVERS} from './drivers';

// Android rejects a sixth scan start within 30 s. The extra second is a margin.
const THROTTLE_START_COUNT = 5;
const THROTTLE_WINDOW_MS = 31_000;

// The slowest known advertising interval is the Bosch GLM 120 C's 8 s.
const ADVERTISEMENT_EXPIRY_MS = 12_000;
const EXPIRY_CHECK_INTERVAL_MS = 2000;

interface ScannerListener {
  /** Called for every advertisement, whether or not a driver matches it. */
  onAdvertisement(deviceId: string): void;
  onChange(): void;
}

/** Runs at most one scan, within Android's rate limit, and lists the supported devices that it finds. */
export class DeviceScanner {
  failure: ScanFailure | null = null;
  private mode: ScanMode | null = null;
  private startTimesMs: number[] = [];
  /** Stops the running scan, or cancels the scheduled one. */
  private cancelScan: (() => void) | null = null;
  private readonly results = new Map<string, {device: NearbyDevice; receivedAtMs: number}>();

  constructor(
    private readonly transport: BleTransport,
    private readonly listener: ScannerListener,
  ) {}

  getDevices(): NearbyDevice[] {
    return [...this.results.values()].map(result => result.device);
  }

  findDevice(deviceId: string): NearbyDevice | undefined {
    return this.results.get(deviceId)?.device;
  }

  removeDevice(deviceId: string): void {
    this.results.delete(deviceId);
  }

  /** Scans in `mode`, or stops if it is null. Repeating the current mode has no effect. */
  setMode(mode: ScanMode | null): void {
    if (mode === this.mode) {
      return;
    }
    this.mode = mode;
    this.failure = null;
    this.stopScan();
    if (mode) {
      this.scheduleScan(mode, this.getThrottleDelayMs());
    }
  }

  private getThrottleDelayMs(): number {
    return this.startTimesMs.length < THROTTLE_START_COUNT
      ? 0
      : Math.max(0, this.startTimesMs[0] + THROTTLE_WINDOW_MS - Date.now());
  }

  private scheduleScan(mode: ScanMode, delayMs: number): void {
    const timeoutId = setTimeout(() => this.startScan(mode), delayMs);
    this.cancelScan = () => clearTimeout(timeoutId);
  }

  private startScan(mode: ScanMode): void {
    this.failure = null;
    this.startTimesMs = [...this.startTimesMs, Date.now()].slice(-THROTTLE_START_COUNT);
    const intervalId = setInterval(() => this.removeExpiredResults(), EXPIRY_CHECK_INTERVAL_MS);
    const stopTransportScan = this.transport.startScan(mode, {
      onAdvertisement: advertisement => {
        this.recordAdvertisement(advertisement);
        this.listener.onAdvertisement(advertisement.deviceId);
      },
      onFailure: failure => {
        this.failure = failure;
        this.results.clear();
        this.stopScan();
        this.scheduleScan(mode, THROTTLE_WINDOW_MS);
        this.listener.onChange();
      },
    });
    this.cancelScan = () => {
      clearInterval(intervalId);
      stopTransportScan();
    };
    this.listener.onChange();
  }

  private stopScan(): void {
    this.cancelScan?.();
    this.cancelScan = null;
  }

  private recordAdvertisement(advertisement: Advertisement): void {
    const driver = DRIVERS.find(candidate => matchesAdvertisement(candidate, advertisement));
    if (!driver) {
      return;
    }
    const previousDevice = this.findDevice(advertisement.deviceId);
    const advertisedName = advertisement.names.at(0)?.replaceAll('_', ' ');
    const device: NearbyDevice = {
      id: advertisement.deviceId,
      name: advertisedName ?? previousDevice?.name ?? driver.defaultName,
      type: driver.type,
      driverId: driver.id,
      signalStrength: getSignalStrength(advertisement.rssiDbm),
    };
    this.results.set(device.id, {device, receivedAtMs: Date.now()});
    // A device advertises several times a second, so only visible changes are published.
    if (
      device.name !== previousDevice?.name ||
      device.signalStrength !== previousDevice.signalStrength
    ) {
      this.listener.onChange();
    }
  }

  private removeExpiredResults(): void {
    this.results.forEach(({receivedAtMs}, deviceId) => {
      if (Date.now() - receivedAtMs > ADVERTISEMENT_EXPIRY_MS) {
        this.removeDevice(deviceId);
        this.listener.onChange();
      }
    });
  }
}
