import fc from 'fast-check';
import {createPoints} from '../../../test/support/roomPlanFixtures';
import {getEdges, isSimplePolygon} from '../geometry/polygon';
import {getSegmentLength} from '../geometry/segment';
import {findSuspectWalls} from './findSuspectWalls';
import {solveOutline} from './solveOutline';

// Drawn by finger: no angle is exact.
const RECTANGLE = createPoints([20, 22], [300, 28], [297, 230], [18, 221]);
const L_SHAPE = createPoints([0, 3], [250, 0], [254, 140], [120, 143], [123, 300], [2, 296]);
const TRIANGLE = createPoints([0, 0], [200, 0], [100, 170]);
const CHAMFERED = createPoints([0, 0], [200, 0], [300, 90], [300, 260], [0, 260]);

describe('solveOutline', () => {
  it('returns unmeasured when no wall has a length', () => {
    expect(solveOutline(RECTANGLE, [null, null, null, null])).toEqual({status: 'unmeasured'});
  });

  it('scales the sketch by one ratio when one wall is measured', () => {
    expect(solveOutline(TRIANGLE, [4000, null, null])).toMatchObject({
      vertices: createPoints([0, 0], [4000, 0], [2000, 3400]),
      areaMm2: 6_800_000,
      isEstimate: true,
    });
  });

  it.each([
    ['a rectangle from two adjacent walls', RECTANGLE, [4000, 3000, null, null], 12_000_000],
    ['an anticlockwise rectangle', [...RECTANGLE].reverse(), [4000, 3000, null, null], 12_000_000],
    ['an L shape from four walls', L_SHAPE, [5000, 2000, 2000, 2000, null, null], 16_000_000],
    ['a triangle, whatever its drawn angles', TRIANGLE, [3000, 4000, 5000], 6_000_000],
  ])('determines the area of %s', (_name, sketch, lengthsMm, expectedAreaMm2) => {
    expect(solveOutline(sketch, lengthsMm)).toMatchObject({
      areaMm2: expect.closeTo(expectedAreaMm2, -1),
      isEstimate: false,
    });
  });

  it('derives the only unmeasured wall of each axis', () => {
    expect(
      solveOutline(L_SHAPE, [5000, 2000, 2000, 2000, null, null]).wallLengths.slice(4),
    ).toEqual([
      {lengthMm: 3000, basis: 'derived'},
      {lengthMm: 4000, basis: 'derived'},
    ]);
  });

  it('estimates the walls of an axis that has two unmeasured', () => {
    const {wallLengths} = solveOutline(RECTANGLE, [4000, null, 4000, null]);

    expect(wallLengths.map(({basis}) => basis)).toEqual([
      'measured',
      'estimated',
      'measured',
      'estimated',
    ]);
  });

  it('turns an oblique wall to fit, and marks the area as an estimate', () => {
    expect(solveOutline(CHAMFERED, [3000, 1414, 2000, 4000, 3000])).toMatchObject({
      areaMm2: expect.closeTo(11_500_000, -5),
      isEstimate: true,
    });
  });

  it.each([
    [4050, false],
    [4051, true],
  ])('with opposite walls of 4000 and %i mm, isEstimate is %s', (oppositeMm, isEstimate) => {
    expect(solveOutline(RECTANGLE, [4000, 3000, oppositeMm, 3000])).toMatchObject({
      status: 'scaled',
      isEstimate,
    });
  });

  it('scales an outline whose gap is just within 2% of the perimeter', () => {
    expect(solveOutline(RECTANGLE, [4000, 3000, 4285, 3000])).toMatchObject({
      status: 'scaled',
      gapMm: expect.closeTo(285),
    });
  });

  it.each([
    ['a gap just above 2% of the perimeter', RECTANGLE, [4000, 3000, 4286, 3000], 286],
    ['a negative derived length', L_SHAPE, [5000, 2000, 6000, 2000, null, null], 1000],
    ['lengths that violate the triangle inequality', TRIANGLE, [3000, 4000, 8000], 1000],
  ])('returns closureError and the gap for %s', (_name, sketch, lengthsMm, expectedGapMm) => {
    expect(solveOutline(sketch, lengthsMm)).toEqual({
      status: 'closureError',
      gapMm: expect.closeTo(expectedGapMm),
    });
  });

  it.each([
    ['a flat triangle', TRIANGLE, [3000, 4000, 7000]],
    ['a derived length of zero', L_SHAPE, [5000, 2000, 5000, 2000, null, null]],
  ])('returns closureError with no gap for %s', (_name, sketch, lengthsMm) => {
    expect(solveOutline(sketch, lengthsMm)).toEqual({status: 'closureError', gapMm: null});
  });
});

describe('a scaled outline, for any lengths', () => {
  const lengthArbitrary = fc.option(fc.integer({min: 1, max: 200_000}), {freq: 2});
  const scaledCaseArbitrary = fc
    .constantFrom(RECTANGLE, L_SHAPE, TRIANGLE, CHAMFERED)
    .chain(sketch =>
      fc
        .tuple(...sketch.map(() => lengthArbitrary))
        .map(lengthsMm => ({lengthsMm, ...solveOutline(sketch, lengthsMm)})),
    )
    .filter(({status}) => status === 'scaled');
  const assertProperty = predicate =>
    fc.assert(fc.property(scaledCaseArbitrary, predicate), {seed: 3, numRuns: 500});

  it('keeps every measured length', () => {
    assertProperty(({lengthsMm, vertices}) => {
      expect(getEdges(vertices).map(getSegmentLength)).toEqual(
        lengthsMm.map(lengthMm =>
          lengthMm === null ? expect.any(Number) : expect.closeTo(lengthMm, 1),
        ),
      );
    });
  });

  it('is a simple polygon with a finite area', () => {
    assertProperty(({vertices, areaMm2}) => {
      expect(isSimplePolygon(vertices) && Number.isFinite(areaMm2)).toBe(true);
    });
  });
});

describe('findSuspectWalls', () => {
  it('returns the wrong wall of a rectangle and its opposite', () => {
    expect(findSuspectWalls(RECTANGLE, [4000, 3000, 4000, 3900])).toEqual([1, 3]);
  });

  it('includes the wall that disagrees most with the sketch', () => {
    expect(findSuspectWalls(L_SHAPE, [5000, 2800, 4100, 3100, 2400, 5900])).toContain(2);
  });

  it('still returns two walls when no single wall explains the gap', () => {
    expect(findSuspectWalls(RECTANGLE, [4000, 3000, 5000, 3900])).toHaveLength(2);
  });
});
