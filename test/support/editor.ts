import {screen} from '@testing-library/react-native';
import {createTestServices} from './createTestServices';
import {seedItem, seedProject} from './fixtures';
import {advanceTime, pressButton, typeText} from './interactions';
import {renderApp} from './renderApp';

/** Launches the app with an empty project "Kitchen" and opens a new measurement from Home. */
export async function openNewMeasurement(settings = {}) {
  const services = createTestServices();
  await seedProject(services, {name: 'Kitchen'});
  await renderApp(services, settings);
  await pressButton('Measurements');
  return services;
}

/** Launches the app with the item "Hall doors" in the project "Kitchen", and opens it. */
export async function openSavedItem(itemOverrides = {}, settings = {}) {
  const services = createTestServices();
  const project = await seedProject(services, {name: 'Kitchen'});
  const item = await seedItem(services, project, {title: 'Hall doors', ...itemOverrides});
  await renderApp(services, settings);
  await pressButton('Kitchen');
  await pressButton(item.title);
  return {services, item};
}

export async function typeReading(text) {
  await pressButton('Enter manually');
  await typeText('Length', text);
  await pressButton('Add');
}

/** Saves an editor that was opened from Home. */
export async function saveToProject(projectName) {
  await pressButton('Save');
  await pressButton(projectName);
  await advanceTime();
}

/** Returns the accessible names of the reading rows. */
export function getReadingRows() {
  return screen
    .queryAllByLabelText(/^Reading \d+, /)
    .map(({props}) => props.accessibilityLabel ?? props['aria-label']);
}
