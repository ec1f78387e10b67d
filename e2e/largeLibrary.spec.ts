import {expect} from '@playwright/test';
import {openHome, restartApp, tapButton, test} from './support/app';
import {seedRecords} from './support/seedLibrary';

const RECORD_COUNT = 1000;
const MAX_MOUNTED_COUNT = 50;

/** Returns RECORD_COUNT records, newest first. */
function createRecords(createFields) {
  return Array.from({length: RECORD_COUNT}, (_, index) => {
    const timestamp = new Date(Date.UTC(2026, 0, 1, 0, -index)).toISOString();
    return {createdAt: timestamp, updatedAt: timestamp, ...createFields(index)};
  });
}

const PROJECTS = createRecords(index => ({id: `project-${index}`, name: `Job ${index}`}));

const ITEMS = createRecords(index => ({
  id: `item-${index}`,
  projectId: 'project-0',
  type: 'measurement',
  title: `Door ${index}`,
  unitSystem: 'metric',
  photoPath: null,
  thumbnailPath: null,
  readingCount: 1,
  floorArea: null,
}));

async function scrollUntilMounted(page, entries, name) {
  await expect(async () => {
    await entries.last().evaluate(entry => entry.scrollIntoView({block: 'end'}));
    expect(await page.getByLabel(name, {exact: true}).count()).toBe(1);
  }).toPass({intervals: [100]});
}

test.beforeEach(async ({page}) => {
  await openHome(page);
  await seedRecords(page, 'project', PROJECTS);
  await seedRecords(page, 'item', ITEMS);
  await restartApp(page);
});

test('the Projects list unmounts rows that scroll out of its window', async ({page}) => {
  await tapButton(page, 'See all');
  const rows = page.getByLabel(/^Options for Job/);

  await scrollUntilMounted(page, rows, 'Job 100');

  await expect.poll(() => rows.count()).toBeLessThan(MAX_MOUNTED_COUNT);
});

test('Project detail unmounts cards that scroll out of its window', async ({page}) => {
  await tapButton(page, 'Job 0');
  const cards = page.getByLabel(/^Door/);

  await scrollUntilMounted(page, cards, 'Door 100');

  await expect.poll(() => cards.count()).toBeLessThan(MAX_MOUNTED_COUNT);
});
