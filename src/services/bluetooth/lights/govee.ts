import {requestUntilReply, throwIfAborted} from '../abortableTimers';
import type {BleLink} from '../BleTransport';
import {requireCharacteristic, type DeviceDriver, type LightReport} from '../DeviceDriver';
import {ReplyWaiter} from '../ReplyWaiter';
import {convertLevelToPercent, convertPercentToLevel} from './brightnessScale';

const NOTIFY_UUID = '00010203-0405-0607-0809-0a0b0c0d2b10';
const WRITE_UUID = '00010203-0405-0607-0809-0a0b0c0d2b11';

// The models with documented read-back. The scale differs by model, and a wrong one can drop the link.
const MAX_LEVELS_BY_MODEL = {H617A: 100, H6061: 100, H6088: 100, H6127: 254};

const FRAME_LENGTH = 20;
const OPERATIONS = {set: 0x33, query: 0xaa};
const REGISTERS = {power: 0x01, brightness: 0x04};

const KEEP_ALIVE_INTERVAL_MS = 2000;

function computeChecksum(frame: Uint8Array): number {
  return frame.subarray(0, -1).reduce((checksum, byte) => checksum ^ byte, 0);
}

function writeFrame(link: BleLink, ...payload: number[]): Promise<void> {
  const frame = new Uint8Array(FRAME_LENGTH);
  frame.set(payload);
  frame[FRAME_LENGTH - 1] = computeChecksum(frame);
  return link.writeValue(WRITE_UUID, frame);
}

/** Only a query reply is state. The acknowledgement of a write has the same layout with a zero value. */
function decodeLightFrame(frame: Uint8Array, maxLevel: number): LightReport | null {
  const [operation, register, value] = frame;
  const isValid =
    frame.length === FRAME_LENGTH && frame[FRAME_LENGTH - 1] === computeChecksum(frame);
  if (!isValid || operation !== OPERATIONS.query) {
    return null;
  }
  if (register === REGISTERS.power) {
    return {on: value !== 0};
  }
  return register === REGISTERS.brightness
    ? {brightness: convertLevelToPercent(value, maxLevel)}
    : null;
}

async function sendQueries(link: BleLink): Promise<void> {
  await writeFrame(link, OPERATIONS.query, REGISTERS.power);
  await writeFrame(link, OPERATIONS.query, REGISTERS.brightness);
}

/** The light closes an idle link. The replies also reveal changes made with its own buttons. */
function startKeepAlive(link: BleLink): void {
  throwIfAborted(link.signal);
  const intervalId = setInterval(() => {
    sendQueries(link).catch(() => {
      // The next interval repeats the queries, and `link.loss` reports a lost link.
    });
  }, KEEP_ALIVE_INTERVAL_MS);
  link.signal.addEventListener('abort', () => clearInterval(intervalId));
}

function createDriver(model: string, maxLevel: number): DeviceDriver {
  return {
    id: `govee-${model}`,
    type: 'light',
    defaultName: `Govee ${model}`,
    namePattern: new RegExp(`^(Govee|GBK)_${model}_`),
    async initializeLink(link, reporter) {
      requireCharacteristic(link, WRITE_UUID);
      const powerWaiter = new ReplyWaiter();
      const brightnessWaiter = new ReplyWaiter();
      link.monitorValue(requireCharacteristic(link, NOTIFY_UUID), frame => {
        const report = decodeLightFrame(frame, maxLevel);
        if (report) {
          reporter.reportLight(report);
          (report.on === undefined ? brightnessWaiter : powerWaiter).notifyReply();
        }
      });
      const queryState = () => {
        const replies = Promise.all([powerWaiter.waitForReply(), brightnessWaiter.waitForReply()]);
        return requestUntilReply(() => sendQueries(link), replies, link.signal);
      };

      await queryState();
      startKeepAlive(link);
      return {
        light: {
          writePower: isOn => writeFrame(link, OPERATIONS.set, REGISTERS.power, isOn ? 1 : 0),
          writeBrightness: brightnessPct => {
            const level = convertPercentToLevel(brightnessPct, maxLevel);
            return writeFrame(link, OPERATIONS.set, REGISTERS.brightness, level);
          },
          queryState,
        },
      };
    },
  };
}

export const goveeDrivers = Object.entries(MAX_LEVELS_BY_MODEL).map(([model, maxLevel]) =>
  createDriver(model, maxLevel),
);
