import {formatLength} from './formatLength';
import {sumLengthsMm} from './measuredLength';

it('sums lengths typed in imperial without accumulating rounding errors', () => {
  const lengths = Array(10).fill({valueMm: 406, entryUnitSystem: 'imperial'});

  expect(formatLength(sumLengthsMm(lengths), 'ft-in')).toBe(`13' 4"`);
});

it('sums laser lengths as stored', () => {
  expect(sumLengthsMm(Array(10).fill({valueMm: 406, entryUnitSystem: null}))).toBe(4060);
});
