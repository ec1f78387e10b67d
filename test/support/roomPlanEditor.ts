import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {createTestServices} from './createTestServices';
import {openSavedItem} from './editor';
import {readStoredRecords, seedProject} from './fixtures';
import {advanceTime, pressButton, typeText} from './interactions';
import {renderApp} from './renderApp';

/** Gives the canvas a size, on which a 4 × 3 m room spans (44, 44) to (364, 284). */
async function layOutCanvas() {
  fireEvent(screen.getByLabelText('Floor plan'), 'layout', {
    nativeEvent: {layout: {width: 408, height: 380}},
  });
  await advanceTime();
}

/** Launches the app with an empty project "Kitchen" and opens a new room plan from Home. */
export async function openNewRoom(settings = {}) {
  const services = createTestServices();
  await seedProject(services, {name: 'Kitchen'});
  await renderApp(services, settings);
  await pressButton('Room plan');
  return services;
}

/** Opens a new room plan and starts it with `shapeName`: a template or "Freehand". */
export async function startRoom(shapeName, settings = {}) {
  const services = await openNewRoom(settings);
  await pressButton(shapeName);
  await layOutCanvas();
  return services;
}

export async function openSavedRoom(content, settings = {}) {
  const {services} = await openSavedItem({title: 'Utility', content}, settings);
  await layOutCanvas();
  return services;
}

/** Submits each of `texts` in the open keypad. */
export async function submitLengths(...texts) {
  for (const text of texts) {
    await typeText('Length', text);
    fireEvent(screen.getByLabelText('Length'), 'submitEditing');
    await advanceTime();
  }
}

export async function typeWallLengths(...texts) {
  await pressButton('Enter manually');
  await submitLengths(...texts);
}

/** Requires that no wall is selected. */
export async function selectWall(wallName) {
  await pressButton('Wall list');
  await pressButton(new RegExp(`^Wall ${wallName},`));
}

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

/** Taps each [x, y] pair. */
export async function tapCanvas(...coordinates) {
  for (const [x, y] of coordinates) {
    await fireGesture('canvas-tap', [{state: State.ACTIVE, x, y}]);
  }
}

export function dragHandle(start, end) {
  return fireGesture('canvas-drag', [
    {state: State.BEGAN, ...start},
    {state: State.ACTIVE, ...start},
    {state: State.ACTIVE, ...end},
    {state: State.END, ...end},
  ]);
}

/** Returns the value of the header figure named `label`. */
export function getFigure(label) {
  const {props} = screen.getByLabelText(new RegExp(`^${label}: `));
  return (props.accessibilityLabel ?? props['aria-label']).slice(`${label}: `.length);
}

/** Returns the heading of the wall panel, or null if no wall is selected. */
export function getSelectedWall() {
  return screen.queryAllByRole('heading', {name: /^Wall [A-Z]+$/})[0]?.props.children ?? null;
}

export function getDraftContent(services) {
  return readStoredRecords(services, 'draft')[0]?.document.content;
}
