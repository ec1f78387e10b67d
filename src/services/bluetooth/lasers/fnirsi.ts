import {scheduleCallback} from '../abortableTimers';
import {expandUuid} from '../BleTransport';
import {requireCharacteristic, type DeviceDriver, type DriverReporter} from '../DeviceDriver';
import {
  createDataView,
  createDistanceFrame,
  DUPLICATE_WINDOW_MS,
  reportLaserFrame,
  type LaserFrame,
} from './laserFrame';

const DATA_UUID = expandUuid('ee02');

// A length packet has 23 bytes, and the default MTU carries 20.
const REQUIRED_MTU = 64;

// A packet is 00, the payload length, then records of 02, a tag, 14 and a big-endian uint32.
const HEADER_LENGTH = 2;
const RECORD_LENGTH = 7;
const TAGS = {kind: 0x01, result: 0x05, unit: 0x06};
const LENGTH_KIND = 0;
const METRES_UNIT = 0;

// No field marks continuous measuring, so samples closer together than this count as a stream.
const STREAM_GAP_MS = 600;

/** Returns the values by tag, or null if the packet is truncated or malformed. */
function parseRecords(bytes: Uint8Array): Map<number, number> | null {
  const payloadLength = bytes.length - HEADER_LENGTH;
  if (bytes[0] !== 0 || bytes[1] !== payloadLength || payloadLength % RECORD_LENGTH !== 0) {
    return null;
  }
  const records = new Map<number, number>();
  for (let offset = HEADER_LENGTH; offset < bytes.length; offset += RECORD_LENGTH) {
    if (bytes[offset] !== 0x02 || bytes[offset + 2] !== 0x14) {
      return null;
    }
    records.set(bytes[offset + 1], createDataView(bytes).getUint32(offset + 3));
  }
  return records;
}

export function decodeLaserFrame(bytes: Uint8Array): LaserFrame {
  const records = parseRecords(bytes);
  const resultMm = records?.get(TAGS.result);
  if (!records || resultMm === undefined) {
    return {kind: 'ignored'};
  }
  if (records.get(TAGS.kind) !== LENGTH_KIND) {
    return {kind: 'wrongMode'};
  }
  // The scale of the result is known only for metres.
  return records.get(TAGS.unit) === METRES_UNIT
    ? createDistanceFrame(resultMm / 1000)
    : {kind: 'wrongUnit'};
}

/** Returns a sample handler that confirms a distance only after no other sample has followed it. */
function createStreamDetector(
  reporter: DriverReporter,
  signal: AbortSignal,
): (valueMm: number) => void {
  let previousSample: {valueMm: number; timeMs: number; cancelTimeout: () => void} | null = null;

  return valueMm => {
    if (
      valueMm === previousSample?.valueMm &&
      Date.now() - previousSample.timeMs <= DUPLICATE_WINDOW_MS
    ) {
      return;
    }
    const isInStream = previousSample !== null;
    if (isInStream) {
      reporter.reportDistance(valueMm, false);
    }
    const handleGap = () => {
      previousSample = null;
      if (!isInStream) {
        reporter.reportDistance(valueMm, true);
      }
    };
    previousSample?.cancelTimeout();
    previousSample = {
      valueMm,
      timeMs: Date.now(),
      cancelTimeout: scheduleCallback(handleGap, STREAM_GAP_MS, signal),
    };
  };
}

export const fnirsiDriver: DeviceDriver = {
  id: 'fnirsi',
  type: 'laser',
  defaultName: 'FNIRSI IR40',
  namePattern: /^fnirsi/i,
  advertisedServiceUuids: [expandUuid('ee01')],
  async initializeLink(link, reporter) {
    requireCharacteristic(link, DATA_UUID);
    await link.requestMtu(REQUIRED_MTU);
    const handleSample = createStreamDetector(reporter, link.signal);
    link.monitorValue(DATA_UUID, bytes => {
      const frame = decodeLaserFrame(bytes);
      if (frame.kind === 'distance') {
        handleSample(frame.valueMm);
      } else {
        reportLaserFrame(reporter, frame);
      }
    });
    return {};
  },
};
