import {screen} from '@testing-library/react-native';
import {getReadingRows, openNewMeasurement, openSavedItem, typeReading} from './support/editor';
import {readStoredRecords} from './support/fixtures';
import {pressButton, typeText} from './support/interactions';
import {restartApp} from './support/renderApp';

it('resumes a never-saved item from Home after a restart', async () => {
  const services = await openNewMeasurement();
  await typeReading('2');
  await restartApp(services);

  await pressButton(/^Resume/);

  expect(getReadingRows()).toEqual(['Reading 1, 2.000 m']);
});

it('resumes the draft after a render error and Restart', async () => {
  const services = await openNewMeasurement();
  await typeReading('2');
  // React logs each error that reaches an error boundary.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(services.fileSystem, 'getFileUri').mockImplementation(() => {
    throw new Error('Render error');
  });
  await pressButton('Add photo');
  await pressButton('Take a photo');
  jest.restoreAllMocks();

  await pressButton('Restart');
  await pressButton(/^Resume/);

  expect(getReadingRows()).toEqual(['Reading 1, 2.000 m']);
});

describe('a saved item with an unsaved reading', () => {
  let services;

  async function reopenAfterRestart() {
    await restartApp(services);
    await pressButton('Kitchen');
    await pressButton('Hall doors');
  }

  beforeEach(async () => {
    ({services} = await openSavedItem());
    await typeReading('2');
  });

  it('shows the draft on Resume after a restart', async () => {
    await reopenAfterRestart();

    await pressButton('Resume');

    expect(getReadingRows()).toEqual(['Reading 1, 2.400 m', 'Reading 2, 2.000 m']);
  });

  it('shows the saved content on Discard after a restart', async () => {
    await reopenAfterRestart();

    await pressButton('Discard');

    expect(getReadingRows()).toEqual(['Reading 1, 2.400 m']);
  });

  it('resumes under the title that the item was given after a restart', async () => {
    await restartApp(services);
    await pressButton('Kitchen');
    await pressButton('Options for Hall doors');
    await pressButton('Rename');
    await typeText('Title', 'Landing');
    await pressButton('Rename');

    await pressButton('Landing');
    await pressButton('Resume');

    expect(screen.getByRole('button', {name: 'Rename Landing'})).toBeOnTheScreen();
  });

  it.each(['Save', 'Discard'])('leaves no draft after %s in the leave sheet', async choice => {
    await pressButton('Back');

    await pressButton(choice);

    expect(readStoredRecords(services, 'draft')).toEqual([]);
  });
});

it('names a never-saved draft in the confirmation that deletes its project', async () => {
  const {services} = await openSavedItem();
  await pressButton('Back');
  await pressButton('Add');
  await pressButton('Measurements');
  await typeReading('2');
  await restartApp(services);

  await pressButton('See all');
  await pressButton('Options for Kitchen');
  await pressButton('Delete');

  expect(screen.getByText(/^Its 1 item, unsaved work and any photos/)).toBeOnTheScreen();
});

it('reports corrupt content and leaves it in storage', async () => {
  const {services, item} = await openSavedItem();
  await pressButton('Back');
  services.keyValueStorage.entries.set(`content:${item.id}`, '{"schemaVer');

  await pressButton('Hall doors');

  expect(screen.getByText('Couldn’t open this item')).toBeOnTheScreen();
  expect(services.keyValueStorage.entries.get(`content:${item.id}`)).toBe('{"schemaVer');
});
