// Upper bounds on the advance widths in Poppins SemiBold and in the system's fallback fonts.
const CHARACTER_WIDTHS_EM: [pattern: RegExp, widthEm: number][] = [
  [/[\n\u0300-\u036F]/, 0],
  [/[ .,:'’·Iijl]/, 0.32],
  [/["1frt]/, 0.44],
  [/[%@MWmw]/, 1.08],
  [/[0-9a-z]/, 0.68],
  [/[!-~≈]/, 0.8],
  // CJK and Hangul.
  [/[\u2E80-\uD7AF]/, 1.02],
  // Other alphabets, up to Hebrew and Arabic.
  [/[\u00A0-\u06FF]/, 1.1],
];
// Emoji, Indic scripts and symbols.
const DEFAULT_WIDTH_EM = 1.5;

/** Returns an upper bound on the width of one line, in multiples of the font size. */
export function estimateWidthEm(text: string): number {
  return [...text]
    .map(character => CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character)))
    .reduce((totalEm, match) => totalEm + (match?.[1] ?? DEFAULT_WIDTH_EM), 0);
}

/**
 * Splits `text` into at least as many lines as the platform needs to fit it in `maxWidthEm`.
 * Concatenating the lines restores `text`.
 */
export function estimateWrappedLines(text: string, maxWidthEm: number): string[] {
  const words = text.match(/[^ \n]*[ \n]|[^ \n]+/g) ?? [];
  const lines: string[] = [];
  let remainingEm = -Infinity;

  const appendText = (segment: string) => {
    const widthEm = estimateWidthEm(segment);
    if (widthEm > remainingEm) {
      lines.push('');
      remainingEm = maxWidthEm;
    }
    lines[lines.length - 1] += segment;
    remainingEm = segment.endsWith('\n') ? -Infinity : remainingEm - widthEm;
  };

  for (const word of words) {
    if (estimateWidthEm(word) <= maxWidthEm) {
      appendText(word);
    } else {
      // A word wider than a line starts a new line and breaks between characters.
      remainingEm = -Infinity;
      [...word].forEach(appendText);
    }
  }
  return lines;
}
