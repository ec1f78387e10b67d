import {createId} from '../../src/utils/createId';

/** A frame in which a fraction of 0.1 is 40 pt on both axes. */
export const TEST_FRAME = {width: 400, height: 400, markScale: 1};

/** `coordinates` are [x, y] pairs. */
export function createPoints(...coordinates) {
  return coordinates.map(([x, y]) => ({x, y}));
}

export function createShapeFixture(kind, coordinates, overrides = {}) {
  return {
    id: createId(),
    kind,
    points: createPoints(...coordinates),
    color: '#FFC531',
    strokeWidth: 2,
    text: kind === 'text' ? 'Replace tap' : null,
    readingId: null,
    ...overrides,
  };
}

/** Gives each shape that has a `readingId` a typed reading of `valueMm`. */
export function createMarkupFixture(shapes, valueMm = 1100) {
  const readings = shapes
    .filter(shape => shape.readingId !== null)
    .map(({readingId}) => ({
      id: readingId,
      valueMm,
      source: 'manual',
      deviceId: null,
      entryUnitSystem: 'metric',
      label: null,
    }));
  return {type: 'markup', photoSize: {width: 1200, height: 1600}, shapes, readings};
}
