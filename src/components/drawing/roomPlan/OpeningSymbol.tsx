import type {FC} from 'react';
import {Path} from 'react-native-svg';
import {getDistance} from '../../../domain/geometry/point';
import {getSignedArea} from '../../../domain/geometry/polygon';
import {translateSegment} from '../../../domain/geometry/segment';
import {colors} from '../../../theme/colors';
import {formatPoint, getPolygonPath, getPolylinePath, getSegmentPath} from '../svgPaths';
import {getWallBody, type DoorLeaf, type OpeningGeometry, type WallFace} from './planGeometry';
import {WALL_THICKNESS} from './planMetrics';

function getSwingPath({hinge, closedTip, openTip}: DoorLeaf): string {
  const radius = getDistance(hinge, openTip).toFixed(2);
  const sweepFlag = getSignedArea([hinge, closedTip, openTip]) > 0 ? 1 : 0;
  return `M${formatPoint(closedTip)}A${radius} ${radius} 0 0 ${sweepFlag} ${formatPoint(openTip)}`;
}

function getWindowPath(face: WallFace): string {
  const outerFace = translateSegment(face, face.outwardNormal, WALL_THICKNESS);
  return (
    getPolygonPath([face.start, face.end, outerFace.end, outerFace.start]) +
    getSegmentPath(getWallBody(face))
  );
}

interface OpeningSymbolProps {
  opening: OpeningGeometry;
  color: string;
}

/** A gap in the wall, with a leaf and its swing for a door, or three lines for a window. */
export const OpeningSymbol: FC<OpeningSymbolProps> = ({opening, color}) => (
  <>
    <Path
      d={getSegmentPath(getWallBody(opening))}
      stroke={opening.error ? colors.dangerTint : colors.surface}
      strokeWidth={WALL_THICKNESS + 1}
    />
    {opening.leaf ? (
      <>
        <Path d={getSwingPath(opening.leaf)} fill="none" stroke={color} strokeWidth={0.9} />
        <Path
          d={getPolylinePath([opening.leaf.hinge, opening.leaf.openTip])}
          stroke={color}
          strokeWidth={2}
        />
      </>
    ) : (
      <Path d={getWindowPath(opening)} fill="none" stroke={color} strokeWidth={1} />
    )}
  </>
);
