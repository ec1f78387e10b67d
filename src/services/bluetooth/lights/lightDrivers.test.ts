import {createZeroBytes} from '../../../../dev/fakes/bluetooth/byteEncoding';
import {FakeGoveeLight, GOVEE_NOTIFY_UUID} from '../../../../dev/fakes/bluetooth/FakeGoveeLight';
import {FakeHueLight, HUE_UUIDS} from '../../../../dev/fakes/bluetooth/FakeHueLight';
import {FakePeripheral} from '../../../../dev/fakes/bluetooth/FakePeripheral';
import {FakeTrionesLight} from '../../../../dev/fakes/bluetooth/FakeTrionesLight';
import {connectPeripherals, setLightAndWait} from '../../../../test/support/gateway';
import {expandUuid} from '../BleTransport';
import {convertLevelToPercent, convertPercentToLevel} from './brightnessScale';

it.each([100, 254, 255])('preserves every percentage through a scale of %i', maxLevel => {
  const percentages = [...Array(101).keys()];

  expect(
    percentages.map(percent =>
      convertLevelToPercent(convertPercentToLevel(percent, maxLevel), maxLevel),
    ),
  ).toEqual(percentages);
});

describe.each([
  ['Govee H617A', 40, () => new FakeGoveeLight('H617A')],
  ['Govee H6127', 102, () => new FakeGoveeLight('H6127')],
  ['Triones bulb', 102, () => new FakeTrionesLight('bulb')],
  ['Triones strip', 102, () => new FakeTrionesLight('strip')],
  ['Hue', 102, () => new FakeHueLight()],
  [
    'Hue without combined state',
    102,
    () => new FakeHueLight([HUE_UUIDS.power, HUE_UUIDS.brightness]),
  ],
])('%s', (_label, expectedLevel, createLight) => {
  it(`receives 40% as level ${expectedLevel} and reports it back`, async () => {
    const light = createLight();
    const {gateway, lightStates} = await connectPeripherals(light);

    await setLightAndWait(gateway, light, true, 40);

    expect(light.receivedLevels).toEqual([expectedLevel]);
    expect(lightStates.at(-1)).toMatchObject({on: true, brightness: 40});
  });

  it('switches off with the power command and keeps its level', async () => {
    const light = createLight();
    const {gateway} = await connectPeripherals(light);

    await setLightAndWait(gateway, light, true, 0);

    expect(light.output).toEqual({isOn: false, level: 75});
  });

  it('reports a change made with its own button', async () => {
    const light = createLight();
    const {lightStates} = await connectPeripherals(light);

    light.pressPowerButton();
    await jest.advanceTimersByTimeAsync(2000);

    expect(lightStates.at(-1).on).toBe(false);
  });
});

describe('Govee frames', () => {
  it('keeps an idle link open', async () => {
    const light = new FakeGoveeLight();
    await connectPeripherals(light);
    const dropLink = jest.spyOn(light, 'dropLink');

    await jest.advanceTimersByTimeAsync(60_000);

    expect(dropLink).not.toHaveBeenCalled();
  });

  it.each([
    ['an acknowledgement', [0x33, 0x04, ...createZeroBytes(17), 0x37]],
    ['a reply with a bad checksum', [0xaa, 0x04, 0x0a, ...createZeroBytes(17)]],
  ])('does not read %s as state', async (_description, frame) => {
    const light = new FakeGoveeLight();
    const {lightStates} = await connectPeripherals(light);

    light.sendPacket(GOVEE_NOTIFY_UUID, frame);

    expect(lightStates.at(-1).brightness).toBe(75);
  });
});

describe('Triones frames', () => {
  it('does not read the channel levels of an effect as brightness', async () => {
    const light = new FakeTrionesLight();
    const {lightStates} = await connectPeripherals(light);

    light.sendFrame([0x66, 0x15, 0x23, 0x30, 0x20, 0x05, 0, 0xff, 0, 0, 0x06, 0x99]);

    expect(lightStates.at(-1).brightness).toBe(29);
  });

  it('rejects an LEDBLE device that uses characteristic ffe1', async () => {
    const profile = {
      id: 'strip',
      advertisedName: 'LEDBLE-01',
      characteristicUuids: [expandUuid('ffe1')],
    };

    const {getDevice} = await connectPeripherals(new FakePeripheral(profile));

    expect(getDevice().failure).toBe('unsupportedDevice');
  });
});

describe('Hue frames and pairing', () => {
  it('skips unknown tags and keeps the value of an absent tag', async () => {
    const light = new FakeHueLight();
    const {lightStates} = await connectPeripherals(light);

    light.sendPacket(HUE_UUIDS.combinedState, [0x03, 2, 0x01, 0x01, 0x02, 1, 127]);

    expect(lightStates.at(-1)).toMatchObject({on: true, brightness: 50});
  });

  it('connects after the user accepts the pairing request', async () => {
    const light = Object.assign(new FakeHueLight(), {isPaired: false});
    const {getDevice} = await connectPeripherals(light);

    light.isPaired = true;
    await jest.advanceTimersByTimeAsync(8000);

    expect(getDevice().state).toBe('connected');
  });

  it('fails with pairingRequired if it stays unpaired', async () => {
    const {getDevice} = await connectPeripherals(
      Object.assign(new FakeHueLight(), {isPaired: false}),
    );

    await jest.advanceTimersByTimeAsync(8000);

    expect(getDevice()).toMatchObject({state: 'error', failure: 'pairingRequired'});
  });
});
