import {fromByteArray, toByteArray} from 'base64-js';
import {
  BleAndroidErrorCode,
  BleATTErrorCode,
  BleError,
  fullUUID,
  type Characteristic,
  type Device,
  type Subscription,
} from 'react-native-ble-plx';
import {throwIfAborted, waitForPromise} from '../bluetooth/abortableTimers';
import {ConnectionError, type BleLink} from '../bluetooth/BleTransport';

// Android's own limit; iOS has none. It also leaves time to answer a pairing dialog.
const OPERATION_TIMEOUT_MS = 30_000;

function isPairingError(error: BleError): boolean {
  return (
    error.attErrorCode === BleATTErrorCode.InsufficientAuthentication ||
    error.attErrorCode === BleATTErrorCode.InsufficientEncryption ||
    error.androidErrorCode === BleAndroidErrorCode.AuthFail
  );
}

function convertError(error: unknown): unknown {
  return error instanceof BleError && isPairingError(error)
    ? new ConnectionError('pairingRequired', error.message)
    : error;
}

/** One connection. Its Characteristic objects become invalid when the device disconnects. */
export class BlePlxLink implements BleLink {
  readonly loss: Promise<never>;
  private rejectLoss?: (error: unknown) => void;
  private readonly characteristics = new Map<string, Characteristic>();

  constructor(
    private readonly device: Device,
    readonly signal: AbortSignal,
  ) {
    this.loss = new Promise((_resolve, reject) => {
      this.rejectLoss = reject;
    });
    this.removeOnAbort(
      device.onDisconnected(() => this.reportLoss(new Error(`Device ${device.id} disconnected`))),
    );
  }

  async discoverCharacteristics(): Promise<void> {
    await this.runOperation(() => this.device.discoverAllServicesAndCharacteristics());
    for (const service of await this.device.services()) {
      for (const characteristic of await service.characteristics()) {
        this.characteristics.set(fullUUID(characteristic.uuid), characteristic);
      }
    }
  }

  hasCharacteristic(uuid: string): boolean {
    return this.characteristics.has(uuid);
  }

  isNotifiable(uuid: string): boolean {
    return this.getCharacteristic(uuid).isNotifiable;
  }

  async readValue(uuid: string): Promise<Uint8Array> {
    const {value} = await this.runOperation(() => this.getCharacteristic(uuid).read());
    return toByteArray(value ?? '');
  }

  async writeValue(uuid: string, bytes: Uint8Array): Promise<void> {
    const characteristic = this.getCharacteristic(uuid);
    const base64 = fromByteArray(bytes);
    await this.runOperation(() =>
      characteristic.isWritableWithResponse
        ? characteristic.writeWithResponse(base64)
        : characteristic.writeWithoutResponse(base64),
    );
  }

  monitorValue(
    uuid: string,
    listener: (bytes: Uint8Array) => void,
    {isOptional = false} = {},
  ): void {
    if (this.signal.aborted) {
      return;
    }
    this.removeOnAbort(
      this.getCharacteristic(uuid).monitor((error, characteristic) => {
        if (error && !isOptional) {
          // Any error ends the monitor, which would leave the device connected but silent.
          this.reportLoss(error);
        } else if (characteristic?.value && !this.signal.aborted) {
          listener(toByteArray(characteristic.value));
        }
      }),
    );
  }

  async requestMtu(byteCount: number): Promise<void> {
    await this.runOperation(() => this.device.requestMTU(byteCount));
  }

  private getCharacteristic(uuid: string): Characteristic {
    const characteristic = this.characteristics.get(uuid);
    if (!characteristic) {
      throw new ConnectionError(
        'unsupportedDevice',
        `Device ${this.device.id} has no characteristic ${uuid}`,
      );
    }
    return characteristic;
  }

  private async runOperation<Result>(startOperation: () => Promise<Result>): Promise<Result> {
    throwIfAborted(this.signal);
    const operation = startOperation().catch((error: unknown) => {
      throw convertError(error);
    });
    if (!(await waitForPromise(operation, OPERATION_TIMEOUT_MS, this.signal))) {
      throw new Error(`GATT operation on ${this.device.id} exceeded ${OPERATION_TIMEOUT_MS} ms`);
    }
    return operation;
  }

  // The library raises the same events for an intentional disconnection; `signal` tells them apart.
  private reportLoss(error: unknown): void {
    if (!this.signal.aborted) {
      this.rejectLoss?.(convertError(error));
    }
  }

  private removeOnAbort(subscription: Subscription): void {
    this.signal.addEventListener('abort', () => subscription.remove());
  }
}
