import {writeSettings} from '../../dev/sample/writeSettings';
import {getItemFigures} from '../../src/domain/getItemFigures';
import {openRepository} from '../../src/services/storage/openRepository';
import {createId} from '../../src/utils/createId';

const TIMESTAMP = '2026-01-04T09:00:00.000Z';

export function createReadingFixture(overrides = {}) {
  return {
    id: createId(),
    valueMm: 2400,
    source: 'manual',
    deviceId: null,
    entryUnitSystem: 'metric',
    label: null,
    ...overrides,
  };
}

export function createMeasurementFixture(valuesMm = [2400]) {
  return {type: 'measurement', readings: valuesMm.map(valueMm => createReadingFixture({valueMm}))};
}

export function seedSettings(services, settings = {}) {
  return writeSettings(services.keyValueStorage, settings);
}

/** Stores a project. Call it before launching the app. */
export async function seedProject(services, overrides = {}) {
  const {repository} = await openRepository(services);
  const project = {
    id: createId(),
    name: 'Kitchen',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
  await repository.writeProject(project);
  return project;
}

/** Stores an item in `project`. Call it before launching the app. */
export async function seedItem(
  services,
  project,
  {content = createMeasurementFixture(), hasPhoto = false, ...overrides} = {},
) {
  const {repository} = await openRepository(services);
  const id = createId();
  const item = {
    id,
    projectId: project.id,
    type: content.type,
    title: 'Hall doors',
    unitSystem: 'metric',
    photoPath: hasPhoto ? await repository.media.importPhoto(id, 'file:///tmp/seed.jpg') : null,
    thumbnailPath: await repository.media.writeThumbnail(id, 'thumbnail'),
    ...getItemFigures(content),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
  await repository.writeItem(item, [], content);
  return item;
}

/** Returns the values of the stored records of `kind`: 'project', 'item', 'content' or 'draft'. */
export function readStoredRecords(services, kind) {
  return [...services.keyValueStorage.entries]
    .filter(([key]) => key.startsWith(`${kind}:`))
    .map(([, json]) => JSON.parse(json).value);
}
