import {getDistance, scalePoint, type Point} from '../geometry/point';
import {wrapIndex} from '../geometry/polygon';
import {getBounds} from '../geometry/rectangle';
import {getOutlineVertices, type Opening, type RoomPlanContent, type Wall} from './roomPlanContent';
import {createWall, validatePolygon, type SketchEditResult} from './sketchEdits';
import {NOMINAL_MM_PER_PT, setOutlineVertices, updateOutline} from './solveRoom';

// A vertex edit clears the measured lengths of the walls that it changes, and keeps every opening.

/** In a smaller sketch, the solver would take oblique walls for badly tapped square ones. */
const MIN_SKETCH_SIZE_PT = 300;

function clearLength(wall: Wall): Wall {
  return {...wall, lengthMm: null, readingSource: null, entryUnitSystem: null};
}

function convertToSketch(outlineVertices: readonly Point[]): Point[] {
  const {width, height} = getBounds(outlineVertices);
  const ptPerMm = Math.max(1 / NOMINAL_MM_PER_PT, MIN_SKETCH_SIZE_PT / Math.max(width, height));
  return outlineVertices.map(vertex => scalePoint(vertex, ptPerMm));
}

/** The user edits the outline that is on screen, so the walls' start vertices become the new sketch. */
function replaceWalls(
  content: RoomPlanContent,
  walls: Wall[],
  openings: Opening[],
): SketchEditResult {
  const vertices = walls.map(wall => wall.startVertex);
  const errorCode = validatePolygon(vertices);
  if (errorCode) {
    return {errorCode};
  }
  const sketch = convertToSketch(vertices);
  return {
    content: updateOutline(setOutlineVertices({...content, sketch, walls, openings}, vertices)),
  };
}

/** `position` is in outline coordinates (mm). */
export function moveVertex(
  content: RoomPlanContent,
  vertexIndex: number,
  position: Point,
): SketchEditResult {
  const previousIndex = wrapIndex(vertexIndex - 1, content.walls.length);
  const walls = [...content.walls];
  walls[previousIndex] = clearLength(walls[previousIndex]);
  walls[vertexIndex] = {...clearLength(walls[vertexIndex]), startVertex: position};
  return replaceWalls(content, walls, content.openings);
}

/** Splits wall `wallIndex` with a vertex at `position`. Openings beyond it pass to the new wall. */
export function insertVertex(
  content: RoomPlanContent,
  wallIndex: number,
  position: Point,
): SketchEditResult {
  const wall = content.walls[wallIndex];
  const splitOffsetMm = Math.round(getDistance(wall.startVertex, position));
  const newWall = createWall({start: position, end: wall.endVertex});
  const walls = content.walls.flatMap(other =>
    other === wall ? [clearLength(wall), newWall] : other,
  );
  const openings = content.openings.map(opening =>
    opening.wallId === wall.id && opening.offsetMm >= splitOffsetMm
      ? {...opening, wallId: newWall.id, offsetMm: opening.offsetMm - splitOffsetMm}
      : opening,
  );
  return replaceWalls(content, walls, openings);
}

/** Merges the two walls that meet at `vertexIndex`. The merged wall takes the openings of both. */
export function removeVertex(content: RoomPlanContent, vertexIndex: number): SketchEditResult {
  const removedWall = content.walls[vertexIndex];
  const mergedWall = content.walls[wrapIndex(vertexIndex - 1, content.walls.length)];
  const joinOffsetMm = Math.round(getDistance(mergedWall.startVertex, mergedWall.endVertex));
  const walls = content.walls
    .filter(wall => wall !== removedWall)
    .map(wall => (wall === mergedWall ? clearLength(wall) : wall));
  const openings = content.openings.map(opening =>
    opening.wallId === removedWall.id
      ? {...opening, wallId: mergedWall.id, offsetMm: opening.offsetMm + joinOffsetMm}
      : opening,
  );
  return replaceWalls(content, walls, openings);
}

/** Rotates or flips the whole room. Lengths, wall names and openings are unchanged. */
export function transformRoom(
  content: RoomPlanContent,
  transformPoint: (point: Point) => Point,
): RoomPlanContent {
  return setOutlineVertices(
    {...content, sketch: content.sketch.map(transformPoint)},
    getOutlineVertices(content).map(transformPoint),
  );
}
