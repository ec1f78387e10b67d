import {screen} from '@testing-library/react-native';
import {createKitchenDinerRoom, createUtilityRoom} from '../dev/sample/sampleRooms';
import {EMPTY_ROOM_PLAN_CONTENT} from '../src/domain/roomPlan/roomPlanContent';
import {connectLaser, emitReading} from './support/bluetooth';
import {createTestServices} from './support/createTestServices';
import {readStoredRecords, seedProject} from './support/fixtures';
import {advanceTime, pressButton} from './support/interactions';
import {renderApp, restartApp} from './support/renderApp';
import {
  getFigure,
  getSelectedWall,
  openSavedRoom,
  startRoom,
  tapCanvas,
  typeWallLengths,
} from './support/roomPlanEditor';
import {createPoints, createTemplateRoom} from './support/roomPlanFixtures';
import {sharePdf} from './support/sharedFiles';

async function exportPdf(content) {
  const services = await openSavedRoom(content);
  await pressButton('Export');
  return sharePdf(services);
}

it.each([
  ['Rectangle', [4000, 3000], 12_000_000],
  ['L shape', [5200, 3200, 2000, 2400, 3200, 5600], 24_320_000],
])(
  'measures a %s by laser and saves it in 4 taps from Home',
  async (shapeName, valuesMm, areaMm2) => {
    const services = createTestServices();
    const project = await seedProject(services, {name: 'Kitchen'});
    await renderApp(services);
    await connectLaser(services);

    await pressButton('Room plan');
    await pressButton(shapeName);
    for (const valueMm of valuesMm) {
      await emitReading(services, valueMm);
    }
    await pressButton('Save');
    await pressButton('Kitchen');
    await advanceTime();

    expect(readStoredRecords(services, 'item')).toMatchObject([
      {
        projectId: project.id,
        floorArea: {areaMm2, isEstimate: false},
        thumbnailPath: expect.any(String),
      },
    ]);
  },
);

it('resumes a draft at the next unmeasured wall after a restart', async () => {
  const services = await startRoom('L shape');
  await typeWallLengths('5.2', '3.2');

  await restartApp(services);
  await pressButton(/^Resume/);

  expect(getSelectedWall()).toBe('Wall C');
});

it('attaches a photo', async () => {
  await openSavedRoom(createUtilityRoom());

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(screen.getByRole('button', {name: 'View photo'})).toBeOnTheScreen();
});

describe('with the add-on disabled', () => {
  const openReadOnlyRoom = () =>
    openSavedRoom(createTemplateRoom('rectangle', [4000]), {enabledAddOns: ['measurements']});

  it('a tap selects no wall', async () => {
    await openReadOnlyRoom();

    await tapCanvas([200, 44]);

    expect(getSelectedWall()).toBeNull();
  });

  it('a laser reading changes nothing', async () => {
    const services = await openReadOnlyRoom();
    await connectLaser(services);

    await emitReading(services, 2000);

    expect(getFigure('Area')).toBe('≈ 12.00 m²');
  });
});

describe('the PDF', () => {
  it('acceptance check 9: a saved room plan is shared as a PDF with the plan and area', async () => {
    const {fileName, text} = await exportPdf(createUtilityRoom());

    expect(fileName).toMatch(/Utility\.pdf$/);
    expect(text).toMatch(/Scale 1:50 on A4 Floor area 12\.00 m² · Perimeter 14\.000 m .* Plan /);
  });

  it('lists each wall with its openings', async () => {
    const {text} = await exportPdf(createKitchenDinerRoom());

    expect(text).toContain('E 3.200 m Laser Door 0.900 m wide, 2.040 m high, 1.800 m from wall D');
  });

  it('marks a derived length as calculated', async () => {
    const {text} = await exportPdf(createUtilityRoom());

    expect(text).toContain('C 4.000 m Calculated');
  });

  it('marks an estimated area', async () => {
    const {text} = await exportPdf(createTemplateRoom('rectangle', [4000]));

    expect(text).toContain('Floor area approx. 12.00 m²');
  });

  it.each([
    ['no measured wall', createTemplateRoom('rectangle')],
    ['a closure error', createTemplateRoom('rectangle', [4000, 3000, 5000])],
    ['an open outline', {...EMPTY_ROOM_PLAN_CONTENT, sketch: createPoints([0, 0], [100, 0])}],
  ])('states no scale for a plan with %s', async (_name, content) => {
    const {text} = await exportPdf(content);

    expect(text).toContain('Not to scale');
  });
});
