import {wrapIndex} from '../geometry/polygon';
import type {MeasuredLength} from '../length/measuredLength';
import type {RoomPlanContent} from './roomPlanContent';
import {isRightAngled, snapSketch} from './snapSketch';
import {updateOutline} from './solveRoom';

/** Records `length` for wall `wallIndex`, or clears it if `length` is null, and solves the outline. */
export function setWallLength(
  content: RoomPlanContent,
  wallIndex: number,
  length: MeasuredLength | null,
): RoomPlanContent {
  const measurement = {
    lengthMm: length?.valueMm ?? null,
    readingSource: length?.source ?? null,
    entryUnitSystem: length?.entryUnitSystem ?? null,
  };
  const walls = content.walls.map((wall, index) =>
    index === wallIndex ? {...wall, ...measurement} : wall,
  );
  return updateOutline({...content, walls});
}

export function countMeasuredWalls(content: RoomPlanContent): number {
  return content.walls.filter(wall => wall.lengthMm !== null).length;
}

/**
 * Returns the index of the wall to measure once wall `measuredIndex` has its length, or null if no
 * other wall needs one. A rectangle's wall needs none if its opposite is measured.
 */
export function findNextWallIndex(
  {sketch, walls}: RoomPlanContent,
  measuredIndex = -1,
): number | null {
  const isRectangle = walls.length === 4 && isRightAngled(snapSketch(sketch));
  const isMeasured = (index: number) => index === measuredIndex || walls[index].lengthMm !== null;
  const nextIndex = walls
    .map((_, offset) => wrapIndex(measuredIndex + 1 + offset, walls.length))
    .find(index => !isMeasured(index) && !(isRectangle && isMeasured(wrapIndex(index + 2, 4))));
  return nextIndex ?? null;
}
