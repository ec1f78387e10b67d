import type {FC} from 'react';
import {Path} from 'react-native-svg';
import type {Point} from '../../../domain/geometry/point';
import {getDirection, translatePoint} from '../../../domain/geometry/segment';
import {colors} from '../../../theme/colors';
import {getPolylinePath, getSegmentPath} from '../svgPaths';
import type {WallLabel} from './planLabel';

const TICK_HALF_LENGTH = 5;

function getLinePath({line}: WallLabel): string {
  if (line.kind === 'leader') {
    return getSegmentPath(line);
  }
  // Ticks cross the line at 45°.
  const {x, y} = getDirection(line);
  const tickDirection = {x: (x + y) / Math.SQRT2, y: (y - x) / Math.SQRT2};
  const getTickPath = (center: Point) =>
    getPolylinePath(
      [-TICK_HALF_LENGTH, TICK_HALF_LENGTH].map(distance =>
        translatePoint(center, tickDirection, distance),
      ),
    );
  return getSegmentPath(line) + getTickPath(line.start) + getTickPath(line.end);
}

interface DimensionLinesProps {
  labels: readonly WallLabel[];
}

export const DimensionLines: FC<DimensionLinesProps> = ({labels}) => (
  <Path
    d={labels.map(getLinePath).join('')}
    fill="none"
    stroke={colors.textSecondary}
    strokeWidth={0.9}
  />
);
