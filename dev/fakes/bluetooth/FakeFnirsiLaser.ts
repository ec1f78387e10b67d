import {expandUuid} from '../../../src/services/bluetooth/BleTransport';
import {FakeLaser} from './FakeLaser';

function encodeRecord(tag: number, value: number): number[] {
  return [0x02, tag, 0x14, ...[24, 16, 8, 0].map(shift => (value >>> shift) & 0xff)];
}

export class FakeFnirsiLaser extends FakeLaser {
  /** 0 is metres, 1 feet and 2 inches. */
  unitCode = 0;

  constructor() {
    super({
      id: 'fake-fnirsi-ir40',
      label: 'FNIRSI IR40',
      advertisedServiceUuid: expandUuid('ee01'),
      characteristicUuids: ['ee02', 'ee03'].map(expandUuid),
    });
  }

  sendReading(valueMm: number): void {
    this.sendResult(0, valueMm);
  }

  sendArea(areaM2: number): void {
    this.sendResult(3, Math.round(areaM2 * 1000));
  }

  private sendResult(kindCode: number, result: number): void {
    const payload = [
      ...encodeRecord(0x01, kindCode),
      ...encodeRecord(0x05, result),
      ...encodeRecord(0x06, this.unitCode),
    ];
    this.sendPacket(expandUuid('ee02'), [0x00, payload.length, ...payload]);
  }
}
