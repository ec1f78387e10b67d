import {waitForDelay} from '../../../src/services/bluetooth/abortableTimers';
import type {
  BleLink,
  BleTransport,
  RadioState,
  ScanListener,
  ScanMode,
} from '../../../src/services/bluetooth/BleTransport';
import type {ScanFailure, Unsubscribe} from '../../../src/services/bluetooth/DeviceGateway';
import type {FakePeripheral} from './FakePeripheral';

const ADVERTISING_INTERVAL_MS = 500;

/** A radio with `peripherals` in range. */
export class FakeBleTransport implements BleTransport {
  radioState: RadioState = 'poweredOn';
  /** If set, every scan ends with this failure. */
  scanFailure: ScanFailure | null = null;
  /** The mode of the running scan. */
  scanMode: ScanMode | null = null;
  private radioListener: ((state: RadioState) => void) | null = null;

  constructor(readonly peripherals: FakePeripheral[]) {}

  setRadioState(radioState: RadioState): void {
    this.radioState = radioState;
    if (radioState !== 'poweredOn') {
      this.peripherals.forEach(peripheral => peripheral.dropLink());
    }
    this.radioListener?.(radioState);
  }

  monitorRadioState(listener: (state: RadioState) => void): void {
    this.radioListener = listener;
    listener(this.radioState);
  }

  startScan(mode: ScanMode, listener: ScanListener): Unsubscribe {
    if (this.scanMode) {
      throw new Error(`startScan was called while a ${this.scanMode} scan was running`);
    }
    this.scanMode = mode;
    const timeoutId = setTimeout(() => this.emitScanResults(listener), 0);
    const intervalId = setInterval(() => this.emitScanResults(listener), ADVERTISING_INTERVAL_MS);
    return () => {
      this.scanMode = null;
      clearTimeout(timeoutId);
      clearInterval(intervalId);
    };
  }

  /** An absent peripheral fails after its connection delay; a phone would wait for `timeoutMs`. */
  async connect(deviceId: string, timeoutMs: number, signal: AbortSignal): Promise<BleLink> {
    const peripheral = this.peripherals.find(candidate => candidate.id === deviceId);
    const delayMs = peripheral?.connectionDelayMs ?? 0;
    if (delayMs > 0) {
      await waitForDelay(Math.min(delayMs, timeoutMs), signal);
    }
    if (!peripheral?.isPoweredOn || peripheral.isConnected || delayMs > timeoutMs) {
      throw new Error(`Connection to ${deviceId} failed`);
    }
    return peripheral.openLink(signal);
  }

  private emitScanResults(listener: ScanListener): void {
    if (this.scanFailure) {
      listener.onFailure(this.scanFailure);
      return;
    }
    this.peripherals
      .filter(peripheral => peripheral.isAdvertising())
      .forEach(peripheral => listener.onAdvertisement(peripheral.getAdvertisement()));
  }
}
