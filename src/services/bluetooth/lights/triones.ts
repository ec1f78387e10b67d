import {requestUntilReply} from '../abortableTimers';
import {expandUuid} from '../BleTransport';
import {requireCharacteristic, type DeviceDriver, type LightReport} from '../DeviceDriver';
import {ReplyWaiter} from '../ReplyWaiter';
import {convertLevelToPercent, convertPercentToLevel} from './brightnessScale';

const NOTIFY_UUIDS_BY_WRITE_UUID = {
  [expandUuid('ffd9')]: expandUuid('ffd4'),
  [expandUuid('ffe9')]: expandUuid('ffe4'),
};

const MAX_LEVEL = 255;
const POWER_ON = 0x23;
const POWER_OFF = 0x24;
const STEADY_MODE = 0x41;
const BULB_MODEL = 0x15;
const STATE_QUERY = [0xef, 0x01, 0x77];

function decodeStateFrame(
  frame: Uint8Array,
): {report: LightReport; hasWhiteChannel: boolean} | null {
  if (frame.length !== 12 || frame[0] !== 0x66 || frame[11] !== 0x99) {
    return null;
  }
  const [model, power, mode] = frame.subarray(1, 4);
  const [red, green, blue, white] = frame.subarray(6, 10);
  const level = white > 0 ? white : Math.max(red, green, blue);
  return {
    report: {
      on: power === POWER_ON,
      // During an effect the channel levels are not a brightness.
      brightness: mode === STEADY_MODE ? convertLevelToPercent(level, MAX_LEVEL) : undefined,
    },
    hasWhiteChannel: model === BULB_MODEL || white > 0,
  };
}

function decodePowerFrame(frame: Uint8Array): LightReport | null {
  const isPowerFrame =
    frame.length === 4 && frame[0] === 0xcc && [POWER_ON, POWER_OFF].includes(frame[1]);
  return isPowerFrame ? {on: frame[1] === POWER_ON} : null;
}

/** A white frame would darken a strip that has no white LEDs, so it gets equal red, green and blue. */
function encodeBrightness(brightnessPct: number, hasWhiteChannel: boolean): number[] {
  const level = convertPercentToLevel(brightnessPct, MAX_LEVEL);
  return hasWhiteChannel
    ? [0x56, 0, 0, 0, level, 0x0f, 0xaa]
    : [0x56, level, level, level, 0, 0xf0, 0xaa];
}

export const trionesDriver: DeviceDriver = {
  id: 'triones',
  type: 'light',
  defaultName: 'Triones light',
  namePattern: /^(Triones|LEDBLE|LEDBlue|QHM-|Dream~)/,
  async initializeLink(link, reporter) {
    const writeUuid = requireCharacteristic(link, ...Object.keys(NOTIFY_UUIDS_BY_WRITE_UUID));
    const notifyUuid = requireCharacteristic(link, NOTIFY_UUIDS_BY_WRITE_UUID[writeUuid]);
    const stateWaiter = new ReplyWaiter();
    let hasWhiteChannel = false;

    link.monitorValue(notifyUuid, frame => {
      const state = decodeStateFrame(frame);
      const report = state?.report ?? decodePowerFrame(frame);
      if (report) {
        reporter.reportLight(report);
      }
      if (state) {
        hasWhiteChannel ||= state.hasWhiteChannel;
        stateWaiter.notifyReply();
      }
    });
    const writeFrame = (frame: number[]) => link.writeValue(writeUuid, Uint8Array.from(frame));
    const queryState = () =>
      requestUntilReply(() => writeFrame(STATE_QUERY), stateWaiter.waitForReply(), link.signal);

    await queryState();
    return {
      light: {
        writePower: isOn => writeFrame([0xcc, isOn ? POWER_ON : POWER_OFF, 0x33]),
        writeBrightness: brightnessPct =>
          writeFrame(encodeBrightness(brightnessPct, hasWhiteChannel)),
        queryState,
      },
    };
  },
};
