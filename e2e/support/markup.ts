import {openHome, tapButton, tapControl} from './app';
import {openSeededProject} from './seedLibrary';
import {dragTouch} from './touch';

export async function openNewMarkup(page) {
  await openHome(page);
  await tapButton(page, 'Photo mark-up');
}

export async function chooseSamplePhoto(page) {
  await tapButton(page, 'Choose from library');
  await tapButton(page, 'Sample picture');
  await page.getByTestId('markup-photo').waitFor();
}

/** Chooses a photo of `width` x `height` pixels that fades from black at the left to white. */
export async function chooseGradientPhoto(page, {width, height}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="fade"><stop stop-color="black"/><stop offset="1" stop-color="white"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#fade)"/></svg>`;
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose from library');
  await tapButton(page, 'Your own file');
  await (
    await fileChooser
  ).setFiles({name: 'photo.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(svg)});
  await page.getByTestId('markup-photo').waitFor();
}

/** Opens a saved item "Sink wall" that has `content` and the sample photo. */
export async function openSavedMarkup(page, content, settings = {}) {
  await openSeededProject(page, [{title: 'Sink wall', content, hasPhoto: true}], {settings});
  await tapButton(page, 'Sink wall');
  await page.getByTestId('markup-photo').waitFor();
}

/** Converts [x, y] fractions of the displayed photo to page coordinates. */
export async function getPagePoints(page, ...fractions) {
  const photo = await page.getByTestId('markup-photo').boundingBox();
  return fractions.map(([x, y]) => ({x: photo.x + x * photo.width, y: photo.y + y * photo.height}));
}

export async function dragOnPhoto(page, ...fractions) {
  await dragTouch(page, await getPagePoints(page, ...fractions));
}

export async function tapOnPhoto(page, fraction) {
  const [{x, y}] = await getPagePoints(page, fraction);
  await page.touchscreen.tap(x, y);
}

export async function drawShape(page, toolName, ...fractions) {
  await tapControl(page, 'radio', toolName);
  await dragOnPhoto(page, ...fractions);
}

export async function addNote(page, fraction, text) {
  await tapControl(page, 'radio', 'Text');
  await tapOnPhoto(page, fraction);
  await page.getByRole('textbox', {name: 'Note'}).fill(text);
  await tapButton(page, 'Done');
}

/** Spreads two fingers horizontally about the [x, y] fraction of the unzoomed photo. */
export async function pinchOut(page, [x, y]) {
  await dragTouch(
    page,
    await getPagePoints(page, [x - 0.04, y], [x - 0.33, y]),
    await getPagePoints(page, [x + 0.04, y], [x + 0.33, y]),
  );
  await page.getByRole('button', {name: 'Show whole photo'}).waitFor();
}
