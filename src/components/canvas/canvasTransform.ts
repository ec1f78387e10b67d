import type {Point, Size} from '../../domain/geometry/point';
import type {Rectangle} from '../../domain/geometry/rectangle';

/** Maps content to the viewport: viewportPoint = contentPoint × scale + (x, y). */
export type CanvasTransform = {scale: number; x: number; y: number};

export const IDENTITY_TRANSFORM: CanvasTransform = {scale: 1, x: 0, y: 0};
const MAX_SCALE = 8;

/** Multiplies the scale by `factor`, within 1 to MAX_SCALE. The content at `focalPoint` stays fixed. */
export function zoomTransform(
  transform: CanvasTransform,
  factor: number,
  focalPoint: Point,
): CanvasTransform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  return {
    scale,
    x: focalPoint.x - (focalPoint.x - transform.x) * appliedFactor,
    y: focalPoint.y - (focalPoint.y - transform.y) * appliedFactor,
  };
}

/** Limits the translation so that `contentBounds` contains the center of the viewport. */
export function clampTransform(
  {scale, x, y}: CanvasTransform,
  contentBounds: Rectangle,
  viewportSize: Size,
): CanvasTransform {
  'worklet';
  const maxX = viewportSize.width / 2 - contentBounds.x * scale;
  const maxY = viewportSize.height / 2 - contentBounds.y * scale;
  return {
    scale,
    x: Math.min(Math.max(x, maxX - contentBounds.width * scale), maxX),
    y: Math.min(Math.max(y, maxY - contentBounds.height * scale), maxY),
  };
}
