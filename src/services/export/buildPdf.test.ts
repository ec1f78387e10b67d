import {createTestServices} from '../../../test/support/createTestServices';
import {readPdf} from '../../../test/support/sharedFiles';
import {buildPdf} from './buildPdf';
import {getPaper} from './paper';

async function createPdfContent({title = 'Hall', countryCode = 'GB', pageTexts = ['2.400 m']}) {
  const jpegBase64 = await createTestServices().viewCapture.captureView(null, 'jpg');
  const pages = pageTexts.map(text => ({jpegBase64, searchLines: [{text, topPt: 40}]}));
  return {title, paper: getPaper(countryCode), pages};
}

async function buildAndReadPdf(options) {
  return readPdf(Buffer.from(await buildPdf(await createPdfContent(options)), 'base64'));
}

it('writes the pages in order', async () => {
  const {pages} = await buildAndReadPdf({pageTexts: ['First', 'Second']});

  expect(pages.map(page => page.text)).toEqual(['First', 'Second']);
});

it.each([
  ['GB', 595, 842],
  ['DE', 595, 842],
  ['US', 612, 792],
  ['CA', 612, 792],
])('sizes pages for country %s at %d x %d pt', async (countryCode, widthPt, heightPt) => {
  const {pages} = await buildAndReadPdf({countryCode});

  expect(pages[0]).toMatchObject({widthPt, heightPt});
});

it('keeps a non-Latin title in the metadata', async () => {
  const {title} = await buildAndReadPdf({title: 'Кухня - 厨房 🏠'});

  expect(title).toBe('Кухня - 厨房 🏠');
});

it.each([
  ['≈ 24.32 m²', 'approx. 24.32 m²'],
  ['Küche, Łazienka', 'Küche, Lazienka'],
  ['Door 门🚪\n0.900 m', 'Door 0.900 m'],
])('writes search text %j in WinAnsi as %j', async (pageText, expectedText) => {
  const {text} = await buildAndReadPdf({pageTexts: [pageText]});

  expect(text).toBe(expectedText);
});

describe('without the globals that Hermes lacks', () => {
  const {Buffer, TextDecoder, structuredClone} = globalThis;
  const missingGlobals = {Buffer, TextDecoder, structuredClone};

  afterEach(() => Object.assign(globalThis, missingGlobals));

  it('loads pdf-lib and builds a PDF', async () => {
    const content = await createPdfContent({});
    Object.keys(missingGlobals).forEach(name => delete globalThis[name]);
    jest.resetModules();

    const base64 = await jest.requireActual('./buildPdf').buildPdf(content);

    expect(atob(base64)).toMatch(/^%PDF-1\.7/);
  });
});
