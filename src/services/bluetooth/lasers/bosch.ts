import {requestUntilReply, waitForPromise} from '../abortableTimers';
import {ConnectionError, expandUuid, type BleLink} from '../BleTransport';
import {
  requireCharacteristic,
  type DeviceCommands,
  type DeviceDriver,
  type DriverReporter,
} from '../DeviceDriver';
import {ReplyWaiter} from '../ReplyWaiter';
import {BoschFrameBuffer, parseBoschFrame, type BoschFrame} from './boschFraming';
import {createDataView, createDistanceFrame, reportLaserFrame, type LaserFrame} from './laserFrame';

// Each GATT profile carries the same frames, in both directions, on one characteristic.
const PROFILE_UUIDS = [
  '00004301-0000-0041-5253-534f46540000', // GLM 50 C, PLR
  '02a6c0d1-0451-4000-b000-fb3210111989', // GLM 50-27, GLM 120 C
  '02a6c0d2-0451-4000-b000-fb3210111989', // UniversalDistance, AdvancedDistance
];
// The GLM 100 C shares the first profile but uses a different protocol.
const GLM_100_UUID = '00004302-0000-0041-5253-534f46540000';

const ENABLE_AUTO_SYNC = Uint8Array.of(0xc0, 0x55, 0x02, 0x01, 0x00, 0x1a);
// Command 0x40 also measures, but always from the front edge, whichever edge the user selected.
const PRESS_MEASURE_BUTTON = Uint8Array.of(0xc0, 0x56, 0x01, 0x00, 0x1e);
const LASER_ON_TIMEOUT_MS = 3000;

const SINGLE_DISTANCE_MODE = 1;
// Modes 2 to 23 are continuous, area, volume, angle and computed results.
const LAST_MEASURING_MODE = 23;
const CHARGE_MODE = 59;
const ERROR_MODE = 63;

const LASER_ON_FLAG = 0b001;
const LOW_BATTERY_FLAG = 0b100;

function decodeContainer(container: Uint8Array) {
  return {
    // The two low bits are the reference edge, which the result already includes.
    mode: container[0] >> 2,
    isLaserOn: (container[1] & LASER_ON_FLAG) !== 0,
    hasBatteryWarning: (container[1] & LOW_BATTERY_FLAG) !== 0,
    result: createDataView(container).getFloat32(4, true),
  };
}

export function decodeLaserFrame(bytes: Uint8Array): LaserFrame {
  const frame = parseBoschFrame(bytes);
  if (!frame?.isEvent) {
    return {kind: 'ignored'};
  }
  const {mode, result} = decodeContainer(frame.container);
  if (mode === SINGLE_DISTANCE_MODE) {
    return createDistanceFrame(result);
  }
  if (mode === ERROR_MODE) {
    return {kind: 'measurementError'};
  }
  return mode > SINGLE_DISTANCE_MODE && mode <= LAST_MEASURING_MODE
    ? {kind: 'wrongMode'}
    : {kind: 'ignored'};
}

async function initializeLink(link: BleLink, reporter: DriverReporter): Promise<DeviceCommands> {
  if (link.hasCharacteristic(GLM_100_UUID)) {
    throw new ConnectionError(
      'unsupportedDevice',
      `Characteristic ${GLM_100_UUID} marks a GLM 100 C`,
    );
  }
  const uuid = requireCharacteristic(link, ...PROFILE_UUIDS);
  const frameBuffer = new BoschFrameBuffer();
  const syncWaiter = new ReplyWaiter();
  const laserOnWaiter = new ReplyWaiter();
  let isLaserOn = false;

  const handleFrame = ({bytes, isEvent, container}: BoschFrame) => {
    const fields = decodeContainer(container);
    isLaserOn = fields.isLaserOn;
    if (isLaserOn) {
      laserOnWaiter.notifyReply();
    }
    if (!isEvent) {
      syncWaiter.notifyReply();
    } else if (fields.mode === CHARGE_MODE) {
      reporter.reportBatteryLevel(Math.round(fields.result));
    } else if (!reporter.isRepeatedFrame(bytes)) {
      reportLaserFrame(reporter, decodeLaserFrame(bytes));
    }
    reporter.reportBatteryWarning(fields.hasBatteryWarning);
  };

  // The first press lights the laser, and a press with the laser lit measures.
  const triggerMeasurement = async () => {
    if (!isLaserOn) {
      const laserOnEvent = laserOnWaiter.waitForReply();
      await link.writeValue(uuid, PRESS_MEASURE_BUTTON);
      if (!(await waitForPromise(laserOnEvent, LASER_ON_TIMEOUT_MS, link.signal))) {
        throw new Error(`No laser-on event within ${LASER_ON_TIMEOUT_MS} ms`);
      }
    }
    await link.writeValue(uuid, PRESS_MEASURE_BUTTON);
  };

  link.monitorValue(uuid, packet => frameBuffer.appendPacket(packet).forEach(handleFrame));
  // The meter sends no events until AutoSync is enabled, and disables it on every disconnection.
  await requestUntilReply(
    () => link.writeValue(uuid, ENABLE_AUTO_SYNC),
    syncWaiter.waitForReply(),
    link.signal,
  );
  return {triggerMeasurement};
}

export const boschDriver: DeviceDriver = {
  id: 'bosch',
  type: 'laser',
  defaultName: 'Bosch laser',
  namePattern: /^(Bosch )?(GLM|PLR) ?\d|^[AU]D 50C/i,
  advertisedServiceUuids: [
    '00005301-0000-0041-5253-534f46540000',
    '02a6c0d0-0451-4000-b000-fb3210111989',
    expandUuid('fde8'),
  ],
  initializeLink,
};
