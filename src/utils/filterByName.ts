import removeAccents from 'remove-accents';

function normalizeForSearch(text: string): string {
  return removeAccents(text.normalize('NFC')).toLowerCase().replace(/['‘’]/g, '');
}

/** Returns the entries whose name contains every word of `query`, ignoring case, accents and apostrophes. */
export function filterByName<Entry extends {name: string}>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  if (query.trim() === '') {
    return entries;
  }
  const words = normalizeForSearch(query).split(/\s+/);
  return entries.filter(entry => {
    const name = normalizeForSearch(entry.name);
    return words.every(word => name.includes(word));
  });
}
