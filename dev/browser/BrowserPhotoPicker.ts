import {
  MAX_PHOTO_EDGE_PX,
  type PhotoPicker,
  type PhotoPickResult,
  type PhotoSource,
} from '../../src/services/AppServices';
import type {FakePermissions} from '../fakes/FakePermissions';
import samplePhotoUrl from '../sample/kitchen.jpg';
import {showSystemDialog} from './showSystemDialog';

function chooseFileUrl(): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'});
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files && URL.createObjectURL(input.files[0]));
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** Re-encodes the image within the size limit, which also drops its metadata. */
async function resizePhoto(url: string): Promise<PhotoPickResult> {
  const image = Object.assign(new Image(), {src: url});
  await image.decode();
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height));
  const size = {width: Math.round(image.width * scale), height: Math.round(image.height * scale)};
  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  return {status: 'picked', uri: canvas.toDataURL('image/jpeg', 0.8), size};
}

export class BrowserPhotoPicker implements PhotoPicker {
  constructor(private readonly permissions: FakePermissions) {}

  async pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
    if (this.permissions.statuses[source] === 'denied') {
      return {status: 'denied'};
    }
    const choice = await showSystemDialog(source === 'camera' ? 'Camera' : 'Photo library', [
      'Sample picture',
      'Your own file',
      'Cancel',
    ]);
    if (choice === 'Sample picture') {
      return resizePhoto(samplePhotoUrl);
    }
    const fileUrl = choice === 'Your own file' ? await chooseFileUrl() : null;
    return fileUrl ? resizePhoto(fileUrl) : {status: 'cancelled'};
  }
}
