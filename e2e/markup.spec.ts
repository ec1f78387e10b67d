import {expect} from '@playwright/test';
import {SAMPLE_MARKUP} from '../dev/sample/sampleMarkup';
import {restartApp, shareFile, tapButton, tapControl, test} from './support/app';
import {connectLaser, emitReading} from './support/bluetooth';
import {
  addNote,
  chooseGradientPhoto,
  dragOnPhoto,
  drawShape,
  getPagePoints,
  openNewMarkup,
  openSavedMarkup,
  pinchOut,
  tapOnPhoto,
} from './support/markup';
import {dragTouch, startTouch} from './support/touch';

const UNMARKED_CONTENT = {...SAMPLE_MARKUP, shapes: [], readings: []};
const PHOTO_SIZES = {
  portrait: {width: 1200, height: 1600},
  landscape: {width: 1600, height: 1200},
  panorama: {width: 2048, height: 600},
};

function getPhotoBox(page) {
  return page.getByTestId('markup-photo').boundingBox();
}

/** Expects the center of an element at the [x, y] fraction of the photo, within 0.005. */
async function expectCenter(page, testId, [expectedX, expectedY]) {
  const photo = await getPhotoBox(page);
  const box = await page
    .getByTestId(testId)
    .evaluate(element => element.getBoundingClientRect().toJSON());
  expect((box.x + box.width / 2 - photo.x) / photo.width, `x of ${testId}`).toBeCloseTo(expectedX);
  expect((box.y + box.height / 2 - photo.y) / photo.height, `y of ${testId}`).toBeCloseTo(
    expectedY,
  );
}

async function exportImage(page) {
  await tapButton(page, 'Export');
  await tapControl(page, 'radio', /^Image/);
  return (await shareFile(page, /^Share image/)).bytes;
}

for (const [orientation, photoSize] of Object.entries(PHOTO_SIZES)) {
  test(`every kind of shape keeps its position on a ${orientation} photo at another viewport size`, async ({
    page,
  }) => {
    await openNewMarkup(page);
    await chooseGradientPhoto(page, photoSize);
    await drawShape(page, 'Line', [0.1, 0.1], [0.7, 0.1]);
    await drawShape(page, 'Circle', [0.1, 0.3], [0.5, 0.5]);
    await drawShape(page, 'Square', [0.6, 0.3], [1, 0.5]);
    await drawShape(page, 'Freeform', [0.1, 0.6], [0.1, 0.9], [0.4, 0.9]);
    await addNote(page, [0.7, 0.8], 'Damp');
    await tapButton(page, 'Save');
    await page.getByRole('textbox', {name: 'Project name'}).fill('Kitchen');
    await tapButton(page, 'Create project');
    await page.getByText('Saved', {exact: true}).waitFor();

    await page.setViewportSize({width: 320, height: 568});
    await restartApp(page);
    await tapButton(page, 'Kitchen');
    await tapButton(page, 'Photo mark-up 1');

    await expectCenter(page, 'line-stroke', [0.4, 0.1]);
    await expectCenter(page, 'circle-stroke', [0.3, 0.4]);
    await expectCenter(page, 'square-stroke', [0.8, 0.4]);
    await expectCenter(page, 'freeform-stroke', [0.25, 0.75]);
    await expectCenter(page, 'label-box', [0.7, 0.8]);
  });
}

