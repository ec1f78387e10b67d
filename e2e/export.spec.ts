import {expect} from '@playwright/test';
import {shareFile, tapButton, tapControl, test} from './support/app';
import {createMeasurementItem, createRoomItem} from './support/exportFixtures';
import {readPdf} from './support/pdf';
import {openSeededProject} from './support/seedLibrary';

test.use({deviceScaleFactor: 2});

const WORKTOP = createMeasurementItem('Worktop', ['Width', 'Depth'], {hasPhoto: true});

async function openExport(page, item, options) {
  await openSeededProject(page, [item], options);
  await tapButton(page, item.title);
  await tapButton(page, 'Export');
}

async function sharePng(page) {
  await tapControl(page, 'radio', 'Image');
  const {bytes} = await shareFile(page, 'Share image');
  return bytes;
}

/** Returns the fraction of the pixels of a PNG whose red channel is below 230. */
function getInkCoverage(page, pngBytes) {
  return page.evaluate(async base64 => {
    const response = await fetch(`data:image/png;base64,${base64}`);
    const bitmap = await createImageBitmap(await response.blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const {data} = context.getImageData(0, 0, bitmap.width, bitmap.height);
    const darkPixelCount = data.filter((value, index) => index % 4 === 0 && value < 230).length;
    return darkPixelCount / (bitmap.width * bitmap.height);
  }, pngBytes.toString('base64'));
}

test('shares an A4 PDF whose values a PDF reader finds', async ({page}) => {
  await openExport(page, WORKTOP);

  const {pages} = await readPdf((await shareFile(page, 'Share PDF')).bytes);

  expect(pages).toEqual([
    {widthPt: 595, heightPt: 842, text: expect.stringContaining('2 0.737 m Depth Laser')},
  ]);
});

test('shares a PNG 1654 px wide', async ({page}) => {
  await openExport(page, WORKTOP);

  const pngBytes = await sharePng(page);

  const widthByteOffset = 16;
  expect(pngBytes.readUInt32BE(widthByteOffset)).toBe(1654);
});

test('captures the attached photo', async ({page}) => {
  await openExport(page, WORKTOP);

  const inkCoverage = await getInkCoverage(page, await sharePng(page));

  // The text alone covers about 1% of the page.
  expect(inkCoverage).toBeGreaterThan(0.2);
});

for (const [scriptName, character] of Object.entries({
  Latin: 'W',
  Cyrillic: 'Щ',
  Chinese: '厨',
  emoji: '🏠',
})) {
  test(`keeps the longest ${scriptName} text above the footer`, async ({page}) => {
    const [name, text] = [character.repeat(60), character.repeat(80)];
    await openExport(page, createMeasurementItem(text, Array(20).fill(text)), {
      project: {name},
      settings: {businessName: name, businessContact: text},
    });
    await tapButton(page, 'Zoom in');

    const exportPage = page.getByRole('group', {name: 'Enlarged page'});
    const lastLabel = await exportPage.getByText(text).last().boundingBox();
    const footer = await exportPage.getByText(/^Page 1 of/).boundingBox();

    expect(lastLabel.y + lastLabel.height).toBeLessThan(footer.y);
  });
}

test('keeps a full page of fractions above the footer in the smallest preview', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openExport(
    page,
    createMeasurementItem('Studs', Array(26).fill('Centre'), {unitSystem: 'imperial'}),
  );

  const preview = page.getByRole('group', {name: 'Preview'});
  // A trial tap waits for the end of the sheet's entrance.
  await preview.tap({trial: true});
  const lastLabel = await preview.getByText('Centre').last().boundingBox();
  const footer = await preview.getByText('Page 1 of 1').boundingBox();

  expect(lastLabel.y + lastLabel.height).toBeLessThan(footer.y);
});

test('shares a report with a summary and a page per item', async ({page}) => {
  await openSeededProject(page, [createRoomItem('Kitchen', [5200, 4100]), WORKTOP]);
  await tapButton(page, 'Share project');

  const {pages} = await readPdf((await shareFile(page, 'Share PDF')).bytes);

  expect(pages.map(({text}) => text)).toEqual([
    expect.stringContaining('Total floor area 21.32 m²'),
    expect.stringContaining('Kitchen · Room plan'),
    expect.stringContaining('Worktop · Measurements'),
  ]);
});
