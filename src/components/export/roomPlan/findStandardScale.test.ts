import {findStandardScale} from './findStandardScale';

const AVAILABLE_WIDTH_PT = 450;

it.each([
  [1000, 'metric', '1:20'],
  [3170, 'metric', '1:20'],
  [3180, 'metric', '1:50'],
  [200_000, 'metric', '1:2000'],
  [10_000_000, 'metric', '1:100000'],
  [3658, 'imperial', `1/2" = 1'`],
  [6096, 'imperial', `1/4" = 1'`],
  [200_000, 'imperial', `1" = 200'`],
])('fits %i mm in 450 pt at the %s scale %s', (widthMm, unitSystem, expectedName) => {
  expect(findStandardScale(AVAILABLE_WIDTH_PT / widthMm, unitSystem).name).toBe(expectedName);
});

it('gives 1:50 a 1 m bar that is 20 mm long on paper', () => {
  expect(findStandardScale(AVAILABLE_WIDTH_PT / 5000, 'metric').bar).toEqual({
    label: '1 m',
    lengthPt: expect.closeTo(56.69),
  });
});
