import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import type {AppServices} from '../services/AppServices';
import {openRepository} from '../services/storage/openRepository';
import {openPreferenceStorage, PREFERENCES_KEY} from '../services/storage/preferenceStorage';
import {SCHEMA_VERSION} from '../services/storage/recordCodec';
import {PREFERENCE_SCHEMAS} from '../services/storage/schemas/preferenceSchemas';
import {showToast} from '../utils/toasts';
import {setLibrary} from './library.slice';
import {rootReducer} from './rootReducer';
import {updateSettings} from './settings.slice';
import type {AppStore} from './storeTypes';

/** Returns a store that holds the stored preferences and library. Rejects if either cannot be read. */
export async function createStore(services: AppServices): Promise<AppStore> {
  const [preferenceStorage, {repository, library}] = await Promise.all([
    openPreferenceStorage(services.keyValueStorage),
    openRepository(services),
  ]);
  const reducer = persistReducer(
    {
      key: PREFERENCES_KEY,
      keyPrefix: '',
      version: SCHEMA_VERSION,
      storage: preferenceStorage,
      whitelist: Object.keys(PREFERENCE_SCHEMAS),
      // On a timeout, redux-persist would continue with empty state and store it.
      timeout: 0,
      writeFailHandler: () =>
        showToast('error', 'Couldn’t save your settings. Check that the phone has free space.'),
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {...services, repository}},
        // Both development checks traverse the whole library on every action.
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
  store.dispatch(setLibrary(library));
  // Stored settings, if there are any, replace this default during rehydration.
  store.dispatch(updateSettings({defaultUnits: services.locale.getUnitSystem()}));
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  return store;
}
