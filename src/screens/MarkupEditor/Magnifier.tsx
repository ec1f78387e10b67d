import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {ShapeStroke} from '../../components/drawing/markup/ShapeStroke';
import {StoredImage} from '../../components/drawing/StoredImage';
import {subtractPoints, type Point} from '../../domain/geometry/point';
import type {Shape} from '../../domain/markup/markupContent';
import {colors} from '../../theme/colors';
import {shadows, spacing} from '../../theme/metrics';
import type {PhotoViewport} from './usePhotoViewport';

const RADIUS_PT = 50;
const DIAMETER_PT = 2 * RADIUS_PT;
const MAGNIFICATION = 2.5;
const MARK_SCALE = 0.8;
/** Less than half of the narrowest screen, so that the opposite side is always clear. */
const AVOIDANCE_SIZE_PT = 156;
const CROSSHAIR_PATH = `M${RADIUS_PT - 16} ${RADIUS_PT}h32M${RADIUS_PT} ${RADIUS_PT - 16}v32`;

interface MagnifierProps {
  photoPath: string;
  viewport: PhotoViewport;
  shape: Shape;
  /** A frame point. */
  focusPoint: Point;
}

/** Shows what the finger covers, at the top left, or at the top right while the finger is there. */
export const Magnifier: FC<MagnifierProps> = ({photoPath, viewport, shape, focusPoint}) => {
  const width = viewport.frame.width * MAGNIFICATION;
  const height = viewport.frame.height * MAGNIFICATION;
  const x = focusPoint.x * MAGNIFICATION - RADIUS_PT;
  const y = focusPoint.y * MAGNIFICATION - RADIUS_PT;
  const viewportPoint = subtractPoints(focusPoint, viewport.visibleRegion);
  const isFingerAtTopLeft = Math.max(viewportPoint.x, viewportPoint.y) < AVOIDANCE_SIZE_PT;

  return (
    <View testID="magnifier" style={[styles.rim, isFingerAtTopLeft ? styles.right : styles.left]}>
      <View style={styles.lens}>
        <StoredImage
          path={photoPath}
          fallback={null}
          style={[styles.photo, {width, height, transform: [{translateX: -x}, {translateY: -y}]}]}
        />
        <Svg
          width={DIAMETER_PT}
          height={DIAMETER_PT}
          viewBox={`${x} ${y} ${DIAMETER_PT} ${DIAMETER_PT}`}
          style={StyleSheet.absoluteFill}>
          <ShapeStroke shape={shape} frame={{width, height, markScale: MARK_SCALE}} />
          <G transform={`translate(${x} ${y})`}>
            <Path d={CROSSHAIR_PATH} stroke={colors.surface} strokeOpacity={0.8} strokeWidth={3} />
            <Path d={CROSSHAIR_PATH} stroke={colors.text} />
          </G>
        </Svg>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  rim: {
    position: 'absolute',
    top: spacing.sm,
    padding: 3,
    borderRadius: DIAMETER_PT,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  left: {left: spacing.md},
  right: {right: spacing.md},
  lens: {
    width: DIAMETER_PT,
    height: DIAMETER_PT,
    borderRadius: RADIUS_PT,
    overflow: 'hidden',
    backgroundColor: colors.photoBackground,
  },
  photo: {position: 'absolute'},
});
