import {createTemplateRoom, createTypedLength} from '../../../test/support/roomPlanFixtures';
import {getOutlineVertices} from './roomPlanContent';
import {findNextWallIndex, setWallLength} from './wallLengths';

describe('setWallLength', () => {
  it('keeps the last outline when the new length causes a closure error', () => {
    const content = createTemplateRoom('rectangle', [4000, 3000]);

    expect(getOutlineVertices(setWallLength(content, 2, createTypedLength(5000)))).toEqual(
      getOutlineVertices(content),
    );
  });

  it('gives the same outline in any entry order', () => {
    const inOrder = createTemplateRoom('lShape', [5000, 2000, 1500]);
    const firstWallLast = setWallLength(
      createTemplateRoom('lShape', [null, 2000, 1500]),
      0,
      createTypedLength(5000),
    );

    expect(getOutlineVertices(firstWallLast)).toEqual(getOutlineVertices(inOrder));
  });
});

describe('findNextWallIndex', () => {
  it.each([
    ['starts at the first wall', 'lShape', [], undefined, 0],
    ['skips measured walls', 'lShape', [null, 2000, 1500], 0, 3],
    ['wraps past the last wall', 'lShape', [5000], 5, 1],
    ['includes the derived walls of an L shape', 'lShape', [5000, 2000, 2000, 2000], 3, 4],
    ['skips the mirrored wall of a rectangle', 'rectangle', [null, null, 4000], undefined, 1],
    ['ends after two adjacent walls of a rectangle', 'rectangle', [4000], 1, null],
  ])('%s', (_name, template, lengthsMm, measuredIndex, expectedIndex) => {
    expect(findNextWallIndex(createTemplateRoom(template, lengthsMm), measuredIndex)).toBe(
      expectedIndex,
    );
  });
});
