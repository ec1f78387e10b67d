import {
  createMarkupFixture,
  createShapeFixture,
  TEST_FRAME,
} from '../../../test/support/markupFixtures';
import {findShapeAtPoint} from './findShapeAtPoint';
import {layOutMarkup} from './layOutMarkup';

const SHAPES = [
  createShapeFixture('text', [[0.3, 0.8]]),
  createShapeFixture('line', [
    [0.2, 0.2],
    [0.7, 0.2],
  ]),
  createShapeFixture('circle', [
    [0.3, 0.35],
    [0.6, 0.65],
  ]),
  createShapeFixture('square', [
    [0.1, 0.1],
    [0.8, 0.8],
  ]),
];
const LAYOUT = layOutMarkup(createMarkupFixture(SHAPES), TEST_FRAME, 'm');

it.each([
  ['a line 15 pt away, inside a later square', {x: 200, y: 95}, 'line'],
  ['the inner of two enclosing shapes', {x: 180, y: 200}, 'circle'],
  ['a square from its empty interior', {x: 70, y: 150}, 'square'],
  ['a note that covers a stroke', {x: 150, y: 320}, 'text'],
  ['nothing away from every shape', {x: 380, y: 380}, undefined],
])('finds %s', (_title, point, expectedKind) => {
  expect(findShapeAtPoint(LAYOUT, point)?.kind).toBe(expectedKind);
});
