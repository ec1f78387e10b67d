import {clampNumber} from '../../utils/clampNumber';
import type {Point, Size} from '../geometry/point';
import {getFitScale} from '../geometry/rectangle';

/** A photo that just fits this size has markScale 1. */
const REFERENCE_SIZE: Size = {width: 360, height: 480};
/** In mark units. A panorama gets smaller marks, so that the longest value fits across it. */
const MIN_SHORT_EDGE = 140;
const MAX_ZOOMED_MARK_SCALE = 1.2;
const COORDINATE_PRECISION = 10_000;

/** The photo as displayed. A frame point is in layout units from its top-left vertex. */
export interface PhotoFrame extends Size {
  /** Layout units per mark unit. Strokes and labels are sized in mark units. */
  markScale: number;
}

/** Returns the photo at `scale` layout units per pixel. Marks keep their proportion at any `scale`. */
export function createPhotoFrame(photoSize: Size, scale: number): PhotoFrame {
  const size = {width: photoSize.width * scale, height: photoSize.height * scale};
  const markScale = Math.min(
    1 / getFitScale(size, REFERENCE_SIZE),
    Math.min(size.width, size.height) / MIN_SHORT_EDGE,
  );
  return {...size, markScale};
}

/** Enlarges the photo. Marks stop growing once they are easy to read, so that zooming uncovers detail. */
export function zoomPhotoFrame({width, height, markScale}: PhotoFrame, zoom: number): PhotoFrame {
  return {
    width: width * zoom,
    height: height * zoom,
    markScale: Math.max(markScale, Math.min(markScale * zoom, MAX_ZOOMED_MARK_SCALE)),
  };
}

export function clampToFrame({x, y}: Point, frame: Size): Point {
  return {x: clampNumber(x, 0, frame.width), y: clampNumber(y, 0, frame.height)};
}

export function convertToFramePoints(storedPoints: readonly Point[], frame: Size): Point[] {
  return storedPoints.map(({x, y}) => ({x: x * frame.width, y: y * frame.height}));
}

function roundFraction(fraction: number): number {
  return Math.round(clampNumber(fraction, 0, 1) * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

export function convertToStoredPoints(framePoints: readonly Point[], frame: Size): Point[] {
  return framePoints.map(({x, y}) => ({
    x: roundFraction(x / frame.width),
    y: roundFraction(y / frame.height),
  }));
}
