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
