import fc from 'fast-check';
import {FakeBluetooth} from '../../../../dev/fakes/bluetooth/FakeBluetooth';
import {getLeicaUuid} from '../../../../dev/fakes/bluetooth/FakeLeicaLaser';
import {FakePeripheral} from '../../../../dev/fakes/bluetooth/FakePeripheral';
import {connectPeripherals} from '../../../../test/support/gateway';
import {decodeLaserFrame as decodeBoschFrame} from './bosch';
import {decodeLaserFrame as decodeFnirsiFrame} from './fnirsi';
import {decodeLaserFrame as decodeLeicaFrame} from './leica';
import {decodeLaserFrame as decodeMileseeyFrame} from './mileseey';

const laserCases = new FakeBluetooth().lasers.map((laser, index) => [laser.profile.label, index]);

describe.each(laserCases)('%s', (_label, laserIndex) => {
  let laser;
  beforeEach(() => {
    laser = new FakeBluetooth().lasers[laserIndex];
    laser.setPoweredOn(true);
  });

  it('delivers a measurement, and nothing on connection', async () => {
    const {readings} = await connectPeripherals(laser);

    laser.sendReading(3217);
    await jest.advanceTimersByTimeAsync(1000);

    expect(readings).toEqual([{deviceId: laser.id, valueMm: 3217, isConfirmed: true}]);
  });

  it('delivers each measurement once across a reconnection', async () => {
    const {valuesMm} = await connectPeripherals(laser);

    laser.sendReading(3217);
    laser.dropLink();
    await jest.advanceTimersByTimeAsync(1000);
    laser.sendReading(640);
    await jest.advanceTimersByTimeAsync(1000);

    expect(valuesMm).toEqual([3217, 640]);
  });

  it('reports a zero distance as a failed measurement', async () => {
    const {noticeCodes} = await connectPeripherals(laser);

    laser.sendReading(0);

    expect(noticeCodes).toEqual(['measurementError']);
  });

  it('rejects a device with the same advertisement and other characteristics', async () => {
    const {getDevice} = await connectPeripherals(
      new FakePeripheral({...laser.profile, characteristicUuids: []}),
    );

    expect(getDevice()).toMatchObject({state: 'error', failure: 'unsupportedDevice'});
  });
});

it.each([
  ['Bosch', decodeBoschFrame],
  ['Leica classic', bytes => decodeLeicaFrame(bytes, getLeicaUuid('0101'))],
  ['Leica composite', bytes => decodeLeicaFrame(bytes, getLeicaUuid('010d'))],
  ['Mileseey', decodeMileseeyFrame],
  ['FNIRSI', decodeFnirsiFrame],
])(
  'the %s decoder returns no fractional or negative distance for arbitrary bytes',
  (_family, decodeFrame) => {
    fc.assert(
      fc.property(fc.uint8Array({maxLength: 24, size: 'max'}), bytes => {
        const {valueMm = 0} = decodeFrame(bytes);
        expect(Number.isInteger(valueMm) && valueMm >= 0).toBe(true);
      }),
      {seed: 5, numRuns: 1000},
    );
  },
);
