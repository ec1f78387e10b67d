import {render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {App} from '../../App';
import {createTestServices} from './createTestServices';
import {seedSettings} from './fixtures';
import {advanceTime} from './interactions';

const INSETS = {top: 47, bottom: 34, left: 0, right: 0};

/** Launches the app, under fake timers, on whatever `services` has stored. */
export async function launchApp(services = createTestServices()) {
  jest.useFakeTimers();
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>,
  );
  await advanceTime();
  return services;
}

/** Launches the app on Home, with onboarding complete and, by default, every add-on enabled. */
export async function renderApp(services = createTestServices(), settings = {}) {
  await seedSettings(services, settings);
  return launchApp(services);
}

/** Unmounts the app and launches it again on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}