test.describe('on an unmarked photo', () => {
  test.beforeEach(({page}) => openSavedMarkup(page, UNMARKED_CONTENT));

  test('a pinch zooms about its focal point', async ({page}) => {
    const [expectedPoint] = await getPagePoints(page, [0.6, 0.3]);

    await pinchOut(page, [0.6, 0.3]);

    const [point] = await getPagePoints(page, [0.6, 0.3]);
    expect((await getPhotoBox(page)).width).toBeGreaterThan(700);
    expect(Math.hypot(point.x - expectedPoint.x, point.y - expectedPoint.y)).toBeLessThan(10);
  });

  test('a pinch leaves no shape', async ({page}) => {
    await pinchOut(page, [0.5, 0.5]);

    await expect(page.getByRole('img', {name: 'Photo with 0 marks'})).toBeVisible();
  });

  test('a second finger discards the line that the first began', async ({page}) => {
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, points) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: points.map((point, id) => ({...point, id})),
      });
    const [start, middle, end, other] = await getPagePoints(
      page,
      [0.2, 0.5],
      [0.3, 0.5],
      [0.4, 0.5],
      [0.8, 0.5],
    );
    await sendTouch('touchStart', [start]);
    await sendTouch('touchMove', [middle]);
    await sendTouch('touchMove', [end]);
    await page.getByTestId('magnifier').waitFor();

    await sendTouch('touchStart', [end, other]);
    await sendTouch('touchEnd', []);

    await expect(page.getByTestId('line-stroke')).toHaveCount(0);
  });

  test('two fingers pan the photo no further than the center of the canvas', async ({page}) => {
    await dragTouch(
      page,
      await getPagePoints(page, [0.05, 0.4], [0.95, 0.4]),
      await getPagePoints(page, [0.05, 0.6], [0.95, 0.6]),
    );

    expect((await getPhotoBox(page)).x).toBeCloseTo(195, 0);
  });

  test('a line drawn while zoomed lands under the finger', async ({page}) => {
    await pinchOut(page, [0.6, 0.3]);

    await dragOnPhoto(page, [0.5, 0.35], [0.66, 0.35]);

    await expectCenter(page, 'line-stroke', [0.58, 0.35]);
  });

  test('Show whole photo undoes a zoom', async ({page}) => {
    const expectedBox = await getPhotoBox(page);
    await pinchOut(page, [0.6, 0.3]);

    await tapButton(page, 'Show whole photo');

    await expect.poll(() => getPhotoBox(page)).toEqual(expectedBox);
  });

  test('zooming fully out about another point refits the photo', async ({page}) => {
    const expectedBox = await getPhotoBox(page);
    const leftPath = await getPagePoints(page, [0, 0.7], [0.48, 0.7]);
    const rightPath = await getPagePoints(page, [1, 0.7], [0.52, 0.7]);
    await pinchOut(page, [0.6, 0.3]);

    await dragTouch(page, leftPath, rightPath);

    await expect.poll(() => getPhotoBox(page)).toEqual(expectedBox);
  });

  test('the magnifier moves to the right of a finger at the top left', async ({page}) => {
    await startTouch(page, await getPagePoints(page, [0.5, 0.5], [0.1, 0.1]));

    await expect
      .poll(async () => (await page.getByTestId('magnifier').boundingBox()).x)
      .toBeGreaterThan(250);
  });
});

test('the photo stays in position through a selection and an unused reading', async ({page}) => {
  await openSavedMarkup(page, SAMPLE_MARKUP);
  await connectLaser(page);
  const expectedBox = await getPhotoBox(page);

  await tapOnPhoto(page, [0.5, 0.29]);
  await page.getByRole('button', {name: 'Enter manually'}).waitFor();
  expect(await getPhotoBox(page)).toEqual(expectedBox);

  await emitReading(page, 900);
  await page.getByText('Last reading').waitFor();
  expect(await getPhotoBox(page)).toEqual(expectedBox);
});

test('zoom and selection do not affect the exported image', async ({page}) => {
  await openSavedMarkup(page, SAMPLE_MARKUP);
  const expectedBytes = await exportImage(page);
  await openSavedMarkup(page, SAMPLE_MARKUP);

  await pinchOut(page, [0.6, 0.3]);
  await tapOnPhoto(page, [0.5, 0.29]);
  await expect(page.getByTestId('handle')).toHaveCount(2);

  expect((await exportImage(page)).equals(expectedBytes)).toBe(true);
});
