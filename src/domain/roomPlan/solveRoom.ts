import {scalePoint, type Point} from '../geometry/point';
import {getEdges} from '../geometry/polygon';
import {getExactLengthMm} from '../length/measuredLength';
import type {RoomPlanContent} from './roomPlanContent';
import {solveOutline, type MeasuredLengthsMm, type OutlineSolution} from './solveOutline';

/** The scale of the outline until a wall is measured. */
export const NOMINAL_MM_PER_PT = 10;

export function getMeasuredLengthsMm(content: RoomPlanContent): MeasuredLengthsMm {
  return content.walls.map(({lengthMm, entryUnitSystem}) =>
    lengthMm === null ? null : getExactLengthMm({valueMm: lengthMm, entryUnitSystem}),
  );
}

export function solveRoom(content: RoomPlanContent): OutlineSolution {
  return solveOutline(content.sketch, getMeasuredLengthsMm(content));
}

export function getNominalOutline(sketch: readonly Point[]): Point[] {
  return sketch.map(vertex => scalePoint(vertex, NOMINAL_MM_PER_PT));
}

export function setOutlineVertices(
  content: RoomPlanContent,
  vertices: readonly Point[],
): RoomPlanContent {
  const walls = getEdges(vertices).map(({start, end}, index) => ({
    ...content.walls[index],
    startVertex: start,
    endVertex: end,
  }));
  return {...content, walls};
}

/** Solves the outline from the sketch and stores it in the walls. A closure error keeps the last outline. */
export function updateOutline(content: RoomPlanContent): RoomPlanContent {
  const solution = solveRoom(content);
  switch (solution.status) {
    case 'scaled':
      return setOutlineVertices(content, solution.vertices);
    case 'unmeasured':
      return setOutlineVertices(content, getNominalOutline(content.sketch));
    case 'closureError':
      return content;
  }
}
