import {createKitchenDinerRoom, createUtilityRoom} from '../../dev/sample/sampleRooms';
import {createSteppedRoom, createTemplateRoom} from '../../test/support/roomPlanFixtures';
import {tapButton, tapControl, test} from '../support/app';
import {connectLaser, emitReading} from '../support/bluetooth';
import {
  getCanvasPoint,
  getLabelCenter,
  getTopRightVertex,
  openNewRoom,
  openSavedRoom,
  pinchOutward,
  submitLengths,
  tapCanvas,
} from '../support/roomPlan';
import {startTouch} from '../support/touch';
import {captureState} from './captureState';

async function selectWall(page, wallName) {
  const {x, y} = await getLabelCenter(page, wallName);
  await page.touchscreen.tap(x, y);
}

test('measuring', async ({page}) => {
  await openNewRoom(page);
  await captureState(page, 'roomPlan-templates');
  await tapButton(page, 'L shape');
  await captureState(page, 'roomPlan-unmeasured');
  await connectLaser(page);
  for (const valueMm of [5200, 3200, 2000]) {
    await emitReading(page, valueMm);
  }
  await captureState(page, 'roomPlan-measuring');
  await tapButton(page, 'Enter manually');
  await captureState(page, 'roomPlan-keypad');
  await submitLengths(page, '2.4', '4.2', '5.6');
  await captureState(page, 'roomPlan-closure-error');
  await tapButton(page, 'Wall list');
  await captureState(page, 'roomPlan-suspect-walls');
  await tapButton(page, /^Wall E/);
  await tapButton(page, 'Take from device');
  await captureState(page, 'roomPlan-waiting');
  await emitReading(page, 3300);
  await emitReading(page, 1234);
  await tapControl(page, 'radio', 'ft-in');
  await captureState(page, 'roomPlan-gap-and-last-reading');
});

test('freehand', async ({page}) => {
  await openNewRoom(page);
  await tapButton(page, 'Freehand');
  await captureState(page, 'roomPlan-freehand-empty');
  await tapCanvas(page, [62, 83], [238, 75], [243, 158], [161, 203]);
  await captureState(page, 'roomPlan-freehand');
  await tapCanvas(page, [140, 60]);
  await captureState(page, 'roomPlan-freehand-crossing');
});

test('vertices', async ({page}) => {
  await openSavedRoom(page, createUtilityRoom());
  await selectWall(page, 'A');
  await tapButton(page, 'Wall options');
  await captureState(page, 'roomPlan-wall-menu');
  await tapButton(page, 'Edit corners');
  await captureState(page, 'roomPlan-vertices');
  const vertex = await getTopRightVertex(page);
  const endTouch = await startTouch(page, [vertex, {x: vertex.x - 3, y: vertex.y + 60}]);
  await captureState(page, 'roomPlan-vertex-drag');
  await endTouch();
  await captureState(page, 'roomPlan-vertex-moved');
});

test('openings', async ({page}) => {
  await openSavedRoom(page, createKitchenDinerRoom());
  await captureState(page, 'roomPlan-finished');
  await connectLaser(page);
  await tapButton(page, 'Wall list');
  await captureState(page, 'roomPlan-wall-list');
  await tapButton(page, /^Wall B/);
  await tapButton(page, 'Door');
  await captureState(page, 'roomPlan-door');
  await tapButton(page, /^Offset/);
  await captureState(page, 'roomPlan-door-keypad');
  await submitLengths(page, '2.7');
  await tapControl(page, 'radio', 'Opens out');
  await captureState(page, 'roomPlan-door-error');
});

test('flagged opening', async ({page}) => {
  const room = createKitchenDinerRoom();
  await openSavedRoom(page, {
    ...room,
    openings: room.openings.map(opening => ({...opening, offsetMm: 2700})),
  });
  await captureState(page, 'roomPlan-flagged-opening');
});

test('read-only', async ({page}) => {
  await openSavedRoom(page, createKitchenDinerRoom(), {
    hasPhoto: true,
    settings: {enabledAddOns: ['measurements']},
  });
  await captureState(page, 'roomPlan-read-only');
});

test('longest values', async ({page}) => {
  await openSavedRoom(page, createTemplateRoom('uShape', [199_998]), {
    unitSystem: 'imperial',
  });
  await captureState(page, 'roomPlan-longest-values');
  await tapButton(page, 'Enter manually');
  await captureState(page, 'roomPlan-keypad-imperial');
});

test('zoom', async ({page}) => {
  await openSavedRoom(page, createSteppedRoom(40));
  await captureState(page, 'roomPlan-crowded');
  await pinchOutward(page, await getCanvasPoint(page, 140, 130));
  await captureState(page, 'roomPlan-zoomed');
});
