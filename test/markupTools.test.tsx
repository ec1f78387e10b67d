import {screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {pressButton, pressControl, typeText} from './support/interactions';
import {
  addNote,
  dragOnPhoto,
  fireGesture,
  getStrokePaths,
  getStrokeProps,
  openSavedMarkup,
  saveContent,
  selectTool,
  tapOnPhoto,
} from './support/markupEditor';
import {createPoints, createShapeFixture} from './support/markupFixtures';

const LINE_PATH = [
  [0.2, 0.5],
  [0.8, 0.5],
];
const LINE = createShapeFixture('line', LINE_PATH);
const DOWNWARD_PATH = [
  [0.5, 0.5],
  [0.5, 0.6],
  [0.5, 0.7],
];

let services;

describe('drawing', () => {
  beforeEach(async () => {
    services = await openSavedMarkup();
  });

  it('adds no shape on a tap', async () => {
    await tapOnPhoto([0.5, 0.5]);

    expect(getStrokePaths()).toEqual([]);
  });

  it('adds no shape on a tap that slips by 7 pt', async () => {
    await dragOnPhoto([
      [0.5, 0.5],
      [0.52, 0.5],
    ]);

    expect(getStrokePaths()).toEqual([]);
  });

  it('adds no shape if the system cancels the drag', async () => {
    await dragOnPhoto(LINE_PATH, State.CANCELLED);

    expect(getStrokePaths()).toEqual([]);
  });

  it('maps touches through the zoom', async () => {
    await fireGesture('canvas-pinch', [{scale: 1}, {scale: 2}]);

    await dragOnPhoto(LINE_PATH);

    expect((await saveContent(services)).shapes[0].points).toEqual(
      createPoints([0.0889, 0.25], [0.3889, 0.25]),
    );
  });

  it('uses the chosen color for the next shape', async () => {
    await pressControl('radio', 'Blue');

    await dragOnPhoto(LINE_PATH);

    expect((await saveContent(services)).shapes[0].color).toBe('#0B5CD6');
  });
});

describe('a selected line', () => {
  beforeEach(async () => {
    services = await openSavedMarkup([LINE]);
    await tapOnPhoto([0.5, 0.5]);
  });

  it('takes the chosen color', async () => {
    await pressControl('radio', 'White');

    expect((await saveContent(services)).shapes[0].color).toBe('#FFFFFF');
  });

  it('takes the chosen stroke width', async () => {
    await pressButton('Thickness: Medium');
    await pressControl('radio', 'Thick');

    expect((await saveContent(services)).shapes[0].strokeWidth).toBe(3);
  });

  it('moves one endpoint by its handle', async () => {
    await dragOnPhoto([
      [0.8, 0.5],
      [0.7, 0.9],
    ]);

    expect((await saveContent(services)).shapes).toMatchObject([
      {points: createPoints([0.2, 0.5], [0.7, 0.9])},
    ]);
  });

  it('is deleted by Delete mark', async () => {
    await pressButton('Delete mark');

    expect(getStrokePaths()).toEqual([]);
  });

  it('is deleted again by Redo after Undo', async () => {
    await pressButton('Delete mark');
    await pressButton('Undo');
    expect(getStrokePaths()).toHaveLength(1);

    await pressButton('Redo');

    expect(getStrokePaths()).toEqual([]);
  });
});

describe('the text tool', () => {
  it('adds a multi-line note on top of another shape', async () => {
    await openSavedMarkup([LINE]);

    await addNote([0.5, 0.5], 'Damp\nCheck gutter');

    expect(screen.getByText('Damp\nCheck gutter')).toBeOnTheScreen();
  });

  it('edits the note that is tapped', async () => {
    services = await openSavedMarkup([createShapeFixture('text', [[0.5, 0.5]])]);
    await selectTool('Text');

    await tapOnPhoto([0.55, 0.5]);
    await typeText('Note', 'Keep tap');
    await pressButton('Done');

    expect((await saveContent(services)).shapes).toMatchObject([{text: 'Keep tap'}]);
  });

  it('adds nothing if its sheet is closed', async () => {
    await openSavedMarkup();
    await selectTool('Text');
    await tapOnPhoto([0.5, 0.5]);

    await pressButton('Close');

    expect(screen.getByLabelText('Photo with 0 marks')).toBeOnTheScreen();
  });
});

describe('a photo with 300 shapes', () => {
  beforeEach(async () => {
    const squares = Array.from({length: 299}, () =>
      createShapeFixture('square', [
        [0.1, 0.1],
        [0.3, 0.2],
      ]),
    );
    await openSavedMarkup([...squares, LINE]);
  });

  it('does not render the other shapes during a drag', async () => {
    await selectTool('Select');
    // A render gives a host element a new props object.
    const propsBeforeDrag = new Set(getStrokeProps('square-stroke'));

    await dragOnPhoto(DOWNWARD_PATH);

    expect(screen.getByTestId('line-stroke').props.d).toMatch(/^M72.00 336.00L288.00 336.00/);
    expect(
      getStrokeProps('square-stroke').filter(props => propsBeforeDrag.has(props)),
    ).toHaveLength(299);
  });

  it('records a drag as one undo step', async () => {
    await selectTool('Select');
    await dragOnPhoto(DOWNWARD_PATH);

    await pressButton('Undo');

    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Redo'})).toBeEnabled();
  });

  it('refuses another line', async () => {
    await dragOnPhoto(DOWNWARD_PATH);

    expect(screen.getByText(/^Not added: a photo holds 300 marks/)).toBeOnTheScreen();
    expect(getStrokePaths()).toHaveLength(300);
  });

  it('refuses another note before any text is typed', async () => {
    await selectTool('Text');

    await tapOnPhoto([0.5, 0.8]);

    expect(screen.getByText(/^Not added: a photo holds 300 marks/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note')).toBeNull();
  });
});
