import {expandUuid} from '../BleTransport';
import {requireCharacteristic, type DeviceDriver} from '../DeviceDriver';
import {createDistanceFrame, reportLaserFrame, type LaserFrame} from './laserFrame';

const DATA_UUID = expandUuid('ffb2');

const SPACE_CODE = 0x20;
// The decimal point is required, so that the tail of a truncated value ("45m") is not a distance.
const METRES_PATTERN = /^\d+\.\d+ ?m$/;

/** A frame is ASCII text. Only the metres format is published, so any other text is a wrong unit. */
export function decodeLaserFrame(bytes: Uint8Array): LaserFrame {
  // Control bytes, NUL included, become spaces so that trim removes them.
  const text = String.fromCharCode(...bytes.map(byte => Math.max(byte, SPACE_CODE))).trim();
  if (text === '') {
    return {kind: 'ignored'};
  }
  return METRES_PATTERN.test(text) ? createDistanceFrame(parseFloat(text)) : {kind: 'wrongUnit'};
}

export const mileseeyDriver: DeviceDriver = {
  id: 'mileseey',
  type: 'laser',
  defaultName: 'Mileseey laser',
  // Service ffb0 is common on unrelated products, so only the name identifies this family.
  namePattern: /^(Mileseey (D5T|P7|T7)|Suaoki P7|Laser Distance Meter|M120$)/i,
  async initializeLink(link, reporter) {
    link.monitorValue(requireCharacteristic(link, DATA_UUID), bytes =>
      reportLaserFrame(reporter, decodeLaserFrame(bytes)),
    );
    return {};
  },
};
