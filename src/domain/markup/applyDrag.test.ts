import {
  createMarkupFixture,
  createPoints,
  createShapeFixture,
  TEST_FRAME,
} from '../../../test/support/markupFixtures';
import {applyDrag} from './applyDrag';
import {layOutMarkup} from './layOutMarkup';
import {startDrag} from './startDrag';

const LINE = createShapeFixture('line', [
  [0.25, 0.25],
  [0.75, 0.25],
]);
const SQUARE = createShapeFixture('square', [
  [0.25, 0.25],
  [0.5, 0.5],
]);

/** Drags through `touchPath` in TEST_FRAME. Returns null if the drag does nothing. */
function performDrag(
  tool,
  touchPath,
  {selectedShape, shapes = selectedShape ? [selectedShape] : []} = {},
) {
  const layout = layOutMarkup(createMarkupFixture(shapes), TEST_FRAME, 'm');
  const newShapeStyle = {color: '#FFFFFF', strokeWidth: 2};
  const drag = startDrag(touchPath[0], {
    layout,
    tool,
    selectedShape,
    newShapeId: 'new',
    newShapeStyle,
  });
  return drag && applyDrag(drag, touchPath, TEST_FRAME);
}

describe('a new line', () => {
  it.each([
    ['snaps to horizontal within 5 pt', [300, 104], {x: 0.75, y: 0.25}],
    ['snaps to vertical within 5 pt', [96, 300], {x: 0.25, y: 0.75}],
    ['keeps a slope of 8 pt', [300, 108], {x: 0.75, y: 0.27}],
    ['keeps a slope of 4 pt on a short line', [130, 104], {x: 0.325, y: 0.26}],
    ['ends on the edge of the photo', [480, 200], {x: 1, y: 0.5}],
  ])('%s', (_title, end, expectedEnd) => {
    expect(performDrag('line', createPoints([100, 100], end)).shape.points[1]).toEqual(expectedEnd);
  });

  it('snaps both ends to the endpoints of another line', () => {
    const {shape} = performDrag('line', createPoints([105, 106], [294, 95]), {shapes: [LINE]});

    expect(shape.points).toEqual(createPoints([0.25, 0.25], [0.75, 0.25]));
  });

  it('starts on the edge from a touch just outside the photo', () => {
    expect(performDrag('line', createPoints([-10, 200], [200, 300])).shape.points[0]).toEqual({
      x: 0,
      y: 0.5,
    });
  });

  it('does not start far outside the photo', () => {
    expect(performDrag('line', createPoints([100, -80], [300, -80]))).toBeNull();
  });
});

describe.each(['circle', 'square'])('a new %s', tool => {
  it.each([
    ['snaps to equal sides within 10%', [100, 93], {x: 0.25, y: 0.25}],
    ['stretches beyond 10%', [360, 280], {x: 0.9, y: 0.7}],
    ['keeps a height of 8 pt on a horizontal drag', [300, 200], {x: 0.75, y: 0.52}],
  ])('%s', (_title, end, expectedVertex) => {
    expect(performDrag(tool, createPoints([200, 200], end)).shape.points[1]).toEqual(
      expectedVertex,
    );
  });
});

it.each(['line', 'circle', 'square', 'freeform'])('marks a %s of 7 pt as too small', tool => {
  expect(performDrag(tool, createPoints([200, 200], [207, 200])).isTooSmall).toBe(true);
});

describe('the freeform tool', () => {
  it('removes jitter and keeps a corner', () => {
    const touchPath = createPoints([40, 40], [120, 40.5], [200, 40], [199.5, 120], [200, 200]);

    expect(performDrag('freeform', touchPath).shape.points).toEqual(
      createPoints([0.1, 0.1], [0.5, 0.1], [0.5, 0.5]),
    );
  });

  it('starts a new stroke at a vertex of the selected shape', () => {
    const {shape} = performDrag('freeform', createPoints([200, 200], [300, 300]), {
      selectedShape: SQUARE,
    });

    expect(shape.id).toBe('new');
  });
});

describe('a handle', () => {
  it('keeps its offset from the finger', () => {
    const {focusPoint} = performDrag('line', createPoints([310, 115], [310, 215]), {
      selectedShape: LINE,
    });

    expect(focusPoint).toEqual({x: 300, y: 200});
  });

  it('resizes a square about the opposite vertex', () => {
    const {shape} = performDrag('select', createPoints([200, 100], [360, 40]), {
      selectedShape: SQUARE,
    });

    expect(shape.points).toEqual(createPoints([0.25, 0.5], [0.9, 0.1]));
  });

  it('stretches every point of a freeform shape', () => {
    const selectedShape = createShapeFixture('freeform', [
      [0.1, 0.1],
      [0.2, 0.3],
      [0.3, 0.2],
    ]);

    const {shape} = performDrag('select', createPoints([120, 120], [200, 280]), {selectedShape});

    expect(shape.points).toEqual(createPoints([0.1, 0.1], [0.3, 0.7], [0.5, 0.4]));
  });
});

describe('a move', () => {
  it('stops at the edge without deforming the shape', () => {
    const {shape} = performDrag('select', createPoints([200, 100], [390, 140]), {shapes: [LINE]});

    expect(shape.points).toEqual(createPoints([0.5, 0.35], [1, 0.35]));
  });

  it('takes precedence over the handles at the center of a small shape', () => {
    const selectedShape = createShapeFixture('circle', [
      [0.5, 0.5],
      [0.55, 0.55],
    ]);

    const {shape} = performDrag('select', createPoints([210, 210], [250, 210]), {selectedShape});

    expect(shape.points).toEqual(createPoints([0.6, 0.5], [0.65, 0.55]));
  });
});
