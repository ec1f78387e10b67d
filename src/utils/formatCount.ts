/** Formats `count` with `noun`, pluralised by adding "s": "1 item", "3 items". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
