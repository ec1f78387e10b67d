import {FakePeripheral} from './FakePeripheral';

export abstract class FakeLaser extends FakePeripheral {
  /** The distance that a remote trigger measures. */
  targetDistanceMm = 2450;

  /** Sends what the device sends after a single distance measurement. */
  abstract sendReading(valueMm: number): void;

  /** Sends an area result. Absent where nothing is known to distinguish one from a distance. */
  sendArea?(areaM2: number): void;
}
