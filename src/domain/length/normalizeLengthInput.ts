const UNIT_SYMBOLS: Record<string, string> = {
  ft: "'",
  foot: "'",
  feet: "'",
  in: '"',
  ins: '"',
  inch: '"',
  inches: '"',
};

/** Rewrites typed or pasted text to lower-case ASCII with the unit symbols m, cm, mm, ' and ". */
export function normalizeLengthInput(input: string): string {
  return (
    input
      .replace(/[‘’′´`]/g, "'")
      .replace(/[“”″]|''/g, '"')
      // NFKC expands "6½" to "61⁄2" unless the fraction is first separated from the whole number.
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/⁄/g, '/')
      .replace(/[‐-―−]/g, '-')
      .replace(/millimet(re|er)s?/g, 'mm')
      .replace(/centimet(re|er)s?/g, 'cm')
      .replace(/met(re|er)s?/g, 'm')
      .replace(/([a-z]+)(\.(?!\d))?/g, (_match, word: string) => UNIT_SYMBOLS[word] ?? word)
      .replace(/\s*\/\s*/g, '/')
      .replace(/\s+/g, ' ')
      .trim()
  );
}
