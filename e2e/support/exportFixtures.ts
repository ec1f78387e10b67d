import {createMeasuredRoom} from '../../dev/sample/sampleRooms';
import {getTemplateSketch} from '../../src/domain/roomPlan/roomTemplates';

/** Returns an item for openSeededProject with one reading per label: 600 mm, then 137 mm more each. */
export function createMeasurementItem(title, labels, overrides = {}) {
  const readings = labels.map((label, index) => ({
    id: `reading-${index}`,
    valueMm: 600 + 137 * index,
    source: 'laser',
    deviceId: null,
    entryUnitSystem: null,
    label,
  }));
  return {title, content: {type: 'measurement', readings}, ...overrides};
}

/** Returns an item for openSeededProject: a rectangle whose first walls have `lengthsMm`. */
export function createRoomItem(title, lengthsMm) {
  return {title, content: createMeasuredRoom(getTemplateSketch('rectangle'), lengthsMm)};
}
