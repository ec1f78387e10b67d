import fc from 'fast-check';
import {estimateLines, estimateTextHeightPt} from './estimateLines';

it('gives empty text no height', () => {
  expect(estimateTextHeightPt('', 'body', 100)).toBe(0);
});

it('breaks between words', () => {
  expect(estimateLines('back door opening', 'body', 70)).toEqual(['back door ', 'opening']);
});

it('counts blank lines', () => {
  expect(estimateLines('a\n\nb', 'body', 100)).toEqual(['a\n', '\n', 'b']);
});

it('breaks Chinese text at about one em per character', () => {
  expect(estimateLines('厨房橱柜台面宽度', 'body', 52)).toEqual(['厨房橱柜台', '面宽度']);
});

it('reserves more lines for wide letters than for narrow ones', () => {
  const lineCounts = ['W', 'i'].map(letter => estimateLines(letter.repeat(30), 'body', 100).length);

  expect(lineCounts).toEqual([4, 1]);
});

it('loses no character of any text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary', maxLength: 200}), text => {
      expect(estimateLines(text, 'body', 40).join('')).toBe(text);
    }),
    {seed: 1},
  );
});
