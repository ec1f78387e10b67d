/** Little-endian. */
export function encodeFloat32(value: number): number[] {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setFloat32(0, value, true);
  return [...bytes];
}

/** Little-endian. */
export function encodeUint16(value: number): number[] {
  return [value & 0xff, (value >> 8) & 0xff];
}

export function createZeroBytes(byteCount: number): number[] {
  return new Array<number>(byteCount).fill(0);
}

export function formatHex(bytes: Uint8Array): string {
  return [...bytes].map(byte => byte.toString(16).padStart(2, '0')).join('');
}

export function encodeAscii(text: string): number[] {
  return [...text].map(character => character.charCodeAt(0));
}
