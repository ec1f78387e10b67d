import {addOpening} from '../../../../dev/sample/sampleRooms';
import {createTemplateRoom} from '../../../../test/support/roomPlanFixtures';
import {getPlanGeometry} from '../../../components/drawing/roomPlan/planGeometry';
import {analyzeRoom} from '../../../domain/roomPlan/analyzeRoom';
import {findTapTarget} from './hitTesting';

// Wall 2 is 5 plan units long, from (250, 100) to (245, 100). The door spans x = 50 to 95.
const CONTENT = addOpening(createTemplateRoom('lShape', [5000, 2000, 100, 2000]), 0, {
  kind: 'door',
  widthMm: 900,
  offsetMm: 1000,
});
const GEOMETRY = getPlanGeometry(analyzeRoom(CONTENT), {scale: 0.05, offset: {x: 0, y: 0}});

it.each([
  ['a wall from 20 units away', {x: 180, y: 20}, {wallIndex: 0}],
  ['a short wall from a point on its neighbour', {x: 253, y: 88}, {wallIndex: 2}],
  ['a door from its gap in the wall', {x: 70, y: -3}, {wallIndex: 0, opening: CONTENT.openings[0]}],
  ['nothing in the middle of the floor', {x: 140, y: 110}, null],
])('findTapTarget finds %s', (_name, point, expectedTarget) => {
  expect(findTapTarget(point, GEOMETRY, [])).toEqual(expectedTarget);
});
