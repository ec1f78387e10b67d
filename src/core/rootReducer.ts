import {combineSlices} from '@reduxjs/toolkit';
import {devicesSlice} from './devices.slice';
import {knownDevicesSlice} from './knownDevices.slice';
import {librarySlice} from './library.slice';
import {settingsSlice} from './settings.slice';

export const rootReducer = combineSlices(
  devicesSlice,
  knownDevicesSlice,
  librarySlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
