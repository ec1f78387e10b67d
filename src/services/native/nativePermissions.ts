import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type {Permissions, PermissionStatus, PhotoSource} from '../AppServices';

const ANDROID_12_API_LEVEL = 31;

function getBluetoothPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [PERMISSIONS.ANDROID.BLUETOOTH_SCAN, PERMISSIONS.ANDROID.BLUETOOTH_CONNECT]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

function getPhotoPermissions(source: PhotoSource): Permission[] {
  if (Platform.OS !== 'android') {
    return [source === 'camera' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.IOS.PHOTO_LIBRARY];
  }
  // Android's system photo picker needs no permission.
  return source === 'camera' ? [PERMISSIONS.ANDROID.CAMERA] : [];
}

/** Resolves to false if the user has refused access to `source`. */
export async function requestPhotoPermission(source: PhotoSource): Promise<boolean> {
  const statuses = Object.values(await requestMultiple(getPhotoPermissions(source)));
  return !statuses.includes('denied') && !statuses.includes('blocked');
}

async function checkBluetooth(): Promise<PermissionStatus> {
  const statuses = Object.values(await checkMultiple(getBluetoothPermissions()));
  if (statuses.every(status => status === 'granted')) {
    return 'granted';
  }
  if (statuses.includes('unavailable')) {
    return 'unavailable';
  }
  return statuses.includes('blocked') ? 'denied' : 'requestable';
}

async function requestBluetooth(): Promise<PermissionStatus> {
  const statuses = Object.values(await requestMultiple(getBluetoothPermissions()));
  // Android reports 'blocked' only to a request. Any other answer is checked, because iOS reports
  // 'unavailable' to a request while the radio is off.
  return statuses.includes('blocked') ? 'denied' : checkBluetooth();
}

export const nativePermissions: Permissions = {
  checkBluetooth,
  requestBluetooth,
  openSettings: () => openSettings('application'),
};
