import {fromByteArray, toByteArray} from 'base64-js';
// Metro inlines this require, so pdf-lib is evaluated at the first export rather than at launch.
import {PDFDocument, setTextRenderingMode, StandardFonts, TextRenderingMode} from 'pdf-lib';
import removeAccents from 'remove-accents';
import {getContentWidthPt, PAGE_MARGIN_PT, type Paper} from './paper';

const APP_NAME = 'Chalkline';
const SEARCH_FONT_SIZE_PT = 8;

/** Invisible text that makes a page image searchable. */
export interface SearchLine {
  text: string;
  /** From the top edge of the page. */
  topPt: number;
}

interface PdfContent {
  title: string;
  paper: Paper;
  pages: {jpegBase64: string; searchLines: SearchLine[]}[];
}

function getBaseLetter(character: string): string {
  const letter = removeAccents(character);
  // removeAccents maps some capitals, such as "Ł", to lower case.
  return character === character.toLowerCase() ? letter : letter.toUpperCase();
}

/** Replaces the characters outside `codePoints`, on which pdf-lib throws. */
function restrictCharacters(text: string, codePoints: ReadonlySet<number>): string {
  const isEncodable = (candidate: string) =>
    [...candidate].every(character => codePoints.has(character.charCodeAt(0)));
  return [...text.normalize('NFC').replace(/≈/g, 'approx.')]
    .map(character => [character, getBaseLetter(character)].find(isEncodable) ?? ' ')
    .join('');
}

/** Returns a base64 PDF in which each page is one full-page image over its search lines. */
export async function buildPdf({title, paper, pages}: PdfContent): Promise<string> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator(APP_NAME);
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const codePoints = new Set(font.getCharacterSet());

  for (const {jpegBase64, searchLines} of pages) {
    const page = pdf.addPage([paper.widthPt, paper.heightPt]);
    page.drawImage(await pdf.embedJpg(toByteArray(jpegBase64)), page.getSize());
    page.setFont(font);
    page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
    for (const {text, topPt} of searchLines) {
      page.drawText(restrictCharacters(text, codePoints), {
        x: PAGE_MARGIN_PT,
        y: paper.heightPt - topPt - SEARCH_FONT_SIZE_PT,
        size: SEARCH_FONT_SIZE_PT,
        lineHeight: SEARCH_FONT_SIZE_PT,
        maxWidth: getContentWidthPt(paper),
      });
    }
  }
  // By default, save yields to a timer after every 50 objects, which costs a frame each time.
  return fromByteArray(await pdf.save({objectsPerTick: Infinity}));
}
