import {fireEvent, screen} from '@testing-library/react-native';
import {connectLaser, emitReading} from './support/bluetooth';
import {getReadingRows, openNewMeasurement, typeReading} from './support/editor';
import {readStoredRecords} from './support/fixtures';
import {advanceTime, pressButton, pressControl, typeText} from './support/interactions';

let services;

beforeEach(async () => {
  services = await openNewMeasurement();
});

// 3.25 m is 127.953 in, so the nearest sixteenth is 7 15/16; 8 1/8 corresponds to 3.254 m.
it.each([
  ['3.25', `10' 7 15/16"`],
  ['3.254', `10' 8 1/8"`],
])(
  'acceptance check 3: %s m typed, then toggled to imperial, reads %s',
  async (text, expectedText) => {
    await typeReading(text);

    await pressControl('radio', 'ft-in');

    expect(screen.getByLabelText(/^Current reading/)).toHaveTextContent(expectedText);
  },
);

it(`acceptance check 5: 5'13" shows an inline error and nothing is saved`, async () => {
  await typeReading(`5'13"`);

  expect(screen.getByText('Inches after feet must be under 12.')).toBeOnTheScreen();
  expect(getReadingRows()).toEqual([]);
  expect(readStoredRecords(services, 'draft')).toEqual([]);
});

it('builds feet, inches and a fraction from keypad keys', async () => {
  await pressButton('Enter manually');
  await pressControl('radio', 'ft-in');

  for (const key of ['7', 'ft', '3', '1/2', '+1/16']) {
    await pressButton(key);
  }

  expect(screen.getByLabelText('Length')).toHaveDisplayValue(`7' 3 9/16"`);
});

it('echoes how a bare number is read', async () => {
  await pressButton('Enter manually');
  await pressControl('radio', 'ft-in');

  await typeText('Length', '12');

  expect(screen.getByText(`1' 0"`)).toBeOnTheScreen();
});

it('suggests millimetres for a bare number above 200 m', async () => {
  await typeReading('4000');

  expect(screen.getByText('That’s over 200 m. Did you mean 4000 mm?')).toBeOnTheScreen();
});

it.each([
  ['150 m', 'Reading 1, 150.000 m'],
  ['150 mm', 'Reading 1, 0.150 m'],
])('records a bare 150 only after the user chooses %s', async (choice, expectedRow) => {
  await typeReading('150');

  await pressButton(choice);

  expect(getReadingRows()).toEqual([expectedRow]);
});

it('submits on Enter', async () => {
  await pressButton('Enter manually');
  await typeText('Length', '1,234m');

  fireEvent(screen.getByLabelText('Length'), 'submitEditing');
  await advanceTime();

  expect(getReadingRows()).toEqual(['Reading 1, 1.234 m']);
});

it('stays open with an empty field after Add another', async () => {
  await pressButton('Enter manually');
  await typeText('Length', '2');

  await pressButton('Add another');

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('');
});

it('records a laser reading once while the keypad is open', async () => {
  await connectLaser(services);
  await pressButton('Enter manually');

  await emitReading(services, 1500);

  expect(getReadingRows()).toEqual(['Reading 1, 1.500 m']);
});

it('asks before a mask tap discards typed text', async () => {
  await pressButton('Enter manually');
  await typeText('Length', '2.4');

  fireEvent.press(screen.getByTestId('TouchableOpacity'));
  await advanceTime();
  await pressButton('Keep typing');

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('2.4');
});
