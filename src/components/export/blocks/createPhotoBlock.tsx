import {StyleSheet} from 'react-native';
import {colors} from '../../../theme/colors';
import {StoredImage} from '../../drawing/StoredImage';
import type {PageBlock} from '../page/pageTypes';

const MIN_HEIGHT_PT = 220;
const MAX_HEIGHT_PT = 520;

/** Returns the attached photo, if any. It fills the rest of its page, or moves to the next if little remains. */
export function createPhotoBlock(photoPath: string | null): PageBlock {
  if (photoPath === null) {
    return {rows: []};
  }
  const renderContent = (scale: number) => (
    <StoredImage
      path={photoPath}
      resizeMode="contain"
      style={[styles.photo, {maxHeight: MAX_HEIGHT_PT * scale}]}
    />
  );
  return {rows: [{heightPt: MIN_HEIGHT_PT, searchText: 'Photo', renderContent}], canGrow: true};
}

const styles = StyleSheet.create({
  photo: {flex: 1, backgroundColor: colors.surfaceMuted},
});
