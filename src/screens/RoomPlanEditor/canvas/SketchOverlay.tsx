import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {getDiscsPath} from '../../../components/drawing/svgPaths';
import type {Point, Size} from '../../../domain/geometry/point';
import {MIN_VERTEX_COUNT} from '../../../domain/roomPlan/sketchEdits';
import {colors} from '../../../theme/colors';
import {GuideLines} from './GuideLines';
import {TOUCH_RADIUS} from './hitTesting';

interface SketchOverlayProps {
  /** At least one. */
  vertices: readonly Point[];
  size: Size;
}

/** The vertices of an open sketch, with guides through its two ends and a target on the first. */
export const SketchOverlay: FC<SketchOverlayProps> = ({vertices, size}) => {
  const firstVertex = vertices[0];
  const lastVertex = vertices[vertices.length - 1];
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <GuideLines alignment={firstVertex} size={size} opacity={0.35} />
      <GuideLines alignment={lastVertex} size={size} />
      {vertices.length >= MIN_VERTEX_COUNT && (
        <Path
          d={getDiscsPath([firstVertex], TOUCH_RADIUS)}
          fill={colors.accent}
          fillOpacity={0.45}
        />
      )}
      <Path
        d={getDiscsPath(vertices, 6)}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={2.5}
      />
      <Path
        d={getDiscsPath([lastVertex], 8)}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
};
