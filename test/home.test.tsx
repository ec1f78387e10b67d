import {act, screen} from '@testing-library/react-native';
import {openRepository} from '../src/services/storage/openRepository';
import {connectLaser, connectPeripheral} from './support/bluetooth';
import {createTestServices} from './support/createTestServices';
import {
  createMeasurementFixture,
  readStoredRecords,
  seedItem,
  seedProject,
} from './support/fixtures';
import {getButtonNames} from './support/getButtonNames';
import {advanceTime, pressButton} from './support/interactions';
import {renderApp} from './support/renderApp';

let services;

beforeEach(() => {
  services = createTestServices();
});

it('lists the 5 most recently updated projects', async () => {
  for (const day of [3, 1, 6, 2, 5, 4]) {
    await seedProject(services, {name: `Job ${day}`, updatedAt: `2026-02-0${day}T09:00:00.000Z`});
  }

  await renderApp(services);

  expect(getButtonNames(/^Job/)).toEqual(['Job 6', 'Job 5', 'Job 4', 'Job 3', 'Job 2']);
});

it('shows the item count and update date of a project', async () => {
  await seedItem(services, await seedProject(services, {updatedAt: new Date().toISOString()}));

  await renderApp(services);

  expect(screen.getByText('1 item · Today')).toBeOnTheScreen();
});

it('opens the Projects tab from See all', async () => {
  await seedProject(services);
  await renderApp(services);

  await pressButton('See all');

  expect(screen.getByRole('tab', {name: 'Projects'})).toBeSelected();
});

it('shows the connected laser in the devices chip', async () => {
  await renderApp(services);

  await connectLaser(services);

  expect(screen.getByRole('button', {name: /^Devices: .*GLM/})).toBeOnTheScreen();
});

it('shows the state of the connected light on the Light tile', async () => {
  const {light} = services.bluetooth;
  await renderApp(services);
  await connectPeripheral(services, light);

  await act(async () => void services.deviceGateway.setLight(light.id, true, 40));
  await advanceTime(1000);

  expect(screen.getByRole('button', {name: 'Light'})).toHaveTextContent(/On · 40%/);
});

it('links to Settings when no add-on is enabled', async () => {
  await renderApp(services, {enabledAddOns: []});

  await pressButton('Choose add-ons');

  expect(screen.getByRole('switch', {name: 'Measurements'})).toBeOnTheScreen();
});

it('reports an unreadable record beside the readable projects', async () => {
  await seedProject(services, {name: 'Kitchen'});
  services.keyValueStorage.entries.set('item:corrupt', '{"schemaVersion":');

  await renderApp(services);

  expect(screen.getByText(/^1 piece of saved work couldn’t be opened/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Kitchen'})).toBeOnTheScreen();
});

describe('a recovered draft', () => {
  beforeEach(async () => {
    const {repository} = await openRepository(services);
    await repository.writeDraft({
      itemId: 'unsaved-item',
      projectId: null,
      unitSystem: 'metric',
      document: {title: 'Stair treads', photoPath: null, content: createMeasurementFixture([865])},
      updatedAt: '2026-02-01T09:00:00.000Z',
    });
  });

  it('opens in its editor on Resume', async () => {
    await renderApp(services);

    await pressButton('Resume');

    expect(screen.getAllByText('0.865 m')[0]).toBeOnTheScreen();
  });

  it('is deleted after Discard is confirmed', async () => {
    await renderApp(services);

    await pressButton('Discard');
    await pressButton('Discard');

    expect(screen.queryByText('Stair treads')).toBeNull();
    expect(readStoredRecords(services, 'draft')).toEqual([]);
  });

  it('is kept if Discard is cancelled', async () => {
    await renderApp(services);

    await pressButton('Discard');
    await pressButton('Cancel');

    expect(readStoredRecords(services, 'draft')).toHaveLength(1);
  });

  it('resumes read-only while its add-on is disabled', async () => {
    await renderApp(services, {enabledAddOns: ['roomplan']});

    await pressButton('Resume');

    expect(screen.getByText('Read-only while Measurements is switched off.')).toBeOnTheScreen();
  });
});
