import {screen} from '@testing-library/react-native';
import {CaptureHost} from '../src/components/capture/CaptureHost';
import {createTestServices} from './support/createTestServices';
import {createMeasurementFixture, seedItem, seedProject} from './support/fixtures';
import {advanceTime, pressButton, pressControl} from './support/interactions';
import {renderApp} from './support/renderApp';
import {shareFiles, sharePdf} from './support/sharedFiles';

const DOORS = {title: 'Doors', content: createMeasurementFixture([762])};
const WINDOWS = {title: 'Windows', content: createMeasurementFixture([1200])};

function createRoomItem(title, floorArea) {
  return {title, floorArea, content: {type: 'roomplan', sketch: [], walls: [], openings: []}};
}

const KITCHEN = createRoomItem('Kitchen', {areaMm2: 12_000_000, isEstimate: false});
const HALL = createRoomItem('Hall', {areaMm2: 4_500_000, isEstimate: false});

/** Stores `items`, oldest first, in one project and opens that project. */
async function openProject(items, {details, settings} = {}) {
  const services = createTestServices();
  const project = await seedProject(services, {name: 'Alder Road', ...details});
  for (const [index, item] of items.entries()) {
    await seedItem(services, project, {
      ...item,
      createdAt: new Date(Date.UTC(2026, 0, 1, 9, index)).toISOString(),
    });
  }
  await renderApp(services, settings);
  await pressButton('Alder Road');
  return services;
}

async function openReport(items, options) {
  const services = await openProject(items, options);
  await pressButton('Share project');
  return services;
}

async function shareCsv(services) {
  await pressControl('radio', 'CSV');
  const [file] = await shareFiles(services, 'Share CSV');
  return file;
}

describe('PDF', () => {
  it('is shared in two taps from Project detail', async () => {
    const services = await openProject([DOORS]);

    await pressButton('Share project');
    const {fileName} = await sharePdf(services);

    expect(fileName).toBe('Alder Road - Report.pdf');
  });

  it('has a summary and then the items, oldest first, numbered throughout', async () => {
    const {pages} = await sharePdf(await openReport([DOORS, WINDOWS]));

    expect(pages.map(page => page.text)).toEqual([
      expect.stringMatching(/^Alder Road · Project report .* Page 1 of 3$/),
      expect.stringMatching(/^Alder Road · Doors .* Page 2 of 3$/),
      expect.stringMatching(/^Alder Road · Windows .* Page 3 of 3$/),
    ]);
  });

  it('heads every page with the business name and contact', async () => {
    const settings = {businessName: 'Harlow Joinery', businessContact: '07700 900123'};

    const {pages} = await sharePdf(await openReport([DOORS], {settings}));

    const expectedText = expect.stringMatching(/^Harlow Joinery · 07700 900123/);
    expect(pages.map(page => page.text)).toEqual([expectedText, expectedText]);
  });

  it('keeps each item in its own unit system', async () => {
    const {pages} = await sharePdf(await openReport([{...DOORS, unitSystem: 'imperial'}, WINDOWS]));

    expect(pages[1].text).toContain('Total 2\' 6"');
    expect(pages[2].text).toContain('Total 1.200 m');
  });
});

describe('summary', () => {
  it('shows the client, address and notes', async () => {
    const details = {client: 'Ms Okafor', address: '14 Alder Road', notes: 'Key under the mat'};

    const {pages} = await sharePdf(await openReport([DOORS], {details}));

    expect(pages[0].text).toContain(
      'Client Ms Okafor Address 14 Alder Road Notes Key under the mat',
    );
  });

  it('lists the rooms with their total floor area', async () => {
    const {pages} = await sharePdf(await openReport([KITCHEN, HALL]));

    expect(pages[0].text).toContain('Kitchen 12.00 m² Hall 4.50 m² Total 16.50 m²');
  });

  it('uses the default unit system', async () => {
    const {pages} = await sharePdf(
      await openReport([KITCHEN], {settings: {defaultUnits: 'imperial'}}),
    );

    expect(pages[0].text).toContain('Total floor area 129.17 ft²');
  });

  it('marks a total that includes an estimate', async () => {
    const loft = createRoomItem('Loft', {areaMm2: 9_000_000, isEstimate: true});

    const {pages} = await sharePdf(await openReport([KITCHEN, loft]));

    expect(pages[0].text).toContain('Total floor area approx. 21.00 m²');
  });

  it('says that the total excludes an unfinished room', async () => {
    const {pages} = await sharePdf(await openReport([KITCHEN, createRoomItem('Loft', null)]));

    expect(pages[0].text).toContain('The total leaves out 1 unfinished room.');
  });

  it('counts the pages of earlier items in the contents', async () => {
    const studs = {title: 'Studs', content: createMeasurementFixture(Array(40).fill(400))};

    const {pages} = await sharePdf(await openReport([studs, DOORS]));

    expect(pages[0].text).toContain('Studs Measurements 2 Doors Measurements 4');
  });

  it('counts its own second page in the contents', async () => {
    const details = {notes: 'line\n'.repeat(60).trim()};

    const {pages} = await sharePdf(await openReport([DOORS], {details}));

    expect(pages[1].text).toContain('Doors Measurements 3');
  });
});

