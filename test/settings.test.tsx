import {screen} from '@testing-library/react-native';
import {pressButton, pressControl, typeText} from './support/interactions';
import {renderApp, restartApp} from './support/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
  await pressButton('Settings');
});

async function restartIntoSettings() {
  await restartApp(services);
  await pressButton('Settings');
}

it('hides the Home tile of a disabled add-on', async () => {
  await pressControl('switch', 'Room plan');
  await pressButton('Back');

  expect(screen.getByRole('button', {name: 'Measurements'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Room plan'})).toBeNull();
});

it.each(['Imperial', 'mm', 'Inches only'])(
  'keeps the unit option %s after a restart',
  async name => {
    await pressControl('radio', name);

    await restartIntoSettings();

    expect(screen.getByRole('radio', {name})).toBeChecked();
  },
);

it.each([
  ['cm', '217.2 cm'],
  ['Inches only', '85 1/2"'],
])('shows an example for the display unit %s', async (name, expectedExample) => {
  await pressControl('radio', name);

  expect(screen.getByText(expectedExample)).toBeOnTheScreen();
});

it('keeps the current choices when onboarding is replayed', async () => {
  await pressControl('switch', 'Measurements');

  await pressButton('Replay onboarding');
  await pressButton('Next');

  expect(screen.getByRole('switch', {checked: false})).toHaveAccessibleName('Measurements');
});

describe('crash reporting', () => {
  it('is off by default', () => {
    expect(screen.getByRole('switch', {name: 'Crash reporting'})).not.toBeChecked();
    expect(services.crashReporter.enableCalls).toEqual([false]);
  });

  it('follows its switch', async () => {
    await pressControl('switch', 'Crash reporting');
    await pressControl('switch', 'Crash reporting');

    expect(services.crashReporter.enableCalls).toEqual([false, true, false]);
  });
});

describe('business details', () => {
  beforeEach(() => pressButton('Add business details'));

  it('are kept after a restart', async () => {
    await typeText('Business name', 'Okafor Joinery');
    await typeText('Contact line', '07700 900123');
    await pressButton('Save');

    await restartIntoSettings();

    expect(screen.getByText('Okafor Joinery')).toBeOnTheScreen();
    expect(screen.getByText('07700 900123')).toBeOnTheScreen();
  });

  it('are rejected if the name exceeds 60 characters', async () => {
    await typeText('Business name', 'a'.repeat(63));
    await pressButton('Save');

    expect(screen.getByText('Use 60 characters or fewer. That’s 3 too many.')).toBeOnTheScreen();
  });

  it('are not discarded without a confirmation', async () => {
    await typeText('Business name', 'Okafor Joinery');

    await pressButton('Close');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });
});
