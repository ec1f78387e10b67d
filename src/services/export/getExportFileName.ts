import {countUtf8Bytes} from '../../utils/countUtf8Bytes';

// Two name parts, a page number and an extension stay below the 255-byte limit of both platforms.
const MAX_PART_BYTES = 110;
const FALLBACK_NAME = 'Chalkline';

const SEPARATOR_PATTERN = /[/\\|]/g;
// Reserved by file systems or file URIs, control characters, lone surrogates and bidirectional overrides.
const RESERVED_PATTERN = /[:*?"<>#%\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;

function sanitizeNamePart(text: string): string {
  const characters = [
    ...text.replace(SEPARATOR_PATTERN, '-').replace(RESERVED_PATTERN, ' ').replace(/\s+/g, ' '),
  ];
  // iOS passes file names in decomposed form.
  while (countUtf8Bytes(characters.join('').normalize('NFD')) > MAX_PART_BYTES) {
    characters.pop();
  }
  // A leading dot would hide the file.
  return characters.join('').replace(/^[. ]+|[. ]+$/g, '');
}

/** Returns a name such as "Project - Item.pdf". Parts with no usable character are omitted. */
export function getExportFileName(nameParts: readonly string[], extension: string): string {
  const baseName = nameParts.map(sanitizeNamePart).filter(Boolean).join(' - ');
  return `${baseName || FALLBACK_NAME}.${extension}`;
}
