import {fireEvent, screen} from '@testing-library/react-native';
import {createTestServices} from './support/createTestServices';
import {typeReading} from './support/editor';
import {readStoredRecords, seedItem, seedProject} from './support/fixtures';
import {getButtonNames} from './support/getButtonNames';
import {pressButton, pressControl, typeText} from './support/interactions';
import {renderApp} from './support/renderApp';

let services;
let project;

beforeEach(async () => {
  services = createTestServices();
  project = await seedProject(services, {name: 'Kitchen'});
});

function seedRoom(floorArea, overrides = {}) {
  const content = {type: 'roomplan', sketch: [], walls: [], openings: []};
  return seedItem(services, project, {content, floorArea, ...overrides});
}

async function openProject(settings = {}) {
  await renderApp(services, settings);
  await pressButton('Kitchen');
}

it('lists items newest first', async () => {
  for (const day of [2, 3, 1]) {
    await seedItem(services, project, {
      title: `Door ${day}`,
      createdAt: `2026-02-0${day}T09:00:00.000Z`,
    });
  }

  await openProject();

  expect(getButtonNames(/^Door/)).toEqual(['Door 3', 'Door 2', 'Door 1']);
});

it('offers one Add option per enabled add-on', async () => {
  await openProject({enabledAddOns: ['markup', 'light']});

  await pressButton('Add');

  expect(getButtonNames(/^(Measurements|Photo mark-up|Room plan|Light)$/)).toEqual([
    'Photo mark-up',
    'Light',
  ]);
});

it('lists an item that was started from Add and saved', async () => {
  await openProject();

  await pressButton('Add');
  await pressButton('Measurements');
  await typeReading('1.2');
  await pressButton('Save');
  await pressButton('Back');

  expect(getButtonNames(/^Options for/)).toEqual(['Options for Measurements 1']);
});

it('renames the project from its title', async () => {
  await openProject();

  await pressButton('Rename Kitchen');
  await typeText('Project name', 'Scullery');
  await pressButton('Rename');

  expect(screen.getByRole('heading', {name: 'Scullery'})).toBeOnTheScreen();
});

it('returns to Home after the project is deleted', async () => {
  await openProject();

  await pressButton('Project options');
  await pressButton('Delete');
  await pressButton('Delete project');

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

describe('the type filter', () => {
  beforeEach(async () => {
    await seedItem(services, project, {title: 'Hall doors'});
    await seedRoom(null, {title: 'Hall floor'});
    await openProject();
  });

  it('shows only items of the selected type', async () => {
    await pressControl('radio', 'Plans');

    expect(getButtonNames(/^Hall/)).toEqual(['Hall floor']);
  });

  it('reports a type that has no items', async () => {
    await pressControl('radio', 'Photos');

    expect(screen.getByText('No marked-up photos')).toBeOnTheScreen();
  });

  it('is reset by Add', async () => {
    await pressControl('radio', 'Plans');

    await pressButton('Add');

    expect(screen.getByRole('radio', {name: 'All'})).toBeChecked();
  });
});

describe('the floor area', () => {
  beforeEach(() => seedRoom({areaMm2: 12_000_000, isEstimate: false}));

  it('is the total of the rooms, in the default units', async () => {
    await seedRoom({areaMm2: 8_000_000, isEstimate: false});

    await openProject({defaultUnits: 'imperial'});

    expect(screen.getByLabelText('Floor area: 215.28 ft²')).toBeOnTheScreen();
  });

  it('is marked when it includes an estimate', async () => {
    await seedRoom({areaMm2: 8_000_000, isEstimate: true});

    await openProject();

    expect(screen.getByLabelText('Floor area: ≈ 20.00 m²')).toBeOnTheScreen();
    expect(screen.getByText('Includes estimates.')).toBeOnTheScreen();
  });

  it('reports the unfinished rooms that it excludes', async () => {
    await seedRoom(null);

    await openProject();

    expect(screen.getByText('Leaves out 1 unfinished room.')).toBeOnTheScreen();
  });
});

describe('client, address and notes', () => {
  beforeEach(async () => {
    await openProject();
    await pressButton('Add client, address and notes');
    await typeText('Client', ' Mrs Patel ');
    await typeText('Address', '14 Alder Road');
    await typeText('Notes', 'Oak worktop');
  });

  it('are stored trimmed', async () => {
    await pressButton('Save');

    expect(readStoredRecords(services, 'project')).toMatchObject([
      {name: 'Kitchen', client: 'Mrs Patel', address: '14 Alder Road', notes: 'Oak worktop'},
    ]);
  });

  it('can be edited again from their card', async () => {
    await pressButton('Save');

    await pressButton(/Mrs Patel/);

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('14 Alder Road');
  });

  it('stay in the form if the write fails', async () => {
    jest.spyOn(services.keyValueStorage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Oak worktop');
  });
});

describe('the item menu', () => {
  beforeEach(async () => {
    await seedProject(services, {name: 'Loft'});
    await seedItem(services, project, {title: 'Hall doors', hasPhoto: true});
    await openProject();
  });

  async function chooseMenuOption(label) {
    await pressButton('Options for Hall doors');
    await pressButton(label);
  }

  it('opens on a long press', () => {
    fireEvent(screen.getByRole('button', {name: 'Hall doors'}), 'longPress');

    expect(screen.getByRole('button', {name: 'Move to another project'})).toBeOnTheScreen();
  });

  it('renames the item', async () => {
    await chooseMenuOption('Rename');

    await typeText('Title', 'Hall windows');
    await pressButton('Rename');

    expect(getButtonNames(/^Hall/)).toEqual(['Hall windows']);
  });

  it('moves the item to another project', async () => {
    await chooseMenuOption('Move to another project');

    await pressButton('Loft');

    expect(getButtonNames(/^Hall/)).toEqual([]);
    await pressButton('Back');
    await pressButton('Loft');
    expect(getButtonNames(/^Hall/)).toEqual(['Hall doors']);
  });

  it('deletes the item and its files after a confirmation', async () => {
    await chooseMenuOption('Delete');

    await pressButton('Delete item');

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
    expect(services.fileSystem.files.size).toBe(0);
  });
});

describe('an item of a disabled add-on', () => {
  beforeEach(async () => {
    await seedItem(services, project, {title: 'Hall doors'});
    await openProject({enabledAddOns: ['roomplan']});
  });

  it('is marked read-only', () => {
    expect(screen.getByRole('button', {name: 'Hall doors'})).toHaveTextContent(/Read-only/);
  });

  it('can be moved or deleted, but not renamed', async () => {
    await pressButton('Options for Hall doors');

    expect(getButtonNames(/^(Rename|Move .*|Delete)$/)).toEqual([
      'Move to another project',
      'Delete',
    ]);
  });
});
