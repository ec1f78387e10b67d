import {fireEvent, screen} from '@testing-library/react-native';
import {connectPeripheral} from './support/bluetooth';
import {getReadingRows, openNewMeasurement, typeReading} from './support/editor';
import {advanceTime, pressButton, pressControl} from './support/interactions';
import {renderApp} from './support/renderApp';

const WRITE_DURATION_MS = 400;

const getSlider = () => screen.getByLabelText('Brightness');

async function moveSlider(value) {
  fireEvent(getSlider(), 'change', {nativeEvent: {value}});
  await advanceTime(WRITE_DURATION_MS);
}

describe('with a light connected', () => {
  let services, light;

  beforeEach(async () => {
    services = await renderApp();
    light = services.bluetooth.light;
    await connectPeripheral(services, light);
    await pressButton(/^Light/);
  });

  it('acceptance check 10: setting 40% sends 40 to the light, and the slider shows 40', async () => {
    await moveSlider(40);

    expect(light.receivedLevels).toEqual([40]);
    expect(getSlider()).toHaveProp('value', 40);
    expect(screen.getByText('The light reported: on, 40% · just now')).toBeOnTheScreen();
  });

  it('sends a preset', async () => {
    await pressButton('25%');

    expect(light.receivedLevels).toEqual([25]);
  });

  it('switches the light off', async () => {
    await pressControl('switch', 'Power');

    expect(light.output.isOn).toBe(false);
  });

  it('switches back on at the previous level', async () => {
    await pressControl('switch', 'Power');
    await pressControl('switch', 'Power');

    expect(light.output).toEqual({isOn: true, level: 75});
  });

  it('shows a change made on the light', async () => {
    light.pressPowerButton();
    await advanceTime(2000);

    expect(screen.getByRole('switch', {name: 'Power'})).not.toBeChecked();
  });

  it('does not show an unanswered request as reported', async () => {
    light.isResponsive = false;

    await moveSlider(40);

    expect(screen.getByText('The light reported: on, 75% · just now')).toBeOnTheScreen();
  });

  it('shows an error and returns to the reported level after a failed write', async () => {
    light.shouldFailNextWrite = true;

    await moveSlider(40);

    expect(screen.getByText(/didn’t take that change/)).toBeOnTheScreen();
    expect(getSlider()).toHaveProp('value', 75);
  });

  it('controls only the selected one of several lights', async () => {
    const secondLight = services.bluetooth.lights[1];
    await connectPeripheral(services, secondLight);

    await pressControl('radio', 'Triones-A1B2C3');
    await pressButton('100%');

    expect([light.receivedLevels, secondLight.receivedLevels]).toEqual([[], [255]]);
  });

  it('stays on the same light when its link is lost', async () => {
    await connectPeripheral(services, services.bluetooth.lights[1]);

    light.setPoweredOn(false);
    await advanceTime();

    expect(screen.getByText('This light isn’t connected')).toBeOnTheScreen();
  });
});

it('leads from the no-light state through Devices to the controls', async () => {
  await renderApp();
  await pressButton(/^Light/);

  await pressButton('Connect a light');
  await pressButton('Allow Bluetooth');
  await pressButton('Connect Govee H617A 3F2C');
  await pressButton('Back');

  expect(getSlider()).toHaveProp('value', 75);
});

it('keeps an editor’s draft while the light is adjusted', async () => {
  const services = await openNewMeasurement();
  await connectPeripheral(services, services.bluetooth.light);
  await typeReading('3.25');

  await pressButton(/^Devices:/);
  await pressButton(/^Govee H617A 3F2C, Connected/);
  await pressButton('50%');
  await pressButton('Back');
  await pressButton('Back');

  expect(getReadingRows()).toEqual(['Reading 1, 3.250 m']);
});
