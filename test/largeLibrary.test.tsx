import {screen} from '@testing-library/react-native';
import {encodeRecord} from '../src/services/storage/recordCodec';
import {createTestServices} from './support/createTestServices';
import {seedItem, seedProject} from './support/fixtures';
import {getButtonNames} from './support/getButtonNames';
import {pressButton, pressControl, typeText} from './support/interactions';
import {renderApp} from './support/renderApp';

const RECORD_COUNT = 1000;

let services;
let project;

beforeEach(async () => {
  services = createTestServices();
  project = await seedProject(services, {name: 'Job 0'});
});

/** Adds records of `kind` to the one that is already stored, up to RECORD_COUNT. */
async function seedCopies(kind, createValue) {
  for (let index = 1; index < RECORD_COUNT; index += 1) {
    const id = `${kind}-${index}`;
    await services.keyValueStorage.setMany(encodeRecord(kind, id, {...createValue(index), id}));
  }
}

describe('with 1,000 projects', () => {
  beforeEach(async () => {
    await seedCopies('project', index => ({...project, name: `Job ${index}`}));
    await renderApp(services);
    await pressControl('tab', 'Projects');
  });

  it('the Projects list initially mounts 10 rows', () => {
    expect(getButtonNames(/^Job/)).toHaveLength(10);
  });

  it('search finds a project whose row is not mounted', async () => {
    await typeText('Search projects', '987');

    expect(getButtonNames(/^Job/)).toEqual(['Job 987']);
  });
});

it('Project detail initially mounts 8 cards of 1,000 items', async () => {
  const item = await seedItem(services, project, {title: 'Door 0'});
  await seedCopies('item', index => ({...item, title: `Door ${index}`}));
  await renderApp(services);

  await pressButton('Job 0');

  expect(screen.getByLabelText('Items: 1000')).toBeOnTheScreen();
  expect(getButtonNames(/^Door/)).toHaveLength(8);
});
