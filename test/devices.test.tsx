import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {connectLaser, connectPeripheral, emitReading} from './support/bluetooth';
import {createTestServices} from './support/createTestServices';
import {getReadingRows, typeReading} from './support/editor';
import {advanceTime, pressButton, pressControl, typeText} from './support/interactions';
import {renderApp, restartApp} from './support/renderApp';

const LASER_NAME = 'Bosch GLM50C x1234';
const RETRY_DURATION_MS = 7000;

let services;
beforeEach(() => {
  services = createTestServices();
  AppState.addEventListener.mockClear();
});

async function openDevices() {
  await renderApp(services);
  await pressControl('tab', 'Devices');
}

async function startSearch() {
  await openDevices();
  await pressButton('Allow Bluetooth');
}

function getLaserRow(status) {
  return screen.getByRole('button', {name: `${LASER_NAME}, ${status}`});
}

function getChip(label) {
  return screen.getByRole('button', {name: `Devices: ${label}`});
}

async function emitAppState(appState) {
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
  await advanceTime();
}

/** Returns new services on the same storage, as after the process was killed. */
function createRelaunchServices() {
  return {...createTestServices(), keyValueStorage: services.keyValueStorage};
}

async function relaunchApp(newServices = createRelaunchServices()) {
  newServices.permissions.setStatus('bluetooth', 'granted');
  await advanceTime();
  await restartApp(newServices);
}

describe('permission', () => {
  it('is not requested until the user accepts the explanation', async () => {
    await openDevices();

    expect(services.permissions.statuses.bluetooth).toBe('requestable');
  });

  it('acceptance check 11: after a denial, Devices explains and links to settings, and manual entry works', async () => {
    services.permissions.setStatus('bluetooth', 'denied');
    await renderApp(services);
    await pressButton('Measurements');

    await pressButton(/^Devices:/);
    expect(screen.getByText(/needs Bluetooth permission to find your laser/)).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(services.permissions.openSettingsCount).toBe(1);

    await pressButton('Back');
    await typeReading('3.25');
    expect(getReadingRows()).toEqual(['Reading 1, 3.250 m']);
  });

  it('is checked again on return from the system settings', async () => {
    services.permissions.setStatus('bluetooth', 'denied');
    await openDevices();

    await emitAppState('background');
    services.permissions.setStatus('bluetooth', 'granted');
    await emitAppState('active');

    expect(screen.getByText(LASER_NAME)).toBeOnTheScreen();
  });
});

describe('search', () => {
  it.each([
    ['poweredOff', /^Bluetooth is off/],
    ['unsupported', 'Bluetooth isn’t available'],
  ])('explains radio state %s', async (radioState, expectedText) => {
    services.bluetooth.transport.setRadioState(radioState);

    await startSearch();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['locationOff', 'Location is off'],
    ['scanFailed', 'Couldn’t search'],
  ])('explains scan failure %s', async (scanFailure, expectedText) => {
    services.bluetooth.transport.scanFailure = scanFailure;

    await startSearch();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists a device with its name, type and signal strength', async () => {
    services.bluetooth.light.setPoweredOn(false);

    await startSearch();

    [LASER_NAME, 'Laser', 'Strong'].forEach(text =>
      expect(screen.getByText(text)).toBeOnTheScreen(),
    );
  });

  it('says how to wake a device when nothing is found', async () => {
    services.bluetooth.transport.peripherals.forEach(peripheral => peripheral.setPoweredOn(false));
    await startSearch();

    await advanceTime(30_000);

    expect(screen.getByText(/^Press a button to wake your tool/)).toBeOnTheScreen();
  });

  it('restarts on Search again', async () => {
    services.bluetooth.transport.scanFailure = 'locationOff';
    await startSearch();
    services.bluetooth.transport.scanFailure = null;

    await pressButton('Search again');

    expect(screen.getByText(LASER_NAME)).toBeOnTheScreen();
  });

  it('stops when the screen loses focus', async () => {
    await startSearch();

    await pressControl('tab', 'Home');

    expect(services.bluetooth.transport.scanMode).toBeNull();
  });
});

