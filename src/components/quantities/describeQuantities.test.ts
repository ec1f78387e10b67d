import {addOpening, createMeasuredRoom} from '../../../dev/sample/sampleRooms';
import {describeQuantities} from './describeQuantities';

const RECTANGLE = [
  {x: 0, y: 0},
  {x: 200, y: 0},
  {x: 200, y: 160},
  {x: 0, y: 160},
];
const MM2_PER_FT2 = 92_903.04;

const createHeight = valueMm => ({valueMm, entryUnitSystem: 'metric'});

function createRoom(lengthsMm, quantityInputs) {
  return {...createMeasuredRoom(RECTANGLE, [...lengthsMm, null, null]), quantityInputs};
}

function createImperialRoom(lengthsMm, quantityInputs) {
  const room = createRoom(lengthsMm, quantityInputs);
  return {...room, walls: room.walls.map(wall => ({...wall, entryUnitSystem: 'imperial'}))};
}

function createLivingRoom(quantityInputs = {}) {
  const room = createRoom([5200, 4100], {ceilingHeight: createHeight(2550), ...quantityInputs});
  return [
    {kind: 'door', widthMm: 885, height: createHeight(2010)},
    {kind: 'window', widthMm: 1260, height: createHeight(1385)},
    {kind: 'door', widthMm: 2010, height: createHeight(2135)},
  ].reduce(
    (content, opening, wallIndex) => addOpening(content, wallIndex, {...opening, offsetMm: 500}),
    room,
  );
}

function findRow(content, label, unit = 'm') {
  return describeQuantities(content, unit).find(row => row.label === label);
}

it.each([
  ['Floor and ceiling', '21.32 m²', 'Each is the area inside the 4 walls'],
  ['Walls', '47.43 m²', '18.600 m perimeter × 2.550 m high'],
  ['Walls less openings', '39.61 m²', '47.43 m² − 7.82 m² of openings'],
  ['Skirting', '15.705 m', '18.600 m perimeter − 2.895 m of doors'],
  ['Volume', '54.37 m³', '21.32 m² × 2.550 m high'],
])('gives %s of %s for a 5.2 × 4.1 × 2.55 m room with three openings', (label, value, working) => {
  expect(findRow(createLivingRoom(), label)).toMatchObject({value, working});
});

it('rounds a part pack up', () => {
  const room = createImperialRoom([4572, 6096], {
    flooring: {wastePct: 10, packCoverageMm2: 23.77 * MM2_PER_FT2},
  });

  expect(findRow(room, 'Flooring', 'ft-in').value).toBe('14 packs');
});

it('adds no pack when the metric area divides exactly', () => {
  const room = createRoom([5000, 4000], {flooring: {wastePct: 10, packCoverageMm2: 2_200_000}});

  expect(findRow(room, 'Flooring').value).toBe('10 packs');
});

it('adds no pack when the imperial area divides exactly', () => {
  const room = createImperialRoom([3658, 3658], {
    flooring: {wastePct: 0, packCoverageMm2: 24 * MM2_PER_FT2},
  });

  expect(findRow(room, 'Flooring', 'ft-in').value).toBe('6 packs');
});

it.each([
  ['m', '6.7 L'],
  ['ft-in', '1.8 US gal'],
])('rounds paint up to a tenth with unit %s', (unit, expectedValue) => {
  const room = createLivingRoom({paint: {coatCount: 2, coverageMm2PerLitre: 12_000_000}});

  expect(findRow(room, 'Wall paint', unit).value).toBe(expectedValue);
});

it('marks a result that comes from an estimated area', () => {
  const room = createRoom([5000, null], {flooring: {wastePct: 0, packCoverageMm2: 2_000_000}});

  expect(findRow(room, 'Flooring').value).toBe('≈ 10 packs');
});

it('asks for a missing ceiling height', () => {
  expect(findRow(createRoom([5000, 4000]), 'Walls')).toMatchObject({
    value: null,
    input: {kind: 'ceilingHeight'},
  });
});

it('asks for a missing opening height', () => {
  const room = addOpening(createLivingRoom(), 3, {kind: 'window', widthMm: 600, offsetMm: 0});

  expect(findRow(room, 'Walls less openings')).toMatchObject({
    value: null,
    working: 'Needs the height of the window on wall D',
  });
});

it('gives no net wall area while an opening is taller than the ceiling', () => {
  const room = createLivingRoom({ceilingHeight: createHeight(2100)});

  expect(findRow(room, 'Walls less openings')).toMatchObject({
    value: null,
    working: 'The door on wall C is taller than the room',
  });
});

it('has no rows while the room has no area', () => {
  expect(describeQuantities(createRoom([null, null]), 'm')).toEqual([]);
});
