import {sumNumbers} from '../../utils/sumNumbers';
import {getDistance, type Point} from '../geometry/point';
import {getEdges} from '../geometry/polygon';

interface DrawnWall {
  drawnLengthPt: number;
  directionRad: number;
}

export interface SnappedWall extends DrawnWall {
  /** The axis that the wall was snapped to; null for an oblique wall. */
  axis: 'horizontal' | 'vertical' | null;
}

const RIGHT_ANGLE_RAD = Math.PI / 2;
const MIN_SNAP_TOLERANCE_RAD = (5 * Math.PI) / 180;
/** How far a tap can miss. It widens the snap tolerance of short walls. */
const TAP_ERROR_PT = 12;

function isSquareToAxis(wall: DrawnWall, axisRad: number): boolean {
  const angleRad = wall.directionRad - axisRad;
  const deviationRad = angleRad - Math.round(angleRad / RIGHT_ANGLE_RAD) * RIGHT_ANGLE_RAD;
  const toleranceRad = Math.max(
    MIN_SNAP_TOLERANCE_RAD,
    Math.atan(TAP_ERROR_PT / wall.drawnLengthPt),
  );
  return Math.abs(deviationRad) <= toleranceRad;
}

function sumDrawnLengthsPt(walls: readonly DrawnWall[]): number {
  return sumNumbers(walls.map(wall => wall.drawnLengthPt));
}

/** Returns the direction that the greatest total wall length is square to. */
function findDominantAxisRad(walls: readonly DrawnWall[]): number {
  const candidateSets = walls.map(({directionRad}) =>
    walls.filter(wall => isSquareToAxis(wall, directionRad)),
  );
  const totalLengthsPt = candidateSets.map(sumDrawnLengthsPt);
  const squareWalls = candidateSets[totalLengthsPt.indexOf(Math.max(...totalLengthsPt))];
  // A weighted circular mean. Multiplying by 4 makes directions that are 90° apart coincide.
  const sumComponents = (getComponent: (angleRad: number) => number) =>
    sumNumbers(
      squareWalls.map(wall => wall.drawnLengthPt ** 2 * getComponent(4 * wall.directionRad)),
    );
  return Math.atan2(sumComponents(Math.sin), sumComponents(Math.cos)) / 4;
}

/** Rotates the sketch onto its dominant axis and snaps nearly square walls to right angles. */
export function snapSketch(sketchVertices: readonly Point[]): SnappedWall[] {
  const walls = getEdges(sketchVertices).map(({start, end}) => ({
    drawnLengthPt: getDistance(start, end),
    directionRad: Math.atan2(end.y - start.y, end.x - start.x),
  }));
  const axisRad = findDominantAxisRad(walls);
  return walls.map(wall => {
    const directionRad = wall.directionRad - axisRad;
    if (!isSquareToAxis(wall, axisRad)) {
      return {...wall, directionRad, axis: null};
    }
    const quarterTurnCount = Math.round(directionRad / RIGHT_ANGLE_RAD);
    return {
      ...wall,
      directionRad: quarterTurnCount * RIGHT_ANGLE_RAD,
      axis: quarterTurnCount % 2 === 0 ? 'horizontal' : 'vertical',
    };
  });
}

/** Returns true if the walls alternate between the two axes. */
export function isRightAngled(walls: readonly SnappedWall[]): boolean {
  return walls.every(
    ({axis}, index) => axis !== null && axis !== walls[(index + 1) % walls.length].axis,
  );
}
