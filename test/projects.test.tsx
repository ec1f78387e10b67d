import {fireEvent, screen} from '@testing-library/react-native';
import {createTestServices} from './support/createTestServices';
import {readStoredRecords, seedItem, seedProject} from './support/fixtures';
import {getButtonNames} from './support/getButtonNames';
import {pressButton, pressControl, typeText} from './support/interactions';
import {renderApp} from './support/renderApp';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openProjectsTab() {
  await renderApp(services);
  await pressControl('tab', 'Projects');
}

async function submitProjectName(name) {
  await typeText('Project name', name);
  await pressButton('Create project');
}

describe('creating a project', () => {
  beforeEach(async () => {
    await renderApp(services);
    await pressButton('Create your first project');
  });

  it('acceptance check 2: a new project appears on Home and in the Projects list', async () => {
    await submitProjectName('Kitchen');

    await pressButton('Back');
    expect(screen.getByRole('button', {name: 'Kitchen'})).toBeOnTheScreen();
    await pressControl('tab', 'Projects');
    expect(getButtonNames(/Kitchen/)).toEqual(['Kitchen', 'Options for Kitchen']);
  });

  it('opens the new project', async () => {
    await submitProjectName('Kitchen');

    expect(screen.getByRole('heading', {name: 'Kitchen'})).toBeOnTheScreen();
  });

  it('rejects an empty name', async () => {
    await submitProjectName('');

    expect(screen.getByText('Give the project a name.')).toBeOnTheScreen();
    expect(readStoredRecords(services, 'project')).toEqual([]);
  });

  it('keeps the typed name if the write fails', async () => {
    jest.spyOn(services.keyValueStorage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));

    await submitProjectName('Kitchen');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Kitchen');
  });
});

describe('search', () => {
  beforeEach(async () => {
    await seedProject(services, {name: 'Café Marlowe'});
    await seedProject(services, {name: 'Mill Lane'});
    await openProjectsTab();
  });

  it('filters by name, ignoring case and accents', async () => {
    await typeText('Search projects', 'CAFE');

    expect(getButtonNames(/^(Café|Mill)/)).toEqual(['Café Marlowe']);
  });

  it('reports a query that matches no project', async () => {
    await typeText('Search projects', 'loft ');

    expect(screen.getByText('No project has “loft” in its name.')).toBeOnTheScreen();
  });

  it('is cleared when a project is created', async () => {
    await typeText('Search projects', 'mill');

    await pressButton('New project');
    await submitProjectName('Kitchen');
    await pressButton('Back');

    expect(screen.getByRole('button', {name: 'Kitchen'})).toBeOnTheScreen();
  });
});

describe('the project menu', () => {
  beforeEach(async () => {
    const project = await seedProject(services, {name: 'Kitchen'});
    await seedItem(services, project, {hasPhoto: true});
    await seedItem(services, project, {hasPhoto: true});
  });

  async function chooseMenuOption(label) {
    await openProjectsTab();
    await pressButton('Options for Kitchen');
    await pressButton(label);
  }

  it('opens on a long press', async () => {
    await openProjectsTab();

    fireEvent(screen.getByRole('button', {name: 'Kitchen'}), 'longPress');

    expect(screen.getByRole('button', {name: 'Rename'})).toBeOnTheScreen();
  });

  it('renames the project', async () => {
    await chooseMenuOption('Rename');

    await typeText('Project name', ' Utility room ');
    await pressButton('Rename');

    expect(screen.getByRole('button', {name: 'Utility room'})).toBeOnTheScreen();
    expect(readStoredRecords(services, 'project')).toMatchObject([{name: 'Utility room'}]);
  });

  it('names what Delete removes before it removes anything', async () => {
    await chooseMenuOption('Delete');

    expect(screen.getByText(/^Its 2 items and any photos will be deleted/)).toBeOnTheScreen();
    expect(readStoredRecords(services, 'item')).toHaveLength(2);
  });

  it('acceptance check 12: deleting a project removes its 2 items and their photo files', async () => {
    await chooseMenuOption('Delete');
    expect(services.fileSystem.files.size).toBe(4);

    await pressButton('Delete project');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(readStoredRecords(services, 'item')).toEqual([]);
    expect(readStoredRecords(services, 'content')).toEqual([]);
    expect(services.fileSystem.files.size).toBe(0);
  });

  it('keeps the files of other projects on Delete', async () => {
    const otherItem = await seedItem(services, await seedProject(services, {name: 'Loft'}));
    await chooseMenuOption('Delete');

    await pressButton('Delete project');

    expect([...services.fileSystem.files.keys()]).toEqual([otherItem.thumbnailPath]);
  });
});
