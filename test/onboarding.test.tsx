import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {createTestServices} from './support/createTestServices';
import {pressButton, pressControl} from './support/interactions';
import {launchApp, restartApp} from './support/renderApp';

async function completeOnboarding() {
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Done');
}

it('acceptance check 1: onboarding with metric and Room plan opens an empty Home with two tiles', async () => {
  await launchApp();

  await pressButton('Next');
  await pressControl('switch', 'Room plan');
  await pressButton('Next');
  await pressControl('radio', 'Metric');
  await pressButton('Done');

  expect(screen.getByRole('button', {name: 'Create your first project'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Measurements'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Room plan'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^(Photo mark-up|Light)$/})).toBeNull();
});

it('enables only Measurements by default', async () => {
  await launchApp();

  await pressButton('Next');

  expect(screen.getByRole('switch', {checked: true})).toHaveAccessibleName('Measurements');
});

it('preselects the unit system of the locale', async () => {
  const services = createTestServices();
  services.locale.getUnitSystem.mockReturnValue('imperial');
  await launchApp(services);

  await pressButton('Next');
  await pressButton('Next');

  expect(screen.getByRole('radio', {name: 'Imperial'})).toBeChecked();
});

it('makes the chosen unit system the default', async () => {
  await launchApp();
  await pressButton('Next');
  await pressButton('Next');

  await pressControl('radio', 'Imperial');
  await pressButton('Done');

  await pressButton('Settings');
  expect(screen.getByRole('radio', {name: 'Imperial'})).toBeChecked();
});

it('keeps the chosen add-ons after Back', async () => {
  await launchApp();
  await pressButton('Next');
  await pressControl('switch', 'Light');
  await pressButton('Next');

  await pressButton('Back');

  expect(screen.getByRole('switch', {name: 'Light'})).toBeChecked();
});

it('returns to the previous panel on a hardware back press', async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp();
  await pressButton('Next');
  const [, handleBackPress] = addListenerSpy.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
});

it('does not request the Bluetooth permission', async () => {
  const services = await launchApp();

  await completeOnboarding();

  expect(services.permissions.statuses.bluetooth).toBe('requestable');
});

it('opens Home at the next launch', async () => {
  const services = await launchApp();
  await completeOnboarding();

  await restartApp(services);

  expect(screen.getByText('What are you measuring?')).toBeOnTheScreen();
});