describe('item selection', () => {
  async function excludeItem(title) {
    await pressButton('Choose items');
    await pressControl('switch', title);
    await pressButton('Include 1 item');
  }

  it('omits an excluded item from the PDF', async () => {
    const services = await openReport([DOORS, WINDOWS]);

    await excludeItem('Doors');

    expect((await sharePdf(services)).text).not.toContain('Doors');
  });

  it('omits an excluded room from the total', async () => {
    const services = await openReport([KITCHEN, HALL]);

    await excludeItem('Hall');

    expect((await sharePdf(services)).text).toContain('Total floor area 12.00 m²');
  });

  it('omits an excluded item from the CSV', async () => {
    const services = await openReport([DOORS, WINDOWS]);

    await excludeItem('Doors');

    expect((await shareCsv(services)).bytes.toString()).not.toContain('Doors');
  });

  it('requires at least one item', async () => {
    await openReport([DOORS, WINDOWS]);

    await pressButton('Choose items');
    await pressButton('Clear all');

    expect(screen.getByRole('button', {name: 'Choose at least one item'})).toBeDisabled();
  });

  it('keeps the previous selection when the chooser is closed', async () => {
    await openReport([DOORS, WINDOWS]);

    await pressButton('Choose items');
    await pressButton('Clear all');
    await pressButton('Close');

    expect(screen.getByText('2 of 2 included · 3 pages')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  /** Starts the PDF with its first capture pending, and returns the function that completes that capture. */
  async function startBlockedExport(services) {
    const jpegBase64 = await createTestServices().viewCapture.captureView(null, 'jpg');
    let resolveCapture;
    services.viewCapture.captureView.mockReturnValueOnce(
      new Promise(resolve => (resolveCapture = resolve)),
    );
    await pressButton('Share PDF');
    return async () => {
      resolveCapture(jpegBase64);
      await advanceTime(1000);
    };
  }

  it('shows the page being prepared', async () => {
    await startBlockedExport(await openReport([DOORS, WINDOWS]));

    expect(screen.getByRole('progressbar', {name: 'Preparing page 1 of 3'})).toBeOnTheScreen();
  });

  it('mounts one page at a time for capture', async () => {
    const services = await openReport([DOORS, WINDOWS]);
    const {captureView} = createTestServices().viewCapture;
    const hostCounts = [];
    services.viewCapture.captureView.mockImplementation((view, format) => {
      hostCounts.push(screen.UNSAFE_getAllByType(CaptureHost).length);
      return captureView(view, format);
    });

    await sharePdf(services);

    expect(hostCounts).toEqual([1, 1, 1]);
  });

  it.each(['Cancel', 'Close'])('stops without sharing or an error after %s', async buttonName => {
    const services = await openReport([DOORS, WINDOWS]);
    const completeCapture = await startBlockedExport(services);

    await pressButton(buttonName);
    await completeCapture();

    expect(services.viewCapture.captureView).toHaveBeenCalledTimes(1);
    expect(services.shareSheet.shareFiles).not.toHaveBeenCalled();
    expect(services.crashReporter.capturedErrors).toEqual([]);
  });

  it('shares the whole report after a cancelled attempt', async () => {
    const services = await openReport([DOORS, WINDOWS]);
    const completeCapture = await startBlockedExport(services);
    await pressButton('Cancel');
    await completeCapture();

    const {pages} = await sharePdf(services);

    expect(pages).toHaveLength(3);
  });
});

describe('unreadable item', () => {
  async function openReportWithFailedRead() {
    const services = await openProject([DOORS, WINDOWS]);
    jest
      .spyOn(services.keyValueStorage, 'getMany')
      .mockRejectedValueOnce(new Error('Injected read fault'));
    await pressButton('Share project');
  }

  it('is named before anything can be shared', async () => {
    await openReportWithFailedRead();

    expect(screen.getByText('The report would be missing “Doors”.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Share PDF'})).toBeNull();
  });

  it('can be excluded', async () => {
    await openReportWithFailedRead();

    await pressButton('Leave it out');

    expect(screen.getByText('1 of 2 included · 2 pages')).toBeOnTheScreen();
  });

  it('is included if a retry succeeds', async () => {
    await openReportWithFailedRead();

    await pressButton('Try again');

    expect(screen.getByText('2 of 2 included · 3 pages')).toBeOnTheScreen();
  });
});

it('shares the CSV as UTF-8 with a byte order mark', async () => {
  const file = await shareCsv(await openReport([{...DOORS, title: 'Türen'}]));

  expect(file).toEqual({
    fileName: 'Alder Road - Report.csv',
    mimeType: 'text/csv',
    bytes: Buffer.from(
      '\uFEFFItem,Type,Measure,Label,Value,Unit,Source\r\nTüren,Measurements,Reading,1,0.762,m,Typed',
    ),
  });
});

it('says that a project without items has nothing to share', async () => {
  await openReport([]);

  expect(screen.getByRole('heading', {name: 'Nothing to share yet'})).toBeOnTheScreen();
});
