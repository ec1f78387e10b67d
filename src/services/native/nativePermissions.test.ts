import {Platform} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {nativePermissions, requestPhotoPermission} from './nativePermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

function mockStatuses({check = 'denied', request = 'denied'}) {
  const createResponder = status => async permissions =>
    Object.fromEntries(permissions.map(permission => [permission, status]));
  checkMultiple.mockImplementation(createResponder(check));
  requestMultiple.mockImplementation(createResponder(request));
}

beforeEach(() => {
  jest.clearAllMocks();
  mockStatuses({});
});

describe('Bluetooth permission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('maps the library status %s to %s', async (libraryStatus, expectedStatus) => {
    mockStatuses({check: libraryStatus});

    expect(await nativePermissions.checkBluetooth()).toBe(expectedStatus);
  });

  it('does not prompt on a check', async () => {
    await nativePermissions.checkBluetooth();

    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it('is denied after a blocked request', async () => {
    mockStatuses({check: 'denied', request: 'blocked'});

    expect(await nativePermissions.requestBluetooth()).toBe('denied');
  });

  if (Platform.OS === 'ios') {
    it('is granted when the user allows it while the radio is off', async () => {
      mockStatuses({check: 'granted', request: 'unavailable'});

      expect(await nativePermissions.requestBluetooth()).toBe('granted');
    });
  } else {
    it.each([
      [30, ['android.permission.ACCESS_FINE_LOCATION']],
      [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    ])('on API level %i requests %j', async (apiLevel, expectedPermissions) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

      await nativePermissions.requestBluetooth();

      expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
    });

    it('is not granted while one of two permissions is missing', async () => {
      checkMultiple.mockResolvedValue({
        'android.permission.BLUETOOTH_SCAN': 'granted',
        'android.permission.BLUETOOTH_CONNECT': 'denied',
      });

      expect(await nativePermissions.checkBluetooth()).toBe('requestable');
    });
  }
});

describe('photo permission', () => {
  it.each([
    ['camera', {ios: ['ios.permission.CAMERA'], android: ['android.permission.CAMERA']}],
    ['library', {ios: ['ios.permission.PHOTO_LIBRARY'], android: []}],
  ])('requests only what the %s needs', async (source, expectedPermissions) => {
    await requestPhotoPermission(source);

    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions[Platform.OS]);
  });

  it.each([
    ['granted', true],
    ['limited', true],
    ['denied', false],
    ['blocked', false],
  ])('maps the library status %s to %s', async (libraryStatus, expectedResult) => {
    mockStatuses({request: libraryStatus});

    expect(await requestPhotoPermission('camera')).toBe(expectedResult);
  });
});
