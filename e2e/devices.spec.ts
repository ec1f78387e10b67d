import {expect} from '@playwright/test';
import {openHome, test} from './support/app';
import {connectLight} from './support/bluetooth';
import {dragTouch} from './support/touch';

// The browser slider's range ends half a thumb inside its bounds.
const SLIDER_INSET_PX = 10;

test('dragging the slider leaves the light at the release position', async ({page}) => {
  await openHome(page);
  await connectLight(page);
  await page.getByRole('button', {name: /^Light/}).tap();
  const slider = page.getByRole('slider', {name: 'Brightness'});
  await expect(slider).toBeVisible();
  const {x, y, width, height} = await slider.boundingBox();
  const getPoint = fraction => ({
    x: x + SLIDER_INSET_PX + (width - 2 * SLIDER_INSET_PX) * fraction,
    y: y + height / 2,
  });

  await dragTouch(page, [getPoint(0.75), getPoint(0.4)]);

  await expect(page.getByText('The light reported: on, 40%')).toBeVisible();
});

test('the preview panel sends a burst through the selected laser', async ({page}) => {
  await openHome(page);
  await page.setViewportSize({width: 1280, height: 900});
  await page.goto('/');
  const phone = page.frameLocator('#phone');
  await page.getByLabel('Laser model').selectOption({label: 'Leica DISTO D2'});
  for (const name of [
    /^Measurements/,
    'Take from device',
    'Allow Bluetooth',
    'Connect DISTO',
    /^Back$/,
  ]) {
    await phone.getByRole('button', {name}).tap();
  }

  await page.getByRole('button', {name: 'Burst of 5'}).tap();

  await expect(phone.getByRole('button', {name: /^Reading \d, /})).toHaveCount(5);
});
