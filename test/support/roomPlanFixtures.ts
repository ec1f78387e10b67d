import {createMeasuredRoom} from '../../dev/sample/sampleRooms';
import {getTemplateSketch} from '../../src/domain/roomPlan/roomTemplates';

/** Converts [x, y] pairs to points. */
export function createPoints(...coordinates) {
  return coordinates.map(([x, y]) => ({x, y}));
}

export function createTemplateRoom(template, lengthsMm = []) {
  return createMeasuredRoom(getTemplateSketch(template), lengthsMm);
}

/** Returns a measured, right-angled room with 500 mm steps along its diagonal. `wallCount` is even. */
export function createSteppedRoom(wallCount) {
  const stepCount = wallCount / 2 - 1;
  const steps = Array.from({length: 2 * stepCount + 1}, (_, index) => ({
    x: 30 * Math.ceil(index / 2),
    y: 30 * Math.floor(index / 2),
  }));
  return createMeasuredRoom(
    [...steps, {x: 0, y: 30 * stepCount}],
    [...Array(2 * stepCount).fill(500), 500 * stepCount, 500 * stepCount],
  );
}

export function createOpeningFixture(overrides = {}) {
  return {
    id: 'opening',
    wallId: 'wall',
    kind: 'door',
    widthMm: 900,
    offsetMm: 0,
    entryUnitSystem: 'metric',
    ...overrides,
  };
}

export function createTypedLength(valueMm, entryUnitSystem = 'metric') {
  return {valueMm, entryUnitSystem, source: 'manual', deviceId: null};
}
