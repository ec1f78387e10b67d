import type {Settings} from '../src/domain/settings';
import type {AppServices} from '../src/services/AppServices';
import {BleDeviceGateway} from '../src/services/bluetooth/BleDeviceGateway';
import {BrowserPermissions} from './browser/BrowserPermissions';
import {BrowserPhotoPicker} from './browser/BrowserPhotoPicker';
import {canvasViewCapture} from './browser/canvasViewCapture';
import {DownloadShareSheet} from './browser/DownloadShareSheet';
import {FaultInjector} from './browser/FaultInjector';
import {IndexedDbFileSystem} from './browser/IndexedDbFileSystem';
import {IndexedDbKeyValueStorage} from './browser/IndexedDbKeyValueStorage';
import {FakeBluetooth} from './fakes/bluetooth/FakeBluetooth';
import {persistFakeBluetooth} from './fakes/bluetooth/persistFakeBluetooth';
import {loadSampleJob} from './sample/loadSampleJob';
import {writeSettings} from './sample/writeSettings';

/** The preview's services, and the controls that the panel and the browser tests use. */
export interface Preview {
  services: AppServices;
  permissions: BrowserPermissions;
  faults: FaultInjector;
  bluetooth: FakeBluetooth;
  writeSettings(overrides: Partial<Settings>): Promise<void>;
  loadSampleJob(): Promise<void>;
  deleteAllData(): Promise<void>;
}

declare global {
  interface Window {
    preview?: Preview;
  }
}

export async function createPreview(): Promise<Preview> {
  const faults = new FaultInjector();
  const permissions = new BrowserPermissions();
  const bluetooth = new FakeBluetooth();
  persistFakeBluetooth(bluetooth);
  const keyValueStorage = new IndexedDbKeyValueStorage(faults);
  const fileSystem = await IndexedDbFileSystem.openDatabase();
  const countryCode = new Intl.Locale(navigator.language).maximize().region ?? 'GB';

  const services: AppServices = {
    deviceGateway: new BleDeviceGateway(bluetooth.transport, permissions),
    keyValueStorage,
    fileSystem,
    permissions,
    photoPicker: new BrowserPhotoPicker(permissions),
    viewCapture: canvasViewCapture,
    shareSheet: new DownloadShareSheet(faults),
    crashReporter: {capture: error => console.warn(error), enable: () => {}},
    haptics: {playTick: () => {}},
    keepAwake: {setEnabled: () => {}},
    locale: {
      getUnitSystem: () => (countryCode === 'US' ? 'imperial' : 'metric'),
      getCountryCode: () => countryCode,
    },
    splash: {hide: async () => {}},
  };

  return {
    services,
    permissions,
    faults,
    bluetooth,
    writeSettings: overrides => writeSettings(keyValueStorage, overrides),
    loadSampleJob: () => loadSampleJob(services),
    async deleteAllData() {
      localStorage.clear();
      await Promise.all([keyValueStorage.deleteAllRecords(), fileSystem.deleteAllFiles()]);
    },
  };
}
