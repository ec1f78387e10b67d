import {openHome, restartApp, tapButton, tapControl, test} from '../support/app';
import {connectLaser, emitReading} from '../support/bluetooth';
import {captureState} from './captureState';

function fillField(page, name, text) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

async function addReading(page, text) {
  await tapButton(page, 'Enter manually');
  await fillField(page, 'Length', text);
  await tapButton(page, 'Add');
}

async function saveToNewProject(page, name) {
  await tapButton(page, 'Save');
  await fillField(page, 'Project name', name);
  await tapButton(page, 'Create project');
  await page.getByText('Saved', {exact: true}).waitFor();
}

test.beforeEach(async ({page}) => {
  await openHome(page);
  await tapButton(page, 'Measurements');
});

test('readings', async ({page}) => {
  await captureState(page, 'measurement-empty');
  await connectLaser(page);
  for (const [valueMm, label] of [
    [762, 'Door width'],
    [1981, 'Door height'],
    [108, 'Frame depth'],
  ]) {
    await emitReading(page, valueMm);
    await page.getByText('Add label').tap();
    await fillField(page, 'Label', label);
    await tapButton(page, 'Done');
  }
  await addReading(page, '2.418');
  await captureState(page, 'measurement-readings');
  await tapButton(page, 'Options for reading 4');
  await captureState(page, 'measurement-menu');
  await tapButton(page, 'Edit label');
  await captureState(page, 'measurement-label');
  await tapButton(page, 'Close');
  await tapControl(page, 'switch', 'Back-to-back');
  await emitReading(page, 3120);
  await captureState(page, 'measurement-last-reading');
  await tapButton(page, 'Use last reading');
  await addReading(page, `656' 1 15/16"`);
  await tapControl(page, 'radio', 'ft-in');
  await tapButton(page, 'Take from device');
  await captureState(page, 'measurement-waiting');
});

test('keypad', async ({page}) => {
  await tapButton(page, 'Enter manually');
  await fillField(page, 'Length', '150');
  await captureState(page, 'keypad-metric');
  await tapButton(page, 'Add');
  await captureState(page, 'keypad-question');
  await tapControl(page, 'radio', 'ft-in');
  await fillField(page, 'Length', `10' 8 1/8"`);
  await captureState(page, 'keypad-imperial');
  await fillField(page, 'Length', `5'13"`);
  await captureState(page, 'keypad-error');
  await tapButton(page, 'Use the keyboard');
  await captureState(page, 'keypad-keyboard');
  await page.touchscreen.tap(100, 100);
  await captureState(page, 'keypad-discard');
});

test('photo', async ({page}) => {
  await tapButton(page, 'Add photo');
  await page.evaluate(() => window.preview.permissions.setStatus('camera', 'denied'));
  await tapButton(page, 'Take a photo');
  await captureState(page, 'editor-camera-denied');
  await tapButton(page, 'Choose from library');
  await tapButton(page, 'Sample picture');
  await tapButton(page, 'View photo');
  await captureState(page, 'editor-photo');
  await page.evaluate(() => window.preview.services.fileSystem.deletePath('media'));
  await restartApp(page);
  await tapButton(page, /^Resume/);
  await tapButton(page, 'View photo');
  await captureState(page, 'editor-photo-missing');
});

test('saving', async ({page}) => {
  const projectName = 'Flat 12B, The Old Maltings, Upper Brook Street, Winchester 1';
  const reopenItem = async () => {
    await restartApp(page);
    await tapButton(page, projectName);
    await tapButton(page, 'Measurements 1');
  };

  await addReading(page, '2.4');
  await tapButton(page, 'Back');
  await captureState(page, 'editor-leave');
  await tapButton(page, 'Keep editing');
  await saveToNewProject(page, projectName);
  await captureState(page, 'editor-saved');
  await addReading(page, '1.2');
  await reopenItem();
  await captureState(page, 'editor-recovered-draft');
  await tapButton(page, 'Resume');
  await page.evaluate(() => window.preview.faults.armedFaults.add('write'));
  await tapButton(page, 'Save');
  await page.getByText(/^Not saved\./).waitFor();
  await captureState(page, 'editor-save-failed');
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Back');
  await tapButton(page, 'Measurements');
  await addReading(page, '3');
  await tapButton(page, 'Save');
  await captureState(page, 'editor-project-picker');
  await page.evaluate(() => window.preview.writeSettings({enabledAddOns: ['light']}));
  await reopenItem();
  await captureState(page, 'editor-read-only');
  await page.evaluate(async () => {
    const storage = window.preview.services.keyValueStorage;
    const contentKey = (await storage.getAllKeys()).find(key => key.startsWith('content:'));
    await storage.setMany({[contentKey]: '{'});
  });
  await reopenItem();
  await captureState(page, 'editor-unreadable');
  await page.evaluate(() => window.preview.services.keyValueStorage.setMany({preferences: '{'}));
  await restartApp(page);
  await captureState(page, 'startup-unreadable-settings');
});
