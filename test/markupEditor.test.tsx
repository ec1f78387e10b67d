import {screen} from '@testing-library/react-native';
import {saveToProject} from './support/editor';
import {readStoredRecords} from './support/fixtures';
import {pressButton} from './support/interactions';
import {
  addNote,
  dragOnPhoto,
  getStrokePaths,
  layOutCanvas,
  openNewMarkup,
  openSavedMarkup,
  selectTool,
  takePhoto,
} from './support/markupEditor';
import {createPoints, createShapeFixture} from './support/markupFixtures';
import {restartApp} from './support/renderApp';
import {sharePdf} from './support/sharedFiles';

const LINE_PATH = [
  [0.1, 0.5],
  [0.9, 0.5],
];
const MEASURED_LINE = createShapeFixture('line', LINE_PATH, {readingId: 'reading'});
const NOTE = createShapeFixture('text', [[0.5, 0.8]]);

it('acceptance check 8: a line, a circle and a note reopen in the same positions', async () => {
  const services = await openNewMarkup();
  await takePhoto();
  await dragOnPhoto(LINE_PATH);
  await selectTool('Circle');
  await dragOnPhoto([
    [0.2, 0.1],
    [0.6, 0.4],
  ]);
  await addNote([0.5, 0.8], 'Replace tap');
  const expectedPaths = getStrokePaths();
  const expectedNoteStyle = screen.getByTestId('label-box').props.style;
  await saveToProject('Kitchen');

  await restartApp(services);
  await pressButton('Kitchen');
  await pressButton('Photo mark-up 1');
  await layOutCanvas();

  expect(readStoredRecords(services, 'content')[0].shapes).toMatchObject([
    {kind: 'line', points: createPoints([0.1, 0.5], [0.9, 0.5])},
    {kind: 'circle', points: createPoints([0.2, 0.1], [0.6, 0.4])},
    {kind: 'text', points: createPoints([0.5, 0.8]), text: 'Replace tap'},
  ]);
  expect(expectedPaths).toHaveLength(2);
  expect(getStrokePaths()).toEqual(expectedPaths);
  expect(screen.getByTestId('label-box')).toHaveStyle(expectedNoteStyle);
});

describe('before a photo is chosen', () => {
  it('offers the library if the camera is denied', async () => {
    const services = await openNewMarkup();
    services.permissions.statuses.camera = 'denied';

    await pressButton('Take a photo');

    expect(
      screen.getByText('Camera access is off. Choose from your library instead.'),
    ).toBeOnTheScreen();
  });

  it('returns to the photo sources on Undo', async () => {
    await openNewMarkup();
    await takePhoto();

    await pressButton('Undo');

    expect(screen.getByText('Start with a photo')).toBeOnTheScreen();
  });
});

it('saves the photo and a thumbnail with the item', async () => {
  const services = await openNewMarkup();
  await takePhoto();

  await saveToProject('Kitchen');

  expect(readStoredRecords(services, 'item')).toMatchObject([
    {type: 'markup', photoPath: expect.any(String), thumbnailPath: expect.any(String)},
  ]);
});

it('recovers unsaved shapes after a restart', async () => {
  const services = await openNewMarkup();
  await takePhoto();
  await dragOnPhoto(LINE_PATH);

  await restartApp(services);
  await pressButton(/^Resume/);
  await layOutCanvas();

  expect(screen.getByLabelText('Photo with 1 mark')).toBeOnTheScreen();
});

it('exports the photo with tables of its readings and notes', async () => {
  const services = await openSavedMarkup([MEASURED_LINE, NOTE]);

  await pressButton('Export');

  expect((await sharePdf(services)).text).toContain(
    'Marked photo Mark Length Label Source Line 1 1.100 m Typed Notes Replace tap',
  );
});

describe('the list of marks', () => {
  beforeEach(async () => {
    await openSavedMarkup([MEASURED_LINE, NOTE]);
    await pressButton('Marks');
  });

  it('selects a shape on the photo', async () => {
    await pressButton('Line 1, 1.100 m');

    expect(screen.getAllByTestId('handle')).toHaveLength(2);
  });

  it('deletes a shape', async () => {
    await pressButton('Options for Note 1');
    await pressButton('Delete mark');

    expect(screen.queryByText('Replace tap')).toBeNull();
  });
});

describe('with the add-on disabled', () => {
  beforeEach(() => openSavedMarkup([MEASURED_LINE], {enabledAddOns: ['measurements']}));

  it('hides the tools', () => {
    expect(screen.queryByRole('radio', {name: 'Line'})).toBeNull();
  });

  it('ignores a drag', async () => {
    await dragOnPhoto([
      [0.2, 0.2],
      [0.8, 0.2],
    ]);

    expect(getStrokePaths()).toHaveLength(1);
  });

  it('lists the shapes without options', async () => {
    await pressButton('Marks');

    expect(screen.getByText('Line 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Options for Line 1'})).toBeNull();
  });
});
