import {screen} from '@testing-library/react-native';
import {createUtilityRoom} from '../dev/sample/sampleRooms';
import {connectLaser, emitReading, emitReadings} from './support/bluetooth';
import {pressButton, pressControl} from './support/interactions';
import {
  getFigure,
  getSelectedWall,
  openSavedRoom,
  selectWall,
  startRoom,
  tapCanvas,
  typeWallLengths,
} from './support/roomPlanEditor';
import {createTemplateRoom} from './support/roomPlanFixtures';

async function shootWalls(shapeName, valuesMm) {
  const services = await startRoom(shapeName);
  await connectLaser(services);
  await emitReadings(services, valuesMm);
  return services;
}

describe('typed lengths', () => {
  it('acceptance check 6: a 4000 × 3000 mm rectangle shows 12.00 m², then 129.17 ft²', async () => {
    await startRoom('Rectangle');

    await typeWallLengths('4000 mm', '3000 mm');
    expect(getFigure('Area')).toBe('12.00 m²');

    await pressControl('radio', 'ft-in');
    expect(getFigure('Area')).toBe('129.17 ft²');
  });

  it(`shows 144.00 ft² for 12' × 12'`, async () => {
    await startRoom('Rectangle', {defaultUnits: 'imperial'});

    await typeWallLengths(`12'`, `12'`);

    expect([getFigure('Area'), getFigure('Perimeter')]).toEqual(['144.00 ft²', `48' 0"`]);
  });

  it('closes the keypad after the last wall that needs a length', async () => {
    await startRoom('Rectangle');

    await typeWallLengths('4', '3');

    expect(screen.queryByLabelText('Length')).toBeNull();
  });

  it('corrects a measured length', async () => {
    await openSavedRoom(createUtilityRoom());
    await selectWall('A');

    await typeWallLengths('5');

    expect(getFigure('Area')).toBe('15.00 m²');
  });

  it('clears a length and keeps its wall selected', async () => {
    await openSavedRoom(createUtilityRoom());
    await selectWall('B');

    await pressButton('Wall options');
    await pressButton('Clear length');

    expect(screen.getByText('B · next')).toBeOnTheScreen();
  });
});

describe('laser readings', () => {
  it('fill the walls in order, also in a burst', async () => {
    await shootWalls('L shape', [5200, 3200, 2000, 2400]);

    expect([getFigure('Area'), getSelectedWall()]).toEqual(['24.32 m²', 'Wall E']);
  });

  it('give an estimated area after the first wall', async () => {
    await shootWalls('Rectangle', [4000]);

    expect(getFigure('Area')).toBe('≈ 12.00 m²');
  });

  it('change nothing after two walls of a rectangle', async () => {
    await shootWalls('Rectangle', [4000, 3000, 1234]);

    expect(getFigure('Area')).toBe('12.00 m²');
    expect(screen.getByText('Tap a wall to use it')).toBeOnTheScreen();
  });

  it('can be applied later to a wall that the user selects', async () => {
    await shootWalls('Rectangle', [4000, 3000, 2500]);

    await tapCanvas([366, 100]);
    await pressButton('Use last reading');

    expect(getFigure('Area')).toBe('10.00 m²');
  });

  it('replace a measured length only after Take from device', async () => {
    const services = await shootWalls('Rectangle', [4000, 3000]);
    await selectWall('A');

    await emitReading(services, 5000);
    expect(getFigure('Area')).toBe('12.00 m²');

    await pressButton('Take from device');
    await emitReading(services, 5000);
    expect(getFigure('Area')).toBe('15.00 m²');
  });

  it('do not carry Take from device over to another wall', async () => {
    const services = await shootWalls('Rectangle', [4000, 3000]);
    await selectWall('A');
    await pressButton('Take from device');

    await tapCanvas([366, 100]);
    await emitReading(services, 5000);

    expect(getFigure('Area')).toBe('12.00 m²');
  });
});

describe('undo', () => {
  it('reselects the wall of the undone reading', async () => {
    await shootWalls('Rectangle', [4000, 3000]);

    await pressButton('Undo');

    expect(getSelectedWall()).toBe('Wall B');
  });

  it('reselects the wall of an undone correction', async () => {
    await openSavedRoom(createUtilityRoom());
    await selectWall('A');
    await typeWallLengths('5');

    await pressButton('Undo');

    expect(getSelectedWall()).toBe('Wall A');
  });

  it('advances again on redo', async () => {
    await shootWalls('L shape', [5200, 3200]);
    await pressButton('Undo');

    await pressButton('Redo');

    expect(getSelectedWall()).toBe('Wall C');
  });
});

describe('closure', () => {
  it('shows the gap, the suspect walls and no area above 2%', async () => {
    await openSavedRoom(createTemplateRoom('rectangle', [4000, 3000, 4300, 3000]));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The walls miss each other by 0.300 m. Check walls A and C.',
    );
    expect(getFigure('Area')).toBe('—');
  });

  it('shows the gap and an estimated area within 2%', async () => {
    await openSavedRoom(createTemplateRoom('rectangle', [4000, 3000, 4200, 3000]));

    expect(screen.getByRole('alert')).toHaveTextContent(/gap of 0\.200 m/);
    expect(getFigure('Area')).toBe('≈ 12.29 m²');
  });
});

it.each([
  [[], 'Auto-scale needs at least one measured wall.'],
  [[4000, 3000], 'Scaled to 2 measured walls: 12.00 m²'],
  [[4000, 3000, 5000], 'Not scaled. The walls miss each other by 1.000 m. Check walls A and C.'],
])('Auto-scale with lengths %j reports "%s"', async (lengthsMm, expectedMessage) => {
  await openSavedRoom(createTemplateRoom('rectangle', lengthsMm));

  await pressButton('Auto-scale');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
