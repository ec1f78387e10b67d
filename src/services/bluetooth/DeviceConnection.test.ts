import {FakeBoschLaser} from '../../../dev/fakes/bluetooth/FakeBoschLaser';
import {connectPeripherals} from '../../../test/support/gateway';

const RETRY_DURATION_MS = 7000;

let laser;
beforeEach(() => {
  laser = new FakeBoschLaser();
});

async function exhaustRetries() {
  const fixture = await connectPeripherals(laser);
  laser.setPoweredOn(false);
  await jest.advanceTimersByTimeAsync(RETRY_DURATION_MS);
  return fixture;
}

describe('first connection', () => {
  it('waits for a device that takes 64 s', async () => {
    laser.connectionDelayMs = 64_000;
    const {getDevice} = await connectPeripherals(laser);

    await jest.advanceTimersByTimeAsync(64_000);

    expect(getDevice().state).toBe('connected');
  });

  it('can be cancelled', async () => {
    laser.connectionDelayMs = 5000;
    const {gateway, getDevice} = await connectPeripherals(laser);

    gateway.disconnect(laser.id);
    await jest.advanceTimersByTimeAsync(10_000);

    expect([getDevice().state, laser.isConnected]).toEqual(['disconnected', false]);
  });

  it('keeps one attempt in flight when connect is called again', async () => {
    laser.connectionDelayMs = 5000;
    const {gateway, transport} = await connectPeripherals(laser);
    const connect = jest.spyOn(transport, 'connect');

    await gateway.connect(laser.id);

    expect(connect).not.toHaveBeenCalled();
  });

  it('repeats an attempt that fails once', async () => {
    jest.spyOn(laser, 'openLink').mockImplementationOnce(() => {
      throw new Error('GATT status 133');
    });
    const {getDevice} = await connectPeripherals(laser);

    await jest.advanceTimersByTimeAsync(1000);

    expect(getDevice().state).toBe('connected');
  });
});

describe('link loss', () => {
  it('sets the state to disconnected', async () => {
    const {getDevice} = await connectPeripherals(laser);

    laser.dropLink();
    await jest.advanceTimersByTimeAsync(0);

    expect(getDevice()).toMatchObject({state: 'disconnected', isRetrying: true});
  });

  it('retries after 1, 2 and 4 s', async () => {
    const {transport} = await connectPeripherals(laser);
    const lossTimeMs = Date.now();
    const attemptTimesMs = [];
    jest.spyOn(transport, 'connect').mockImplementation(async () => {
      attemptTimesMs.push(Date.now() - lossTimeMs);
      throw new Error('Connection failed');
    });

    laser.dropLink();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(attemptTimesMs).toEqual([1000, 3000, 7000]);
  });

  it('ends in error after the third retry', async () => {
    const {getDevice} = await exhaustRetries();

    expect(getDevice()).toMatchObject({state: 'error', failure: 'unreachable', isRetrying: false});
  });

  it('gives no notice, since lasers switch themselves off', async () => {
    const {noticeCodes} = await exhaustRetries();

    expect(noticeCodes).toEqual([]);
  });

  it('waits for a reconnection that takes 9 s', async () => {
    const {getDevice} = await connectPeripherals(laser);
    laser.connectionDelayMs = 9000;

    laser.dropLink();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getDevice().state).toBe('connected');
  });

  it('restarts the schedule after each successful retry', async () => {
    const {getDevice} = await connectPeripherals(laser);

    for (let lossCount = 0; lossCount < 5; lossCount += 1) {
      laser.dropLink();
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(getDevice().state).toBe('connected');
  });

  it('counts a loss during the handshake as one failed retry', async () => {
    const {transport} = await connectPeripherals(laser);
    const connect = jest.spyOn(transport, 'connect');
    jest.spyOn(laser, 'handleWrite').mockImplementation(() => laser.dropLink());

    laser.dropLink();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(connect).toHaveBeenCalledTimes(3);
  });

  it('does not retry while Bluetooth is off', async () => {
    const {transport} = await connectPeripherals(laser);
    const connect = jest.spyOn(transport, 'connect');

    transport.setRadioState('poweredOff');
    await jest.advanceTimersByTimeAsync(60_000);

    expect(connect).not.toHaveBeenCalled();
  });

  it('does not occur when the app enters the background', async () => {
    const {gateway} = await connectPeripherals(laser);

    gateway.enterBackground();

    expect(laser.isConnected).toBe(true);
  });
});

describe('later reconnection', () => {
  it.each([
    ['the app returns to the foreground', ({gateway}) => gateway.enterForeground()],
    ['the device advertises while watched', ({gateway}) => gateway.watchKnownDevices()],
    [
      'Bluetooth is switched on',
      ({transport}) => ['poweredOff', 'poweredOn'].forEach(state => transport.setRadioState(state)),
    ],
  ])('starts when %s', async (_description, triggerEvent) => {
    const fixture = await exhaustRetries();
    laser.setPoweredOn(true);

    triggerEvent(fixture);
    await jest.advanceTimersByTimeAsync(1000);

    expect(fixture.getDevice().state).toBe('connected');
  });

  it.each(['disconnect', 'forget'])('never follows %s', async methodName => {
    const {gateway} = await connectPeripherals(laser);
    gateway[methodName](laser.id);

    await gateway.enterForeground();
    gateway.scan();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(laser.isConnected).toBe(false);
  });

  it('tries at most every 10 s for a device that advertises while switched off', async () => {
    const {gateway, transport} = await exhaustRetries();
    jest.spyOn(laser, 'isAdvertising').mockReturnValue(true);
    const connect = jest.spyOn(transport, 'connect');

    gateway.watchKnownDevices();
    await jest.advanceTimersByTimeAsync(25_000);

    expect(connect).toHaveBeenCalledTimes(3);
  });
});
