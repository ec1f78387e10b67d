import {formatHex} from '../../../../dev/fakes/bluetooth/byteEncoding';
import {
  BOSCH_MODES,
  BOSCH_PROFILES,
  FakeBoschLaser,
} from '../../../../dev/fakes/bluetooth/FakeBoschLaser';
import {connectPeripherals} from '../../../../test/support/gateway';

const HEARTBEAT = [0xc0, 0x11, 0x00, 0x3a];

let laser;
beforeEach(() => {
  laser = new FakeBoschLaser(BOSCH_PROFILES.glm5027);
});

describe('events', () => {
  it.each([0, 1, 2, 3])('accepts a distance from reference edge %i', async referenceEdge => {
    const {valuesMm} = await connectPeripherals(laser);
    laser.referenceEdge = referenceEdge;

    laser.sendReading(1843);

    expect(valuesMm).toEqual([1843]);
  });

  it.each([
    ['area', ['wrongMode']],
    ['angle', ['wrongMode']],
    ['continuous', ['wrongMode']],
    ['error', ['measurementError']],
    ['modeChange', []],
    ['laser', []],
  ])('gives no length for a %s event, and the notices %j', async (modeName, expectedCodes) => {
    const {valuesMm, noticeCodes} = await connectPeripherals(laser);

    laser.sendEvent(BOSCH_MODES[modeName], 1);

    expect({valuesMm, noticeCodes}).toEqual({valuesMm: [], noticeCodes: expectedCodes});
  });

  it('gives one notice for a continuous stream', async () => {
    const {noticeCodes} = await connectPeripherals(laser);

    for (let sampleIndex = 0; sampleIndex < 20; sampleIndex += 1) {
      laser.sendEvent(BOSCH_MODES.continuous, 2);
      jest.advanceTimersByTime(500);
    }

    expect(noticeCodes).toEqual(['wrongMode']);
  });

  it('reads the charge level', async () => {
    const {getDevice} = await connectPeripherals(laser);

    laser.setBattery(64);

    expect(getDevice().batteryPct).toBe(64);
  });

  it('reports the low-battery flag once', async () => {
    const {noticeCodes} = await connectPeripherals(laser);
    laser.batteryPct = 5;

    laser.sendReading(1000);
    laser.sendReading(2000);

    expect(noticeCodes).toEqual(['lowBattery']);
  });
});

describe('framing', () => {
  it('does not read a heartbeat as a length', async () => {
    const {valuesMm} = await connectPeripherals(laser);

    laser.sendBytes(HEARTBEAT);
    laser.sendReading(1843);

    expect(valuesMm).toEqual([1843]);
  });

  it('reassembles a frame that arrives one byte at a time', async () => {
    const {valuesMm} = await connectPeripherals(laser);

    laser.createEvent(BOSCH_MODES.distance, 1.843).forEach(byte => laser.sendBytes([byte]));

    expect(valuesMm).toEqual([1843]);
  });

  it('finds a frame that shares its packets with heartbeats', async () => {
    const {valuesMm} = await connectPeripherals(laser);
    const bytes = [...HEARTBEAT, ...laser.createEvent(BOSCH_MODES.distance, 1.843), ...HEARTBEAT];

    laser.sendBytes(bytes.slice(0, 20));
    laser.sendBytes(bytes.slice(20));

    expect(valuesMm).toEqual([1843]);
  });

  it('drops an identical frame that arrives after the duplicate window', async () => {
    const {valuesMm} = await connectPeripherals(laser);
    const frame = laser.createEvent(BOSCH_MODES.distance, 1.843);

    laser.sendBytes(frame);
    jest.advanceTimersByTime(1000);
    laser.sendBytes(frame);

    expect(valuesMm).toEqual([1843]);
  });
});

describe('handshake', () => {
  it('subscribes only to the data characteristic', async () => {
    await connectPeripherals(laser);

    expect(laser.subscribedUuids).toEqual(['02a6c0d1-0451-4000-b000-fb3210111989']);
  });

  it('is not connected before the AutoSync reply', async () => {
    laser.isResponsive = false;

    const {getDevice} = await connectPeripherals(laser);

    expect(getDevice().state).toBe('connecting');
  });

  it('repeats an unanswered AutoSync', async () => {
    laser.isResponsive = false;
    const {getDevice} = await connectPeripherals(laser);

    laser.isResponsive = true;
    await jest.advanceTimersByTimeAsync(1500);

    expect(getDevice().state).toBe('connected');
  });

  it('fails with noReply after three unanswered requests', async () => {
    laser.isResponsive = false;
    const {getDevice} = await connectPeripherals(laser);

    await jest.advanceTimersByTimeAsync(4500);

    expect(getDevice()).toMatchObject({state: 'error', failure: 'noReply'});
  });

  it('rejects a GLM 100 C', async () => {
    const {glm50} = BOSCH_PROFILES;
    const characteristicUuids = [
      ...glm50.characteristicUuids,
      '00004302-0000-0041-5253-534f46540000',
    ];

    const {getDevice} = await connectPeripherals(
      new FakeBoschLaser({...glm50, characteristicUuids}),
    );

    expect(getDevice().failure).toBe('unsupportedDevice');
  });
});

describe('remote trigger', () => {
  it('presses the measure button twice when the laser is off', async () => {
    const {gateway} = await connectPeripherals(laser);
    const handleWrite = jest.spyOn(laser, 'handleWrite');

    await gateway.triggerMeasurement(laser.id);

    expect(handleWrite.mock.calls.map(([, bytes]) => formatHex(bytes))).toEqual([
      'c05601001e',
      'c05601001e',
    ]);
  });

  it('presses once when the laser is already on', async () => {
    const {gateway} = await connectPeripherals(laser);
    laser.pressMeasureButton();
    const handleWrite = jest.spyOn(laser, 'handleWrite');

    await gateway.triggerMeasurement(laser.id);

    expect(handleWrite).toHaveBeenCalledTimes(1);
  });

  it('delivers the measured distance', async () => {
    const {gateway, valuesMm} = await connectPeripherals(laser);
    laser.targetDistanceMm = 5120;

    await gateway.triggerMeasurement(laser.id);

    expect(valuesMm).toEqual([5120]);
  });

  it('rejects if the laser does not switch on', async () => {
    const {gateway} = await connectPeripherals(laser);
    laser.isResponsive = false;

    const result = Promise.all([
      gateway.triggerMeasurement(laser.id),
      jest.advanceTimersByTimeAsync(3000),
    ]);

    await expect(result).rejects.toThrow('No laser-on event');
  });
});
