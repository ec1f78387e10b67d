import {getDistance, type Point} from '../../domain/geometry/point';

export const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_RADIUS_PT = 20;

let lastTap: {controlId: string; point: Point; timeMs: number} | null = null;

export function recordTap(controlId: string, point: Point): void {
  lastTap = {controlId, point, timeMs: Date.now()};
}

export function isWithinDoubleTapInterval(): boolean {
  return lastTap !== null && Math.abs(Date.now() - lastTap.timeMs) < DOUBLE_TAP_INTERVAL_MS;
}

/** True for the second half of a double tap whose first half put another control under the finger. */
export function isFallThroughTap(controlId: string, point: Point): boolean {
  return (
    lastTap !== null &&
    lastTap.controlId !== controlId &&
    isWithinDoubleTapInterval() &&
    getDistance(lastTap.point, point) < DOUBLE_TAP_RADIUS_PT
  );
}
