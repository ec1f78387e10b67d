import {addOpening, createMeasuredRoom} from '../../../../dev/sample/sampleRooms';
import {createPoints} from '../../../../test/support/roomPlanFixtures';
import {isPointInPolygon} from '../../../domain/geometry/polygon';
import {getMidpoint} from '../../../domain/geometry/segment';
import {analyzeRoom} from '../../../domain/roomPlan/analyzeRoom';
import {getPlanGeometry, getRoomBounds, getWallBody} from './planGeometry';
import {IDENTITY_PROJECTION} from './planProjection';

const CLOCKWISE = createPoints([0, 0], [400, 0], [400, 300], [0, 300]);

function createRoomWithDoor(sketch, doorOverrides = {}) {
  const door = {kind: 'door', widthMm: 900, offsetMm: 500, ...doorOverrides};
  return analyzeRoom(addOpening(createMeasuredRoom(sketch, [4000, 3000]), 0, door));
}

describe.each([
  ['clockwise', CLOCKWISE],
  ['anticlockwise', [...CLOCKWISE].reverse()],
])('with %s winding', (_name, sketch) => {
  const {vertices, walls, openings} = getPlanGeometry(
    createRoomWithDoor(sketch),
    IDENTITY_PROJECTION,
  );

  it('puts every wall body outside the outline', () => {
    expect(
      walls.filter(wall => isPointInPolygon(getMidpoint(getWallBody(wall)), vertices)),
    ).toEqual([]);
  });

  it('swings a door inward by default', () => {
    expect(isPointInPolygon(openings[0].leaf.openTip, vertices)).toBe(true);
  });
});

it('hinges a door at its far jamb when hinge is end', () => {
  const room = createRoomWithDoor(CLOCKWISE, {swing: {hinge: 'end', direction: 'inward'}});

  expect(getPlanGeometry(room, IDENTITY_PROJECTION).openings[0].leaf.hinge.x).toBeCloseTo(1400);
});

it('includes an outward swing in the room bounds', () => {
  const room = createRoomWithDoor(CLOCKWISE, {swing: {hinge: 'start', direction: 'outward'}});

  expect(getRoomBounds(room).y).toBeLessThanOrEqual(-900);
});

it('draws an opening that overruns its wall at the end of that wall', () => {
  const room = createRoomWithDoor(CLOCKWISE, {offsetMm: 9000});

  expect(getPlanGeometry(room, IDENTITY_PROJECTION).openings[0].end.x).toBeCloseTo(4000);
});
