import {getExportFileName} from './getExportFileName';

it('joins the project name and the title', () => {
  expect(getExportFileName(['14 Alder Road', 'Hall'], 'pdf')).toBe('14 Alder Road - Hall.pdf');
});

it('omits an empty project name', () => {
  expect(getExportFileName(['', 'Hall'], 'png')).toBe('Hall.png');
});

it.each([
  ['path separators', 'Flat 2/3\\rear', 'Flat 2-3-rear.pdf'],
  ['a colon before a space', 'Kitchen: sink wall', 'Kitchen sink wall.pdf'],
  ['reserved characters', '32" door <new>?*', '32 door new.pdf'],
  ['URI delimiters', 'Unit #4 10%', 'Unit 4 10.pdf'],
  ['control characters', 'Hall\n\u0000doors', 'Hall doors.pdf'],
  ['a bidirectional override', 'Hall\u202Edoors', 'Hall doors.pdf'],
  ['a lone surrogate', 'Hall \uD83C', 'Hall.pdf'],
  ['outer dots', '..Hall.', 'Hall.pdf'],
])('replaces %s', (_description, title, expectedName) => {
  expect(getExportFileName([title], 'pdf')).toBe(expectedName);
});

it('keeps accents, other scripts and emoji', () => {
  expect(getExportFileName(['Küche 厨房', 'Дверь 🚪'], 'pdf')).toBe('Küche 厨房 - Дверь 🚪.pdf');
});

it('uses the app name if no character is usable', () => {
  expect(getExportFileName(['???', '...'], 'csv')).toBe('Chalkline.csv');
});

it('keeps the longest ASCII names whole', () => {
  expect(getExportFileName(['p'.repeat(60), 't'.repeat(80)], 'pdf')).toHaveLength(147);
});

it('truncates each part between code points', () => {
  expect(getExportFileName(['🏠'.repeat(60), 'Hall'], 'pdf')).toBe(`${'🏠'.repeat(27)} - Hall.pdf`);
});

it.each(['厨', '한', '🏠', 'ế'])('stays within 255 decomposed bytes for names of %s', character => {
  const fileName = getExportFileName(
    [character.repeat(60), character.repeat(80), 'Page 100 of 100'],
    'png',
  );

  expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
});
