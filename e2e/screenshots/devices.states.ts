import {openHome, tapButton, tapControl, test} from '../support/app';
import {connectLaser, connectLight} from '../support/bluetooth';
import {captureState} from './captureState';

const LONG_NAME = 'Twin-head floodlight in the back bedroom';

async function openDevices(page) {
  await openHome(page);
  await tapControl(page, 'tab', 'Devices');
}

function setRadioState(page, radioState) {
  return page.evaluate(
    state => window.preview.bluetooth.transport.setRadioState(state),
    radioState,
  );
}

test('Bluetooth availability', async ({page}) => {
  await openDevices(page);
  await captureState(page, 'devices-permission');
  await page.evaluate(() => window.preview.permissions.setStatus('bluetooth', 'denied'));
  await captureState(page, 'devices-denied');
  await page.evaluate(() => window.preview.permissions.setStatus('bluetooth', 'granted'));
  await setRadioState(page, 'unsupported');
  await captureState(page, 'devices-unsupported');
  await setRadioState(page, 'poweredOn');
  await connectLaser(page);
  await setRadioState(page, 'poweredOff');
  await captureState(page, 'devices-bluetooth-off');
});

test('empty searches', async ({page}) => {
  await page.clock.install();
  await openDevices(page);
  await page.evaluate(() =>
    window.preview.bluetooth.transport.peripherals.forEach(peripheral =>
      peripheral.setPoweredOn(false),
    ),
  );
  await tapButton(page, 'Allow Bluetooth');
  await captureState(page, 'devices-searching');
  await page.clock.fastForward(31_000);
  await captureState(page, 'devices-nothing-found');
  await page.evaluate(() => (window.preview.bluetooth.transport.scanFailure = 'locationOff'));
  await tapButton(page, 'Search again');
  await captureState(page, 'devices-location-off');
  await tapButton(page, 'Supported tools');
  await tapButton(page, 'Leica DISTO');
  await captureState(page, 'devices-help');
});

test('connections', async ({page}) => {
  await openDevices(page);
  await page.evaluate(() => {
    const [glm50, , , distoD2, distoD2g] = window.preview.bluetooth.lasers;
    glm50.connectionDelayMs = 60_000;
    distoD2.setPoweredOn(true);
    distoD2g.setPoweredOn(true);
    distoD2g.rssiDbm = -88;
  });
  await tapButton(page, 'Allow Bluetooth');
  await tapButton(page, 'Connect DISTO 44517824');
  await tapButton(page, 'Connect Govee H617A 3F2C');
  await captureState(page, 'devices-connected');
  await tapButton(page, 'Connect Bosch GLM50C x1234');
  await page.evaluate(() => {
    window.preview.bluetooth.lasers[3].setBattery(10);
    window.preview.bluetooth.light.setPoweredOn(false);
  });
  await captureState(page, 'devices-connecting');
  await page.getByRole('button', {name: /^Retry/}).waitFor();
  await captureState(page, 'devices-error');
  await tapButton(page, 'Options for DISTO 44517824');
  await captureState(page, 'devices-menu');
  await tapButton(page, 'Disconnect');
  await tapButton(page, 'Options for DISTO 44517824');
  await tapButton(page, 'Forget');
  await captureState(page, 'devices-forget');
});

test('light control', async ({page}) => {
  await openHome(page);
  await page.getByRole('button', {name: /^Light/}).tap();
  await captureState(page, 'light-none');
  await page.evaluate(() => (window.preview.bluetooth.light.output.level = 40));
  await connectLight(page);
  await captureState(page, 'light-on');
  await tapControl(page, 'switch', 'Power');
  await captureState(page, 'light-off');
  await page.evaluate(name => {
    const {bluetooth, services} = window.preview;
    services.deviceGateway.renameDevice(bluetooth.light.id, name);
    bluetooth.light = bluetooth.lights[2];
    bluetooth.light.setPoweredOn(true);
  }, LONG_NAME);
  await connectLight(page);
  await tapButton(page, '100%');
  await captureState(page, 'light-several');
  await tapControl(page, 'radio', 'Hue white lamp');
  await page.evaluate(() => (window.preview.bluetooth.light.shouldFailNextWrite = true));
  await tapButton(page, '50%');
  await captureState(page, 'light-write-failed');
  await page.evaluate(() => window.preview.bluetooth.light.setPoweredOn(false));
  await page.getByRole('button', {name: /^Retry/}).waitFor();
  await captureState(page, 'light-error');
  await setRadioState(page, 'poweredOff');
  await captureState(page, 'light-bluetooth-off');
});
