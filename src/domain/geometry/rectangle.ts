import type {Point, Size} from './point';

/** Axis-aligned; `x` and `y` are the top-left vertex. */
export interface Rectangle extends Point, Size {}

export function getBounds(points: readonly Point[]): Rectangle {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y};
}

export function getCenter(rectangle: Rectangle): Point {
  return {x: rectangle.x + rectangle.width / 2, y: rectangle.y + rectangle.height / 2};
}

/** Returns the largest scale at which `content` fits inside `container`. */
export function getFitScale(content: Size, container: Size): number {
  return Math.min(container.width / content.width, container.height / content.height);
}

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
