import {createZeroBytes, formatHex} from './byteEncoding';
import {FakeLight} from './FakeLight';

export const GOVEE_NOTIFY_UUID = '00010203-0405-0607-0809-0a0b0c0d2b10';
const GOVEE_WRITE_UUID = '00010203-0405-0607-0809-0a0b0c0d2b11';

const IDLE_TIMEOUT_MS = 15_000;

function computeXor(bytes: number[]): number {
  return bytes.reduce((result, byte) => result ^ byte);
}

/** Acknowledges writes, answers queries and closes an idle link. */
export class FakeGoveeLight extends FakeLight {
  private idleTimeoutId?: ReturnType<typeof setTimeout>;

  constructor(model = 'H617A') {
    super({
      id: `fake-govee-${model}`,
      label: `Govee ${model}`,
      advertisedName: `Govee_${model}_3F2C`,
      characteristicUuids: [GOVEE_NOTIFY_UUID, GOVEE_WRITE_UUID],
    });
  }

  protected handleWrite(uuid: string, bytes: Uint8Array): void {
    clearTimeout(this.idleTimeoutId);
    this.idleTimeoutId = setTimeout(() => this.dropLink(), IDLE_TIMEOUT_MS);
    // The XOR of a whole frame, checksum included, is zero.
    if (uuid !== GOVEE_WRITE_UUID || bytes.length !== 20 || computeXor([...bytes]) !== 0) {
      return;
    }
    switch (formatHex(bytes.subarray(0, 2))) {
      case '3301':
        this.applyWrite({isOn: bytes[2] === 1});
        this.sendFrame(0x33, 0x01, 0);
        break;
      case '3304':
        this.applyWrite({level: bytes[2]});
        this.sendFrame(0x33, 0x04, 0);
        break;
      case 'aa01':
        this.sendFrame(0xaa, 0x01, Number(this.output.isOn));
        break;
      case 'aa04':
        this.sendFrame(0xaa, 0x04, this.output.level);
    }
  }

  protected handleDisconnection(): void {
    clearTimeout(this.idleTimeoutId);
  }

  private sendFrame(...payload: number[]): void {
    this.sendPacket(GOVEE_NOTIFY_UUID, [...payload, ...createZeroBytes(16), computeXor(payload)]);
  }
}
