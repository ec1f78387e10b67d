import {createKitchenDinerRoom} from '../../../dev/sample/sampleRooms';
import {createTemplateRoom, createTypedLength} from '../../../test/support/roomPlanFixtures';
import {formatArea} from '../length/formatArea';
import {getRoomFigures} from './getRoomFigures';
import {EMPTY_ROOM_PLAN_CONTENT} from './roomPlanContent';
import {setWallLength} from './wallLengths';

it('returns the area and perimeter of a measured room', () => {
  expect(getRoomFigures(createKitchenDinerRoom())).toMatchObject({
    areaMm2: 24_320_000,
    perimeterMm: 21_600,
    isEstimate: false,
  });
});

it('calculates with the exact value of a length typed in imperial', () => {
  const twelveFeet = createTypedLength(3658, 'imperial');
  const content = setWallLength(
    setWallLength(createTemplateRoom('rectangle'), 0, twelveFeet),
    1,
    twelveFeet,
  );

  expect(formatArea(getRoomFigures(content).areaMm2, 'imperial')).toBe('144.00 ft²');
});

it.each([
  ['an open outline', EMPTY_ROOM_PLAN_CONTENT],
  ['no measured wall', createTemplateRoom('rectangle')],
  ['a closure error', createTemplateRoom('rectangle', [4000, 3000, 5000])],
])('returns null for %s', (_name, content) => {
  expect(getRoomFigures(content)).toBeNull();
});
