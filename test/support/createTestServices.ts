import {FakeBluetooth} from '../../dev/fakes/bluetooth/FakeBluetooth';
import {FakePermissions} from '../../dev/fakes/FakePermissions';
import {BleDeviceGateway} from '../../src/services/bluetooth/BleDeviceGateway';
import {FakeCrashReporter} from '../fakes/FakeCrashReporter';
import {InMemoryFileSystem} from '../fakes/InMemoryFileSystem';
import {InMemoryKeyValueStorage} from '../fakes/InMemoryKeyValueStorage';

// One white pixel.
const CAPTURED_IMAGES = {
  png: 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQAAAAA3bvkkAAAACklEQVQI12NoAAAAggCB3UNq9AAAAABJRU5ErkJggg==',
  jpg: '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAACf/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AVN//2Q==',
};

/** Returns AppServices made of fakes, with the fakes' controls as extra properties. */
export function createTestServices() {
  const permissions = new FakePermissions();
  const bluetooth = new FakeBluetooth();
  return {
    bluetooth,
    deviceGateway: new BleDeviceGateway(bluetooth.transport, permissions),
    keyValueStorage: new InMemoryKeyValueStorage(),
    fileSystem: new InMemoryFileSystem(),
    permissions,
    photoPicker: {
      pickPhoto: jest.fn(async source =>
        permissions.statuses[source] === 'denied'
          ? {status: 'denied'}
          : {status: 'picked', uri: `file:///tmp/${source}.jpg`, size: {width: 1200, height: 1600}},
      ),
    },
    viewCapture: {captureView: jest.fn(async (_view, format) => CAPTURED_IMAGES[format])},
    shareSheet: {shareFiles: jest.fn(async () => {})},
    crashReporter: new FakeCrashReporter(),
    haptics: {playTick: jest.fn()},
    keepAwake: {setEnabled: jest.fn()},
    locale: {getUnitSystem: jest.fn(() => 'metric'), getCountryCode: jest.fn(() => 'GB')},
    splash: {hide: jest.fn(async () => {})},
  };
}
