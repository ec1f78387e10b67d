import {FakeBleTransport} from './FakeBleTransport';
import {FakeBoschLaser} from './FakeBoschLaser';
import type {FakeLaser} from './FakeLaser';

/** A fake radio and the peripherals in its range. */
export class FakeBluetooth {
  laser: FakeLaser = new FakeBoschLaser();
  readonly transport = new FakeBleTransport([this.laser]);
}
