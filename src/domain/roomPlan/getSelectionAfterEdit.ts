import type {RoomPlanContent} from './roomPlanContent';
import {findNextWallIndex} from './wallLengths';

interface ContentChange {
  previous: RoomPlanContent;
  next: RoomPlanContent;
  isUndo: boolean;
}

/**
 * Returns the index of the wall to select after a change. A new length advances to the next wall;
 * a length that is cleared or undone selects its own wall again.
 */
export function getSelectionAfterEdit(
  selectedIndex: number | null,
  {previous, next, isUndo}: ContentChange,
): number | null {
  const hasSameWalls =
    next.walls.length === previous.walls.length &&
    next.walls.every((wall, index) => wall.id === previous.walls[index].id);
  if (!hasSameWalls) {
    return findNextWallIndex(next);
  }
  const changedIndex = next.walls.findIndex(
    (wall, index) => wall.lengthMm !== previous.walls[index].lengthMm,
  );
  if (changedIndex === -1) {
    return selectedIndex;
  }
  return isUndo || next.walls[changedIndex].lengthMm === null
    ? changedIndex
    : findNextWallIndex(next, changedIndex);
}
