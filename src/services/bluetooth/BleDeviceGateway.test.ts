import fc from 'fast-check';
import {BOSCH_MODES, FakeBoschLaser} from '../../../dev/fakes/bluetooth/FakeBoschLaser';
import {FakeGoveeLight} from '../../../dev/fakes/bluetooth/FakeGoveeLight';
import {FakeLeicaClassicLaser} from '../../../dev/fakes/bluetooth/FakeLeicaLaser';
import {FakeMileseeyLaser} from '../../../dev/fakes/bluetooth/FakeMileseeyLaser';
import {connectPeripherals} from '../../../test/support/gateway';

describe('duplicate filter', () => {
  it.each([
    [300, [2400]],
    [301, [2400, 2400]],
  ])('given the same value after %i ms, delivers %j', async (delayMs, expectedValuesMm) => {
    const laser = new FakeBoschLaser();
    const {valuesMm} = await connectPeripherals(laser);

    laser.sendReading(2400);
    jest.advanceTimersByTime(delayMs);
    laser.sendReading(2400);

    expect(valuesMm).toEqual(expectedValuesMm);
  });

  it('drops a duplicate that follows a different value', async () => {
    const laser = new FakeBoschLaser();
    const {valuesMm} = await connectPeripherals(laser);

    [2400, 900, 2400].forEach(valueMm => laser.sendReading(valueMm));

    expect(valuesMm).toEqual([2400, 900]);
  });

  it('keeps the same value from two devices', async () => {
    const lasers = [new FakeBoschLaser(), new FakeMileseeyLaser()];
    const {readings} = await connectPeripherals(...lasers);

    lasers.forEach(laser => laser.sendReading(2400));

    expect(readings).toEqual([
      {deviceId: 'fake-bosch-glm-50', valueMm: 2400, isConfirmed: true},
      {deviceId: 'fake-mileseey-p7', valueMm: 2400, isConfirmed: true},
    ]);
  });
});

describe('range filter', () => {
  it.each([50, 200_000])('delivers %i mm', async valueMm => {
    const laser = new FakeBoschLaser();
    const {valuesMm} = await connectPeripherals(laser);

    laser.sendReading(valueMm);

    expect(valuesMm).toEqual([valueMm]);
  });

  it.each([49, 200_001])('replaces %i mm with a notice', async valueMm => {
    const laser = new FakeBoschLaser();
    const {valuesMm, noticeCodes} = await connectPeripherals(laser);

    laser.sendReading(valueMm);

    expect({valuesMm, noticeCodes}).toEqual({valuesMm: [], noticeCodes: ['outOfRange']});
  });
});

describe('battery', () => {
  it.each([
    [82, 82],
    [0, null],
    [101, null],
  ])('maps a Battery Service level of %i to %p', async (level, expectedPct) => {
    const laser = new FakeLeicaClassicLaser();
    laser.setBattery(level);

    const {getDevice} = await connectPeripherals(laser);

    expect(getDevice().batteryPct).toBe(expectedPct);
  });

  it('gives one notice as the level falls below the threshold', async () => {
    const laser = new FakeLeicaClassicLaser();
    const {noticeCodes} = await connectPeripherals(laser);

    [16, 15, 14].forEach(batteryPct => laser.setBattery(batteryPct));

    expect(noticeCodes).toEqual(['lowBattery']);
  });

  it('clears the previous level on reconnection', async () => {
    const laser = new FakeBoschLaser();
    const {getDevice} = await connectPeripherals(laser);
    laser.setBattery(30);

    laser.dropLink();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getDevice().batteryPct).toBeNull();
  });

  it('stays connected when the level cannot be read', async () => {
    const laser = new FakeLeicaClassicLaser();
    jest.spyOn(laser, 'handleRead').mockImplementation(() => {
      throw new Error('Read failed');
    });

    const {getDevice} = await connectPeripherals(laser);

    expect(getDevice()).toMatchObject({state: 'connected', batteryPct: null});
  });
});

describe('forget', () => {
  it('stops a light’s keep-alive', async () => {
    const light = new FakeGoveeLight();
    const {gateway} = await connectPeripherals(light);

    gateway.forget(light.id);

    expect(jest.getTimerCount()).toBe(0);
  });

  it('cancels a scheduled retry', async () => {
    const laser = new FakeBoschLaser();
    const {gateway} = await connectPeripherals(laser);
    laser.dropLink();
    await jest.advanceTimersByTimeAsync(500);

    gateway.forget(laser.id);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('1,000 readings with duplicates, split and corrupt frames and link losses', () => {
  const createFrame = (laser, valueMm) => laser.createEvent(BOSCH_MODES.distance, valueMm / 1000);

  // Each sends `valueMm` as one valid reading. Every other value must not be delivered.
  const SCENARIOS = {
    clean: (laser, valueMm) => laser.sendReading(valueMm),
    duplicateValue(laser, valueMm) {
      laser.sendReading(valueMm);
      jest.advanceTimersByTime(200);
      laser.sendReading(valueMm);
    },
    duplicateFrame(laser, valueMm) {
      const frame = createFrame(laser, valueMm);
      laser.sendBytes(frame);
      laser.sendBytes(frame);
    },
    splitFrame(laser, valueMm, byteIndex) {
      const frame = createFrame(laser, valueMm);
      laser.sendBytes(frame.slice(0, byteIndex));
      laser.sendBytes(frame.slice(byteIndex));
    },
    corruptFrame(laser, valueMm, byteIndex) {
      const frame = createFrame(laser, valueMm + 1);
      frame[byteIndex] ^= 0x10;
      laser.sendBytes(frame);
      laser.sendReading(valueMm);
    },
    truncatedFrame(laser, valueMm, byteIndex) {
      laser.sendBytes(createFrame(laser, valueMm + 1).slice(0, byteIndex));
      laser.sendReading(valueMm);
    },
    async linkLoss(laser, valueMm, byteIndex) {
      laser.sendBytes(createFrame(laser, valueMm + 1).slice(0, byteIndex));
      laser.dropLink();
      laser.sendReading(valueMm + 2);
      await jest.advanceTimersByTimeAsync(1000);
      laser.sendReading(valueMm);
    },
  };

  const steps = fc.sample(
    fc.record({
      scenario: fc.constantFrom(...Object.keys(SCENARIOS)),
      valueMm: fc.integer({min: 50, max: 200_000}),
      byteIndex: fc.integer({min: 1, max: 19}),
    }),
    {seed: 5, numRuns: 1000},
  );

  async function runSteps(laser) {
    const fixture = await connectPeripherals(laser);
    fixture.gateway.watchKnownDevices();
    for (const {scenario, valueMm, byteIndex} of steps) {
      await SCENARIOS[scenario](laser, valueMm, byteIndex);
      jest.advanceTimersByTime(301);
    }
    return fixture;
  }

  it('delivers each valid reading exactly once, in order', async () => {
    const {valuesMm} = await runSteps(new FakeBoschLaser());

    expect(valuesMm).toEqual(steps.map(step => step.valueMm));
  });

  it('leaves no timer, subscription or scan after forget', async () => {
    const laser = new FakeBoschLaser();
    const {gateway, transport} = await runSteps(laser);

    gateway.forget(laser.id);

    expect(jest.getTimerCount()).toBe(0);
    expect(laser.subscribedUuids).toEqual([]);
    expect(transport.scanMode).toBeNull();
  });
});
