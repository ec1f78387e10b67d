import {openHome, tapButton, test} from '../support/app';
import {captureState} from './captureState';

test('settings', async ({page}) => {
  await openHome(page, {enabledAddOns: ['measurements', 'roomplan']});
  await tapButton(page, 'Settings');
  await captureState(page, 'settings-top');

  await tapButton(page, 'Add business details');
  await page.getByLabel('Business name').fill('Okafor & Daughters Joinery and Fitted Kitchens');
  await page.getByLabel('Contact line').fill('07700 900123 · hello@okafor.example');
  await captureState(page, 'settings-business-form');

  await tapButton(page, 'Save');
  await page.getByRole('button', {name: 'Replay onboarding'}).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-bottom');
});
