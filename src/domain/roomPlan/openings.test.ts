import {createOpeningFixture} from '../../../test/support/roomPlanFixtures';
import {createDefaultOpening} from './createDefaultOpening';
import {validateOpening} from './openings';

const WINDOW = createOpeningFixture({id: 'window', kind: 'window', widthMm: 1200, offsetMm: 1000});

describe('validateOpening', () => {
  it('accepts an opening that ends exactly at the end of the wall', () => {
    expect(validateOpening(createOpeningFixture({offsetMm: 3100}), 4000, [])).toBeNull();
  });

  it('rejects an opening that ends 1 mm past the end of the wall', () => {
    expect(validateOpening(createOpeningFixture({offsetMm: 3101}), 4000, [])).toEqual({
      code: 'exceedsWall',
      overflowMm: 1,
    });
  });

  it(`accepts a 32" door at 64" on an 8' wall despite rounding to mm`, () => {
    const door = createOpeningFixture({widthMm: 813, offsetMm: 1626, entryUnitSystem: 'imperial'});

    expect(validateOpening(door, 2438.4, [])).toBeNull();
  });

  it('returns the overlapped opening and the overlap', () => {
    expect(validateOpening(createOpeningFixture({offsetMm: 400}), 4000, [WINDOW])).toEqual({
      code: 'overlapsOpening',
      overlapMm: 300,
      otherOpening: WINDOW,
    });
  });

  it.each([
    ['an opening that touches another', createOpeningFixture({offsetMm: 100})],
    ['the same span on another wall', createOpeningFixture({wallId: 'other', offsetMm: 1000})],
    ['an edit that overlaps its own stored version', {...WINDOW, offsetMm: 1100}],
  ])('accepts %s', (_name, opening) => {
    expect(validateOpening(opening, 4000, [WINDOW])).toBeNull();
  });
});

describe('createDefaultOpening', () => {
  it.each([
    ['centres a 900 mm door on an empty wall', 'metric', 4000, [], {widthMm: 900, offsetMm: 1550}],
    ['centres a 32" door at a whole inch', 'imperial', 2500, [], {widthMm: 813, offsetMm: 838}],
    ['uses the longest free span', 'metric', 4000, [WINDOW], {offsetMm: 2650}],
    ['starts at the vertex if the wall is too short', 'metric', 600, [], {offsetMm: 0}],
  ])('%s', (_name, unitSystem, wallLengthMm, roomOpenings, expected) => {
    expect(
      createDefaultOpening('door', unitSystem, {wallId: 'wall', wallLengthMm, roomOpenings}),
    ).toMatchObject(expected);
  });
});
