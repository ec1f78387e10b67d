import {memo, type FC} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {PlanGeometry} from '../../../components/drawing/roomPlan/planGeometry';
import {formatPoint, getDiscsPath, getPolylinePath} from '../../../components/drawing/svgPaths';
import type {Point, Size} from '../../../domain/geometry/point';
import {colors} from '../../../theme/colors';
import {GuideLines} from './GuideLines';
import {getHandles, TOUCH_RADIUS} from './hitTesting';
import type {VertexDrag} from './useVertexDrag';

const HANDLE_RADIUS = 9;

const Handles = memo<{geometry: PlanGeometry}>(({geometry}) => {
  const midpoints = getHandles(geometry)
    .filter(handle => handle.kind === 'midpoint')
    .map(handle => handle.position);
  const plusSignsPath = midpoints
    .map(midpoint => `M${formatPoint(midpoint)}m-4.5 0h9m-4.5 -4.5v9`)
    .join('');
  return (
    <>
      <Path
        d={getDiscsPath(midpoints, HANDLE_RADIUS)}
        fill={colors.surface}
        stroke={colors.borderStrong}
      />
      <Path d={plusSignsPath} stroke={colors.primary} strokeWidth={2} strokeLinecap="round" />
      <Path
        d={getDiscsPath(geometry.vertices, HANDLE_RADIUS)}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={3}
      />
    </>
  );
});

const ActiveHandle: FC<{position: Point}> = ({position}) => (
  <>
    <Path d={getDiscsPath([position], TOUCH_RADIUS)} fill={colors.primary} fillOpacity={0.22} />
    <Path
      d={getDiscsPath([position], HANDLE_RADIUS + 2)}
      fill={colors.primary}
      stroke={colors.surface}
      strokeWidth={2}
    />
  </>
);

interface VertexOverlayProps {
  geometry: PlanGeometry;
  size: Size;
  selectedVertexIndex: number | null;
  drag: VertexDrag | null;
}

/** The handles for editing vertices, and the walls that a drag in progress would make. */
export const VertexOverlay: FC<VertexOverlayProps> = ({
  geometry,
  size,
  selectedVertexIndex,
  drag,
}) => (
  <Svg {...size} style={StyleSheet.absoluteFill}>
    {drag && (
      <>
        <GuideLines alignment={drag.alignment} size={size} />
        <Path
          d={getPolylinePath([drag.adjacentVertices[0], drag.position, drag.adjacentVertices[1]])}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
        />
      </>
    )}
    <Handles geometry={geometry} />
    {drag && <ActiveHandle position={drag.position} />}
    {!drag && selectedVertexIndex !== null && (
      <ActiveHandle position={geometry.vertices[selectedVertexIndex]} />
    )}
  </Svg>
);
