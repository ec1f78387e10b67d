import {
  addSixteenth,
  appendCharacter,
  deleteLastToken,
  setFraction,
  setUnitSuffix,
} from './keypadEdits';

it('separates inches from feet with a space', () => {
  expect(appendCharacter(`10'`, '8')).toBe(`10' 8`);
});

it('replaces a trailing unit', () => {
  expect(setUnitSuffix('240 mm', ' cm')).toBe('240 cm');
});

it.each([
  ['', '1/4"'],
  ['8', '8 1/4"'],
  ['8"', '8 1/4"'],
  [`10'`, `10' 1/4"`],
  ['8 15/16"', '8 1/4"'],
])('sets the fraction of %j to give %j', (text, expectedText) => {
  expect(setFraction(text, 4)).toBe(expectedText);
});

it.each([
  ['8', '8 1/16"'],
  ['8 1/16"', '8 1/8"'],
  ['8 7/8"', '8 15/16"'],
  ['8 15/16"', '8 15/16"'],
])('adds a sixteenth to %j to give %j', (text, expectedText) => {
  expect(addSixteenth(text)).toBe(expectedText);
});

it.each([
  [`10' 8 1/8"`, `10' 8`],
  [`10' 8`, `10'`],
  ['240 mm', '240'],
  ['', ''],
])('deletes the last token of %j to give %j', (text, expectedText) => {
  expect(deleteLastToken(text)).toBe(expectedText);
});
