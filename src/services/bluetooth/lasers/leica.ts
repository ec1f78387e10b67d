import {scheduleCallback} from '../abortableTimers';
import type {BleLink} from '../BleTransport';
import {
  requireCharacteristic,
  type DeviceCommands,
  type DeviceDriver,
  type DriverReporter,
} from '../DeviceDriver';
import {createDataView, createDistanceFrame, reportLaserFrame, type LaserFrame} from './laserFrame';

const expandLeicaUuid = (shortId: string) => `3ab1${shortId}-f831-4395-b29d-570977d5bf94`;

const SERVICE_UUID = expandLeicaUuid('0100');
const CLASSIC_DISTANCE_UUID = expandLeicaUuid('0101');
const CLASSIC_UNIT_UUID = expandLeicaUuid('0102');
const CLASSIC_COMMAND_UUID = expandLeicaUuid('0109');
const COMPOSITE_DISTANCE_UUID = expandLeicaUuid('010d');
const COMPOSITE_COMMAND_UUID = expandLeicaUuid('0120');

const FRAME_LENGTHS = {[CLASSIC_DISTANCE_UUID]: 4, [COMPOSITE_DISTANCE_UUID]: 20};

// Classic unit codes 0 to 3 are metric lengths. The rest are undocumented and may be areas or volumes.
const MAX_LENGTH_UNIT_CODE = 3;
const UNIT_TIMEOUT_MS = 250;

/** Both profiles start with a float32 in metres, whatever unit the display shows. */
export function decodeLaserFrame(bytes: Uint8Array, characteristicUuid: string): LaserFrame {
  return bytes.length === FRAME_LENGTHS[characteristicUuid]
    ? createDistanceFrame(createDataView(bytes).getFloat32(0, true))
    : {kind: 'ignored'};
}

/** Holds each distance until its unit code, the next distance or the timeout arrives. */
function monitorClassicProfile(link: BleLink, reporter: DriverReporter): void {
  let pending: {valueMm: number; cancelTimeout: () => void} | null = null;

  const flushDistance = (isConfirmed: boolean) => {
    if (pending) {
      pending.cancelTimeout();
      reporter.reportDistance(pending.valueMm, isConfirmed);
      pending = null;
    }
  };

  link.monitorValue(CLASSIC_DISTANCE_UUID, bytes => {
    const frame = decodeLaserFrame(bytes, CLASSIC_DISTANCE_UUID);
    if (frame.kind !== 'distance') {
      reportLaserFrame(reporter, frame);
      return;
    }
    // A repeated indication must not confirm the value before its unit code arrives.
    if (frame.valueMm !== pending?.valueMm) {
      flushDistance(true);
      const cancelTimeout = scheduleCallback(
        () => flushDistance(true),
        UNIT_TIMEOUT_MS,
        link.signal,
      );
      pending = {valueMm: frame.valueMm, cancelTimeout};
    }
  });
  if (link.hasCharacteristic(CLASSIC_UNIT_UUID)) {
    link.monitorValue(CLASSIC_UNIT_UUID, bytes =>
      flushDistance(
        bytes.length === 2 && createDataView(bytes).getUint16(0, true) <= MAX_LENGTH_UNIT_CODE,
      ),
    );
  }
}

/** Each packet ends in a measurement counter, so an identical packet is a repeat. */
function monitorCompositeProfile(link: BleLink, reporter: DriverReporter): void {
  link.monitorValue(COMPOSITE_DISTANCE_UUID, bytes => {
    if (!reporter.isRepeatedFrame(bytes)) {
      reportLaserFrame(reporter, decodeLaserFrame(bytes, COMPOSITE_DISTANCE_UUID));
    }
  });
}

function createCommands(link: BleLink, commandUuid: string, triggerText: string): DeviceCommands {
  const triggerBytes = Uint8Array.from([...triggerText].map(character => character.charCodeAt(0)));
  return link.hasCharacteristic(commandUuid)
    ? {triggerMeasurement: () => link.writeValue(commandUuid, triggerBytes)}
    : {};
}

export const leicaDriver: DeviceDriver = {
  id: 'leica',
  type: 'laser',
  defaultName: 'Leica DISTO',
  // The space excludes DistoXBLE, which is a different product.
  namePattern: /^DISTO /,
  advertisedServiceUuids: [SERVICE_UUID],
  async initializeLink(link, reporter) {
    const distanceUuid = requireCharacteristic(
      link,
      CLASSIC_DISTANCE_UUID,
      COMPOSITE_DISTANCE_UUID,
    );
    if (distanceUuid === CLASSIC_DISTANCE_UUID) {
      monitorClassicProfile(link, reporter);
      return createCommands(link, CLASSIC_COMMAND_UUID, 'g');
    }
    monitorCompositeProfile(link, reporter);
    return createCommands(link, COMPOSITE_COMMAND_UUID, 'raiseEvent 10\r\n');
  },
};
