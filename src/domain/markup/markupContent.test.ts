import {createMarkupFixture, createShapeFixture} from '../../../test/support/markupFixtures';
import {deleteShape, findExceededLimit, setShapeReading, updateShape} from './markupContent';

const LINE = createShapeFixture(
  'line',
  [
    [0, 0],
    [1, 1],
  ],
  {readingId: 'old'},
);
const CONTENT = createMarkupFixture([LINE]);
const NEW_READING = {...CONTENT.readings[0], id: 'new', valueMm: 900};

it('returns the same content for an update that alters nothing', () => {
  expect(updateShape(CONTENT, LINE.id, {points: [...LINE.points]})).toBe(CONTENT);
});

it('drops the reading that a new one replaces', () => {
  expect(setShapeReading(CONTENT, LINE.id, NEW_READING)).toMatchObject({
    shapes: [{readingId: 'new'}],
    readings: [{id: 'new', valueMm: 900}],
  });
});

it('stores no reading for an unknown shape id', () => {
  expect(setShapeReading(CONTENT, 'unknown', NEW_READING)).toBe(CONTENT);
});

it('deletes a reading with its shape', () => {
  expect(deleteShape(CONTENT, LINE.id)).toMatchObject({shapes: [], readings: []});
});

it.each([
  [19_998, null],
  [19_999, 'pointCount'],
])('reports the limit for %i points added to 2 as %s', (pointCount, expectedLimit) => {
  expect(findExceededLimit(CONTENT, pointCount)).toBe(expectedLimit);
});
