import {readFile} from 'node:fs/promises';
import {openHome, restartApp, tapButton, tapControl, test} from '../support/app';
import {connectLaser} from '../support/bluetooth';
import {seedRecords} from '../support/seedLibrary';
import {captureState} from './captureState';

const DAY_MS = 86_400_000;
const LONG_NAME = 'The Old Rectory, Llanfairpwllgwyngyll: east wing and stables';
const LONG_TITLE = 'Drawing room with the bay window and the alcoves beside the chimney breast';
const THUMBNAIL_PATH = 'kitchen.jpg';

function createTimestamps(ageInDays) {
  const timestamp = new Date(Date.now() - ageInDays * DAY_MS).toISOString();
  return {createdAt: timestamp, updatedAt: timestamp};
}

const PROJECTS = [
  {id: 'alder', name: '14 Alder Road'},
  {
    id: 'rectory',
    name: LONG_NAME,
    client: 'Siân and Tomos Prydderch',
    address: 'Ffordd Caergybi, Llanfairpwllgwyngyll, Anglesey LL61 5UJ',
    notes: 'Keep the original skirting.',
  },
  {id: 'loft', name: 'Mill Lane loft'},
  {id: 'garage', name: 'Garage shelving'},
  {id: 'cafe', name: 'Café Marlowe'},
  {id: 'flat', name: 'Flat 3, Quay Street'},
].map((project, index) => ({...project, ...createTimestamps(index)}));

const ITEMS = [
  ['alder', 'roomplan', 'Kitchen diner', {floorArea: {areaMm2: 24_320_000, isEstimate: false}}],
  ['alder', 'markup', 'Sink wall', {thumbnailPath: THUMBNAIL_PATH, photoPath: THUMBNAIL_PATH}],
  ['alder', 'measurement', 'Measurements 2', {thumbnailPath: 'missing.jpg'}],
  ['rectory', 'roomplan', LONG_TITLE, {floorArea: {areaMm2: 124_500_000, isEstimate: true}}],
  ['rectory', 'roomplan', 'Stables'],
  ['garage', 'measurement', 'Back wall'],
].map(([projectId, type, title, overrides], index) => ({
  id: `item-${index}`,
  projectId,
  type,
  title,
  unitSystem: 'metric',
  photoPath: null,
  thumbnailPath: null,
  readingCount: 4,
  floorArea: null,
  ...createTimestamps(index),
  ...overrides,
}));

const DRAFT = {
  itemId: 'unsaved-item',
  projectId: null,
  unitSystem: 'metric',
  document: {title: LONG_TITLE, photoPath: null, content: {type: 'measurement', readings: []}},
  updatedAt: new Date().toISOString(),
};

async function openSeededHome(page, settings = {}) {
  await openHome(page, settings);
  await seedRecords(page, 'project', PROJECTS);
  await seedRecords(page, 'item', ITEMS);
  await page.evaluate(
    ([path, base64]) => window.preview.services.fileSystem.writeFile(path, base64),
    [THUMBNAIL_PATH, await readFile('dev/sample/kitchen.jpg', 'base64')],
  );
  await restartApp(page);
}

test('an empty library', async ({page}) => {
  await openHome(page, {enabledAddOns: []});
  await captureState(page, 'library-home-no-add-ons');

  await tapControl(page, 'tab', 'Projects');
  await captureState(page, 'library-projects-empty');

  await tapButton(page, 'Create your first project');
  await tapButton(page, 'Create project');
  await captureState(page, 'library-projects-name-error');

  await page.getByLabel('Project name').fill('Kitchen');
  await tapButton(page, 'Create project');
  await captureState(page, 'library-detail-empty');

  await tapButton(page, 'Add');
  await captureState(page, 'library-detail-no-add-ons');
});

test('the Projects list', async ({page}) => {
  await openSeededHome(page);
  await connectLaser(page);
  await captureState(page, 'library-home');

  await tapButton(page, 'See all');
  await captureState(page, 'library-projects');

  await tapButton(page, `Options for ${LONG_NAME}`);
  await captureState(page, 'library-projects-menu');

  await tapButton(page, 'Delete');
  await captureState(page, 'library-projects-delete');

  await tapButton(page, 'Cancel');
  await page.getByLabel('Search projects').fill('bathroom');
  await captureState(page, 'library-projects-no-matches');
});

test('Project detail', async ({page}) => {
  await openSeededHome(page);
  await tapButton(page, '14 Alder Road');
  await captureState(page, 'library-detail');

  await tapButton(page, 'Add');
  await captureState(page, 'library-detail-add');

  await tapButton(page, 'Close');
  await tapButton(page, 'Add client, address and notes');
  await captureState(page, 'library-detail-form');

  await tapButton(page, 'Close');
  await tapButton(page, 'Options for Sink wall');
  await tapButton(page, 'Move to another project');
  await captureState(page, 'library-detail-move');
});

test('long names, estimates and a disabled add-on', async ({page}) => {
  await openSeededHome(page, {enabledAddOns: ['measurements'], defaultUnits: 'imperial'});
  await tapButton(page, LONG_NAME);
  await captureState(page, 'library-detail-read-only');

  await tapButton(page, `Options for ${LONG_TITLE}`);
  await captureState(page, 'library-detail-item-menu');

  await tapButton(page, 'Close');
  await tapControl(page, 'radio', 'Photos');
  await captureState(page, 'library-detail-filter-empty');
});

test('a recovered draft and an unreadable record', async ({page}) => {
  await openSeededHome(page, {enabledAddOns: ['measurements', 'markup', 'roomplan']});
  await seedRecords(page, 'draft', [DRAFT]);
  await seedRecords(page, 'item', [{id: 'invalid-item'}]);
  await restartApp(page);
  await captureState(page, 'library-home-recovery');

  await tapButton(page, 'Discard');
  await captureState(page, 'library-home-discard-draft');
});
