import type {DriverReporter} from '../DeviceDriver';
import type {LaserProblem} from '../DeviceGateway';

/** The same value from the same device within this time is a duplicate. */
export const DUPLICATE_WINDOW_MS = 300;

export type LaserFrame =
  {kind: 'distance'; valueMm: number} | {kind: LaserProblem} | {kind: 'ignored'};

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** NaN, infinity, zero and negative values are failed measurements. */
export function createDistanceFrame(metres: number): LaserFrame {
  return Number.isFinite(metres) && metres > 0
    ? {kind: 'distance', valueMm: Math.round(metres * 1000)}
    : {kind: 'measurementError'};
}

/** Reports a distance as confirmed, or a problem. */
export function reportLaserFrame(reporter: DriverReporter, frame: LaserFrame): void {
  if (frame.kind === 'distance') {
    reporter.reportDistance(frame.valueMm, true);
  } else if (frame.kind !== 'ignored') {
    reporter.reportProblem(frame.kind);
  }
}
