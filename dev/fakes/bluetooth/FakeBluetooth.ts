import {FakeBleTransport} from './FakeBleTransport';
import {BOSCH_PROFILES, FakeBoschLaser} from './FakeBoschLaser';
import {FakeFnirsiLaser} from './FakeFnirsiLaser';
import {FakeGoveeLight} from './FakeGoveeLight';
import {FakeHueLight} from './FakeHueLight';
import type {FakeLaser} from './FakeLaser';
import {FakeLeicaClassicLaser, FakeLeicaCompositeLaser} from './FakeLeicaLaser';
import type {FakeLight} from './FakeLight';
import {FakeMileseeyLaser} from './FakeMileseeyLaser';
import {FakeTrionesLight} from './FakeTrionesLight';

/** A fake radio with every supported family in range. Only `laser` and `light` start switched on. */
export class FakeBluetooth {
  readonly lasers: FakeLaser[] = [
    ...Object.values(BOSCH_PROFILES).map(profile => new FakeBoschLaser(profile)),
    new FakeLeicaClassicLaser(),
    new FakeLeicaCompositeLaser(),
    new FakeMileseeyLaser(),
    new FakeFnirsiLaser(),
  ];
  readonly lights: FakeLight[] = [new FakeGoveeLight(), new FakeTrionesLight(), new FakeHueLight()];
  readonly transport = new FakeBleTransport([...this.lasers, ...this.lights]);
  /** The laser and the light that the preview panel and the test utilities drive. */
  laser = this.lasers[0];
  light = this.lights[0];

  constructor() {
    this.transport.peripherals.forEach(peripheral =>
      peripheral.setPoweredOn(peripheral === this.laser || peripheral === this.light),
    );
  }
}
