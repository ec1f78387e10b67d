import {readFileSync} from 'node:fs';
import {getItemFigures} from '../../src/domain/getItemFigures';
import {encodeRecord} from '../../src/services/storage/recordCodec';
import {launchApp, restartApp, tapButton} from './app';

const PHOTO_PATH = 'fixtures/photo.jpg';

function createTimestamps(minute) {
  const timestamp = new Date(Date.UTC(2026, 0, 4, 9, minute)).toISOString();
  return {createdAt: timestamp, updatedAt: timestamp};
}

function writeEntries(page, entries) {
  return page.evaluate(
    records => window.preview.services.keyValueStorage.setMany(records),
    Object.assign({}, ...entries),
  );
}

function encodeItem({content, hasPhoto = false, ...overrides}, index, projectId) {
  const item = {
    id: `${projectId}-item-${index}`,
    projectId,
    type: content.type,
    unitSystem: 'metric',
    photoPath: hasPhoto ? PHOTO_PATH : null,
    thumbnailPath: null,
    ...getItemFigures(content),
    ...createTimestamps(index),
    ...overrides,
  };
  return {...encodeRecord('item', item.id, item), ...encodeRecord('content', item.id, content)};
}

/** Stores each of `values` as a record of `kind`. The app reads them at its next launch. */
export function seedRecords(page, kind, values) {
  return writeEntries(
    page,
    values.map(value => encodeRecord(kind, value.id ?? value.itemId, value)),
  );
}

/** Stores `settings` and `projects`, newest first, each with its `items`, oldest first. Ends on Home. */
export async function seedLibrary(page, projects, settings = {}) {
  await launchApp(page);
  await page.evaluate(overrides => window.preview.writeSettings(overrides), settings);
  await page.evaluate(
    ([path, base64]) => window.preview.services.fileSystem.writeFile(path, base64),
    [PHOTO_PATH, readFileSync('dev/sample/kitchen.jpg', 'base64')],
  );
  for (const [projectIndex, {items, ...details}] of projects.entries()) {
    const id = `project-${projectIndex}`;
    await writeEntries(page, [
      encodeRecord('project', id, {id, ...createTimestamps(-projectIndex), ...details}),
      ...items.map((item, index) => encodeItem(item, index, id)),
    ]);
  }
  await restartApp(page);
}

/** Stores `settings` and one project with `items`, oldest first, and opens that project. */
export async function openSeededProject(page, items, {project: details = {}, settings = {}} = {}) {
  const project = {name: '14 Alder Road', ...details, items};
  await seedLibrary(page, [project], settings);
  await tapButton(page, project.name);
}
