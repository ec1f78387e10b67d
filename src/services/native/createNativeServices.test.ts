import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {BleManager} from 'react-native-ble-plx';
import {usesMetricSystem} from 'react-native-localize';
import {captureRef} from 'react-native-view-shot';
import {createNativeServices} from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({getMany: async () => ({})}),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-fs', () => jest.requireActual('../../../test/fakes/fakeReactNativeFs'));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-crop-picker', () => ({}));
jest.mock('react-native-localize', () => ({usesMetricSystem: jest.fn()}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

it('creates no BleManager, which would show the iOS Bluetooth prompt at launch', () => {
  createNativeServices();

  expect(BleManager).not.toHaveBeenCalled();
});

it('captures a view as base64 without size options, whose unit differs by platform', async () => {
  const view = {};

  await createNativeServices().viewCapture.captureView(view, 'jpg');

  expect(captureRef).toHaveBeenCalledWith(view, {format: 'jpg', quality: 0.9, result: 'base64'});
});

it.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('passes keepAwake.setEnabled(%s) to the library', (isEnabled, expectedFunction) => {
  createNativeServices().keepAwake.setEnabled(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

it.each([
  [true, 'metric'],
  [false, 'imperial'],
])('maps usesMetricSystem %s to the unit system %s', (isMetric, expectedUnitSystem) => {
  usesMetricSystem.mockReturnValue(isMetric);

  expect(createNativeServices().locale.getUnitSystem()).toBe(expectedUnitSystem);
});
