import {screen} from '@testing-library/react-native';
import {pressButton} from './support/interactions';
import {
  dragHandle,
  getDraftContent,
  getFigure,
  getSelectedWall,
  openNewRoom,
  openSavedRoom,
  startRoom,
  tapCanvas,
} from './support/roomPlanEditor';
import {createPoints, createTemplateRoom} from './support/roomPlanFixtures';

describe('templates', () => {
  it.each([
    ['Rectangle', 4],
    ['L shape', 6],
    ['U shape', 8],
    ['T shape', 8],
  ])('%s starts with the first of %i walls selected', async (shapeName, wallCount) => {
    const services = await startRoom(shapeName);

    expect([getSelectedWall(), getDraftContent(services).walls.length]).toEqual([
      'Wall A',
      wallCount,
    ]);
  });

  it.each([
    ['Rotate', createPoints([-320, 0], [0, 0], [0, 300], [-180, 300], [-180, 180], [-320, 180])],
    ['Flip', createPoints([-300, 0], [0, 0], [0, 320], [-180, 320], [-180, 180], [-300, 180])],
  ])('%s keeps wall A at the top and the winding clockwise', async (buttonName, expectedSketch) => {
    const services = await openNewRoom();

    await pressButton(buttonName);
    await pressButton('L shape');

    expect(getDraftContent(services).sketch).toEqual(expectedSketch);
  });
});

describe('Freehand', () => {
  it('snaps taps to the grid and to right angles', async () => {
    const services = await startRoom('Freehand');

    await tapCanvas([63, 58], [241, 73], [228, 197], [73, 204]);

    expect(getDraftContent(services).sketch).toEqual(
      createPoints([60, 60], [240, 60], [240, 200], [60, 200]),
    );
  });

  it.each([
    ['a tap on the first vertex', () => tapCanvas([70, 68])],
    ['Close outline', () => pressButton('Close outline')],
  ])('closes on %s and selects the first wall', async (_name, closeOutline) => {
    await startRoom('Freehand');
    await tapCanvas([60, 60], [240, 60], [240, 200]);

    await closeOutline();

    expect(getSelectedWall()).toBe('Wall A');
  });

  it('refuses to close with 2 vertices', async () => {
    await startRoom('Freehand');
    await tapCanvas([60, 60], [240, 60]);

    await pressButton('Close outline');

    expect(screen.getByRole('alert')).toHaveTextContent('A room needs at least 3 corners.');
  });

  it('reports a crossing until the next valid vertex', async () => {
    await startRoom('Freehand');

    await tapCanvas([60, 100], [240, 100], [240, 200], [140, 40]);
    expect(screen.getByRole('alert')).toHaveTextContent(
      'That would make two walls cross or overlap.',
    );

    await tapCanvas([60, 200]);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('Edit corners', () => {
  let services;
  const getLengthsMm = () => getDraftContent(services).walls.map(wall => wall.lengthMm);

  beforeEach(async () => {
    services = await openSavedRoom(createTemplateRoom('rectangle', [4000, 3000, 4000, 3000]));
    await pressButton('Edit corners');
  });

  it('keeps the lengths of the walls that a drag does not touch', async () => {
    await dragHandle({x: 364, y: 44}, {x: 364, y: 124});

    expect(getLengthsMm()).toEqual([null, null, 4000, 3000]);
  });

  it('snaps a dragged vertex into line with its neighbour', async () => {
    await dragHandle({x: 364, y: 44}, {x: 357, y: 124});

    expect(getDraftContent(services).sketch[1]).toEqual({
      x: expect.closeTo(400),
      y: expect.closeTo(100),
    });
  });

  it('makes no edit when a drag snaps back to its start', async () => {
    await dragHandle({x: 364, y: 44}, {x: 358, y: 50});

    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });

  it('refuses a drag that makes walls cross', async () => {
    await dragHandle({x: 364, y: 44}, {x: 200, y: 320});

    expect(screen.getByRole('alert')).toHaveTextContent(/cross/);
  });

  it('undoes a drag in one step', async () => {
    await dragHandle({x: 364, y: 44}, {x: 364, y: 124});

    await pressButton('Undo');

    expect(getFigure('Area')).toBe('12.00 m²');
  });

  it('inserts a vertex on a tap at the middle of a wall', async () => {
    await tapCanvas([364, 164]);

    expect(getLengthsMm()).toEqual([4000, null, null, 4000, 3000]);
  });

  it('removes the selected vertex', async () => {
    await tapCanvas([364, 284]);

    await pressButton('Remove corner');

    expect(getLengthsMm()).toEqual([4000, null, 3000]);
  });

  it('selects the first unmeasured wall on Done', async () => {
    await dragHandle({x: 364, y: 284}, {x: 280, y: 284});

    await pressButton('Done');

    expect(getSelectedWall()).toBe('Wall B');
  });

  it('restores the room when Start again is undone', async () => {
    await pressButton('Start again');
    expect(getFigure('Area')).toBe('—');

    await pressButton('Undo');
    expect(getFigure('Area')).toBe('12.00 m²');
  });
});
