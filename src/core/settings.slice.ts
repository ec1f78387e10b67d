import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {ADD_ON_IDS, ADD_ONS, type AddOnId} from '../domain/addOns';
import {DEFAULT_SETTINGS, type Settings} from '../domain/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(settings, action: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, action.payload);
    },
    setAddOnEnabled(settings, action: PayloadAction<{addOnId: AddOnId; isEnabled: boolean}>) {
      const {addOnId, isEnabled} = action.payload;
      settings.enabledAddOns = ADD_ON_IDS.filter(id =>
        id === addOnId ? isEnabled : settings.enabledAddOns.includes(id),
      );
    },
  },
  selectors: {
    selectSettings: settings => settings,
    selectEnabledAddOns: createSelector(
      (settings: Settings) => settings.enabledAddOns,
      addOnIds => addOnIds.map(id => ADD_ONS[id]),
    ),
    selectIsAddOnEnabled: (settings, addOnId: AddOnId) => settings.enabledAddOns.includes(addOnId),
  },
});

export const {updateSettings, setAddOnEnabled} = settingsSlice.actions;
export const {selectSettings, selectEnabledAddOns, selectIsAddOnEnabled} = settingsSlice.selectors;
