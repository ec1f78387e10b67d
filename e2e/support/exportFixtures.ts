import {readFileSync} from 'node:fs';
import {createMeasuredRoom} from '../../dev/sample/sampleRooms';
import {getItemFigures} from '../../src/domain/getItemFigures';
import {getTemplateSketch} from '../../src/domain/roomPlan/roomTemplates';
import {encodeRecord} from '../../src/services/storage/recordCodec';
import {launchApp, restartApp, tapButton} from './app';

const PHOTO_PATH = 'fixtures/photo.jpg';

function createTimestamps(minute) {
  const timestamp = new Date(Date.UTC(2026, 0, 4, 9, minute)).toISOString();
  return {createdAt: timestamp, updatedAt: timestamp};
}

/** Returns an item for openSeededProject with one reading per label: 600 mm, then 137 mm more each. */
export function createMeasurementItem(title, labels, overrides = {}) {
  const readings = labels.map((label, index) => ({
    id: `reading-${index}`,
    valueMm: 600 + 137 * index,
    source: 'laser',
    deviceId: null,
    entryUnitSystem: null,
    label,
  }));
  return {title, content: {type: 'measurement', readings}, ...overrides};
}

/** Returns an item for openSeededProject: a rectangle whose first walls have `lengthsMm`. */
export function createRoomItem(title, lengthsMm) {
  return {title, content: createMeasuredRoom(getTemplateSketch('rectangle'), lengthsMm)};
}

function encodeItem({content, hasPhoto = false, ...overrides}, index) {
  const item = {
    id: `item-${index}`,
    projectId: 'project',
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

/** Stores `settings` and one project with `items`, oldest first, and opens that project. */
export async function openSeededProject(page, items, {project: details = {}, settings = {}} = {}) {
  const project = {id: 'project', name: '14 Alder Road', ...createTimestamps(0), ...details};
  await launchApp(page);
  await page.evaluate(
    async seed => {
      const {keyValueStorage, fileSystem} = window.preview.services;
      await window.preview.writeSettings(seed.settings);
      await keyValueStorage.setMany(seed.entries);
      await fileSystem.writeFile(seed.photoPath, seed.photoBase64);
    },
    {
      settings,
      entries: Object.assign(
        encodeRecord('project', project.id, project),
        ...items.map(encodeItem),
      ),
      photoPath: PHOTO_PATH,
      photoBase64: readFileSync('dev/sample/kitchen.jpg', 'base64'),
    },
  );
  await restartApp(page);
  await tapButton(page, project.name);
}
