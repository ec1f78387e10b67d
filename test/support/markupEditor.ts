import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {createTestServices} from './createTestServices';
import {openSavedItem} from './editor';
import {readStoredRecords, seedProject} from './fixtures';
import {advanceTime, pressButton, pressControl, typeText} from './interactions';
import {createMarkupFixture} from './markupFixtures';
import {renderApp} from './renderApp';

// In this canvas, the 1200 x 1600 test photo is displayed at PHOTO_BOUNDS.
const CANVAS_SIZE = {width: 376, height: 488};
const PHOTO_BOUNDS = {x: 8, y: 0, width: 360, height: 480};

function getCanvasPoint([x, y]) {
  return {x: PHOTO_BOUNDS.x + x * PHOTO_BOUNDS.width, y: PHOTO_BOUNDS.y + y * PHOTO_BOUNDS.height};
}

export async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime();
}

/** Jest computes no layout, and the canvas draws nothing until it has a size. */
export async function layOutCanvas() {
  fireEvent(await screen.findByTestId('markup-canvas'), 'layout', {
    nativeEvent: {layout: CANVAS_SIZE},
  });
  await advanceTime();
}

/** Launches the app with an empty project "Kitchen" and opens a new mark-up from Home. */
export async function openNewMarkup() {
  const services = createTestServices();
  await seedProject(services, {name: 'Kitchen'});
  await renderApp(services);
  await pressButton('Photo mark-up');
  return services;
}

export async function takePhoto() {
  await pressButton('Take a photo');
  await layOutCanvas();
}

export async function openSavedMarkup(shapes = [], settings = {}) {
  const item = {title: 'Sink wall', content: createMarkupFixture(shapes), hasPhoto: true};
  const {services} = await openSavedItem(item, settings);
  await layOutCanvas();
  return services;
}

/** `fractions` are [x, y] pairs relative to the unzoomed photo. */
export function dragOnPhoto(fractions, endState = State.END) {
  const [start, ...laterPoints] = fractions.map(getCanvasPoint);
  return fireGesture('canvas-drag', [
    {...start, state: State.BEGAN},
    ...[start, ...laterPoints].map(point => ({...point, state: State.ACTIVE})),
    {...laterPoints.at(-1), state: endState},
  ]);
}

export function tapOnPhoto(fraction) {
  return fireGesture('canvas-tap', [getCanvasPoint(fraction)]);
}

export function selectTool(name) {
  return pressControl('radio', name);
}

export async function addNote(fraction, text) {
  await selectTool('Text');
  await tapOnPhoto(fraction);
  await typeText('Note', text);
  await pressButton('Done');
}

/** Saves an item that already has a project, and returns its stored content. */
export async function saveContent(services) {
  await pressButton('Save');
  await advanceTime();
  return readStoredRecords(services, 'content')[0];
}

export function getStrokeProps(testId) {
  // The visibility check takes quadratic time in the number of sibling strokes.
  return screen.queryAllByTestId(testId, {includeHiddenElements: true}).map(({props}) => props);
}

export function getStrokePaths() {
  return getStrokeProps(/-stroke$/).map(props => props.d);
}
