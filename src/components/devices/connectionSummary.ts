import {isConnectionPending, type Device} from '../../domain/device';
import type {BluetoothAvailability} from '../../services/bluetooth/DeviceGateway';

export interface ConnectionSummary {
  label: string;
  tone: 'success' | 'warning' | 'danger' | 'neutral';
}

const STATE_SUMMARIES: Record<Device['state'], ConnectionSummary> = {
  connected: {label: 'Connected', tone: 'success'},
  connecting: {label: 'Connecting…', tone: 'warning'},
  disconnected: {label: 'Disconnected', tone: 'neutral'},
  error: {label: 'Can’t connect', tone: 'danger'},
};

export function summarizeDevice(device: Device): ConnectionSummary {
  return device.isRetrying
    ? {label: 'Reconnecting…', tone: 'warning'}
    : STATE_SUMMARIES[device.state];
}

export function summarizeDevices(
  devices: readonly Device[],
  availability: BluetoothAvailability,
): ConnectionSummary {
  if (availability === 'poweredOff') {
    return {label: 'Bluetooth off', tone: 'warning'};
  }
  // A link loss comes first, so that a connected light does not hide a dropped laser.
  const retryingDevice = devices.find(device => device.isRetrying);
  if (retryingDevice) {
    return summarizeDevice(retryingDevice);
  }
  const connectedDevices = devices.filter(device => device.state === 'connected');
  const failedLaser = devices.find(device => device.type === 'laser' && device.state === 'error');
  if (failedLaser && !connectedDevices.some(device => device.type === 'laser')) {
    return summarizeDevice(failedLaser);
  }
  if (connectedDevices.length > 0) {
    const label =
      connectedDevices.length === 1
        ? connectedDevices[0].name
        : `${connectedDevices.length} connected`;
    return {label, tone: 'success'};
  }
  const pendingOrFailedDevice =
    devices.find(isConnectionPending) ?? devices.find(device => device.state === 'error');
  return pendingOrFailedDevice
    ? summarizeDevice(pendingOrFailedDevice)
    : {label: 'Not connected', tone: 'neutral'};
}
