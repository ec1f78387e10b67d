import {getDistanceToCapsule} from '../../../domain/geometry/capsule';
import {getDistance} from '../../../domain/geometry/point';
import {isPointInPolygon} from '../../../domain/geometry/polygon';
import {getBounds, getCenter} from '../../../domain/geometry/rectangle';
import type {PlanGeometry} from './planGeometry';
import {createLabel, getObstacles, isLabelClear, type PlanLabel} from './planLabel';
import {AREA_FONT_SIZE} from './planMetrics';

const GRID_FRACTIONS = Array.from({length: 15}, (_, index) => (index + 1) / 16);
/** Breaks ties between equally clear positions in favour of the centre. */
const CENTER_WEIGHT = 0.2;

/** Positions `text` on the clearest part of the floor. Returns null if it fits nowhere. */
export function layOutAreaLabel(
  geometry: PlanGeometry,
  text: string,
  wallLabels: readonly PlanLabel[],
): PlanLabel | null {
  const bounds = getBounds(geometry.vertices);
  const obstacles = [...getObstacles(geometry), ...wallLabels.map(label => label.plate)];
  const label = GRID_FRACTIONS.flatMap(xFraction =>
    GRID_FRACTIONS.map(yFraction => ({
      x: bounds.x + bounds.width * xFraction,
      y: bounds.y + bounds.height * yFraction,
    })),
  )
    .filter(center => isPointInPolygon(center, geometry.vertices))
    .map(center => ({
      center,
      score:
        Math.min(...obstacles.map(obstacle => getDistanceToCapsule(center, obstacle))) -
        CENTER_WEIGHT * getDistance(center, getCenter(bounds)),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({center}) => createLabel(text, AREA_FONT_SIZE, center))
    .find(candidate => isLabelClear(candidate, obstacles));
  return label ?? null;
}
