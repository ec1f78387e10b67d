import {Platform} from 'react-native';
import {
  CachesDirectoryPath,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
} from 'react-native-fs';
import {openCamera, openPicker, type PickerErrorCode} from 'react-native-image-crop-picker';
import {MAX_PHOTO_EDGE_PX, type PhotoPicker, type PhotoPickResult} from '../AppServices';
import {deleteIfExists, encodeFileUri, readDirectoryIfExists, stripFileScheme} from './nativeFiles';
import {requestPhotoPermission} from './nativePermissions';

// Re-encoding drops the location tags. A quality below 1 forces it on Android, and forceJpg on iOS.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  compressImageMaxWidth: MAX_PHOTO_EDGE_PX,
  compressImageMaxHeight: MAX_PHOTO_EDGE_PX,
  compressImageQuality: 0.8,
  forceJpg: true,
  loadingLabelText: 'Adding photo…',
} as const;

/** On Android, the picker leaves the full-size original behind, with its location tags. */
async function deleteAndroidOriginals(resizedPhotoPath: string): Promise<void> {
  const pickerDirectories = [
    `${ExternalDirectoryPath}/Pictures`,
    `${ExternalCachesDirectoryPath}/temp`,
    `${CachesDirectoryPath}/react-native-image-crop-picker`,
  ];
  // A failed deletion must not discard the photo; the next pick deletes what remains.
  await Promise.allSettled(
    pickerDirectories.map(async directory => {
      const entries = await readDirectoryIfExists(directory);
      const originals = entries.filter(entry => entry.path !== resizedPhotoPath);
      await Promise.all(originals.map(entry => deleteIfExists(entry.path)));
    }),
  );
}

function mapPickerError(error: unknown): PhotoPickResult {
  switch ((error as {code?: PickerErrorCode}).code) {
    case 'E_PICKER_CANCELLED':
      return {status: 'cancelled'};
    // A restricted iPhone, or a refusal of the storage access that the picker requests up to Android 10.
    case 'E_NO_CAMERA_PERMISSION':
    case 'E_NO_LIBRARY_PERMISSION':
      return {status: 'denied'};
    default:
      throw error;
  }
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (!(await requestPhotoPermission(source))) {
      return {status: 'denied'};
    }
    try {
      const openSource = source === 'camera' ? openCamera : openPicker;
      const photo = await openSource(PICKER_OPTIONS);
      // Android prefixes the path with a scheme, and iOS reports fractional dimensions.
      const photoPath = stripFileScheme(photo.path);
      const size = {width: Math.round(photo.width), height: Math.round(photo.height)};
      if (Platform.OS === 'android') {
        await deleteAndroidOriginals(photoPath);
      }
      return {status: 'picked', uri: encodeFileUri(photoPath), size};
    } catch (error) {
      return mapPickerError(error);
    }
  },
};
