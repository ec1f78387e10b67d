import {createMeasurementFixture, createReadingFixture} from '../../../test/support/fixtures';
import {EMPTY_ROOM_PLAN_CONTENT} from '../../domain/roomPlan/roomPlanContent';
import {getTemplateSketch} from '../../domain/roomPlan/roomTemplates';
import {replaceSketch} from '../../domain/roomPlan/sketchEdits';
import {setWallLength} from '../../domain/roomPlan/wallLengths';
import {DEFAULT_SETTINGS} from '../../domain/settings';
import {getCsvRows} from './getCsvRows';

function createRectangle(lengthsMm, entryUnitSystem = 'metric') {
  return lengthsMm.reduce(
    (content, valueMm, wallIndex) =>
      setWallLength(content, wallIndex, createReadingFixture({valueMm, entryUnitSystem})),
    replaceSketch(EMPTY_ROOM_PLAN_CONTENT, getTemplateSketch('rectangle')),
  );
}

/** Returns the measure, label, value, unit and source of each row. */
function getCells(content, {unitSystem = 'metric', ...settings} = {}) {
  const reportItem = {item: {title: 'Hall', type: content.type, unitSystem}, document: {content}};
  return getCsvRows([reportItem], {...DEFAULT_SETTINGS, ...settings}).map(row => [
    row.measure,
    row.label,
    row.value,
    row.unit,
    row.source,
  ]);
}

describe('readings', () => {
  it('writes the label and source of a reading', () => {
    const readings = [createReadingFixture({valueMm: 900, label: 'Width', source: 'laser'})];

    expect(getCells({type: 'measurement', readings})).toEqual([
      ['Reading', 'Width', '0.900', 'm', 'Laser'],
    ]);
  });

  it('labels a mark-up reading with the name of its shape', () => {
    const reading = createReadingFixture({valueMm: 900});
    const shapes = [
      {kind: 'line', readingId: null},
      {kind: 'line', readingId: reading.id},
    ];

    expect(getCells({type: 'markup', shapes, readings: [reading]})).toEqual([
      ['Reading', 'Line 2', '0.900', 'm', 'Typed'],
    ]);
  });

  it.each([
    [{metricUnit: 'cm'}, '325.0', 'cm'],
    [{metricUnit: 'mm'}, '3250', 'mm'],
    [{unitSystem: 'imperial'}, '127.9375', 'in'],
  ])('with %j writes 3250 mm as %s %s', (options, value, unit) => {
    expect(getCells(createMeasurementFixture([3250]), options)).toEqual([
      ['Reading', '1', value, unit, 'Typed'],
    ]);
  });
});

describe('rooms', () => {
  it('writes the area, the perimeter, and measured and derived walls', () => {
    expect(getCells(createRectangle([5200, 4100]))).toEqual([
      ['Floor area', '', '21.32', 'm²', 'Calculated'],
      ['Perimeter', '', '18.600', 'm', 'Calculated'],
      ['Skirting', '', '18.600', 'm', 'Calculated'],
      ['Wall length', 'Wall A', '5.200', 'm', 'Typed'],
      ['Wall length', 'Wall B', '4.100', 'm', 'Typed'],
      ['Wall length', 'Wall C', '5.200', 'm', 'Calculated'],
      ['Wall length', 'Wall D', '4.100', 'm', 'Calculated'],
    ]);
  });

  it('marks the numbers that depend on the sketch as estimated', () => {
    const cells = getCells(createRectangle([4000]));

    expect(cells).toContainEqual(['Floor area', '', '12.00', 'm²', 'Estimated']);
    expect(cells).toContainEqual(['Wall length', 'Wall B', '3.000', 'm', 'Estimated']);
  });

  it('writes no value for an unfinished room', () => {
    expect(getCells(createRectangle([])).slice(0, 2)).toEqual([
      ['Floor area', '', '', '', 'Unfinished'],
      ['Wall length', 'Wall A', '', '', 'Not measured'],
    ]);
  });

  it('gives a room typed as 12 ft by 12 ft exactly 144 ft²', () => {
    const [areaCells] = getCells(createRectangle([3658, 3658], 'imperial'), {
      unitSystem: 'imperial',
    });

    expect(areaCells).toEqual(['Floor area', '', '144.00', 'ft²', 'Calculated']);
  });

  it('writes the openings of a wall in order, with a height where set', () => {
    const room = createRectangle([5200, 4100]);
    const wallId = room.walls[1].id;
    const openings = [
      {wallId, kind: 'window', widthMm: 1260, offsetMm: 2000},
      {wallId, kind: 'door', widthMm: 885, offsetMm: 0, height: {valueMm: 2010}},
    ];

    expect(getCells({...room, openings}).slice(-5)).toEqual([
      ['Door width', 'Wall B opening 1', '0.885', 'm', 'Entered'],
      ['Door height', 'Wall B opening 1', '2.010', 'm', 'Entered'],
      ['Door offset', 'Wall B opening 1', '0.000', 'm', 'Entered'],
      ['Window width', 'Wall B opening 2', '1.260', 'm', 'Entered'],
      ['Window offset', 'Wall B opening 2', '2.000', 'm', 'Entered'],
    ]);
  });

  it('writes the ceiling height and the wall areas that it gives', () => {
    const room = createRectangle([5200, 4100]);
    const quantityInputs = {ceilingHeight: {valueMm: 2550}};
    const openings = [
      {wallId: room.walls[0].id, kind: 'door', widthMm: 1000, offsetMm: 0, height: {valueMm: 2000}},
    ];

    const cells = getCells({...room, quantityInputs, openings});

    expect(cells).toContainEqual(['Ceiling height', '', '2.550', 'm', 'Entered']);
    expect(cells).toContainEqual(['Wall area', '', '47.43', 'm²', 'Calculated']);
    expect(cells).toContainEqual(['Wall area less openings', '', '45.43', 'm²', 'Calculated']);
  });
});
