import {launchApp, tapButton, tapControl, test} from '../support/app';
import {captureState} from './captureState';

test('onboarding', async ({page}) => {
  await launchApp(page);
  await captureState(page, 'onboarding-projects');

  await tapButton(page, 'Next');
  await tapControl(page, 'switch', 'Room plan');
  await captureState(page, 'onboarding-add-ons');

  await tapButton(page, 'Next');
  await captureState(page, 'onboarding-devices');

  await tapControl(page, 'radio', 'Imperial');
  await captureState(page, 'onboarding-devices-imperial');

  await tapButton(page, 'Done');
  await captureState(page, 'onboarding-first-home');
});
