import type {Point} from '../geometry/point';
import {getSignedArea} from '../geometry/polygon';

export const ROOM_TEMPLATES = ['rectangle', 'lShape', 'uShape', 'tShape'] as const;
export type RoomTemplate = (typeof ROOM_TEMPLATES)[number];

// Clockwise [x, y] pairs, in pt.
// prettier-ignore
const TEMPLATE_COORDINATES: Record<RoomTemplate, [number, number][]> = {
  rectangle: [[0, 0], [320, 0], [320, 240], [0, 240]],
  lShape: [[0, 0], [300, 0], [300, 180], [180, 180], [180, 320], [0, 320]],
  uShape: [[0, 0], [110, 0], [110, 160], [250, 160], [250, 0], [360, 0], [360, 320], [0, 320]],
  tShape: [[0, 0], [360, 0], [360, 160], [250, 160], [250, 320], [110, 320], [110, 160], [0, 160]],
};

export function getTemplateSketch(template: RoomTemplate): Point[] {
  return TEMPLATE_COORDINATES[template].map(([x, y]) => ({x, y}));
}

/** Rotates `point` a quarter turn clockwise about the origin. */
export function rotateQuarterTurn({x, y}: Point): Point {
  return {x: -y, y: x};
}

export function flipHorizontally({x, y}: Point): Point {
  return {x: -x, y};
}

/** Orders `vertices` clockwise from the top left, so that wall A is at the top in any orientation. */
export function normalizeVertexOrder(vertices: readonly Point[]): Point[] {
  const clockwise = getSignedArea(vertices) > 0 ? vertices : [...vertices].reverse();
  const [topLeftVertex] = [...vertices].sort(
    (first, second) => first.y - second.y || first.x - second.x,
  );
  const startIndex = clockwise.indexOf(topLeftVertex);
  return [...clockwise.slice(startIndex), ...clockwise.slice(0, startIndex)];
}
