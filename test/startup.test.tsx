import {screen} from '@testing-library/react-native';
import {createTestServices} from './support/createTestServices';
import {readStoredRecords, seedProject, seedSettings} from './support/fixtures';
import {pressButton} from './support/interactions';
import {launchApp} from './support/renderApp';

let services;

beforeEach(async () => {
  services = createTestServices();
  await seedSettings(services);
  await seedProject(services, {name: 'Kitchen'});
});

describe('a failed read', () => {
  beforeEach(() => {
    jest.spyOn(services.keyValueStorage, 'getMany').mockRejectedValueOnce(new Error('I/O error'));
  });

  it('shows an error screen', async () => {
    await launchApp(services);

    expect(screen.getByText('Couldn’t open your projects')).toBeOnTheScreen();
  });

  it('leaves storage unchanged', async () => {
    const expectedEntries = new Map(services.keyValueStorage.entries);

    await launchApp(services);

    expect(services.keyValueStorage.entries).toEqual(expectedEntries);
  });

  it('opens the library after Retry', async () => {
    await launchApp(services);

    await pressButton('Retry');

    expect(screen.queryByText('Couldn’t open your projects')).toBeNull();
  });
});

describe('corrupt preferences', () => {
  beforeEach(() => {
    services.keyValueStorage.entries.set('preferences', '{"settings":');
  });

  it('are not overwritten at launch', async () => {
    await launchApp(services);

    expect(services.keyValueStorage.entries.get('preferences')).toBe('{"settings":');
  });

  it('can be reset without losing projects', async () => {
    await launchApp(services);

    await pressButton('Reset settings');

    expect(screen.queryByText('Couldn’t read your settings')).toBeNull();
    expect(readStoredRecords(services, 'project')).toHaveLength(1);
  });
});
