import {expect} from '@playwright/test';
import {openHome, tapButton, tapControl, test} from './support/app';
import {startTouch} from './support/touch';

test('a menu opened by a long press stays open after the touch ends', async ({page}) => {
  await openHome(page);
  await tapControl(page, 'tab', 'Projects');
  await tapButton(page, 'Create your first project');
  await page.getByLabel('Project name').fill('Kitchen');
  await tapButton(page, 'Create project');
  await tapButton(page, 'Back');
  const {x, y, width, height} = await page
    .getByRole('button', {name: 'Kitchen', exact: true})
    .boundingBox();

  const endTouch = await startTouch(page, [{x: x + width / 2, y: y + height / 2}]);
  await page.getByRole('dialog').waitFor();
  await endTouch();
  await tapButton(page, 'Rename');

  await expect(page.getByLabel('Project name')).toHaveValue('Kitchen');
});
