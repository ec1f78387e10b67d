import {useState, type FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {Button} from '../controls/Button';
import {buttonRowStyles} from '../controls/buttonRowStyles';
import {StoredImage} from '../drawing/StoredImage';
import {SheetBody} from '../sheets/SheetBody';
import {PhotoSourceButtons} from './PhotoSourceButtons';

const PHOTO_HEIGHT_FRACTION = 0.58;

interface PhotoSheetProps {
  itemId: string;
  photoPath: string | null;
  isReadOnly: boolean;
  onChange: (photoPath: string | null) => void;
}

/**
 * Adds, shows, replaces or removes an item's attached photo. The sheet stays open beneath the
 * system picker, because iOS cannot present the picker while a modal is closing.
 */
export const PhotoSheet: FC<PhotoSheetProps> = ({itemId, photoPath, isReadOnly, onChange}) => {
  const {height: windowHeight} = useWindowDimensions();
  const [isReplacing, setIsReplacing] = useState(false);

  if (photoPath === null || isReplacing) {
    return (
      <SheetBody title={isReplacing ? 'Replace photo' : 'Add a photo'}>
        <PhotoSourceButtons itemId={itemId} onPicked={onChange} />
      </SheetBody>
    );
  }
  return (
    <SheetBody title="Photo">
      <StoredImage
        path={photoPath}
        resizeMode="contain"
        style={[styles.photo, {height: windowHeight * PHOTO_HEIGHT_FRACTION}]}
      />
      {!isReadOnly && (
        <View style={buttonRowStyles.row}>
          <Button
            label="Remove"
            variant="dangerTonal"
            onPress={() => onChange(null)}
            style={buttonRowStyles.button}
          />
          <Button
            label="Replace"
            variant="tonal"
            onPress={() => setIsReplacing(true)}
            style={buttonRowStyles.button}
          />
        </View>
      )}
    </SheetBody>
  );
};

const styles = StyleSheet.create({
  photo: {borderRadius: radii.panel, backgroundColor: colors.background},
});
