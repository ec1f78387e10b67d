import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Device, LightState} from '../domain/device';
import type {GatewayStatus} from '../services/bluetooth/DeviceGateway';

interface DevicesState extends GatewayStatus {
  lightStates: Partial<Record<string, LightState>>;
}

const initialState: DevicesState = {
  availability: 'checking',
  scanState: 'idle',
  devices: [],
  nearbyDevices: [],
  lightStates: {},
};

function isConnectedLaser(device: Device): boolean {
  return device.type === 'laser' && device.state === 'connected';
}

/** Mirrors the gateway, which owns this state. */
export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    setGatewayStatus(state, action: PayloadAction<GatewayStatus>) {
      Object.assign(state, action.payload);
    },
    setLightState(state, action: PayloadAction<LightState>) {
      state.lightStates[action.payload.deviceId] = action.payload;
    },
  },
  selectors: {
    selectBluetoothAvailability: state => state.availability,
    selectScanState: state => state.scanState,
    selectDevices: state => state.devices,
    selectNearbyDevices: state => state.nearbyDevices,
    selectLights: createSelector(
      (state: DevicesState) => state.devices,
      devices => devices.filter(device => device.type === 'light'),
    ),
    selectLightState: (state, deviceId: string) => state.lightStates[deviceId],
    selectIsLaserConnected: state => state.devices.some(isConnectedLaser),
    selectTriggerableLaserId: state =>
      state.devices.find(device => isConnectedLaser(device) && device.canTrigger)?.id ?? null,
  },
});

export const {setGatewayStatus, setLightState} = devicesSlice.actions;
export const {
  selectBluetoothAvailability,
  selectScanState,
  selectDevices,
  selectNearbyDevices,
  selectLights,
  selectLightState,
  selectIsLaserConnected,
  selectTriggerableLaserId,
} = devicesSlice.selectors;
