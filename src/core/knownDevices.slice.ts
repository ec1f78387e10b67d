import {createSlice} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Device, KnownDevice} from '../domain/device';
import {setGatewayStatus} from './devices.slice';

const initialState: KnownDevice[] = [];

function getStoredFields({
  id,
  name,
  type,
  driverId,
  lastSeen,
  shouldReconnect,
}: Device): KnownDevice {
  return {id, name, type, driverId, lastSeen, shouldReconnect};
}

/** The stored fields of each device that has connected at least once. */
export const knownDevicesSlice = createSlice({
  name: 'knownDevices',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(setGatewayStatus, (storedDevices, action) => {
      const devices = action.payload.devices
        .filter(device => device.lastSeen !== null)
        .map(getStoredFields);
      // redux-persist writes whenever the reference changes.
      const isUnchanged =
        devices.length === storedDevices.length &&
        devices.every((device, index) => shallowEqual(device, storedDevices[index]));
      return isUnchanged ? storedDevices : devices;
    }),
});
