import {Platform} from 'react-native';
import {openCamera, openPicker} from 'react-native-image-crop-picker';
import {requestMultiple} from 'react-native-permissions';
import {addFile, getFiles, resetFiles, unlink} from '../../../test/fakes/fakeReactNativeFs';
import {nativePhotoPicker} from './nativePhotoPicker';

jest.mock('react-native-fs', () => jest.requireActual('../../../test/fakes/fakeReactNativeFs'));
jest.mock('react-native-image-crop-picker', () => ({openCamera: jest.fn(), openPicker: jest.fn()}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const RESIZED_PHOTO_PATH = '/external/files/Pictures/resized.jpg';

function createPickerError(code) {
  return Object.assign(new Error(code), {code});
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFiles();
  addFile(RESIZED_PHOTO_PATH);
  const path = Platform.OS === 'android' ? `file://${RESIZED_PHOTO_PATH}` : RESIZED_PHOTO_PATH;
  openCamera.mockResolvedValue({path, width: 1536, height: 2048});
  openPicker.mockResolvedValue({path, width: 2048, height: 1365.33});
});

it.each([
  ['camera', openCamera],
  ['library', openPicker],
])('requests a re-encoded JPEG of at most 2048 px from the %s', async (source, openSource) => {
  await nativePhotoPicker.pickPhoto(source);

  expect(openSource).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaType: 'photo',
      compressImageMaxWidth: 2048,
      compressImageMaxHeight: 2048,
      compressImageQuality: 0.8,
      forceJpg: true,
    }),
  );
});

it('returns a file URI and a size in whole pixels', async () => {
  expect(await nativePhotoPicker.pickPhoto('library')).toEqual({
    status: 'picked',
    uri: 'file:///external/files/Pictures/resized.jpg',
    size: {width: 2048, height: 1365},
  });
});

it('returns denied when the user refuses the permission', async () => {
  requestMultiple.mockImplementationOnce(async ([permission]) => ({[permission]: 'blocked'}));

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({status: 'denied'});
});

it.each([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'denied'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
])('maps the error code %s to the status %s', async (code, expectedStatus) => {
  openCamera.mockRejectedValue(createPickerError(code));

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({status: expectedStatus});
});

it('rejects with any other picker error', async () => {
  openPicker.mockRejectedValue(createPickerError('E_NO_IMAGE_DATA_FOUND'));

  await expect(nativePhotoPicker.pickPhoto('library')).rejects.toThrow('E_NO_IMAGE_DATA_FOUND');
});

if (Platform.OS === 'android') {
  it('deletes the full-size originals and no other file', async () => {
    addFile('/external/files/Pictures/image-original.jpg');
    addFile('/external/cache/temp/1700000000.jpg');
    addFile('/app/cache/react-native-image-crop-picker/download.jpg');
    addFile('/app/cache/exports/Hall.pdf');

    await nativePhotoPicker.pickPhoto('camera');

    expect(Object.keys(getFiles())).toEqual([RESIZED_PHOTO_PATH, '/app/cache/exports/Hall.pdf']);
  });

  it('returns the photo when an original cannot be deleted', async () => {
    addFile('/external/files/Pictures/image-original.jpg');
    unlink.mockRejectedValueOnce(new Error('EIO'));

    expect(await nativePhotoPicker.pickPhoto('camera')).toMatchObject({status: 'picked'});
  });
}
