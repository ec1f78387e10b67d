const CRC_INITIAL_VALUE = 0xaa;
const CRC_POLYNOMIAL = 0xa6;

const EVENT_HEADER = [0xc0, 0x55, 0x10];
const SYNC_REPLY_HEADER = [0x00, 0x10];
const CONTAINER_LENGTH = 16;

/** An event or an AutoSync reply: a header, a 16-byte container and a CRC. */
export interface BoschFrame {
  bytes: Uint8Array;
  isEvent: boolean;
  container: Uint8Array;
}

/** CRC-8, most significant bit first, with no reflection and no final XOR. */
function computeCrc(bytes: Uint8Array): number {
  let crc = CRC_INITIAL_VALUE;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x80 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1) & 0xff;
    }
  }
  return crc;
}

function findHeader(bytes: Uint8Array): number[] | undefined {
  return [EVENT_HEADER, SYNC_REPLY_HEADER].find(header =>
    header.every((byte, index) => bytes[index] === byte),
  );
}

function getFrameLength(header: number[]): number {
  return header.length + CONTAINER_LENGTH + 1;
}

/** Returns null unless `bytes` is exactly one frame with a valid CRC. */
export function parseBoschFrame(bytes: Uint8Array): BoschFrame | null {
  const header = findHeader(bytes);
  if (!header || bytes.length !== getFrameLength(header)) {
    return null;
  }
  return computeCrc(bytes.subarray(0, -1)) === bytes[bytes.length - 1]
    ? {bytes, isEvent: header === EVENT_HEADER, container: bytes.subarray(header.length, -1)}
    : null;
}

/** Reassembles split and joined frames. Skips heartbeats, other replies and corrupt bytes. */
export class BoschFrameBuffer {
  private bytes = new Uint8Array(0);

  /** Returns the frames that `packet` completes. */
  appendPacket(packet: Uint8Array): BoschFrame[] {
    // A truncated frame followed by a new one could pass the 8-bit CRC by chance, so it is discarded.
    const pendingBytes = findHeader(packet) === EVENT_HEADER ? [] : this.bytes;
    this.bytes = Uint8Array.from([...pendingBytes, ...packet]);

    const frames: BoschFrame[] = [];
    while (this.bytes.length >= EVENT_HEADER.length) {
      const header = findHeader(this.bytes);
      const frameLength = header ? getFrameLength(header) : 0;
      if (this.bytes.length < frameLength) {
        break;
      }
      const frame = parseBoschFrame(this.bytes.subarray(0, frameLength));
      if (frame) {
        frames.push(frame);
      }
      this.bytes = this.bytes.subarray(frame ? frameLength : 1);
    }
    return frames;
  }
}
