import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {Touchable} from '../../components/controls/Touchable';
import {StoredImage} from '../../components/drawing/StoredImage';
import {AppText} from '../../components/text/AppText';
import {colors} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/metrics';

interface PhotoButtonProps {
  photoPath: string | null;
  onPress: () => void;
}

export const PhotoButton = memo<PhotoButtonProps>(({photoPath, onPress}) => {
  if (photoPath === null) {
    return (
      <Button label="Add photo" icon={Camera} variant="tonal" size="medium" onPress={onPress} />
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <StoredImage
        path={photoPath}
        fallback={<ImageOff size={sizes.smallIcon} color={colors.textSecondary} />}
        style={styles.photo}
      />
      <AppText variant="bodyStrong" color={colors.primary}>
        View photo
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  photo: {width: 36, height: 36, borderRadius: radii.pill},
});
