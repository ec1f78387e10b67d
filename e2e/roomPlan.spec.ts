import {expect} from '@playwright/test';
import {createKitchenDinerRoom, createUtilityRoom} from '../dev/sample/sampleRooms';
import {createSteppedRoom, createTemplateRoom} from '../test/support/roomPlanFixtures';
import {shareFile, tapButton, test} from './support/app';
import {readPdf} from './support/pdf';
import {
  getCanvas,
  getLabelCenter,
  getTopRightVertex,
  openNewRoom,
  openSavedRoom,
  pinchOutward,
  submitLengths,
  tapCanvas,
} from './support/roomPlan';
import {dragTouch} from './support/touch';

test('a room drawn by touch has its area in the shared PDF', async ({page}) => {
  await openNewRoom(page);
  await tapButton(page, 'Freehand');
  await tapCanvas(
    page,
    [58, 63],
    [302, 55],
    [297, 204],
    [183, 196],
    [178, 341],
    [64, 335],
    [61, 60],
  );
  await tapButton(page, 'Enter manually');
  await submitLengths(page, '5.2', '3.2', '2', '2.4', '3.2', '5.6');

  await tapButton(page, 'Export');
  const {text} = await readPdf((await shareFile(page, 'Share PDF')).bytes);

  expect(text).toContain('Floor area 24.32 m²');
});

test('a tap on a window opens its form', async ({page}) => {
  await openSavedRoom(page, createKitchenDinerRoom());
  const {x, y} = await getLabelCenter(page, 'A');

  await page.touchscreen.tap(x, y + 24);

  await expect(page.getByRole('button', {name: 'Width: 1.800 m'})).toBeVisible();
});

test('a drag from a vertex pans the plan and edits nothing', async ({page}) => {
  await openSavedRoom(page, createUtilityRoom());
  const vertex = await getTopRightVertex(page);

  await dragTouch(page, [vertex, {x: vertex.x - 100, y: vertex.y}]);

  await expect.poll(async () => vertex.x - (await getTopRightVertex(page)).x).toBeGreaterThan(50);
  await expect(page.getByRole('button', {name: 'Undo'})).toBeDisabled();
});

test('a pan of 100 walls changes one element', async ({page}) => {
  await openSavedRoom(page, createSteppedRoom(100));
  const {x, y} = await getLabelCenter(page, 'CV');
  const changedElements = await getCanvas(page).evaluateHandle(canvas => {
    const elements = new Set();
    new MutationObserver(records => records.forEach(record => elements.add(record.target))).observe(
      canvas,
      {
        subtree: true,
        childList: true,
        attributeFilter: ['d', 'style'],
      },
    );
    return elements;
  });

  await dragTouch(page, [
    {x, y},
    {x: x + 120, y: y + 60},
  ]);

  expect(await changedElements.evaluate(elements => elements.size)).toBe(1);
});

test('a drag in Edit corners moves the vertex', async ({page}) => {
  await openSavedRoom(page, createTemplateRoom('rectangle', [4000, 3000, 4000, 3000]));
  await tapButton(page, 'Edit corners');
  const vertex = await getTopRightVertex(page);

  await dragTouch(page, [vertex, {x: vertex.x, y: (await getLabelCenter(page, 'B')).y}]);

  await expect(page.getByText('B ≈ 1.5 m')).toBeVisible();
});

test('a tap selects the wall under it after a pinch', async ({page}) => {
  await openSavedRoom(page, createUtilityRoom());
  const wallPoint = {x: 195, y: (await getTopRightVertex(page)).y};
  await pinchOutward(page, wallPoint);
  await expect(page.getByText('B · 3.000 m')).toBeHidden();

  await page.touchscreen.tap(wallPoint.x + 140, wallPoint.y + 10);

  await expect(page.getByRole('heading', {name: 'Wall A'})).toBeVisible();
});

test('Fit to screen restores the view after a pinch', async ({page}) => {
  await openSavedRoom(page, createUtilityRoom());
  const vertex = await getTopRightVertex(page);
  await pinchOutward(page, {x: 195, y: vertex.y});
  await expect(page.getByText('B · 3.000 m')).toBeHidden();

  await tapButton(page, 'Fit to screen');

  await expect.poll(() => getTopRightVertex(page)).toEqual(vertex);
});
