import {createPoints} from '../../../test/support/roomPlanFixtures';
import {EMPTY_ROOM_PLAN_CONTENT} from './roomPlanContent';
import {appendVertex, closeSketch} from './sketchEdits';

function createOpenSketch(...coordinates) {
  return {...EMPTY_ROOM_PLAN_CONTENT, sketch: createPoints(...coordinates)};
}

describe('appendVertex', () => {
  it.each([
    ['a crossing wall', {x: 50, y: -50}, 'selfIntersection'],
    ['a wall that folds back', {x: 100, y: 50}, 'selfIntersection'],
    ['a repeated vertex', {x: 100, y: 100}, 'duplicateVertex'],
  ])('rejects %s', (_name, vertex, errorCode) => {
    expect(appendVertex(createOpenSketch([0, 0], [100, 0], [100, 100]), vertex)).toEqual({
      errorCode,
    });
  });

  it('rejects vertex 101', () => {
    const content = createOpenSketch(...Array.from({length: 100}, (_, index) => [index, 0]));

    expect(appendVertex(content, {x: 100, y: 100})).toEqual({errorCode: 'tooManyWalls'});
  });
});

describe('closeSketch', () => {
  it('creates one unmeasured wall per vertex', () => {
    const {content} = closeSketch(createOpenSketch([0, 0], [100, 0], [100, 100]));

    expect(content.walls.map(wall => wall.lengthMm)).toEqual([null, null, null]);
  });

  it('rejects fewer than 3 vertices', () => {
    expect(closeSketch(createOpenSketch([0, 0], [100, 0]))).toEqual({errorCode: 'tooFewVertices'});
  });

  it('rejects a closing wall that crosses another', () => {
    expect(closeSketch(createOpenSketch([0, 0], [100, 0], [0, 100], [100, 100]))).toEqual({
      errorCode: 'selfIntersection',
    });
  });
});
