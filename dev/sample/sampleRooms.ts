import type {Point} from '../../src/domain/geometry/point';
import {upsertOpening} from '../../src/domain/roomPlan/openings';
import {
  EMPTY_ROOM_PLAN_CONTENT,
  type Opening,
  type RoomPlanContent,
} from '../../src/domain/roomPlan/roomPlanContent';
import {getTemplateSketch} from '../../src/domain/roomPlan/roomTemplates';
import {replaceSketch} from '../../src/domain/roomPlan/sketchEdits';
import {setWallLength} from '../../src/domain/roomPlan/wallLengths';
import {createId} from '../../src/utils/createId';

type OpeningFields = Pick<Opening, 'kind' | 'widthMm' | 'offsetMm'> & Partial<Opening>;

/** Returns a room whose walls were measured by laser, in order. A null length leaves its wall unmeasured. */
export function createMeasuredRoom(sketch: Point[], lengthsMm: (number | null)[]): RoomPlanContent {
  return lengthsMm.reduce(
    (content, valueMm, wallIndex) =>
      valueMm === null
        ? content
        : setWallLength(content, wallIndex, {
            valueMm,
            source: 'laser',
            deviceId: null,
            entryUnitSystem: null,
          }),
    replaceSketch(EMPTY_ROOM_PLAN_CONTENT, sketch),
  );
}

export function addOpening(
  content: RoomPlanContent,
  wallIndex: number,
  fields: OpeningFields,
): RoomPlanContent {
  return upsertOpening(content, {
    id: createId(),
    wallId: content.walls[wallIndex].id,
    entryUnitSystem: 'metric',
    ...fields,
  });
}

/** An L-shaped room of 24.32 m², with a door and a window. */
export function createKitchenDinerRoom(): RoomPlanContent {
  const room = createMeasuredRoom(
    getTemplateSketch('lShape'),
    [5200, 3200, 2000, 2400, 3200, 5600],
  );
  const roomWithWindow = addOpening(room, 0, {
    kind: 'window',
    widthMm: 1800,
    offsetMm: 1900,
    height: {valueMm: 1200, entryUnitSystem: 'metric'},
  });
  return addOpening(roomWithWindow, 4, {
    kind: 'door',
    widthMm: 900,
    offsetMm: 1800,
    height: {valueMm: 2040, entryUnitSystem: 'metric'},
    swing: {hinge: 'end', direction: 'inward'},
  });
}

/** A 4 × 3 m rectangle. */
export function createUtilityRoom(): RoomPlanContent {
  return createMeasuredRoom(getTemplateSketch('rectangle'), [4000, 3000]);
}
