import {screen} from '@testing-library/react-native';
import {addOpening} from '../dev/sample/sampleRooms';
import {connectLaser, emitReading, emitReadings} from './support/bluetooth';
import {pressButton, pressControl} from './support/interactions';
import {
  getDraftContent,
  openSavedRoom,
  selectWall,
  startRoom,
  submitLengths,
  tapCanvas,
  typeWallLengths,
} from './support/roomPlanEditor';
import {createTemplateRoom} from './support/roomPlanFixtures';

const ROOM = createTemplateRoom('rectangle', [4000, 3000]);
const ROOM_WITH_DOOR = addOpening(ROOM, 0, {
  kind: 'door',
  widthMm: 900,
  offsetMm: 3000,
  height: {valueMm: 2040, entryUnitSystem: 'metric'},
});

async function openNewOpeningForm(kindName, content = ROOM, wallName = 'A') {
  const services = await openSavedRoom(content);
  await selectWall(wallName);
  await pressButton(kindName);
  return services;
}

async function openSavedDoorForm() {
  const services = await openSavedRoom(ROOM_WITH_DOOR);
  await tapCanvas([320, 42]);
  return services;
}

async function typeField(fieldName, text) {
  await pressButton(new RegExp(`^${fieldName}: `));
  await submitLengths(text);
}

describe('a new opening', () => {
  it('acceptance check 7: a 900 mm door at offset 3500 on a 4000 mm wall is rejected', async () => {
    const services = await openNewOpeningForm('Door');

    await typeField('Width', '900 mm');
    await typeField('Offset', '3500 mm');
    await pressButton('Add door');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This door runs 0.400 m past the end of the wall.',
    );
    expect(getDraftContent(services)).toBeUndefined();
  });

  it.each([0, 3100])('fits at offset %i mm', async offsetMm => {
    const services = await openNewOpeningForm('Door');

    await typeField('Offset', `${offsetMm} mm`);
    await pressButton('Add door');

    expect(getDraftContent(services).openings).toMatchObject([
      {kind: 'door', widthMm: 900, offsetMm},
    ]);
  });

  it('can be added with its defaults to a derived wall', async () => {
    const services = await openNewOpeningForm('Window', ROOM, 'C');

    await pressButton('Add window');

    expect(getDraftContent(services).openings).toMatchObject([
      {wallId: ROOM.walls[2].id, widthMm: 1200, offsetMm: 1400},
    ]);
  });

  it('takes offset, width and height from three laser readings', async () => {
    const services = await openNewOpeningForm('Window');
    await connectLaser(services);

    await emitReadings(services, [650, 1260, 1385]);
    await pressButton('Add window');

    expect(getDraftContent(services).openings).toMatchObject([
      {offsetMm: 650, widthMm: 1260, height: {valueMm: 1385}},
    ]);
  });

  it('names the opening that it overlaps', async () => {
    await openNewOpeningForm('Window', ROOM_WITH_DOOR);

    await typeField('Offset', '2');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This window overlaps the door at 3.000 m by 0.200 m.',
    );
  });

  it('cannot be higher than the ceiling', async () => {
    await openNewOpeningForm('Door', {
      ...ROOM,
      quantityInputs: {ceilingHeight: {valueMm: 2400, entryUnitSystem: 'metric'}},
    });

    await typeField('Height', '2.5');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This door is 0.100 m higher than the ceiling.',
    );
  });

  it('needs a wall with a known length', async () => {
    await startRoom('Rectangle');

    await pressButton('Door');

    expect(screen.getByText('Measure wall A first, then add the door.')).toBeOnTheScreen();
  });

  it('asks before its entered values are discarded', async () => {
    await openNewOpeningForm('Door');
    await typeField('Width', '0.762');

    await pressButton('Close');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('an existing opening', () => {
  it('can have its swing and hinge flipped', async () => {
    const services = await openSavedDoorForm();

    await pressControl('radio', 'Opens out');
    await pressButton('Flip hinge');
    await pressButton('Done');

    expect(getDraftContent(services).openings).toMatchObject([
      {swing: {hinge: 'end', direction: 'outward'}},
    ]);
  });

  it('can have its height cleared', async () => {
    const services = await openSavedDoorForm();

    await pressButton('Clear height');
    await pressButton('Done');

    expect(getDraftContent(services).openings[0].height).toBeUndefined();
  });

  it('takes a laser reading only into the field that the user then taps', async () => {
    const services = await openSavedDoorForm();
    await connectLaser(services);

    await emitReading(services, 762);
    await pressButton(/^Width: /);
    await pressButton('Done');

    expect(getDraftContent(services).openings).toMatchObject([{offsetMm: 3000, widthMm: 762}]);
  });

  it('can be deleted from the wall list', async () => {
    const services = await openSavedRoom(ROOM_WITH_DOOR);

    await pressButton('Wall list');
    await pressButton(/^Door on wall A/);
    await pressButton('Delete door');

    expect(getDraftContent(services).openings).toEqual([]);
  });

  it('is flagged and left unchanged when its wall becomes too short', async () => {
    const services = await openSavedRoom(ROOM_WITH_DOOR);
    await selectWall('A');

    await typeWallLengths('3.5');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The door on wall A runs 0.400 m past the end of the wall.',
    );
    expect(getDraftContent(services).openings).toEqual(ROOM_WITH_DOOR.openings);
  });
});
