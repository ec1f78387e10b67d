import {screen} from '@testing-library/react-native';
import libraryVersion1 from './fixtures/libraryVersion1.json';
import {createTestServices} from './support/createTestServices';
import {getReadingRows} from './support/editor';
import {pressButton} from './support/interactions';
import {launchApp} from './support/renderApp';
import {sharePdf} from './support/sharedFiles';

const FILE_PATHS = JSON.stringify(libraryVersion1).match(/media\/[\w/-]+\.jpg/g);

describe('a library stored with schemaVersion 1', () => {
  let services;

  beforeEach(async () => {
    services = createTestServices();
    await services.keyValueStorage.setMany(libraryVersion1);
    FILE_PATHS.forEach(path => services.fileSystem.files.set(path, 'image'));
    await launchApp(services);
  });

  it('reports every item’s content', async () => {
    await pressButton('14 Alder Road');
    await pressButton('Share project');

    const {text} = await sharePdf(services);

    for (const expectedText of [
      '36.32 m²',
      '0.762 m Door width',
      '1.100 m Window width',
      'Replace tap',
      'Window 1.800 m wide',
      'Flooring 13 packs',
    ]) {
      expect(text).toContain(expectedText);
    }
  });

  it('opens a room that has none of the optional quantity inputs', async () => {
    await pressButton('14 Alder Road');

    await pressButton('Utility');

    expect(screen.getByLabelText('Area: 12.00 m²')).toBeOnTheScreen();
  });

  it('opens a project that has no client, address or notes', async () => {
    await pressButton('Café Łódź');

    expect(screen.getByRole('button', {name: 'Measurements 2'})).toBeOnTheScreen();
  });

  it('resumes its draft', async () => {
    await pressButton('Resume');

    expect(getReadingRows()).toEqual([`Reading 1, 7' 3 5/8"`, `Reading 2, 1' 4"`]);
  });

  it('lists its known device', async () => {
    await pressButton(/^Devices:/);

    expect(screen.getByText('Bosch GLM50C x1234')).toBeOnTheScreen();
  });

  it('keeps its photos and thumbnails', () => {
    expect([...services.fileSystem.files.keys()]).toEqual(FILE_PATHS);
  });
});
