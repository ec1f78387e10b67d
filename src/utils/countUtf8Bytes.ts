/** `text` must contain no control character or lone surrogate, as JSON and sanitised names do not. */
export function countUtf8Bytes(text: string): number {
  const nonAsciiText = text.replace(/[ -~]+/g, '');
  // encodeURIComponent writes each byte of a non-ASCII character as three characters.
  return text.length - nonAsciiText.length + encodeURIComponent(nonAsciiText).length / 3;
}
