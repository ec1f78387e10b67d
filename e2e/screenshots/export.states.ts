import {tapButton, tapControl, test} from '../support/app';
import {createMeasurementItem, createRoomItem} from '../support/exportFixtures';
import {openSeededProject} from '../support/seedLibrary';
import {captureState} from './captureState';

const LONG_NAME = 'The Old Rectory, Church Lane, Upper Slaughter, east wing 2nd';
const LONG_TITLE =
  'Ground floor utility room behind the garage, measured after the plaster came off';

const ITEMS = [
  createRoomItem('Kitchen diner', [5200, 4100]),
  createRoomItem('Utility', [2400]),
  createMeasurementItem('Worktop run', ['Width', 'Height', 'Depth', null], {hasPhoto: true}),
  createMeasurementItem(LONG_TITLE, Array(70).fill('Stud'), {unitSystem: 'imperial'}),
];
const OPTIONS = {
  project: {client: 'Ms Okafor', address: '14 Alder Road, Bristol'},
  settings: {businessName: 'Harlow Joinery', businessContact: '07700 900123'},
};

test('export', async ({page}) => {
  await openSeededProject(page, ITEMS, OPTIONS);
  await tapButton(page, 'Worktop run');
  await tapButton(page, 'Export');
  await captureState(page, 'export-pdf');

  await page.evaluate(() => window.preview.faults.armedFaults.add('export'));
  await tapButton(page, 'Share PDF');
  await page.getByText('The PDF couldn’t be shared').waitFor();
  await captureState(page, 'export-failed');
});

test('export of several pages', async ({page}) => {
  await openSeededProject(page, ITEMS, {project: {name: LONG_NAME}});
  await tapButton(page, LONG_TITLE);
  await tapButton(page, 'Export');
  await tapControl(page, 'radio', 'Image');
  await captureState(page, 'export-images');

  await tapButton(page, 'Zoom in');
  await captureState(page, 'export-zoomed');
});

test('report', async ({page}) => {
  await openSeededProject(page, ITEMS, OPTIONS);
  await tapButton(page, 'Share project');
  await page.getByRole('group', {name: 'Preview'}).waitFor();
  await captureState(page, 'export-report');

  await page.evaluate(() => {
    window.preview.services.viewCapture.captureView = () => new Promise(() => {});
  });
  await tapButton(page, 'Share PDF');
  await captureState(page, 'export-report-progress');

  await tapControl(page, 'radio', 'CSV');
  await captureState(page, 'export-report-csv');

  await tapButton(page, 'Choose items');
  await tapControl(page, 'switch', 'Utility');
  await captureState(page, 'export-report-items');
});

test('report with an unreadable item', async ({page}) => {
  await openSeededProject(page, ITEMS, OPTIONS);
  await page.evaluate(() =>
    window.preview.services.keyValueStorage.setMany({'content:project-0-item-1': '{'}),
  );
  await tapButton(page, 'Share project');
  await page.getByText('1 item couldn’t be read').waitFor();
  await captureState(page, 'export-report-unreadable');
});

test('report of an empty project', async ({page}) => {
  await openSeededProject(page, []);
  await tapButton(page, 'Share project');
  await captureState(page, 'export-report-empty');
});
