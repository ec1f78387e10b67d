import {expandUuid} from '../../../src/services/bluetooth/BleTransport';
import {formatHex} from './byteEncoding';
import {FakeLight} from './FakeLight';

// Each profile lists its write characteristic, then its notify characteristic.
const PROFILES = {
  bulb: {
    id: 'fake-triones-bulb',
    label: 'Triones bulb',
    advertisedName: 'Triones-A1B2C3',
    characteristicUuids: ['ffd9', 'ffd4'].map(expandUuid),
  },
  strip: {
    id: 'fake-triones-strip',
    label: 'Triones RGB strip',
    advertisedName: 'LEDBLE-7C41',
    characteristicUuids: ['ffe9', 'ffe4'].map(expandUuid),
  },
};

/** A bulb that uses its white channel, or a strip that has no white LEDs. */
export class FakeTrionesLight extends FakeLight {
  constructor(kind: keyof typeof PROFILES = 'bulb') {
    super(PROFILES[kind]);
  }

  pressPowerButton(): void {
    super.pressPowerButton();
    this.sendFrame([0xcc, this.getPowerByte(), 0x33, 0x00]);
  }

  sendFrame(bytes: number[]): void {
    this.sendPacket(this.profile.characteristicUuids[1], bytes);
  }

  protected handleWrite(_uuid: string, bytes: Uint8Array): void {
    const hex = formatHex(bytes);
    const isBulb = this.profile === PROFILES.bulb;
    if (hex === 'cc2333' || hex === 'cc2433') {
      this.applyWrite({isOn: hex === 'cc2333'});
    } else if (/^56000000..0faa$/.test(hex)) {
      this.applyWrite({level: isBulb ? bytes[4] : 0});
    } else if (/^56.{6}00f0aa$/.test(hex)) {
      this.applyWrite({level: Math.max(...bytes.subarray(1, 4))});
    } else if (hex === 'ef0177') {
      const {level} = this.output;
      const model = isBulb ? 0x15 : 0x04;
      const channels = isBulb ? [0, 0, 0, level] : [level, level, level, 0];
      this.sendFrame([0x66, model, this.getPowerByte(), 0x41, 0x20, 0x00, ...channels, 0x06, 0x99]);
    }
  }

  private getPowerByte(): number {
    return this.output.isOn ? 0x23 : 0x24;
  }
}
