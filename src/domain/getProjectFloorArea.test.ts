import {getProjectFloorArea} from './getProjectFloorArea';

const createRoomFixture = (areaMm2, isEstimate = false) => ({
  type: 'roomplan',
  floorArea: {areaMm2, isEstimate},
});
const UNFINISHED_ROOM = {type: 'roomplan', floorArea: null};

it('sums the areas of the room plans', () => {
  expect(
    getProjectFloorArea([createRoomFixture(12_000_000), createRoomFixture(24_320_000)]),
  ).toEqual({
    floorArea: {areaMm2: 36_320_000, isEstimate: false},
    unfinishedRoomCount: 0,
  });
});

it('marks the total as an estimate if one area is an estimate', () => {
  const rooms = [createRoomFixture(12_000_000), createRoomFixture(3_000_000, true)];

  expect(getProjectFloorArea(rooms).floorArea).toEqual({areaMm2: 15_000_000, isEstimate: true});
});

it('counts a room plan without an area as unfinished', () => {
  expect(getProjectFloorArea([createRoomFixture(12_000_000), UNFINISHED_ROOM])).toEqual({
    floorArea: {areaMm2: 12_000_000, isEstimate: false},
    unfinishedRoomCount: 1,
  });
});

it('returns a null floorArea if every room plan is unfinished', () => {
  expect(getProjectFloorArea([UNFINISHED_ROOM]).floorArea).toBeNull();
});

it('ignores items of other types', () => {
  expect(getProjectFloorArea([{type: 'markup', floorArea: null}])).toEqual({
    floorArea: null,
    unfinishedRoomCount: 0,
  });
});
