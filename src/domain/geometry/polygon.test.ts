import {createPoints} from '../../../test/support/roomPlanFixtures';
import {getSignedArea, isPointInPolygon, isSimplePolygon, isSimplePolyline} from './polygon';

const L_SHAPE = createPoints([0, 0], [4, 0], [4, 2], [2, 2], [2, 4], [0, 4]);

describe('getSignedArea', () => {
  it('is positive for clockwise winding', () => {
    expect(getSignedArea(L_SHAPE)).toBe(12);
  });

  it('is negative for anticlockwise winding', () => {
    expect(getSignedArea([...L_SHAPE].reverse())).toBe(-12);
  });
});

describe('isSimplePolygon', () => {
  it.each([
    ['a concave polygon', L_SHAPE],
    ['a vertex on a straight edge', createPoints([0, 0], [2, 0], [4, 0], [4, 4])],
  ])('accepts %s', (_name, vertices) => {
    expect(isSimplePolygon(vertices)).toBe(true);
  });

  it.each([
    ['crossing edges', createPoints([0, 0], [4, 4], [4, 0], [0, 4])],
    ['a vertex that touches another edge', createPoints([0, 0], [4, 0], [4, 4], [2, 0], [0, 4])],
    ['three collinear vertices', createPoints([0, 0], [2, 0], [4, 0])],
    ['a repeated vertex', createPoints([0, 0], [4, 0], [4, 0], [4, 4])],
  ])('rejects %s', (_name, vertices) => {
    expect(isSimplePolygon(vertices)).toBe(false);
  });
});

it('isSimplePolyline ignores the closing edge', () => {
  expect(isSimplePolyline(createPoints([0, 0], [4, 0], [0, 4], [4, 4]))).toBe(true);
});

it.each([
  [{x: 1, y: 2}, true],
  [{x: 3, y: 3}, false],
])('isPointInPolygon(%j) is %s for an L shape', (point, expected) => {
  expect(isPointInPolygon(point, L_SHAPE)).toBe(expected);
});
