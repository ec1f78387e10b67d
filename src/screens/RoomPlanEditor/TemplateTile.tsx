import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Touchable} from '../../components/controls/Touchable';
import {getFittedProjection, projectPoint} from '../../components/drawing/roomPlan/planProjection';
import {getPolygonPath} from '../../components/drawing/svgPaths';
import {AppText} from '../../components/text/AppText';
import type {Point} from '../../domain/geometry/point';
import {getBounds} from '../../domain/geometry/rectangle';
import {useScreenSizeClass} from '../../hooks/useScreenSizeClass';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';

const STROKE_WIDTH = 4;

interface TemplateTileProps {
  label: string;
  sketch: readonly Point[];
  onPress: () => void;
}

export const TemplateTile: FC<TemplateTileProps> = ({label, sketch, onPress}) => {
  const sideLength = useScreenSizeClass().isShort ? 56 : 104;
  const size = {width: sideLength, height: sideLength};
  const projection = getFittedProjection(getBounds(sketch), size, STROKE_WIDTH);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <Svg {...size}>
        <Path
          d={getPolygonPath(sketch.map(vertex => projectPoint(vertex, projection)))}
          fill={colors.primaryTint}
          stroke={colors.text}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
      <AppText variant="bodyStrong">{label}</AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.surfaceMuted,
  },
});
