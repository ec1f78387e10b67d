import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {connectLaser, emitReading} from './support/bluetooth';
import {createTestServices} from './support/createTestServices';
import {
  createMeasurementFixture,
  createReadingFixture,
  readStoredRecords,
  seedItem,
  seedProject,
} from './support/fixtures';
import {advanceTime, pressButton, pressControl} from './support/interactions';
import {renderApp} from './support/renderApp';
import {shareFiles, sharePdf} from './support/sharedFiles';

const DOOR_CONTENT = {
  type: 'measurement',
  readings: [
    createReadingFixture({valueMm: 762, label: 'Width', source: 'laser'}),
    createReadingFixture({valueMm: 1981, label: 'Height'}),
  ],
};

async function openEditor(content = DOOR_CONTENT) {
  const services = createTestServices();
  await seedItem(services, await seedProject(services, {name: 'Alder Road'}), {
    title: 'Hall door',
    content,
  });
  await renderApp(services);
  await pressButton('Alder Road');
  await pressButton('Hall door');
  return services;
}

async function openExport(content) {
  const services = await openEditor(content);
  await pressButton('Export');
  return services;
}

function createUniformContent(readingCount) {
  return createMeasurementFixture(Array(readingCount).fill(400));
}

describe('preview', () => {
  it.each([
    ['project', 'Alder Road'],
    ['title', 'Hall door'],
    ['unit system', 'Metric'],
    ['values', '1.981 m'],
  ])('shows the %s', async (_description, expectedText) => {
    await openExport();

    expect(within(screen.getByLabelText('Preview')).getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the date of the export', async () => {
    await openEditor();
    jest.setSystemTime(new Date(2027, 2, 15, 12));

    await pressButton('Export');

    expect(screen.getByText(/^Measurements · .*15.*2027$/)).toBeOnTheScreen();
  });

  it('zooms in on the page in view', async () => {
    await openExport(createUniformContent(40));
    fireEvent.scroll(screen.getByLabelText('Preview'), {
      nativeEvent: {
        contentOffset: {x: 320},
        contentSize: {width: 640},
        layoutMeasurement: {width: 320},
      },
    });

    await pressButton('Zoom in');

    expect(
      within(screen.getByLabelText('Enlarged page')).getByText('Page 2 of 2'),
    ).toBeOnTheScreen();
  });
});

describe('PDF', () => {
  it('is named after the project and the item', async () => {
    const files = await shareFiles(await openExport(), 'Share PDF');

    expect(files).toMatchObject([
      {fileName: 'Alder Road - Hall door.pdf', mimeType: 'application/pdf'},
    ]);
  });

  it('contains the total and each reading as text', async () => {
    const {text} = await sharePdf(await openExport());

    expect(text).toContain('Total 2.743 m');
    expect(text).toContain('1 0.762 m Width Laser 2 1.981 m Height Typed');
  });

  it('uses the unit system that the editor shows', async () => {
    const services = await openEditor();
    await pressControl('radio', 'ft-in');
    await pressButton('Export');

    const {text} = await sharePdf(services);

    expect(text).toContain('Imperial Total 9\' 0"');
  });

  it('uses Letter paper in the United States', async () => {
    const services = await openEditor();
    services.locale.getCountryCode.mockReturnValue('US');
    await pressButton('Export');

    const {pages} = await sharePdf(services);

    expect(pages).toMatchObject([{widthPt: 612, heightPt: 792}]);
  });

  it('continues a long list with every reading once and in order', async () => {
    const {text} = await sharePdf(await openExport(createUniformContent(70)));

    const rowNumbers = [...text.matchAll(/(\d+) 0\.400 m/g)].map(match => Number(match[1]));
    expect(rowNumbers).toEqual(Array.from({length: 70}, (_, index) => index + 1));
  });

  it('exports unsaved work that has no project', async () => {
    const services = await renderApp();
    await connectLaser(services);
    await pressButton('Measurements');
    await emitReading(services, 2450);
    await pressButton('Export');

    const pdf = await sharePdf(services);

    expect(pdf).toMatchObject({
      fileName: 'Measurements 1.pdf',
      text: expect.stringContaining('Total 2.450 m'),
    });
  });
});

describe('image', () => {
  it('shares one PNG for one page', async () => {
    const services = await openExport();
    await pressControl('radio', 'Image');

    const files = await shareFiles(services, 'Share image');

    expect(files).toMatchObject([{fileName: 'Alder Road - Hall door.png', mimeType: 'image/png'}]);
  });

  it('shares one numbered PNG per page', async () => {
    const services = await openExport(createUniformContent(40));
    await pressControl('radio', 'Image');

    const files = await shareFiles(services, 'Share 2 images');

    expect(files.map(file => file.fileName)).toEqual([
      'Alder Road - Hall door - Page 1 of 2.png',
      'Alder Road - Hall door - Page 2 of 2.png',
    ]);
  });
});

describe('failure', () => {
  async function failExport(serviceName, methodName) {
    const services = await openExport();
    jest
      .spyOn(services[serviceName], methodName)
      .mockRejectedValueOnce(new Error('Injected fault'));
    await pressButton('Share PDF');
    await advanceTime();
    return services;
  }

  it.each([
    ['viewCapture', 'captureView'],
    ['fileSystem', 'writeCacheFile'],
    ['shareSheet', 'shareFiles'],
  ])('shows an error if %s.%s rejects', async (serviceName, methodName) => {
    await failExport(serviceName, methodName);

    expect(screen.getByRole('alert')).toHaveTextContent(/^The PDF couldn’t be shared\./);
  });

  it('keeps the item saved', async () => {
    const services = await failExport('shareSheet', 'shareFiles');

    expect(readStoredRecords(services, 'content')).toEqual([DOOR_CONTENT]);
  });

  it('clears the error when a retry succeeds', async () => {
    const services = await failExport('viewCapture', 'captureView');

    await sharePdf(services);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('shares once on a double tap', async () => {
  const services = await openExport();
  const button = screen.getByRole('button', {name: 'Share PDF'});

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(1000);

  expect(services.shareSheet.shareFiles).toHaveBeenCalledTimes(1);
});

it('closes when the handle is dragged down', async () => {
  await openExport();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [{translationY: 150}]),
  );
  await advanceTime();

  expect(screen.queryByRole('button', {name: 'Share PDF'})).toBeNull();
});
