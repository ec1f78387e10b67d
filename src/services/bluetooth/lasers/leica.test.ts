import {encodeFloat32} from '../../../../dev/fakes/bluetooth/byteEncoding';
import {
  FakeLeicaClassicLaser,
  FakeLeicaCompositeLaser,
  getLeicaUuid,
} from '../../../../dev/fakes/bluetooth/FakeLeicaLaser';
import {connectPeripherals} from '../../../../test/support/gateway';
import {decodeLaserFrame} from './leica';

const DISTANCE_UUID = getLeicaUuid('0101');

it('ignores an inclination', () => {
  expect(decodeLaserFrame(Uint8Array.from(encodeFloat32(0.7)), getLeicaUuid('0103'))).toEqual({
    kind: 'ignored',
  });
});

it.each([NaN, Infinity, -1])('decodes %d m as a failed measurement', metres => {
  expect(decodeLaserFrame(Uint8Array.from(encodeFloat32(metres)), DISTANCE_UUID)).toEqual({
    kind: 'measurementError',
  });
});

it('does not confirm a value with an unknown unit code', async () => {
  const laser = new FakeLeicaClassicLaser();
  const {readings} = await connectPeripherals(laser);

  laser.sendArea(12.5);

  expect(readings).toMatchObject([{valueMm: 12_500, isConfirmed: false}]);
});

it('does not confirm a value that is repeated before its unknown unit code', async () => {
  const laser = new FakeLeicaClassicLaser();
  const {readings} = await connectPeripherals(laser);

  laser.sendPacket(DISTANCE_UUID, encodeFloat32(12.5));
  laser.sendArea(12.5);

  expect(readings).toMatchObject([{valueMm: 12_500, isConfirmed: false}]);
});

it('confirms distances, in order, when no unit code follows within 250 ms', async () => {
  const laser = new FakeLeicaClassicLaser();
  const {readings} = await connectPeripherals(laser);

  laser.sendPacket(DISTANCE_UUID, encodeFloat32(1.5));
  laser.sendPacket(DISTANCE_UUID, encodeFloat32(2.5));
  jest.advanceTimersByTime(250);

  expect(readings).toMatchObject([
    {valueMm: 1500, isConfirmed: true},
    {valueMm: 2500, isConfirmed: true},
  ]);
});

it.each([
  ['classic', FakeLeicaClassicLaser],
  ['composite', FakeLeicaCompositeLaser],
])('triggers a measurement on the %s profile', async (_profile, LaserClass) => {
  const laser = Object.assign(new LaserClass(), {targetDistanceMm: 5120});
  const {gateway, valuesMm} = await connectPeripherals(laser);

  await gateway.triggerMeasurement(laser.id);

  expect(valuesMm).toEqual([5120]);
});
