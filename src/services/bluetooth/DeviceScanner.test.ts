import {BOSCH_PROFILES, FakeBoschLaser} from '../../../dev/fakes/bluetooth/FakeBoschLaser';
import {FakePeripheral} from '../../../dev/fakes/bluetooth/FakePeripheral';
import {connectPeripherals, discoverPeripherals} from '../../../test/support/gateway';
import {expandUuid} from './BleTransport';

async function findDriverId(advertisement) {
  const {gateway} = await discoverPeripherals(new FakePeripheral({id: 'device', ...advertisement}));
  return gateway.getStatus().nearbyDevices[0]?.driverId;
}

describe('recognition', () => {
  it.each([
    ['Bosch GLM50C x0042', 'bosch'],
    ['Bosch PLR50C x7001', 'bosch'],
    ['AD 50C x1180', 'bosch'],
    ['DISTO D2G 100200', 'leica'],
    ['Mileseey D5T', 'mileseey'],
    ['M120', 'mileseey'],
    ['FNIRSI IR40', 'fnirsi'],
    ['Govee_H6127_09AB', 'govee-H6127'],
    ['GBK_H6088_09AB', 'govee-H6088'],
    ['QHM-04D1', 'triones'],
  ])('matches the name %s to driver %s', async (advertisedName, expectedDriverId) => {
    expect(await findDriverId({advertisedName})).toBe(expectedDriverId);
  });

  it.each([
    'DistoXBLE-0001',
    'M1200',
    'Govee_H5080_09AB',
    'GVH600B09AB',
    'Bosch eBike',
    'HOTO QWCJY001',
  ])('ignores the name %s', async advertisedName => {
    expect(await findDriverId({advertisedName})).toBeUndefined();
  });

  it('ignores service ffb0 without a Mileseey name', async () => {
    expect(await findDriverId({advertisedServiceUuid: expandUuid('ffb0')})).toBeUndefined();
  });

  it('labels a device that advertises a service and no name', async () => {
    const {gateway} = await discoverPeripherals(new FakeBoschLaser(BOSCH_PROFILES.glm5027));

    expect(gateway.getStatus().nearbyDevices[0].name).toBe('Bosch laser');
  });

  it.each([
    [-65, 'strong'],
    [-80, 'fair'],
    [-81, 'weak'],
  ])('rates %i dBm as %s', async (rssiDbm, expectedStrength) => {
    const {gateway} = await discoverPeripherals(Object.assign(new FakeBoschLaser(), {rssiDbm}));

    expect(gateway.getStatus().nearbyDevices[0].signalStrength).toBe(expectedStrength);
  });
});

describe('search', () => {
  it('ends after 30 s', async () => {
    const {gateway, transport} = await discoverPeripherals();

    gateway.scan();
    await jest.advanceTimersByTimeAsync(30_000);

    expect([gateway.getStatus().scanState, transport.scanMode]).toEqual(['idle', null]);
  });

  it('removes a device that has stopped advertising', async () => {
    const laser = new FakeBoschLaser();
    const {gateway} = await discoverPeripherals(laser);
    laser.setPoweredOn(false);

    gateway.scan();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(gateway.getStatus().nearbyDevices).toEqual([]);
  });

  it('publishes no status for repeated advertisements', async () => {
    const {gateway} = await discoverPeripherals(new FakeBoschLaser());
    gateway.scan();
    await jest.advanceTimersByTimeAsync(10);
    const statusListener = jest.fn();
    gateway.onStatus(statusListener);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(statusListener).not.toHaveBeenCalled();
  });

  it('delays a sixth start until the first is more than 30 s old', async () => {
    const {gateway, transport} = await discoverPeripherals();
    for (let startCount = 2; startCount <= 5; startCount += 1) {
      const stopScan = gateway.scan();
      await jest.advanceTimersByTimeAsync(1000);
      stopScan();
    }

    gateway.scan();
    await jest.advanceTimersByTimeAsync(26_000);
    expect(transport.scanMode).toBeNull();
    await jest.advanceTimersByTimeAsync(1000);
    expect(transport.scanMode).toBe('lowLatency');
  });

  it('pauses in the background', async () => {
    const {gateway, transport} = await discoverPeripherals();
    gateway.scan();
    await jest.advanceTimersByTimeAsync(10);

    gateway.enterBackground();

    expect(transport.scanMode).toBeNull();
  });

  it('pauses while a nearby device connects', async () => {
    const laser = Object.assign(new FakeBoschLaser(), {connectionDelayMs: 2000});
    const {gateway, transport} = await connectPeripherals(laser);

    gateway.scan();
    await jest.advanceTimersByTimeAsync(1000);

    expect(transport.scanMode).toBeNull();
  });

  it('continues while an attempt waits for an absent device', async () => {
    const laser = new FakeBoschLaser();
    const {gateway, transport, getDevice} = await connectPeripherals(laser);
    laser.connectionDelayMs = 15_000;
    laser.setPoweredOn(false);

    gateway.scan();
    await jest.advanceTimersByTimeAsync(5000);

    expect([getDevice().state, transport.scanMode]).toEqual(['connecting', 'lowLatency']);
  });
});

describe('watchKnownDevices', () => {
  it('does not scan while every known device is connected', async () => {
    const {gateway, transport} = await connectPeripherals(new FakeBoschLaser());

    gateway.watchKnownDevices();
    await jest.advanceTimersByTimeAsync(1000);

    expect(transport.scanMode).toBeNull();
  });

  it('restarts a failed scan', async () => {
    const laser = new FakeBoschLaser();
    const {gateway, transport, getDevice} = await connectPeripherals(laser);
    transport.scanFailure = 'scanFailed';
    gateway.watchKnownDevices();
    laser.setPoweredOn(false);
    await jest.advanceTimersByTimeAsync(8000);

    transport.scanFailure = null;
    laser.setPoweredOn(true);
    await jest.advanceTimersByTimeAsync(31_000);

    expect(getDevice().state).toBe('connected');
  });
});
