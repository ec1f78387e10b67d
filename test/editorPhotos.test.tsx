import {screen} from '@testing-library/react-native';
import {SAMPLE_MARKUP} from '../dev/sample/sampleMarkup';
import {openNewMeasurement, openSavedItem} from './support/editor';
import {readStoredRecords} from './support/fixtures';
import {pressButton} from './support/interactions';
import {restartApp} from './support/renderApp';

describe('a replaced photo', () => {
  let services;
  let item;

  beforeEach(async () => {
    ({services, item} = await openSavedItem({hasPhoto: true}));
    await pressButton('View photo');
    await pressButton('Replace');
    await pressButton('Choose from library');
  });

  it('stays on disk after Save, for Undo', async () => {
    await pressButton('Save');

    expect(services.fileSystem.files.has(item.photoPath)).toBe(true);
  });

  it.each(['Save', 'Discard'])(
    'leaves only the saved item’s files after %s and close',
    async choice => {
      await pressButton('Back');
      await pressButton(choice);

      const [{photoPath, thumbnailPath}] = readStoredRecords(services, 'item');
      expect(new Set(services.fileSystem.files.keys())).toEqual(
        new Set([photoPath, thumbnailPath]),
      );
    },
  );

  it('keeps the draft’s photo across a restart', async () => {
    await restartApp(services);

    const [draft] = readStoredRecords(services, 'draft');
    expect(services.fileSystem.files.get(draft.document.photoPath)).toBe('file:///tmp/library.jpg');
  });
});

it('removes a photo', async () => {
  const {services} = await openSavedItem({hasPhoto: true});
  await pressButton('View photo');

  await pressButton('Remove');
  await pressButton('Save');

  expect(readStoredRecords(services, 'item')).toMatchObject([{photoPath: null}]);
});

it('keeps the shapes when a mark-up’s photo is replaced', async () => {
  const {services} = await openSavedItem({content: SAMPLE_MARKUP, hasPhoto: true});
  await pressButton('Marks');
  await pressButton('Replace photo');
  await pressButton('Take a photo');

  await pressButton('Save');

  const [{photoPath}] = readStoredRecords(services, 'item');
  expect(services.fileSystem.files.get(photoPath)).toBe('file:///tmp/camera.jpg');
  expect(readStoredRecords(services, 'content')).toEqual([SAMPLE_MARKUP]);
});

describe('with the camera denied', () => {
  let services;

  beforeEach(async () => {
    services = await openNewMeasurement();
    services.permissions.setStatus('camera', 'denied');
    await pressButton('Add photo');
    await pressButton('Take a photo');
  });

  it('offers the library', () => {
    expect(
      screen.getByText('Camera access is off. Choose from your library instead.'),
    ).toBeOnTheScreen();
  });

  it('links to system settings if the library is denied too', async () => {
    services.permissions.setStatus('library', 'denied');
    await pressButton('Choose from library');

    await pressButton('Settings');

    expect(services.permissions.openSettingsCount).toBe(1);
  });
});
