export interface Paper {
  name: 'A4' | 'Letter';
  /** In PDF points (1/72 in), as is every `Pt` value of an exported page. */
  widthPt: number;
  heightPt: number;
}

const A4: Paper = {name: 'A4', widthPt: 595.28, heightPt: 841.89};
const LETTER: Paper = {name: 'Letter', widthPt: 612, heightPt: 792};

const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export const PAGE_MARGIN_PT = 40;

export function getPaper(countryCode: string): Paper {
  return LETTER_COUNTRY_CODES.includes(countryCode) ? LETTER : A4;
}

export function getContentWidthPt(paper: Paper): number {
  return paper.widthPt - 2 * PAGE_MARGIN_PT;
}
