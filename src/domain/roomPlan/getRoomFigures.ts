import type {RoomPlanContent} from './roomPlanContent';
import {getPerimeterMm, type WallLength} from './solveOutline';
import {solveRoom} from './solveRoom';

export interface RoomFigures {
  areaMm2: number;
  /** Unrounded, as are `wallLengths`. */
  perimeterMm: number;
  isEstimate: boolean;
  /** In the order of `content.walls`. */
  wallLengths: WallLength[];
}

/** Returns null while the outline is open, has no measured wall or has a closure error. */
export function getRoomFigures(content: RoomPlanContent): RoomFigures | null {
  const solution = solveRoom(content);
  if (solution.status !== 'scaled') {
    return null;
  }
  const {areaMm2, isEstimate, wallLengths} = solution;
  return {areaMm2, perimeterMm: getPerimeterMm(wallLengths), isEstimate, wallLengths};
}
