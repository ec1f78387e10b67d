import {createTestServices} from '../../../test/support/createTestServices';
import {
  createMeasurementFixture,
  createReadingFixture,
  readStoredRecords,
  seedItem,
  seedProject,
} from '../../../test/support/fixtures';
import {openRepository} from './openRepository';

let services;
let entries;
let project;
let item;

/** Opens the repository and waits for its launch-time prune, which is the first queued task. */
async function openAndPrune() {
  const opened = await openRepository(services);
  await opened.repository.hasItem(item.id);
  return opened;
}

function createDraftFixture(title) {
  const document = {title, photoPath: null, content: createMeasurementFixture()};
  return {
    itemId: item.id,
    projectId: null,
    unitSystem: 'metric',
    document,
    updatedAt: item.updatedAt,
  };
}

beforeEach(async () => {
  services = createTestServices();
  entries = services.keyValueStorage.entries;
  project = await seedProject(services);
  item = await seedItem(services, project, {hasPhoto: true});
});

describe.each([
  ['truncated', json => json.slice(0, 40)],
  ['of the wrong shape', json => json.replace('"title"', '"name"')],
  ['from a newer release', json => json.replace('"schemaVersion":1', '"schemaVersion":2')],
])('an item record that is %s', (_description, corruptJson) => {
  beforeEach(() => entries.set(`item:${item.id}`, corruptJson(entries.get(`item:${item.id}`))));

  it('is counted while the other items load', async () => {
    const otherItem = await seedItem(services, project);

    const {library} = await openAndPrune();

    expect(library).toMatchObject({items: [otherItem], unreadableRecordCount: 1});
  });

  it('keeps its record and its photo', async () => {
    const expectedEntries = new Map(entries);

    const {repository} = await openAndPrune();
    await repository.pruneItemMedia(item.id);

    expect(entries).toEqual(expectedEntries);
    expect(services.fileSystem.files.has(item.photoPath)).toBe(true);
  });
});

it('lists the items of a corrupt project under a recovered project', async () => {
  entries.set(`project:${project.id}`, 'null');

  const {library} = await openAndPrune();

  expect(library).toMatchObject({
    projects: [{id: project.id, name: 'Recovered project'}],
    items: [item],
  });
});

it('reads no content record at launch', async () => {
  const getMany = jest.spyOn(services.keyValueStorage, 'getMany');

  await openAndPrune();

  expect(getMany.mock.calls.flat(2)).not.toContain(`content:${item.id}`);
});

it('deletes at launch the files of an item that has no record', async () => {
  await services.keyValueStorage.removeMany([`item:${item.id}`, `content:${item.id}`]);

  await openAndPrune();

  expect(services.fileSystem.files.size).toBe(0);
});

it('keeps every photo if the database is lost', async () => {
  entries.clear();

  await openAndPrune();

  expect(services.fileSystem.files.has(item.photoPath)).toBe(true);
});

it('passes at most 500 keys per storage call', async () => {
  const {repository} = await openAndPrune();
  const removeMany = jest.spyOn(services.keyValueStorage, 'removeMany');

  await repository.deleteItems(Array.from({length: 200}, (_, index) => `id-${index}`));

  expect(removeMany.mock.calls.map(([keys]) => keys.length)).toEqual([498, 102]);
});

it('refuses content above 1,000,000 bytes of UTF-8', async () => {
  const {repository} = await openAndPrune();
  const content = {
    type: 'measurement',
    readings: [createReadingFixture({label: '尺'.repeat(340_000)})],
  };

  await expect(repository.writeItem(item, [project], content)).rejects.toThrow(
    'expected <= 1000000',
  );
});

it('writes only the last of several queued drafts', async () => {
  const {repository} = await openAndPrune();
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  await Promise.all(
    ['First', 'Last'].map(title => repository.writeDraft(createDraftFixture(title))),
  );

  expect(setMany).toHaveBeenCalledTimes(1);
  expect(readStoredRecords(services, 'draft')).toMatchObject([{document: {title: 'Last'}}]);
});
