import {BleError, BleManager} from 'react-native-ble-plx';
import {BlePlxTransport} from './BlePlxTransport';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

const DEVICE_ID = 'AA:BB:CC:00:11:22';
const UUID = '0000ffb2-0000-1000-8000-00805f9b34fb';

const createError = fields => new BleError(fields, {});
const createPendingPromise = () => new Promise(() => {});

let subscription, characteristic, device, manager, controller, transport;

beforeEach(() => {
  jest.useFakeTimers();
  subscription = {remove: jest.fn()};
  characteristic = {
    uuid: UUID.toUpperCase(),
    read: jest.fn(async () => ({value: 'wP8='})),
    writeWithResponse: jest.fn(async () => {}),
    writeWithoutResponse: jest.fn(async () => {}),
    monitor: jest.fn(() => subscription),
  };
  device = {
    id: DEVICE_ID,
    onDisconnected: jest.fn(() => subscription),
    discoverAllServicesAndCharacteristics: jest.fn(async () => device),
    services: async () => [{characteristics: async () => [characteristic]}],
  };
  manager = {
    state: jest.fn(async () => 'PoweredOn'),
    onStateChange: jest.fn(),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    connectToDevice: jest.fn(async () => device),
    cancelDeviceConnection: jest.fn(async () => device),
  };
  BleManager.mockReset().mockImplementation(() => manager);
  controller = new AbortController();
  transport = new BlePlxTransport();
});

function connectDevice(signal = controller.signal) {
  return transport.connect(DEVICE_ID, 15_000, signal);
}

function startScan() {
  const listener = {onAdvertisement: jest.fn(), onFailure: jest.fn()};
  transport.startScan('lowLatency', listener);
  return {listener, emitScanEvent: manager.startDeviceScan.mock.lastCall[2]};
}

describe('manager', () => {
  it('is not constructed before its first use', () => {
    expect(BleManager).not.toHaveBeenCalled();
  });

  it('reports the current radio state, then each change', async () => {
    const listener = jest.fn();
    transport.monitorRadioState(listener);
    await jest.advanceTimersByTimeAsync(0);

    ['Resetting', 'PoweredOff'].forEach(state => manager.onStateChange.mock.lastCall[0](state));

    expect(listener.mock.calls.flat()).toEqual(['poweredOn', 'unknown', 'poweredOff']);
  });
});

describe('scan', () => {
  it('has no service filter and allows repeated advertisements', () => {
    startScan();

    expect(manager.startDeviceScan).toHaveBeenCalledWith(
      null,
      {scanMode: 2, allowDuplicates: true},
      expect.any(Function),
    );
  });

  it.each([
    [
      {localName: 'New', name: 'Cached', serviceUUIDs: null},
      {names: ['New', 'Cached'], serviceUuids: []},
    ],
    [
      {localName: null, name: null, serviceUUIDs: ['FFB2']},
      {names: [], serviceUuids: [UUID]},
    ],
  ])('converts the result %j', (fields, expectedFields) => {
    const {listener, emitScanEvent} = startScan();

    emitScanEvent(null, {id: DEVICE_ID, rssi: -70, ...fields});

    expect(listener.onAdvertisement).toHaveBeenCalledWith({
      deviceId: DEVICE_ID,
      rssiDbm: -70,
      ...expectedFields,
    });
  });

  it.each([
    [601, 'locationOff'],
    [600, 'scanFailed'],
  ])('maps error code %i to %s', (errorCode, expectedFailure) => {
    const {listener, emitScanEvent} = startScan();

    emitScanEvent(createError({errorCode}), null);

    expect(listener.onFailure).toHaveBeenCalledWith(expectedFailure);
  });
});

