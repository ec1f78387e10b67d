import type {FC} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {StoredImage} from '../../components/drawing/StoredImage';
import type {Rectangle} from '../../domain/geometry/rectangle';
import type {MarkupPhoto} from '../../domain/markup/markupPhoto';

interface ZoomablePhotoProps {
  photo: MarkupPhoto;
  bounds: Rectangle;
}

/** A phone decodes an image at its layout size, so the photo is laid out at full resolution and scaled to `bounds`. */
export const ZoomablePhoto: FC<ZoomablePhotoProps> = ({photo, bounds: {x, y, ...size}}) => {
  const width = photo.size.width / PixelRatio.get();
  const height = photo.size.height / PixelRatio.get();
  return (
    <View testID="markup-photo" style={{left: x, top: y, ...size}}>
      <StoredImage
        path={photo.path}
        style={[styles.image, {width, height, transform: [{scale: size.width / width}]}]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  image: {position: 'absolute', transformOrigin: 'top left'},
});
