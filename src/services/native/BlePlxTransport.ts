import {
  BleErrorCode,
  BleManager,
  fullUUID,
  ScanMode as PlxScanMode,
  type BleError,
  type Device,
  type State,
} from 'react-native-ble-plx';
import {throwIfAborted, waitForPromise} from '../bluetooth/abortableTimers';
import type {
  Advertisement,
  BleLink,
  BleTransport,
  RadioState,
  ScanListener,
  ScanMode,
} from '../bluetooth/BleTransport';
import type {Unsubscribe} from '../bluetooth/DeviceGateway';
import {BlePlxLink} from './BlePlxLink';

const RADIO_STATES: Record<State, RadioState> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'poweredOff',
  PoweredOn: 'poweredOn',
};

const SCAN_MODES = {lowLatency: PlxScanMode.LowLatency, balanced: PlxScanMode.Balanced};

const CANCELLATION_TIMEOUT_MS = 5000;

// The library rejects a clean-up call when there is nothing left to clean up.
function ignoreError(): void {}

function createAdvertisement(device: Device): Advertisement {
  return {
    deviceId: device.id,
    names: [device.localName, device.name].flatMap(name => name || []),
    serviceUuids: (device.serviceUUIDs ?? []).map(fullUUID),
    rssiDbm: device.rssi,
  };
}

export class BlePlxTransport implements BleTransport {
  private manager: BleManager | null = null;
  private readonly cancellations = new Map<string, Promise<unknown>>();

  monitorRadioState(listener: (state: RadioState) => void): void {
    const handleState = (state: State) => listener(RADIO_STATES[state]);
    // onStateChange's emitCurrentState option leaves a failed read unhandled in 3.5.1.
    this.getManager().onStateChange(handleState);
    this.getManager()
      .state()
      .then(handleState, () => listener('unknown'));
  }

  startScan(mode: ScanMode, listener: ScanListener): Unsubscribe {
    const manager = this.getManager();
    let isStopped = false;
    const handleError = (error: BleError) => {
      if (!isStopped) {
        const isLocationOff = error.errorCode === BleErrorCode.LocationServicesDisabled;
        listener.onFailure(isLocationOff ? 'locationOff' : 'scanFailed');
      }
    };
    // There is no service filter, because several supported devices advertise no service.
    manager
      .startDeviceScan(
        null,
        {scanMode: SCAN_MODES[mode], allowDuplicates: true},
        (error, device) => {
          if (error) {
            handleError(error);
          } else if (device) {
            listener.onAdvertisement(createAdvertisement(device));
          }
        },
      )
      .catch(handleError);
    return () => {
      isStopped = true;
      manager.stopDeviceScan().catch(ignoreError);
    };
  }

  async connect(deviceId: string, timeoutMs: number, signal: AbortSignal): Promise<BleLink> {
    // Android rejects an attempt while the previous one is still closing.
    const cancellation = this.cancellations.get(deviceId) ?? Promise.resolve();
    await waitForPromise(cancellation, CANCELLATION_TIMEOUT_MS, signal);
    signal.addEventListener('abort', () => this.cancelConnection(deviceId));
    const device = await this.getManager().connectToDevice(deviceId, {timeout: timeoutMs});
    // On Android the native attempt starts late, so an early cancellation can miss it.
    if (signal.aborted) {
      this.cancelConnection(deviceId);
    }
    throwIfAborted(signal);
    // The link subscribes to disconnect events only now, because failed attempts also raise them.
    const link = new BlePlxLink(device, signal);
    await Promise.race([link.loss, link.discoverCharacteristics()]);
    return link;
  }

  private cancelConnection(deviceId: string): void {
    this.cancellations.set(
      deviceId,
      this.getManager().cancelDeviceConnection(deviceId).catch(ignoreError),
    );
  }

  // Constructing BleManager shows the iOS permission prompt, so it waits for the first use.
  private getManager(): BleManager {
    this.manager ??= new BleManager();
    return this.manager;
  }
}
