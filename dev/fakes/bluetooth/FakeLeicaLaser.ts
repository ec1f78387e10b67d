import {createZeroBytes, encodeFloat32, encodeUint16} from './byteEncoding';
import {FakeLaser} from './FakeLaser';
import {BATTERY_LEVEL_UUID} from './FakePeripheral';

export const getLeicaUuid = (shortId: string): string =>
  `3ab1${shortId}-f831-4395-b29d-570977d5bf94`;

// The code for an area is unpublished. This stands for any code outside the known 0 to 3.
const UNKNOWN_UNIT_CODE = 100;

/** A DISTO D2: a distance indication, then a unit indication. */
export class FakeLeicaClassicLaser extends FakeLaser {
  constructor() {
    super({
      id: 'fake-leica-d2',
      label: 'Leica DISTO D2',
      advertisedName: 'DISTO 44517824',
      advertisedServiceUuid: getLeicaUuid('0100'),
      characteristicUuids: [
        ...['0101', '0102', '0103', '0109'].map(getLeicaUuid),
        BATTERY_LEVEL_UUID,
      ],
    });
  }

  sendReading(valueMm: number): void {
    this.sendValue(valueMm / 1000, 0);
  }

  sendArea(areaM2: number): void {
    this.sendValue(areaM2, UNKNOWN_UNIT_CODE);
  }

  protected handleWrite(uuid: string, bytes: Uint8Array): void {
    if (uuid === getLeicaUuid('0109') && String.fromCharCode(...bytes) === 'g') {
      this.sendReading(this.targetDistanceMm);
    }
  }

  private sendValue(value: number, unitCode: number): void {
    this.sendPacket(getLeicaUuid('0101'), encodeFloat32(value));
    this.sendPacket(getLeicaUuid('0102'), encodeUint16(unitCode));
  }
}

/** A DISTO D2G: one 20-byte packet per measurement, which it repeats to a new subscriber. */
export class FakeLeicaCompositeLaser extends FakeLaser {
  private measurementCount = 0;
  private lastPacket: number[] | null = null;

  constructor() {
    super({
      id: 'fake-leica-d2g',
      label: 'Leica DISTO D2G',
      advertisedName: 'DISTO D2G 773032',
      characteristicUuids: [...['010d', '0120'].map(getLeicaUuid), BATTERY_LEVEL_UUID],
    });
  }

  sendReading(valueMm: number): void {
    this.measurementCount += 1;
    const unitCodes = [9, 0, 0];
    this.lastPacket = [
      ...encodeFloat32(valueMm / 1000),
      ...createZeroBytes(8),
      ...[...unitCodes, this.measurementCount].flatMap(encodeUint16),
    ];
    this.sendPacket(getLeicaUuid('010d'), this.lastPacket);
  }

  protected handleSubscription(uuid: string): void {
    if (uuid === getLeicaUuid('010d') && this.lastPacket) {
      this.sendPacket(uuid, this.lastPacket);
    }
  }

  protected handleWrite(uuid: string, bytes: Uint8Array): void {
    if (uuid === getLeicaUuid('0120') && String.fromCharCode(...bytes) === 'raiseEvent 10\r\n') {
      this.sendReading(this.targetDistanceMm);
    }
  }
}
