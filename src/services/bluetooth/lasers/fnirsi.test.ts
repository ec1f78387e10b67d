import {FakeFnirsiLaser} from '../../../../dev/fakes/bluetooth/FakeFnirsiLaser';
import {connectPeripherals} from '../../../../test/support/gateway';
import {decodeLaserFrame} from './fnirsi';

let laser;
beforeEach(() => {
  laser = new FakeFnirsiLaser();
});

it('ignores a length packet truncated to the default MTU', () => {
  const packet = Buffer.from('0015' + '02011400000000' + '02051400000bb8' + '02061400', 'hex');

  expect(decodeLaserFrame(Uint8Array.from(packet))).toEqual({kind: 'ignored'});
});

it('replaces a length in feet with a wrongUnit notice', async () => {
  const {valuesMm, noticeCodes} = await connectPeripherals(laser);
  laser.unitCode = 1;

  laser.sendReading(3000);
  jest.advanceTimersByTime(1000);

  expect({valuesMm, noticeCodes}).toEqual({valuesMm: [], noticeCodes: ['wrongUnit']});
});

it('replaces an area with a wrongMode notice', async () => {
  const {valuesMm, noticeCodes} = await connectPeripherals(laser);

  laser.sendArea(12.5);
  jest.advanceTimersByTime(1000);

  expect({valuesMm, noticeCodes}).toEqual({valuesMm: [], noticeCodes: ['wrongMode']});
});

it.each([
  ['changing', [3000, 3004, 3009, 3011]],
  ['constant', [3011, 3011, 3011, 3011]],
])('delivers a rapid stream of %s values unconfirmed', async (_description, samplesMm) => {
  const {readings} = await connectPeripherals(laser);

  for (const sampleMm of samplesMm) {
    laser.sendReading(sampleMm);
    jest.advanceTimersByTime(200);
  }
  jest.advanceTimersByTime(1000);

  expect(readings.filter(reading => reading.isConfirmed)).toEqual([]);
  expect(readings.at(-1).valueMm).toBe(3011);
});

it('confirms a single measurement after a stream has ended', async () => {
  const {readings} = await connectPeripherals(laser);
  [3000, 3004].forEach(sampleMm => laser.sendReading(sampleMm));
  jest.advanceTimersByTime(1000);

  laser.sendReading(820);
  jest.advanceTimersByTime(1000);

  expect(readings.at(-1)).toMatchObject({valueMm: 820, isConfirmed: true});
});

it('does not take a duplicate notification for a stream', async () => {
  const {readings} = await connectPeripherals(laser);

  [3000, 3000].forEach(sampleMm => laser.sendReading(sampleMm));
  jest.advanceTimersByTime(1000);

  expect(readings).toMatchObject([{valueMm: 3000, isConfirmed: true}]);
});
