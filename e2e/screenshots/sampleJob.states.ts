import {launchApp, restartApp, tapButton, tapControl, test} from '../support/app';
import {connectLaser} from '../support/bluetooth';
import {captureState} from './captureState';

test.beforeEach(async ({page}) => {
  await launchApp(page);
  await page.evaluate(() => window.preview.loadSampleJob());
  await restartApp(page);
  await connectLaser(page);
});

test('sample job', async ({page}) => {
  await captureState(page, 'sample-home');
  await tapButton(page, '14 Alder Road');
  await captureState(page, 'sample-project');
  for (const [title, name] of [
    ['Hall doors', 'measurement'],
    ['Sink wall', 'markup'],
    ['Kitchen diner', 'room'],
  ]) {
    await tapButton(page, title);
    await captureState(page, `sample-${name}`);
    await tapButton(page, 'Back');
  }
  await tapButton(page, 'Sink wall');
  await tapButton(page, 'Marks');
  await tapButton(page, 'Replace photo');
  await captureState(page, 'markup-replace-photo');
});

test('quantities', async ({page}) => {
  await tapButton(page, '14 Alder Road');
  await tapButton(page, 'Kitchen diner');
  await tapButton(page, 'Quantities');
  await captureState(page, 'quantities-complete');
  await tapButton(page, 'Close');
  await tapControl(page, 'radio', 'ft-in');
  await tapButton(page, 'Quantities');
  await captureState(page, 'quantities-imperial');
  await tapButton(page, /^Wall paint/);
  await captureState(page, 'quantities-paint');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await tapButton(page, 'Utility');
  await tapButton(page, 'Quantities');
  await captureState(page, 'quantities-missing');
  await tapButton(page, /^Ceiling height/);
  await captureState(page, 'quantities-height');
  await tapButton(page, 'Back');
  await tapButton(page, /^Flooring/);
  await tapButton(page, 'Calculate');
  await captureState(page, 'quantities-error');
});

test('render error', async ({page}) => {
  // React logs each error that reaches an error boundary.
  page.removeAllListeners('console');
  await page.evaluate(() => {
    window.preview.services.fileSystem.getFileUri = () => {
      throw new Error('Injected render error');
    };
  });
  await tapButton(page, '14 Alder Road');
  await captureState(page, 'startup-render-error');
});
