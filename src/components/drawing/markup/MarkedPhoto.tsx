import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LengthUnit} from '../../../domain/length/units';
import {layOutMarkup} from '../../../domain/markup/layOutMarkup';
import type {MarkupContent} from '../../../domain/markup/markupContent';
import type {MarkupPhoto} from '../../../domain/markup/markupPhoto';
import {createPhotoFrame} from '../../../domain/markup/photoFrame';
import {StoredImage} from '../StoredImage';
import {MarkupDrawing} from './MarkupDrawing';

interface MarkedPhotoProps {
  photo: MarkupPhoto;
  content: MarkupContent;
  lengthUnit: LengthUnit;
  /** Layout units per pixel of the photo. */
  scale: number;
}

/** The whole photo with its marks, for thumbnails and exports. */
export const MarkedPhoto: FC<MarkedPhotoProps> = ({photo, content, lengthUnit, scale}) => {
  const frame = createPhotoFrame(photo.size, scale);
  return (
    <View style={{width: frame.width, height: frame.height}}>
      <StoredImage path={photo.path} style={StyleSheet.absoluteFill} />
      <MarkupDrawing layout={layOutMarkup(content, frame, lengthUnit)} />
    </View>
  );
};
