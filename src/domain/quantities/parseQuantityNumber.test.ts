import {parseQuantityNumber} from './parseQuantityNumber';

it.each([
  [' 2,2 ', 'm²', 2.2],
  ['2.2m2', 'm²', 2.2],
  ['10 %', '%', 10],
  ['23.77 sq. ft.', 'ft²', 23.77],
  ['12 m² per litre', 'm²/L', 12],
  ['350 sq ft', 'ft²/US gal', 350],
])('reads %j in %s as %d', (input, unitSymbol, expectedValue) => {
  expect(parseQuantityNumber(input, unitSymbol)).toBe(expectedValue);
});

it.each(['', '-2', '2.2.2', '2 2', '1e3', '23.77 ft²'])('rejects %j in m²', input => {
  expect(parseQuantityNumber(input, 'm²')).toBeNaN();
});
