import {createId} from '../../utils/createId';
import {getDistance, type Point} from '../geometry/point';
import {getEdges, isSimplePolygon, isSimplePolyline} from '../geometry/polygon';
import type {Segment} from '../geometry/segment';
import {LIMITS} from '../limits';
import type {RoomPlanContent, Wall} from './roomPlanContent';
import {getNominalOutline} from './solveRoom';

export type SketchErrorCode =
  'tooFewVertices' | 'tooManyWalls' | 'selfIntersection' | 'duplicateVertex';

export type SketchEditResult = {content: RoomPlanContent} | {errorCode: SketchErrorCode};

export const MIN_VERTEX_COUNT = 3;

export function createWall({start, end}: Segment): Wall {
  return {
    id: createId(),
    startVertex: start,
    endVertex: end,
    lengthMm: null,
    readingSource: null,
    entryUnitSystem: null,
  };
}

/** Returns the reason why `vertices` cannot be a room's outline, or null if they can. */
export function validatePolygon(vertices: readonly Point[]): SketchErrorCode | null {
  if (vertices.length < MIN_VERTEX_COUNT) {
    return 'tooFewVertices';
  }
  if (vertices.length > LIMITS.wallCount) {
    return 'tooManyWalls';
  }
  return isSimplePolygon(vertices) ? null : 'selfIntersection';
}

/** Replaces the room with unmeasured walls along `sketch`: a simple polygon, or empty to start again. */
export function replaceSketch(content: RoomPlanContent, sketch: Point[]): RoomPlanContent {
  return {
    ...content,
    sketch,
    walls: getEdges(getNominalOutline(sketch)).map(createWall),
    openings: [],
  };
}

/** Extends an open sketch. */
export function appendVertex(content: RoomPlanContent, vertex: Point): SketchEditResult {
  const sketch = [...content.sketch, vertex];
  if (sketch.length > LIMITS.wallCount) {
    return {errorCode: 'tooManyWalls'};
  }
  if (content.sketch.some(other => getDistance(other, vertex) === 0)) {
    return {errorCode: 'duplicateVertex'};
  }
  return isSimplePolyline(sketch)
    ? {content: {...content, sketch}}
    : {errorCode: 'selfIntersection'};
}

export function closeSketch(content: RoomPlanContent): SketchEditResult {
  const errorCode = validatePolygon(content.sketch);
  return errorCode ? {errorCode} : {content: replaceSketch(content, content.sketch)};
}
