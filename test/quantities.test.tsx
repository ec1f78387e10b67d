import {screen} from '@testing-library/react-native';
import {addOpening, createUtilityRoom} from '../dev/sample/sampleRooms';
import {connectLaser, emitReading} from './support/bluetooth';
import {openSavedItem} from './support/editor';
import {readStoredRecords} from './support/fixtures';
import {pressButton, typeText} from './support/interactions';
import {sharePdf} from './support/sharedFiles';

const CEILING_HEIGHT = {valueMm: 2500, entryUnitSystem: 'metric'};
const FLOORING = {wastePct: 10, packCoverageMm2: 2_200_000};

/** Opens a saved 4 × 3 m room. */
async function openRoom(quantityInputs, itemOverrides = {}, settings = {}) {
  const content = {...createUtilityRoom(), quantityInputs};
  const {services} = await openSavedItem({content, ...itemOverrides}, settings);
  return services;
}

async function submitPackCoverage(text) {
  await pressButton('Quantities');
  await pressButton(/^Flooring:/);
  await typeText(/^One pack covers/, text);
  await pressButton('Calculate');
}

it('takes the ceiling height from the laser', async () => {
  const services = await openRoom();
  await connectLaser(services);
  await pressButton('Quantities');
  await pressButton('Ceiling height: not set');

  await emitReading(services, 2500);

  expect(screen.getByLabelText('Walls: 35.00 m²')).toBeOnTheScreen();
});

it('asks whether a bare 8 for an imperial ceiling means feet', async () => {
  await openRoom(undefined, {unitSystem: 'imperial'});
  await pressButton('Quantities');
  await pressButton('Ceiling height: not set');
  await typeText('Length', '8');
  await pressButton('Set height');

  await pressButton('8 ft');

  expect(screen.getByLabelText(`Ceiling height: 8' 0"`)).toBeOnTheScreen();
});

it('takes a missing door height from the keypad', async () => {
  const room = addOpening(createUtilityRoom(), 0, {kind: 'door', widthMm: 900, offsetMm: 100});
  await openSavedItem({content: {...room, quantityInputs: {ceilingHeight: CEILING_HEIGHT}}});
  await pressButton('Quantities');
  await pressButton('Walls less openings: not set');

  await typeText('Length', '2');
  await pressButton('Set height');

  expect(screen.getByLabelText('Walls less openings: 33.20 m²')).toBeOnTheScreen();
});

it('calculates packs from a coverage typed with a decimal comma', async () => {
  await openRoom();

  await submitPackCoverage('2,2');

  expect(screen.getByLabelText('Flooring: 6 packs')).toBeOnTheScreen();
});

it.each([
  ['', 'Type a number.'],
  ['0', 'Use a number from 0.01 to 999.'],
  ['24 sq ft', 'Type one number, in m².'],
])('rejects pack coverage %j with %j', async (text, expectedMessage) => {
  await openRoom();

  await submitPackCoverage(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('calculates paint from the default coats and coverage', async () => {
  await openRoom({ceilingHeight: CEILING_HEIGHT});
  await pressButton('Quantities');
  await pressButton('Wall paint: not set');

  await pressButton('Calculate');

  expect(screen.getByLabelText('Wall paint: 7.0 L')).toBeOnTheScreen();
});

it('keeps the pack count when a metric coverage is resubmitted in imperial', async () => {
  await openRoom({flooring: {wastePct: 0, packCoverageMm2: 2_400_000}}, {unitSystem: 'imperial'});
  await pressButton('Quantities');
  await pressButton(/^Flooring:/);

  await pressButton('Calculate');

  expect(screen.getByLabelText('Flooring: 5 packs')).toBeOnTheScreen();
});

it('saves the inputs with the room', async () => {
  const services = await openRoom();
  await submitPackCoverage('2');
  await pressButton('Close');

  await pressButton('Save');

  expect(readStoredRecords(services, 'content')[0].quantityInputs).toEqual({
    flooring: {wastePct: 10, packCoverageMm2: 2_000_000},
  });
});

it('shows values but no buttons in read-only mode', async () => {
  await openRoom({flooring: FLOORING}, {}, {enabledAddOns: ['measurements']});

  await pressButton('Quantities');

  expect(screen.getByLabelText('Flooring: 6 packs')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Flooring/})).toBeNull();
});

it('prints a quantity and its working on the export page', async () => {
  const services = await openRoom({flooring: FLOORING});
  await pressButton('Export');

  const {text} = await sharePdf(services);

  expect(text).toContain('Flooring 6 packs (12.00 m² + 10%) ÷ 2.2 m² a pack');
});

it('prints no quantities while no input is set', async () => {
  const services = await openRoom();
  await pressButton('Export');

  const {text} = await sharePdf(services);

  expect(text).not.toContain('Skirting');
});
