import {ConnectionError, expandUuid} from '../../../src/services/bluetooth/BleTransport';
import {FakeLight} from './FakeLight';

export const HUE_UUIDS = {
  power: '932c32bd-0002-47a2-835a-a8d455b859dd',
  brightness: '932c32bd-0003-47a2-835a-a8d455b859dd',
  combinedState: '932c32bd-0007-47a2-835a-a8d455b859dd',
};

/** Pushes every change. While unpaired it refuses reads and ignores writes. */
export class FakeHueLight extends FakeLight {
  isPaired = true;

  constructor(characteristicUuids = Object.values(HUE_UUIDS)) {
    super({
      id: 'fake-hue',
      label: 'Philips Hue',
      advertisedName: 'Hue white lamp',
      advertisedServiceUuid: expandUuid('fe0f'),
      characteristicUuids,
    });
  }

  pressPowerButton(): void {
    super.pressPowerButton();
    this.pushState();
  }

  protected handleRead(uuid: string): number[] {
    if (!this.isPaired) {
      throw new ConnectionError('pairingRequired', 'ATT error 0x0F: insufficient encryption');
    }
    return [uuid === HUE_UUIDS.power ? Number(this.output.isOn) : this.output.level];
  }

  protected handleWrite(uuid: string, [value]: Uint8Array): void {
    if (this.isPaired) {
      this.applyWrite(uuid === HUE_UUIDS.power ? {isOn: value === 1} : {level: value});
      this.pushState();
    }
  }

  private pushState(): void {
    const power = Number(this.output.isOn);
    this.sendPacket(HUE_UUIDS.power, [power]);
    this.sendPacket(HUE_UUIDS.brightness, [this.output.level]);
    this.sendPacket(HUE_UUIDS.combinedState, [0x01, 1, power, 0x02, 1, this.output.level]);
  }
}
