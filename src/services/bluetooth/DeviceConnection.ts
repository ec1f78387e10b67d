import {
  getOutputLevelPct,
  isConnectionPending,
  type ConnectionFailure,
  type Device,
} from '../../domain/device';
import {throwIfAborted, waitForDelay} from './abortableTimers';
import {ConnectionError, getConnectionFailure, type BleTransport} from './BleTransport';
import type {DeviceCommands} from './DeviceDriver';
import type {DeviceModel} from './DeviceModel';
import {DRIVERS} from './drivers';
import {LightWriter} from './lights/LightWriter';
import {monitorBatteryLevel} from './monitorBatteryLevel';

const RETRY_DELAYS_MS = [1000, 2000, 4000];
// Android often fails a first attempt with GATT status 133 and accepts the second.
const USER_ATTEMPT_DELAYS_MS = [0, 1000];

// Reported times: 64 s for a first connection to a GLM 50 C, 9 s for a reconnection to a DISTO D2.
const FIRST_CONNECTION_TIMEOUT_MS = 75_000;
const RECONNECTION_TIMEOUT_MS = 15_000;

// A GLM 120 C advertises while switched off, so an advertisement does not prove that it will connect.
const ADVERTISEMENT_COOLDOWN_MS = 10_000;

/** Connects one device, and reconnects it after a link loss. */
export class DeviceConnection {
  /** Owns the current delay, attempt or link. Callbacks of earlier ones see an aborted signal. */
  private controller = new AbortController();
  private commands: DeviceCommands = {};
  private lightWriter: LightWriter | null = null;
  private cooldownEndMs = 0;

  constructor(
    private readonly transport: BleTransport,
    readonly model: DeviceModel,
  ) {}

  get device(): Device {
    return this.model.device;
  }

  /** Connects at the user's request. */
  async connect(): Promise<void> {
    if (this.isIdle()) {
      this.model.updateDevice({shouldReconnect: this.device.lastSeen !== null});
      await this.runAttempts(USER_ATTEMPT_DELAYS_MS, 'error');
    }
  }

  disconnect(): void {
    this.model.updateDevice({shouldReconnect: false});
    this.closeLink();
  }

  /** Closes the link or cancels the attempts, and leaves automatic reconnection enabled. */
  closeLink(): void {
    this.releaseLink();
    this.model.updateDevice({state: 'disconnected', isRetrying: false, failure: null});
  }

  /** Excludes a device that needs pairing, because each attempt would show the system dialog. */
  needsReconnection(): boolean {
    return (
      this.device.shouldReconnect && this.isIdle() && this.device.failure !== 'pairingRequired'
    );
  }

  /** Makes one attempt. A device that is switched off keeps its state, since that is not a fault. */
  async reconnect(): Promise<void> {
    if (this.needsReconnection()) {
      await this.runAttempts([0], this.device.state);
    }
  }

  async handleAdvertisement(): Promise<void> {
    if (this.needsReconnection() && Date.now() >= this.cooldownEndMs) {
      await this.reconnect();
      this.cooldownEndMs = this.isIdle() ? Date.now() + ADVERTISEMENT_COOLDOWN_MS : 0;
    }
  }

  async triggerMeasurement(): Promise<void> {
    if (!this.commands.triggerMeasurement) {
      throw new Error(`Device ${this.device.id} is not connected or has no remote trigger`);
    }
    await this.commands.triggerMeasurement();
  }

  async setLight(on: boolean, brightness: number): Promise<void> {
    if (!this.lightWriter) {
      throw new Error(`Device ${this.device.id} is not a connected light`);
    }
    await this.lightWriter.setLight(on, brightness);
  }

  refreshLightState(): void {
    this.commands.light?.queryState().catch(() => {
      // The previous report and its time stay on screen.
    });
  }

  private isIdle(): boolean {
    return this.device.state !== 'connected' && !isConnectionPending(this.device);
  }

  /** Makes one attempt after each of `delaysMs`. Ends in `unreachableState` if none reaches the device. */
  private async runAttempts(delaysMs: number[], unreachableState: Device['state']): Promise<void> {
    for (const delayMs of delaysMs) {
      const failure = await this.runAttempt(delayMs);
      if (failure === null) {
        return;
      }
      if (failure !== 'unreachable') {
        this.endAttempts('error', failure);
        return;
      }
    }
    this.endAttempts(unreachableState, 'unreachable');
  }

  private endAttempts(state: Device['state'], failure: ConnectionFailure): void {
    this.model.updateDevice({
      state,
      isRetrying: false,
      failure: state === 'error' ? failure : null,
    });
  }

  /** Returns null if the attempt succeeded or was cancelled. */
  private async runAttempt(delayMs: number): Promise<ConnectionFailure | null> {
    this.controller = new AbortController();
    const {signal} = this.controller;
    try {
      if (delayMs > 0) {
        await waitForDelay(delayMs, signal);
      }
      await this.openLink(signal);
      return null;
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      this.releaseLink();
      return getConnectionFailure(error);
    }
  }

  private async openLink(signal: AbortSignal): Promise<void> {
    const {id, driverId, lastSeen} = this.device;
    const driver = DRIVERS.find(candidate => candidate.id === driverId);
    if (!driver) {
      throw new ConnectionError('unsupportedDevice', `Unknown driverId ${driverId}`);
    }
    // The battery may have been changed since the previous link.
    this.model.updateDevice({state: 'connecting', batteryPct: null});
    const timeoutMs = lastSeen === null ? FIRST_CONNECTION_TIMEOUT_MS : RECONNECTION_TIMEOUT_MS;
    const link = await this.transport.connect(id, timeoutMs, signal);
    const commands = await Promise.race([link.loss, driver.initializeLink(link, this.model)]);
    throwIfAborted(signal);

    this.commands = commands;
    this.lightWriter = commands.light
      ? new LightWriter(commands.light, () => getOutputLevelPct(this.model.lightState), signal)
      : null;
    this.model.updateDevice({
      state: 'connected',
      isRetrying: false,
      failure: null,
      lastSeen: new Date().toISOString(),
      shouldReconnect: true,
      canTrigger: commands.triggerMeasurement !== undefined,
    });
    monitorBatteryLevel(link, this.model);
    link.loss.catch(() => this.handleLinkLoss(signal));
  }

  private async handleLinkLoss(signal: AbortSignal): Promise<void> {
    if (!signal.aborted) {
      this.releaseLink();
      this.model.updateDevice({state: 'disconnected', isRetrying: true});
      await this.runAttempts(RETRY_DELAYS_MS, 'error');
    }
  }

  private releaseLink(): void {
    this.controller.abort();
    this.commands = {};
    this.lightWriter = null;
  }
}
