import {combineSlices} from '@reduxjs/toolkit';
import {librarySlice} from './library.slice';
import {settingsSlice} from './settings.slice';

export const rootReducer = combineSlices(librarySlice, settingsSlice);

export type RootState = ReturnType<typeof rootReducer>;
