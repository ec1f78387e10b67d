import {readFile} from 'node:fs/promises';
import {expect} from '@playwright/test';
import {
  launchApp,
  openHome,
  restartApp,
  shareFile,
  tapButton,
  tapControl,
  test,
} from './support/app';
import {connectLaser, emitReading} from './support/bluetooth';
import {readPdf} from './support/pdf';

async function tapButtons(page, ...names) {
  for (const name of names) {
    await tapButton(page, name);
  }
}

async function emitReadings(page, valuesMm) {
  for (const valueMm of valuesMm) {
    await emitReading(page, valueMm);
  }
}

async function submitLength(page, text) {
  const field = page.getByRole('textbox', {name: 'Length'});
  await expect(field).toHaveValue('');
  await field.fill(text);
  await field.press('Enter');
}

async function submitNewProject(page, name) {
  await page.getByRole('textbox', {name: 'Project name'}).fill(name);
  await tapButton(page, 'Create project');
}

function waitUntilSaved(page) {
  return page.getByText('Saved', {exact: true}).waitFor();
}

function getReadingRows(page) {
  return page.getByRole('button', {name: /^Reading \d+, /});
}

function getStorageKeys(page) {
  return page.evaluate(() => window.preview.services.keyValueStorage.getAllKeys());
}

test('a new user’s readings reach a PDF after a save and a restart', async ({page}) => {
  await launchApp(page);
  await tapButtons(page, 'Next', 'Next', 'Done');
  await tapButtons(page, /^Devices:/, 'Allow Bluetooth', /^Connect Bosch/);
  await page.getByText('1 tool connected').waitFor();
  await tapButtons(page, 'Back', 'Measurements');
  await page.getByRole('button', {name: 'Take from device'}).waitFor();
  await emitReadings(page, [762, 1981, 108]);
  await tapButtons(page, 'Enter manually', '2', '.', '4', 'Add');
  await tapButtons(page, 'Add photo', 'Choose from library', 'Sample picture');
  await page.getByRole('button', {name: 'View photo'}).waitFor();
  await tapButton(page, 'Save');
  await submitNewProject(page, 'Mill Lane');
  await waitUntilSaved(page);

  await restartApp(page);
  await tapButtons(page, 'Mill Lane', 'Measurements 1', 'Export');
  const {fileName, bytes} = await shareFile(page, 'Share PDF');

  expect(fileName).toBe('Mill Lane - Measurements 1.pdf');
  expect((await readPdf(bytes)).text).toMatch(/0\.762 m.*1\.981 m.*0\.108 m.*2\.400 m/);
});

test('ten laser readings go from Home into an existing project in three taps', async ({page}) => {
  await openHome(page);
  await connectLaser(page);
  await tapButton(page, 'Create your first project');
  await submitNewProject(page, 'Mill Lane');
  await tapButton(page, 'Back');

  await tapButton(page, 'Measurements');
  await page.getByRole('button', {name: 'Take from device'}).waitFor();
  await emitReadings(page, [600, 700, 800, 900, 1000, 1100, 1200, 1300, 1400, 1500]);
  await tapButtons(page, 'Save', /^Mill Lane/);
  await waitUntilSaved(page);

  await restartApp(page);
  await tapButtons(page, 'Mill Lane', 'Measurements 1');
  await expect(getReadingRows(page)).toHaveCount(10);
});

test('Home resumes an edit that a restart interrupted', async ({page}) => {
  await openHome(page);
  await tapButtons(page, 'Measurements', 'Enter manually');
  await submitLength(page, '3.25');
  await expect.poll(() => getStorageKeys(page)).toContainEqual(expect.stringMatching(/^draft:/));

  await restartApp(page);
  await tapButton(page, /^Resume/);

  await expect(getReadingRows(page)).toHaveAccessibleName('Reading 1, 3.250 m');
});

test.describe('in the United States', () => {
  test.use({locale: 'en-US', viewport: {width: 320, height: 568}});

  test(`a 12' × 12' room reads 144.00 ft² in a Letter PDF`, async ({page}) => {
    await launchApp(page);
    await tapButton(page, 'Next');
    await tapControl(page, 'switch', 'Room plan');
    await tapButtons(page, 'Next', 'Done', 'Room plan', 'Rectangle', 'Enter manually');
    await submitLength(page, `12'`);
    await submitLength(page, `12'`);

    await tapButton(page, 'Export');
    const {pages} = await readPdf((await shareFile(page, 'Share PDF')).bytes);

    expect(pages[0]).toMatchObject({widthPt: 612, heightPt: 792});
    expect(pages[0].text).toContain('144.00 ft²');
  });
});

test.describe('beside the preview panel', () => {
  test.use({viewport: {width: 1280, height: 900}});

  test('the sample job’s report is shared in two taps from its project', async ({page}) => {
    const phone = page.frameLocator('#phone');
    await page.goto('/');
    await tapButton(page, 'Load a sample job');
    await tapButton(phone, '14 Alder Road');

    const downloadPromise = page.waitForEvent('download');
    await tapButtons(phone, 'Share project', 'Share PDF');
    const download = await downloadPromise;
    const {text} = await readPdf(await readFile(await download.path()));

    for (const title of ['Kitchen diner', 'Sink wall', 'Hall doors', 'Utility']) {
      expect(text).toContain(title);
    }
  });
});