describe('connect', () => {
  it('passes the timeout and leaves autoConnect off', async () => {
    await connectDevice();

    expect(manager.connectToDevice).toHaveBeenCalledWith(DEVICE_ID, {timeout: 15_000});
  });

  it('discovers again on every connection', async () => {
    await connectDevice();
    controller.abort();

    await connectDevice(new AbortController().signal);

    expect(device.discoverAllServicesAndCharacteristics).toHaveBeenCalledTimes(2);
  });

  it('cancels a pending attempt on abort', async () => {
    manager.connectToDevice.mockImplementation(createPendingPromise);
    connectDevice();
    await jest.advanceTimersByTimeAsync(0);

    controller.abort();

    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
  });

  it('closes a connection that completes after the abort', async () => {
    manager.connectToDevice.mockImplementation(async () => {
      controller.abort();
      manager.cancelDeviceConnection.mockClear();
      return device;
    });

    await expect(connectDevice()).rejects.toThrow('aborted');

    expect(manager.cancelDeviceConnection).toHaveBeenCalledWith(DEVICE_ID);
  });

  it('waits for the previous connection to close', async () => {
    manager.cancelDeviceConnection.mockImplementation(createPendingPromise);
    await connectDevice();
    controller.abort();

    connectDevice(new AbortController().signal);
    await jest.advanceTimersByTimeAsync(0);

    expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['rejects', () => Promise.reject(createError({errorCode: 205}))],
    ['never settles', createPendingPromise],
  ])('proceeds if closing the previous connection %s', async (_description, cancelConnection) => {
    manager.cancelDeviceConnection.mockImplementation(cancelConnection);
    await connectDevice();
    controller.abort();

    connectDevice(new AbortController().signal);
    await jest.advanceTimersByTimeAsync(5000);

    expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
  });
});

describe('link', () => {
  it.each([
    [true, 'writeWithResponse'],
    [false, 'writeWithoutResponse'],
  ])(
    'given isWritableWithResponse %s, calls %s with base64',
    async (isWritableWithResponse, methodName) => {
      characteristic.isWritableWithResponse = isWritableWithResponse;
      const link = await connectDevice();

      await link.writeValue(UUID, Uint8Array.of(0xc0, 0xff));

      expect(characteristic[methodName]).toHaveBeenCalledWith('wP8=');
    },
  );

  it('decodes a read value to bytes', async () => {
    const link = await connectDevice();

    expect(await link.readValue(UUID)).toEqual(Uint8Array.of(0xc0, 0xff));
  });

  it('delivers notifications as bytes until the abort', async () => {
    const listener = jest.fn();
    (await connectDevice()).monitorValue(UUID, listener);
    const [emitMonitorEvent] = characteristic.monitor.mock.lastCall;

    emitMonitorEvent(null, {value: 'wP8='});
    controller.abort();
    emitMonitorEvent(null, {value: 'AQ=='});

    expect(listener.mock.calls).toEqual([[Uint8Array.of(0xc0, 0xff)]]);
  });

  it('removes the monitor and disconnect subscriptions on abort', async () => {
    (await connectDevice()).monitorValue(UUID, jest.fn());

    controller.abort();

    expect(subscription.remove).toHaveBeenCalledTimes(2);
  });

  it('reports a disconnect event as a loss', async () => {
    const link = await connectDevice();

    device.onDisconnected.mock.lastCall[0](null, device);

    await expect(link.loss).rejects.toThrow('disconnected');
  });

  it('reports a failed monitor as a loss', async () => {
    const link = await connectDevice();
    link.monitorValue(UUID, jest.fn());

    characteristic.monitor.mock.lastCall[0](createError({errorCode: 403}), null);

    await expect(link.loss).rejects.toMatchObject({errorCode: 403});
  });

  it('reports no loss for a failed optional monitor', async () => {
    const link = await connectDevice();
    const lossListener = jest.fn();
    link.loss.catch(lossListener);
    link.monitorValue(UUID, jest.fn(), {isOptional: true});

    characteristic.monitor.mock.lastCall[0](createError({errorCode: 403}), null);
    await jest.advanceTimersByTimeAsync(0);

    expect(lossListener).not.toHaveBeenCalled();
  });

  it('reports no loss for an intentional disconnection', async () => {
    const lossListener = jest.fn();
    (await connectDevice()).loss.catch(lossListener);

    controller.abort();
    device.onDisconnected.mock.lastCall[0](null, device);
    await jest.advanceTimersByTimeAsync(0);

    expect(lossListener).not.toHaveBeenCalled();
  });

  it.each([{attErrorCode: 5}, {attErrorCode: 15}, {androidErrorCode: 137}])(
    'maps %j to pairingRequired',
    async fields => {
      characteristic.read.mockRejectedValue(createError({errorCode: 402, ...fields}));
      const link = await connectDevice();

      await expect(link.readValue(UUID)).rejects.toMatchObject({failure: 'pairingRequired'});
    },
  );

  it('times out an operation after 30 s', async () => {
    characteristic.read.mockImplementation(createPendingPromise);
    const link = await connectDevice();

    const result = Promise.all([link.readValue(UUID), jest.advanceTimersByTimeAsync(30_000)]);

    await expect(result).rejects.toThrow('exceeded 30000 ms');
  });
});
