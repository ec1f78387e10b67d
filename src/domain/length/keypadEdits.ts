import {formatSixteenths} from './formatLength';

// Each function returns the entry text after one key press. The keypad edits the end of the text.

const TRAILING_UNIT_PATTERN = / ?(mm|cm|m|['"])$/;
const TRAILING_FRACTION_PATTERN = / ?(\d+)\/(\d+)"?$/;

export function appendCharacter(text: string, character: string): string {
  return text.endsWith("'") ? `${text} ${character}` : text + character;
}

/** Appends `suffix`, replacing any unit that `text` ends with. */
export function setUnitSuffix(text: string, suffix: string): string {
  return text === '' ? text : text.replace(TRAILING_UNIT_PATTERN, '') + suffix;
}

/** Appends a fraction of an inch, replacing any fraction that `text` ends with. */
export function setFraction(text: string, sixteenthCount: number): string {
  const wholeText = text.replace(TRAILING_FRACTION_PATTERN, '').replace(/"$/, '');
  return `${wholeText} ${formatSixteenths(sixteenthCount)}"`.trimStart();
}

export function addSixteenth(text: string): string {
  const fraction = TRAILING_FRACTION_PATTERN.exec(text);
  const sixteenthCount = fraction
    ? Math.floor((16 * Number(fraction[1])) / Number(fraction[2]))
    : 0;
  return sixteenthCount < 15 ? setFraction(text, sixteenthCount + 1) : text;
}

/** Deletes the last fraction, unit or character. */
export function deleteLastToken(text: string): string {
  const pattern = [TRAILING_FRACTION_PATTERN, TRAILING_UNIT_PATTERN].find(candidate =>
    candidate.test(text),
  );
  return pattern ? text.replace(pattern, '') : text.slice(0, -1).trimEnd();
}
