import {getDefaultTitle} from './getDefaultTitle';

it('counts only items of the same type', () => {
  const items = [
    {type: 'roomplan', title: 'Hall'},
    {type: 'markup', title: 'Sink'},
  ];

  expect(getDefaultTitle('roomplan', items)).toBe('Room plan 2');
});

it('skips a number that is in use', () => {
  expect(getDefaultTitle('roomplan', [{type: 'roomplan', title: 'Room plan 2'}])).toBe(
    'Room plan 3',
  );
});
