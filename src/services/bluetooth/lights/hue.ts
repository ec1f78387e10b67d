import {waitForDelay} from '../abortableTimers';
import {expandUuid, getConnectionFailure, type BleLink} from '../BleTransport';
import {requireCharacteristic, type DeviceDriver, type LightReport} from '../DeviceDriver';
import {convertLevelToPercent, convertPercentToLevel} from './brightnessScale';

const expandHueUuid = (shortId: string) => `932c32bd-${shortId}-47a2-835a-a8d455b859dd`;

const POWER_UUID = expandHueUuid('0002');
const BRIGHTNESS_UUID = expandHueUuid('0003');
const COMBINED_STATE_UUID = expandHueUuid('0007');
const VALUE_UUIDS = [POWER_UUID, BRIGHTNESS_UUID];
const VALUE_UUIDS_BY_TAG: Partial<Record<number, string>> = {1: POWER_UUID, 2: BRIGHTNESS_UUID};

const MAX_LEVEL = 254;
const PAIRING_DELAY_MS = 8000;

function decodeValue(bytes: Uint8Array, uuid: string | undefined): LightReport {
  if (bytes.length !== 1 || uuid === undefined) {
    return {};
  }
  return uuid === POWER_UUID
    ? {on: bytes[0] !== 0}
    : {brightness: convertLevelToPercent(bytes[0], MAX_LEVEL)};
}

/** Decodes tag, length, value records. Any tag can be absent, and unknown tags are skipped. */
function decodeCombinedState(bytes: Uint8Array): LightReport {
  const report: LightReport = {};
  for (let offset = 0; offset + 2 <= bytes.length; offset += 2 + bytes[offset + 1]) {
    const [tag, valueLength] = bytes.subarray(offset);
    const value = bytes.subarray(offset + 2, offset + 2 + valueLength);
    Object.assign(report, decodeValue(value, VALUE_UUIDS_BY_TAG[tag]));
  }
  return report;
}

/** Reading an encrypted value opens the system pairing dialog. Android does not repeat the read after it. */
async function ensurePairing(link: BleLink): Promise<void> {
  try {
    await link.readValue(POWER_UUID);
  } catch (error) {
    if (getConnectionFailure(error) !== 'pairingRequired') {
      throw error;
    }
    await waitForDelay(PAIRING_DELAY_MS, link.signal);
    await link.readValue(POWER_UUID);
  }
}

export const hueDriver: DeviceDriver = {
  id: 'hue',
  type: 'light',
  defaultName: 'Philips Hue light',
  // Owners can rename the light, so only the service identifies it.
  advertisedServiceUuids: [expandUuid('fe0f')],
  async initializeLink(link, reporter) {
    VALUE_UUIDS.forEach(uuid => requireCharacteristic(link, uuid));
    const queryState = async () => {
      for (const uuid of VALUE_UUIDS) {
        reporter.reportLight(decodeValue(await link.readValue(uuid), uuid));
      }
    };

    await ensurePairing(link);
    if (link.hasCharacteristic(COMBINED_STATE_UUID)) {
      link.monitorValue(COMBINED_STATE_UUID, bytes =>
        reporter.reportLight(decodeCombinedState(bytes)),
      );
    } else {
      VALUE_UUIDS.forEach(uuid =>
        link.monitorValue(uuid, bytes => reporter.reportLight(decodeValue(bytes, uuid))),
      );
    }
    await queryState();
    return {
      light: {
        writePower: isOn => link.writeValue(POWER_UUID, Uint8Array.of(isOn ? 1 : 0)),
        writeBrightness: brightnessPct => {
          const level = convertPercentToLevel(brightnessPct, MAX_LEVEL);
          return link.writeValue(BRIGHTNESS_UUID, Uint8Array.of(level));
        },
        queryState,
      },
    };
  },
};
