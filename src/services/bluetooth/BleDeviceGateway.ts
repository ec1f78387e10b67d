import mitt from 'mitt';
import type {Device, KnownDevice, LaserReading, LightState} from '../../domain/device';
import type {Permissions} from '../AppServices';
import {AvailabilityMonitor} from './AvailabilityMonitor';
import type {BleTransport, ScanMode} from './BleTransport';
import {DeviceConnection} from './DeviceConnection';
import type {DeviceGateway, DeviceNotice, GatewayStatus, Unsubscribe} from './DeviceGateway';
import {DeviceModel, type GatewayEvents} from './DeviceModel';
import {DeviceScanner} from './DeviceScanner';

const SEARCH_DURATION_MS = 30_000;

export class BleDeviceGateway implements DeviceGateway {
  private readonly events = mitt<GatewayEvents>();
  private readonly connections = new Map<string, DeviceConnection>();
  private readonly searchRequests = new Set<symbol>();
  private readonly watchRequests = new Set<symbol>();
  private readonly availabilityMonitor: AvailabilityMonitor;
  private readonly scanner: DeviceScanner;
  private isInForeground = true;

  constructor(
    private readonly transport: BleTransport,
    permissions: Permissions,
  ) {
    this.availabilityMonitor = new AvailabilityMonitor(transport, permissions, () =>
      this.applyAvailability(),
    );
    this.scanner = new DeviceScanner(transport, {
      onAdvertisement: deviceId => void this.connections.get(deviceId)?.handleAdvertisement(),
      onChange: () => this.refreshStatus(),
    });
    this.events.on('device', device => this.handleDeviceChange(device));
  }

  restoreDevices(knownDevices: readonly KnownDevice[]): void {
    knownDevices
      .filter(device => !this.connections.has(device.id))
      .forEach(device => this.addConnection(device));
    this.refreshStatus();
  }

  async enterForeground(): Promise<void> {
    this.isInForeground = true;
    this.connections.forEach(connection => connection.refreshLightState());
    await this.availabilityMonitor.checkPermission();
  }

  enterBackground(): void {
    this.isInForeground = false;
    this.refreshStatus();
  }

  requestPermission(): Promise<void> {
    return this.availabilityMonitor.requestPermission();
  }

  getStatus(): GatewayStatus {
    return {
      availability: this.availabilityMonitor.getAvailability(),
      scanState: this.scanner.failure ?? (this.searchRequests.size > 0 ? 'searching' : 'idle'),
      devices: [...this.connections.values()].map(connection => connection.device),
      nearbyDevices: this.scanner.getDevices().filter(device => !this.connections.has(device.id)),
    };
  }

  scan(): Unsubscribe {
    const removeRequest = this.addScanRequest(this.searchRequests);
    const timeoutId = setTimeout(removeRequest, SEARCH_DURATION_MS);
    return () => {
      clearTimeout(timeoutId);
      removeRequest();
    };
  }

  watchKnownDevices(): Unsubscribe {
    return this.addScanRequest(this.watchRequests);
  }

  async connect(deviceId: string): Promise<void> {
    if (!this.isReady()) {
      return;
    }
    const nearbyDevice = this.scanner.findDevice(deviceId);
    if (nearbyDevice && !this.connections.has(deviceId)) {
      const {id, name, type, driverId} = nearbyDevice;
      this.addConnection({id, name, type, driverId, lastSeen: null, shouldReconnect: false});
    }
    await this.connections.get(deviceId)?.connect();
  }

  disconnect(deviceId: string): void {
    this.connections.get(deviceId)?.disconnect();
  }

  forget(deviceId: string): void {
    this.disconnect(deviceId);
    this.connections.delete(deviceId);
    this.refreshStatus();
  }

  renameDevice(deviceId: string, name: string): void {
    this.getConnection(deviceId).model.updateDevice({name});
  }

  async triggerMeasurement(deviceId: string): Promise<void> {
    await this.getConnection(deviceId).triggerMeasurement();
  }

  async setLight(deviceId: string, on: boolean, brightness: number): Promise<void> {
    await this.getConnection(deviceId).setLight(on, brightness);
  }

  onStatus(listener: (status: GatewayStatus) => void): Unsubscribe {
    return this.addListener('status', listener);
  }

  onReading(listener: (reading: LaserReading) => void): Unsubscribe {
    return this.addListener('reading', listener);
  }

  onLightState(listener: (state: LightState) => void): Unsubscribe {
    return this.addListener('lightState', listener);
  }

  onNotice(listener: (notice: DeviceNotice) => void): Unsubscribe {
    return this.addListener('notice', listener);
  }

  private addListener<Name extends keyof GatewayEvents>(
    name: Name,
    listener: (event: GatewayEvents[Name]) => void,
  ): Unsubscribe {
    this.events.on(name, listener);
    return () => this.events.off(name, listener);
  }

  private addConnection(device: KnownDevice): void {
    const model = new DeviceModel(device, this.events);
    this.connections.set(device.id, new DeviceConnection(this.transport, model));
  }

  private getConnection(deviceId: string): DeviceConnection {
    const connection = this.connections.get(deviceId);
    if (!connection) {
      throw new Error(`Unknown deviceId ${deviceId}`);
    }
    return connection;
  }

  private addScanRequest(requests: Set<symbol>): Unsubscribe {
    const request = Symbol();
    requests.add(request);
    this.refreshStatus();
    return () => {
      requests.delete(request);
      this.refreshStatus();
    };
  }

  private isReady(): boolean {
    return this.availabilityMonitor.getAvailability() === 'ready';
  }

  private applyAvailability(): void {
    for (const connection of this.connections.values()) {
      if (this.isReady()) {
        void connection.reconnect();
      } else {
        connection.closeLink();
      }
    }
    this.refreshStatus();
  }

  private handleDeviceChange(device: Device): void {
    // A connected device stops advertising.
    if (device.state === 'connected') {
      this.scanner.removeDevice(device.id);
    }
    this.refreshStatus();
  }

  /** Starts or stops the scan to suit the current state, then publishes that state. */
  private refreshStatus(): void {
    this.scanner.setMode(this.getScanMode());
    this.events.emit('status', this.getStatus());
  }

  private getScanMode(): ScanMode | null {
    const connections = [...this.connections.values()];
    // Scanning disturbs a connection attempt, but waiting for an absent device must not block a search.
    const isConnectingNearby = connections.some(
      ({device}) => device.state === 'connecting' && this.scanner.findDevice(device.id),
    );
    if (!this.isReady() || !this.isInForeground || isConnectingNearby) {
      return null;
    }
    if (this.searchRequests.size > 0) {
      return 'lowLatency';
    }
    const hasMissingDevice = connections.some(connection => connection.needsReconnection());
    return this.watchRequests.size > 0 && hasMissingDevice ? 'balanced' : null;
  }
}
