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
 * Returns the index of the first wall from `startIndex` onwards, wrapping, that needs a length, or
 * null if none does. A rectangle's wall needs none once its opposite is measured.
 */
export function findNextWallIndex(
  {sketch, walls}: RoomPlanContent,
  startIndex: number,
): number | null {
  const isRectangle = walls.length === 4 && isRightAngled(snapSketch(sketch));
  const isMeasured = (index: number) => walls[wrapIndex(index, walls.length)].lengthMm !== null;
  const nextIndex = walls
    .map((_, offset) => wrapIndex(startIndex + offset, walls.length))
    .find(index => !isMeasured(index) && !(isRectangle && isMeasured(index + 2)));
  return nextIndex ?? null;
}
