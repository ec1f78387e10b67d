const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns A to Z for `wallIndex` 0 to 25, then AA, AB and so on. */
export function getWallName(wallIndex: number): string {
  const prefixIndex = Math.floor(wallIndex / LETTERS.length) - 1;
  return (prefixIndex < 0 ? '' : getWallName(prefixIndex)) + LETTERS[wallIndex % LETTERS.length];
}
