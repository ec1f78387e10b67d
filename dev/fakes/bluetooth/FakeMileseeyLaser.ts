import {expandUuid} from '../../../src/services/bluetooth/BleTransport';
import {encodeAscii} from './byteEncoding';
import {FakeLaser} from './FakeLaser';

export class FakeMileseeyLaser extends FakeLaser {
  constructor() {
    super({
      id: 'fake-mileseey-p7',
      label: 'Mileseey P7',
      advertisedName: 'Mileseey P7',
      characteristicUuids: ['ffb1', 'ffb2'].map(expandUuid),
    });
  }

  sendReading(valueMm: number): void {
    this.sendText(`${(valueMm / 1000).toFixed(3)}m`);
  }

  /** The area text is unpublished. This stands for any text that is not a length in metres. */
  sendArea(areaM2: number): void {
    this.sendText(`${areaM2.toFixed(3)}m2`);
  }

  private sendText(text: string): void {
    this.sendPacket(expandUuid('ffb2'), encodeAscii(`${text}\r\n\0`));
  }
}
