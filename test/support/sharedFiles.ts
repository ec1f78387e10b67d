import {decodePDFRawStream, PDFDocument} from 'pdf-lib';
import {advanceTime, pressButton} from './interactions';

const MAX_STEP_COUNT = 200;

/** Presses the button that opens the share sheet, waits for the export, and returns the shared files. */
export async function shareFiles(services, buttonName) {
  const {calls} = services.shareSheet.shareFiles.mock;
  const callIndex = calls.length;
  await pressButton(buttonName);
  for (let stepCount = 0; calls.length === callIndex; stepCount += 1) {
    if (stepCount === MAX_STEP_COUNT) {
      throw new Error(`Button "${buttonName}" did not call shareSheet.shareFiles`);
    }
    await advanceTime();
  }
  const [uris, mimeType] = calls[callIndex];
  return uris.map(uri => ({
    fileName: uri.split('/').at(-1),
    mimeType,
    bytes: services.fileSystem.cacheFiles.get(uri),
  }));
}

function readPageText(page) {
  const stream = page.node.Contents().lookup(0);
  const operators = Buffer.from(decodePDFRawStream(stream).decode()).toString();
  return [...operators.matchAll(/<(\w*)> Tj/g)]
    .map(([, hex]) => Buffer.from(hex, 'hex').toString('latin1'))
    .join(' ')
    .replace(/ +/g, ' ');
}

/** Returns the title, the searchable text, and each page's text and size in whole points. */
export async function readPdf(bytes) {
  const pdf = await PDFDocument.load(new Uint8Array(bytes), {parseSpeed: Infinity});
  const pages = pdf.getPages().map(page => ({
    text: readPageText(page),
    widthPt: Math.round(page.getWidth()),
    heightPt: Math.round(page.getHeight()),
  }));
  return {title: pdf.getTitle(), text: pages.map(page => page.text).join('\n'), pages};
}

/** Presses "Share PDF" and returns the file's name with the result of readPdf. */
export async function sharePdf(services) {
  const [{fileName, bytes}] = await shareFiles(services, 'Share PDF');
  return {fileName, ...(await readPdf(bytes))};
}
