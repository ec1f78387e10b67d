import {screen} from '@testing-library/react-native';
import {connectLaser, emitReading, emitReadings} from './support/bluetooth';
import {typeReading} from './support/editor';
import {pressButton, pressControl, typeText} from './support/interactions';
import {
  dragOnPhoto,
  openSavedMarkup,
  saveContent,
  selectTool,
  tapOnPhoto,
} from './support/markupEditor';
import {createShapeFixture} from './support/markupFixtures';

const DIAGONAL_PATH = [
  [0.2, 0.2],
  [0.8, 0.4],
];

let services;

describe('a photo with no shapes', () => {
  beforeEach(async () => {
    services = await openSavedMarkup();
    await connectLaser(services);
  });

  it('gets five chained dimension lines from 5 drags and 0 taps', async () => {
    const vertices = [
      [0.1, 0.1],
      [0.9, 0.1],
      [0.9, 0.5],
      [0.5, 0.5],
      [0.5, 0.9],
      [0.1, 0.9],
    ];
    for (const [index, valueMm] of [1100, 1200, 1300, 1400, 1500].entries()) {
      await dragOnPhoto(vertices.slice(index, index + 2));
      await emitReading(services, valueMm);
    }

    const {shapes, readings} = await saveContent(services);

    expect(readings.map(reading => reading.valueMm)).toEqual([1100, 1200, 1300, 1400, 1500]);
    expect(shapes.map(shape => shape.readingId)).toEqual(readings.map(reading => reading.id));
  });

  it.each(['Line', 'Circle', 'Square', 'Freeform'])(
    'labels a new %s with a typed length',
    async toolName => {
      await selectTool(toolName);
      await dragOnPhoto(DIAGONAL_PATH);

      await typeReading('0.75');

      expect(screen.getByTestId('label-box')).toHaveTextContent('0.750 m');
    },
  );

  it('offers the second reading of a burst instead of replacing the first', async () => {
    await dragOnPhoto(DIAGONAL_PATH);

    await emitReadings(services, [1100, 2200]);

    expect(screen.getByTestId('label-box')).toHaveTextContent('1.100 m');
    expect(screen.getByText('Last reading')).toBeOnTheScreen();
  });

  it('keeps a reading for a line that is drawn afterwards', async () => {
    await emitReading(services, 2200);
    await dragOnPhoto(DIAGONAL_PATH);

    await pressButton('Use last reading');

    expect(screen.getByTestId('label-box')).toHaveTextContent('2.200 m');
  });

  it('gives a new line another reading after its first is undone', async () => {
    await dragOnPhoto(DIAGONAL_PATH);
    await emitReading(services, 1100);
    await pressButton('Undo');

    await emitReading(services, 1150);

    expect(screen.getByTestId('label-box')).toHaveTextContent('1.150 m');
  });
});

describe('a selected line of 1100 mm', () => {
  beforeEach(async () => {
    services = await openSavedMarkup([
      createShapeFixture('line', DIAGONAL_PATH, {readingId: 'reading'}),
    ]);
    await connectLaser(services);
    await tapOnPhoto([0.5, 0.3]);
  });

  it('keeps its value on an unrequested reading', async () => {
    await emitReading(services, 2200);

    expect(screen.getByTestId('label-box')).toHaveTextContent('1.100 m');
  });

  it('replaces its value after Take from device', async () => {
    await pressButton('Take from device');
    await emitReading(services, 2200);

    expect((await saveContent(services)).readings).toMatchObject([
      {valueMm: 2200, source: 'laser'},
    ]);
  });

  it('offers a requested reading that arrives after it is deselected', async () => {
    await pressButton('Take from device');
    await tapOnPhoto([0.5, 0.9]);

    await emitReading(services, 2200);

    expect(screen.getByText('Last reading')).toBeOnTheScreen();
  });

  it('keeps its label when the value is replaced', async () => {
    await pressButton('Marks');
    await pressButton('Options for Line 1');
    await pressButton('Edit label');
    await typeText('Label', 'Window width');
    await pressButton('Done');

    await pressButton('Enter manually');
    await typeText('Length', '1.2');
    await pressButton('Replace');

    expect((await saveContent(services)).readings).toMatchObject([
      {valueMm: 1200, label: 'Window width'},
    ]);
  });

  it('stays on the photo when its value is removed', async () => {
    await pressButton('Enter manually');
    await pressButton('Remove measurement');

    expect(await saveContent(services)).toMatchObject({shapes: [{readingId: null}], readings: []});
  });

  it('shows its value in imperial after the unit toggle', async () => {
    await pressControl('radio', 'ft-in');

    expect(screen.getByTestId('label-box')).toHaveTextContent(`3' 7 5/16"`);
  });
});
