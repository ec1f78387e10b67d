import {filterByName} from './filterByName';

const entries = [{name: 'Café Müller'}, {name: 'Łódź loft'}, {name: 'O’Neill garage'}];

it.each([
  ['CAFE', 'Café Müller'],
  ['lodz', 'Łódź loft'],
  ["o'neill", 'O’Neill garage'],
  ['  muller   café ', 'Café Müller'],
])('matches query %j to %j only', (query, name) => {
  expect(filterByName(entries, query)).toEqual([{name}]);
});

it('returns every entry for a blank query', () => {
  expect(filterByName(entries, ' ')).toEqual(entries);
});
