import {fireEvent, screen} from '@testing-library/react-native';
import {connectLaser} from './support/bluetooth';
import {openNewMeasurement, typeReading} from './support/editor';
import {advanceTime, pressButton, typeText} from './support/interactions';

/** Taps a button at `pageX`, and lets 100 ms pass. */
async function tapButtonAt(name, pageX) {
  fireEvent(screen.getByRole('button', {name}), 'pressIn', {nativeEvent: {pageX, pageY: 800}});
  await pressButton(name);
}

beforeEach(async () => connectLaser(await openNewMeasurement()));

describe('after a tap on Add closes the keypad', () => {
  beforeEach(async () => {
    await pressButton('Enter manually');
    await typeText('Length', '2');
    await tapButtonAt('Add', 300);
  });

  it('ignores an immediate tap at the same point', async () => {
    await tapButtonAt('Take from device', 303);

    expect(screen.queryByText('Waiting for the laser')).toBeNull();
  });

  it('accepts an immediate tap at another point', async () => {
    await tapButtonAt('Take from device', 240);

    expect(screen.getByText('Waiting for the laser')).toBeOnTheScreen();
  });

  it('accepts a later tap at the same point', async () => {
    await advanceTime(300);

    await tapButtonAt('Take from device', 300);

    expect(screen.getByText('Waiting for the laser')).toBeOnTheScreen();
  });
});

it('keeps every digit typed quickly on the adjoining edges of two keys', async () => {
  await pressButton('Enter manually');

  await tapButtonAt('1', 95);
  await tapButtonAt('2', 105);

  expect(screen.getByLabelText('Length')).toHaveDisplayValue('12');
});

it('keeps a sheet open when the second tap lands on its mask', async () => {
  await typeReading('2');
  await tapButtonAt('Save', 340);

  fireEvent.press(screen.getByTestId('TouchableOpacity'));
  await advanceTime();

  expect(screen.getByText('Save to a project')).toBeOnTheScreen();
});
