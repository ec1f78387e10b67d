import {hasCapsuleOverlap} from './capsule';

const CAPSULE = {start: {x: 0, y: 0}, end: {x: 100, y: 0}, radius: 10};

it.each([
  ['a parallel capsule 19 away', {x: 0, y: 19}, {x: 100, y: 19}, true],
  ['a parallel capsule 20 away', {x: 0, y: 20}, {x: 100, y: 20}, false],
  ['a capsule that crosses the middle', {x: 50, y: -50}, {x: 50, y: 50}, true],
  ['a disc that overlaps only the bounding box', {x: 116, y: 16}, {x: 116, y: 16}, false],
])('hasCapsuleOverlap classifies %s', (_name, start, end, expected) => {
  expect(hasCapsuleOverlap(CAPSULE, {start, end, radius: 10})).toBe(expected);
});
