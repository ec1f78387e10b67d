import fc from 'fast-check';
import {
  createMarkupFixture,
  createShapeFixture,
  TEST_FRAME,
} from '../../../test/support/markupFixtures';
import {getCenter, containsPoint, getVertices, hasOverlap} from '../geometry/rectangle';
import {layOutMarkup} from './layOutMarkup';
import {convertToFramePoints, createPhotoFrame} from './photoFrame';

const PROPERTY_OPTIONS = {seed: 4, numRuns: 300};
const LONGEST_VALUE_MM = 199_998;

const fractionArbitrary = fc.integer({min: 0, max: 100}).map(percent => percent / 100);
const pointArbitrary = fc.tuple(fractionArbitrary, fractionArbitrary);
const pointPairArbitrary = fc.tuple(pointArbitrary, pointArbitrary);
const photoSizeArbitrary = fc.constantFrom(
  {width: 1200, height: 1600},
  {width: 1600, height: 1200},
  {width: 2048, height: 300},
  {width: 400, height: 2048},
);
const shapeArbitrary = fc.oneof(
  fc
    .tuple(fc.constantFrom('line', 'circle', 'square', 'freeform'), pointPairArbitrary)
    .map(([kind, points]) => createShapeFixture(kind, points, {readingId: 'reading'})),
  fc
    .tuple(
      pointArbitrary,
      fc.constantFrom('Tap', 'W'.repeat(500), 'a\n'.repeat(250), '水'.repeat(90)),
    )
    .map(([point, text]) => createShapeFixture('text', [point], {text, strokeWidth: 3})),
);

function createMeasuredLine(...coordinates) {
  return createShapeFixture('line', coordinates, {readingId: 'reading'});
}

function layOutLabels(shapes, frame = TEST_FRAME, valueMm = 1100) {
  return layOutMarkup(createMarkupFixture(shapes, valueMm), frame, 'ft-in').labels;
}

it('centers the label of a long line on its midpoint', () => {
  const [label] = layOutLabels([createMeasuredLine([0.1, 0.2], [0.9, 0.4])]);

  expect(getCenter(label)).toEqual({x: expect.closeTo(200), y: expect.closeTo(120)});
});

it('puts the label of a short horizontal line above it', () => {
  const [label] = layOutLabels([createMeasuredLine([0.55, 0.5], [0.45, 0.5])]);

  expect(label.y + label.height).toBeCloseTo(192);
});

it('separates the labels of two lines that cross at their midpoints', () => {
  const [first, second] = layOutLabels([
    createMeasuredLine([0.1, 0.5], [0.9, 0.5]),
    createMeasuredLine([0.5, 0.1], [0.5, 0.9]),
  ]);

  expect(hasOverlap(first, second)).toBe(false);
});

it('keeps a label on its own line next to a close parallel line', () => {
  const [first, second] = layOutLabels([
    createMeasuredLine([0.25, 0.5], [0.75, 0.5]),
    createMeasuredLine([0.25, 0.55], [0.75, 0.55]),
  ]);

  expect(hasOverlap(first, second)).toBe(false);
  expect(containsPoint(second, {x: 200, y: 220})).toBe(true);
});

it('moves a value away from a note', () => {
  const [first, second] = layOutLabels([
    createMeasuredLine([0.1, 0.5], [0.9, 0.5]),
    createShapeFixture('text', [[0.5, 0.5]]),
  ]);

  expect(hasOverlap(first, second)).toBe(false);
});

it('reduces the font of a note that would cover most of the photo', () => {
  const [label] = layOutLabels([
    createShapeFixture('text', [[0.5, 0.5]], {text: 'word '.repeat(100)}),
  ]);

  expect(label.height).toBeLessThanOrEqual(240);
  expect(label.fontSize).toBeCloseTo(9.1);
});

it('keeps every label inside the photo', () => {
  fc.assert(
    fc.property(shapeArbitrary, photoSizeArbitrary, (shape, photoSize) => {
      const [label] = layOutLabels([shape], createPhotoFrame(photoSize, 1), LONGEST_VALUE_MM);
      const photoBounds = {x: 0, y: 0, ...photoSize};

      expect(getVertices(label).filter(vertex => !containsPoint(photoBounds, vertex))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('leaves both endpoints of a line visible', () => {
  fc.assert(
    fc.property(pointPairArbitrary, photoSizeArbitrary, (coordinates, photoSize) => {
      const line = createMeasuredLine(...coordinates);
      const [label] = layOutLabels([line], createPhotoFrame(photoSize, 1), LONGEST_VALUE_MM);
      const endpoints = convertToFramePoints(line.points, photoSize);

      expect(endpoints.filter(endpoint => containsPoint(label, endpoint))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives a label the same box relative to the photo at any scale', () => {
  fc.assert(
    fc.property(shapeArbitrary, photoSizeArbitrary, (shape, photoSize) => {
      const [small] = layOutLabels([shape], createPhotoFrame(photoSize, 0.1));
      const [large] = layOutLabels([shape], createPhotoFrame(photoSize, 0.7));

      for (const key of ['x', 'y', 'width', 'height']) {
        expect(large[key]).toBeCloseTo(7 * small[key]);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
