import ImageOff from 'lucide-react-native/icons/image-off';
import {useCallback, useContext, useLayoutEffect, useState, type FC, type ReactNode} from 'react';
import {Image, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/metrics';
import {CaptureHoldContext} from '../capture/CaptureHoldContext';
import {AppText} from '../text/AppText';

interface StoredImageProps {
  /** Relative to the document directory. */
  path: string;
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
  resizeMode?: 'cover' | 'contain';
  /** Shown if the file is missing or cannot be decoded. */
  fallback?: ReactNode;
}

const MISSING_PHOTO_NOTICE = (
  <>
    <ImageOff color={colors.textSecondary} />
    <AppText variant="captionMedium" color={colors.textSecondary}>
      Photo missing
    </AppText>
  </>
);

/** Shows a stored photo or thumbnail. An enclosing off-screen capture waits for it to load. */
export const StoredImage: FC<StoredImageProps> = ({
  path,
  style,
  resizeMode = 'cover',
  fallback = MISSING_PHOTO_NOTICE,
}) => {
  const {fileSystem} = useServices();
  const holdCapture = useContext(CaptureHoldContext);
  const [loadedPath, setLoadedPath] = useState<string>();
  const [failedPath, setFailedPath] = useState<string>();
  const isLoading = loadedPath !== path && failedPath !== path;

  useLayoutEffect(() => (isLoading ? holdCapture() : undefined), [isLoading, holdCapture]);

  const handleLoad = useCallback(() => setLoadedPath(path), [path]);
  const handleError = useCallback(() => setFailedPath(path), [path]);

  return (
    <View style={[styles.frame, style]}>
      {failedPath === path ? (
        <View style={styles.fallback}>{fallback}</View>
      ) : (
        <Image
          source={{uri: fileSystem.getFileUri(path)}}
          resizeMode={resizeMode}
          // Android's fade-in would show in a capture.
          fadeDuration={0}
          onLoad={handleLoad}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  fallback: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.background,
  },
});
