import type {Point} from '../geometry/point';
import type {Rectangle} from '../geometry/rectangle';

/** Returns the four vertices, clockwise from the top left. */
export function getVertices({x, y, width, height}: Rectangle): Point[] {
  return [
    {x, y},
    {x: x + width, y},
    {x: x + width, y: y + height},
    {x, y: y + height},
  ];
}

export function expandRectangle({x, y, width, height}: Rectangle, margin: number): Rectangle {
  return {x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin};
}

export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function containsPoint(rectangle: Rectangle, point: Point): boolean {
  return hasOverlap(rectangle, {...point, width: 0, height: 0});
}
