import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {useState, type FC} from 'react';
import {importPhoto} from '../../core/editor.thunks';
import type {Size} from '../../domain/geometry/point';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import type {PhotoSource} from '../../services/AppServices';
import {Button} from '../controls/Button';
import {Banner} from '../layout/Banner';

type Denials = Record<PhotoSource, boolean>;

function describeDenials({camera, library}: Denials): string {
  if (camera && library) {
    return 'Chalkline can’t use your camera or photos. Allow one in your phone’s settings.';
  }
  return camera
    ? 'Camera access is off. Choose from your library instead.'
    : 'Photo access is off. Take a photo instead.';
}

interface PhotoSourceButtonsProps {
  itemId: string;
  /** Receives the photo once it is stored in the item's media directory. */
  onPicked: (photoPath: string, size: Size) => void;
}

/** The camera and library buttons. A denied source offers the other, and a link to system settings. */
export const PhotoSourceButtons: FC<PhotoSourceButtonsProps> = ({itemId, onPicked}) => {
  const dispatch = useAppDispatch();
  const {photoPicker, permissions} = useServices();
  const [denials, setDenials] = useState<Denials>({camera: false, library: false});

  const {
    runAction: pickPhoto,
    isPending,
    hasFailed,
  } = useAsyncAction(async (source: PhotoSource) => {
    const result = await photoPicker.pickPhoto(source);
    setDenials(previous => ({...previous, [source]: result.status === 'denied'}));
    if (result.status === 'picked') {
      onPicked(await dispatch(importPhoto(itemId, result.uri)), result.size);
    }
  });
  const {runAction: openSettings} = useAsyncAction(() => permissions.openSettings());
  const prefersLibrary = denials.camera && !denials.library;

  return (
    <>
      {hasFailed && (
        <Banner
          tone="danger"
          message="Couldn’t add that photo. Try another, or free some space on the phone."
        />
      )}
      {(denials.camera || denials.library) && (
        <Banner
          tone="warning"
          message={describeDenials(denials)}
          action={{label: 'Settings', onPress: openSettings}}
        />
      )}
      <Button
        label="Take a photo"
        icon={Camera}
        variant={prefersLibrary ? 'tonal' : 'primary'}
        isDisabled={isPending}
        onPress={() => pickPhoto('camera')}
      />
      <Button
        label="Choose from library"
        icon={Images}
        variant={prefersLibrary ? 'primary' : 'tonal'}
        isDisabled={isPending}
        onPress={() => pickPhoto('library')}
      />
    </>
  );
};
