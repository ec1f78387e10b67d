import type {FC} from 'react';
import {Path} from 'react-native-svg';
import {getSegmentPath} from '../svgPaths';
import {getWallBody, type WallFace} from './planGeometry';
import {WALL_THICKNESS} from './planMetrics';

interface WallHighlightProps {
  wall: WallFace;
  color: string;
}

export const WallHighlight: FC<WallHighlightProps> = ({wall, color}) => {
  const path = getSegmentPath(getWallBody(wall));
  return (
    <>
      <Path
        d={path}
        stroke={color}
        strokeOpacity={0.22}
        strokeWidth={3 * WALL_THICKNESS}
        strokeLinecap="round"
      />
      <Path d={path} stroke={color} strokeWidth={WALL_THICKNESS + 0.5} />
    </>
  );
};