describe('first connection', () => {
  it('shows the device as connected', async () => {
    await startSearch();

    await pressButton(`Connect ${LASER_NAME}`);

    expect(getLaserRow('Connected')).toBeOnTheScreen();
  });

  it('shows the battery level of a device that reports it', async () => {
    await openDevices();

    await connectPeripheral(
      services,
      services.bluetooth.lasers.find(({id}) => id === 'fake-leica-d2'),
    );

    expect(screen.getByText('82%')).toBeOnTheScreen();
  });

  it('removes the device from My tools on Cancel', async () => {
    services.bluetooth.laser.connectionDelayMs = 60_000;
    await startSearch();
    await pressButton(`Connect ${LASER_NAME}`);

    await pressButton(`Cancel connecting ${LASER_NAME}`);

    expect(screen.queryByText('My tools')).toBeNull();
  });

  it('suggests closing other apps when another client holds the device', async () => {
    await startSearch();
    services.bluetooth.laser.openLink(new AbortController().signal);

    await pressButton(`Connect ${LASER_NAME}`);
    await advanceTime(1000);

    expect(screen.getByText(/close any other app/)).toBeOnTheScreen();
  });

  it('asks for a restart when the handshake gets no reply', async () => {
    services.bluetooth.laser.isResponsive = false;
    await startSearch();

    await pressButton(`Connect ${LASER_NAME}`);
    await advanceTime(5000);

    expect(screen.getByText('It isn’t answering. Switch it off and on again.')).toBeOnTheScreen();
  });
});

describe('with a laser connected', () => {
  beforeEach(async () => {
    await openDevices();
    await connectLaser(services);
  });

  it('shows a toast for an out-of-range reading', async () => {
    await emitReading(services, 30);

    expect(
      screen.getByText('Reading discarded: it’s outside 0.050 m to 200.000 m. Measure again.'),
    ).toBeOnTheScreen();
  });

  it('says which mode to select after an area measurement', async () => {
    await act(async () => services.bluetooth.laser.sendArea(12.5));

    expect(screen.getByText(/Switch Bosch GLM50C x1234 to length mode/)).toBeOnTheScreen();
  });

  it('shows a link loss', async () => {
    await act(async () => services.bluetooth.laser.dropLink());

    expect(getLaserRow('Reconnecting…')).toBeOnTheScreen();
  });

  it('connects on Retry after the retries have failed', async () => {
    services.bluetooth.transport.scanFailure = 'scanFailed';
    services.bluetooth.laser.setPoweredOn(false);
    await advanceTime(RETRY_DURATION_MS);
    services.bluetooth.laser.setPoweredOn(true);

    await pressButton(`Retry ${LASER_NAME}`);

    expect(getLaserRow('Connected')).toBeOnTheScreen();
  });

  it('reconnects a laser that is switched on after the search has ended', async () => {
    services.bluetooth.laser.setPoweredOn(false);
    await advanceTime(60_000);

    services.bluetooth.laser.setPoweredOn(true);
    await advanceTime(1000);

    expect(getLaserRow('Connected')).toBeOnTheScreen();
  });

  it('keeps the connection when the store is recreated', async () => {
    await restartApp(services);

    expect(getChip(LASER_NAME)).toBeOnTheScreen();
  });

  it('reconnects at the next launch', async () => {
    await relaunchApp();

    expect(getChip(LASER_NAME)).toBeOnTheScreen();
  });

  it('shows no error at the next launch if the laser is switched off', async () => {
    const newServices = createRelaunchServices();
    newServices.bluetooth.laser.setPoweredOn(false);

    await relaunchApp(newServices);

    expect(getChip('Not connected')).toBeOnTheScreen();
  });

  it('keeps a new name at the next launch', async () => {
    await pressButton(`Options for ${LASER_NAME}`);
    await pressButton('Rename');
    await typeText('Tool name', ' Van laser ');
    await pressButton('Rename');

    await relaunchApp();

    expect(getChip('Van laser')).toBeOnTheScreen();
  });

  it('stays disconnected at the next launch after Disconnect', async () => {
    await pressButton(`Options for ${LASER_NAME}`);
    await pressButton('Disconnect');

    await relaunchApp();
    await pressControl('tab', 'Devices');

    expect(getLaserRow('Disconnected')).toBeOnTheScreen();
  });

  it('has no known device at the next launch after Forget', async () => {
    await pressButton(`Options for ${LASER_NAME}`);
    await pressButton('Forget');
    await pressButton('Forget');

    await relaunchApp();
    await pressControl('tab', 'Devices');

    expect(screen.queryByText('My tools')).toBeNull();
  });
});

it('reconnects a laser that is switched on again while an editor is open', async () => {
  await renderApp(services);
  await pressButton('Measurements');
  await connectLaser(services);
  services.bluetooth.laser.setPoweredOn(false);
  await advanceTime(RETRY_DURATION_MS);

  services.bluetooth.laser.setPoweredOn(true);
  await advanceTime(1000);
  await emitReading(services, 1843);

  expect(getReadingRows()).toEqual(['Reading 1, 1.843 m']);
});

it.each([
  ['Bosch', /^Connect here, not in your phone’s Bluetooth settings/],
  ['Leica DISTO', /an area or a volume can arrive looking like a length/],
  ['Another tool', /^Chalkline can’t connect to these/],
])('with help topic %s open, shows %s', async (topicTitle, expectedText) => {
  await openDevices();
  await pressButton('Supported tools');

  await pressButton(topicTitle);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
