import {getWallName} from './getWallName';

it.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [52, 'BA'],
  [99, 'CV'],
])('names wall index %i %s', (wallIndex, expectedName) => {
  expect(getWallName(wallIndex)).toBe(expectedName);
});
