import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import {getCountry, usesMetricSystem} from 'react-native-localize';
import {captureRef} from 'react-native-view-shot';
import {sentryDsn} from '../../../app.json';
import type {AppServices} from '../AppServices';
import {BleDeviceGateway} from '../bluetooth/BleDeviceGateway';
import {BlePlxTransport} from './BlePlxTransport';
import {deleteExpiredExports, nativeFileSystem} from './nativeFileSystem';
import {includeDatabaseInBackups, nativeKeyValueStorage} from './nativeKeyValueStorage';
import {nativePermissions} from './nativePermissions';
import {nativePhotoPicker} from './nativePhotoPicker';
import {nativeShareSheet} from './nativeShareSheet';
import {SentryCrashReporter} from './SentryCrashReporter';

const CAPTURE_JPEG_QUALITY = 0.9;

/** Returns the phone's services and starts the file maintenance that runs once per launch. */
export function createNativeServices(): AppServices {
  // The app works without either task, and the next launch retries a failed one.
  void Promise.allSettled([includeDatabaseInBackups(), deleteExpiredExports()]);

  return {
    deviceGateway: new BleDeviceGateway(new BlePlxTransport(), nativePermissions),
    keyValueStorage: nativeKeyValueStorage,
    fileSystem: nativeFileSystem,
    photoPicker: nativePhotoPicker,
    shareSheet: nativeShareSheet,
    permissions: nativePermissions,
    crashReporter: new SentryCrashReporter(sentryDsn),
    viewCapture: {
      captureView: (view, format) =>
        captureRef(view, {format, quality: CAPTURE_JPEG_QUALITY, result: 'base64'}),
    },
    haptics: {playTick: () => HapticFeedback.trigger('impactMedium')},
    keepAwake: {setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake())},
    locale: {
      getUnitSystem: () => (usesMetricSystem() ? 'metric' : 'imperial'),
      getCountryCode: getCountry,
    },
    splash: {hide: () => BootSplash.hide({fade: true})},
  };
}
