import {expect} from '@playwright/test';
import {openHome, tapButton} from './app';
import {openSeededProject} from './seedLibrary';
import {dragTouch} from './touch';

export function getCanvas(page) {
  return page.getByRole('img', {name: 'Floor plan'});
}

/** Converts canvas coordinates to page coordinates. */
export async function getCanvasPoint(page, x, y) {
  const box = await getCanvas(page).boundingBox();
  return {x: box.x + x, y: box.y + y};
}

/** Taps each [x, y] pair, in canvas coordinates. */
export async function tapCanvas(page, ...coordinates) {
  for (const [canvasX, canvasY] of coordinates) {
    const {x, y} = await getCanvasPoint(page, canvasX, canvasY);
    await page.touchscreen.tap(x, y);
  }
}

/** Returns the centre of the label of wall `wallName`, in page coordinates. */
export async function getLabelCenter(page, wallName) {
  const {x, y, width, height} = await getCanvas(page)
    .getByText(new RegExp(`^${wallName}\\b`))
    .boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Returns the top-right vertex of a rectangle, from the labels of its first two walls. */
export async function getTopRightVertex(page) {
  const labelOffset = 26;
  return {
    x: (await getLabelCenter(page, 'B')).x - labelOffset,
    y: (await getLabelCenter(page, 'A')).y + labelOffset,
  };
}

/** Submits each of `texts` in the open keypad. */
export async function submitLengths(page, ...texts) {
  const field = page.getByRole('textbox', {name: 'Length'});
  for (const text of texts) {
    await expect(field).toHaveValue('');
    await field.fill(text);
    await field.press('Enter');
  }
}

export async function openSavedRoom(page, content, {settings, ...itemOverrides} = {}) {
  await openSeededProject(page, [{title: 'Kitchen diner', content, ...itemOverrides}], {settings});
  await tapButton(page, 'Kitchen diner');
  await getCanvas(page).waitFor();
}

export async function openNewRoom(page) {
  await openHome(page);
  await tapButton(page, 'Room plan');
}

export function pinchOutward(page, {x, y}) {
  return dragTouch(
    page,
    [
      {x: x - 15, y},
      {x: x - 130, y},
    ],
    [
      {x: x + 15, y},
      {x: x + 130, y},
    ],
  );
}
