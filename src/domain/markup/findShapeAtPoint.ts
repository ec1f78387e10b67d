import type {Point} from '../geometry/point';
import {containsPoint, expandRectangle} from '../geometry/rectangle';
import type {MarkupLayout} from './layOutMarkup';
import type {Shape} from './markupContent';
import {getDistanceToStroke, getShapeBounds} from './shapeGeometry';

const STROKE_HIT_RADIUS_PT = 22;
const LABEL_HIT_MARGIN_PT = 10;

/** Returns the shape of the topmost label at `point`, or else the nearest stroke that is near or around it. */
export function findShapeAtPoint(
  {shapes, labels, frame}: MarkupLayout,
  point: Point,
): Shape | undefined {
  const hitLabel = labels
    .filter(label => containsPoint(expandRectangle(label, LABEL_HIT_MARGIN_PT), point))
    .at(-1);
  if (hitLabel) {
    return shapes.find(shape => shape.id === hitLabel.shapeId);
  }

  const isAroundPoint = (shape: Shape) =>
    (shape.kind === 'circle' || shape.kind === 'square') &&
    containsPoint(getShapeBounds(shape, frame), point);

  return shapes
    .map(shape => ({shape, distance: getDistanceToStroke(point, shape, frame)}))
    .filter(({shape, distance}) => distance <= STROKE_HIT_RADIUS_PT || isAroundPoint(shape))
    .sort((first, second) => second.distance - first.distance)
    .at(-1)?.shape;
}
