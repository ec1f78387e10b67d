import {SAMPLE_MARKUP} from '../../dev/sample/sampleMarkup';
import {restartApp, tapButton, tapControl, test} from '../support/app';
import {connectLaser, emitReading} from '../support/bluetooth';
import {
  addNote,
  chooseGradientPhoto,
  chooseSamplePhoto,
  dragOnPhoto,
  drawShape,
  getPagePoints,
  openNewMarkup,
  openSavedMarkup,
  pinchOut,
  tapOnPhoto,
} from '../support/markup';
import {startTouch} from '../support/touch';
import {captureState} from './captureState';

test('start', async ({page}) => {
  await openNewMarkup(page);
  await captureState(page, 'markup-start');
  await page.evaluate(() => window.preview.permissions.setStatus('camera', 'denied'));
  await tapButton(page, 'Take a photo');
  await captureState(page, 'markup-camera-denied');
  await chooseSamplePhoto(page);
  await captureState(page, 'markup-empty');
  await tapButton(page, 'Marks');
  await captureState(page, 'markup-list-empty');
});

test('editing', async ({page}) => {
  await openSavedMarkup(page, SAMPLE_MARKUP);
  await connectLaser(page);
  await tapOnPhoto(page, [0.29, 0.47]);
  const endTouch = await startTouch(
    page,
    await getPagePoints(page, [0.29, 0.441], [0.29, 0.4], [0.29, 0.441]),
  );
  await captureState(page, 'markup-magnifier');
  await endTouch();
  await tapButton(page, 'Take from device');
  await tapButton(page, 'Thickness: Medium');
  await captureState(page, 'markup-waiting');
  await tapControl(page, 'radio', 'Medium');
  await emitReading(page, 521);
  await emitReading(page, 524);
  await captureState(page, 'markup-last-reading');
  await tapButton(page, 'Use last reading');
  await tapButton(page, 'Enter manually');
  await captureState(page, 'markup-keypad');
  await tapButton(page, 'Close');
  await pinchOut(page, [0.64, 0.55]);
  await tapOnPhoto(page, [0.671, 0.55]);
  await captureState(page, 'markup-zoomed');
  await tapControl(page, 'radio', 'Text');
  await tapOnPhoto(page, [0.671, 0.444]);
  await captureState(page, 'markup-note');
  await tapButton(page, 'Close');
  await captureState(page, 'markup-note-selected');
  await tapControl(page, 'radio', 'Line');
  await tapButton(page, 'Marks');
  await captureState(page, 'markup-list');
  await tapButton(page, 'Options for Line 1');
  await captureState(page, 'markup-menu');
  await tapButton(page, 'Close');
  await tapButton(page, 'Export');
  await captureState(page, 'markup-export');
});

test('colors on a landscape photo', async ({page}) => {
  await openNewMarkup(page);
  await chooseGradientPhoto(page, {width: 1600, height: 1200});
  await connectLaser(page);
  await tapControl(page, 'radio', 'ft-in');
  for (const [index, color] of ['Yellow', 'Red', 'Green', 'Blue', 'White', 'Black'].entries()) {
    await tapControl(page, 'radio', color);
    await dragOnPhoto(page, [0.03, index * 0.11], [0.97 - index * 0.1, index * 0.11]);
    await emitReading(page, 199_998 - index * 39_000);
  }
  await drawShape(page, 'Square', [0.05, 0.66], [0.27, 0.95]);
  await tapControl(page, 'radio', 'Text');
  await tapControl(page, 'radio', 'White');
  await addNote(page, [1, 1], 'Damp patch\nCheck the gutter');
  await drawShape(page, 'Freeform', [0.6, 0.7], [0.7, 0.55], [0.8, 0.72], [0.9, 0.5]);
  await captureState(page, 'markup-colors');
});

test('panorama', async ({page}) => {
  await openNewMarkup(page);
  await chooseGradientPhoto(page, {width: 2048, height: 450});
  await connectLaser(page);
  await dragOnPhoto(page, [0, 0.3], [0, 0.7]);
  await emitReading(page, 2400);
  await addNote(page, [0.9, 0.5], 'Strip and reskim. '.repeat(27));
  await captureState(page, 'markup-panorama');
});

test('notes in several scripts', async ({page}) => {
  await openSavedMarkup(page, SAMPLE_MARKUP);
  await addNote(page, [0.1, 0.04], 'Wymień płytki');
  await addNote(page, [0.9, 0.13], 'استبدل الصنبور');
  await addNote(page, [0.2, 0.22], '更换水龙头');
  await addNote(page, [0.2, 0.95], 'Leak 💧🔧');
  await drawShape(page, 'Freeform', [0.7, 0.85], [0.78, 0.7], [0.88, 0.72], [0.97, 0.9]);
  await connectLaser(page);
  await emitReading(page, 1500);
  await captureState(page, 'markup-scripts');
  await tapButton(page, 'Save');
  await page.getByText('Saved', {exact: true}).waitFor();
  await tapButton(page, 'Back');
  await captureState(page, 'markup-thumbnail');
});

test('read-only', async ({page}) => {
  await openSavedMarkup(page, SAMPLE_MARKUP, {enabledAddOns: ['measurements']});
  await captureState(page, 'markup-read-only');
  await page.evaluate(() => window.preview.services.fileSystem.deletePath('fixtures'));
  await restartApp(page);
  await tapButton(page, '14 Alder Road');
  await tapButton(page, 'Sink wall');
  await captureState(page, 'markup-photo-missing');
});
