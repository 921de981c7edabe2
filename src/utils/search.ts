/** Lowercases `text` and removes its diacritics, so that "pena" matches "Peña". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[’']/g, '')
    .toLowerCase();
}

/** Returns a predicate that accepts normalized text containing every word of `query`. */
export function createSearchPredicate(query: string): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return normalizedText => words.every(word => normalizedText.includes(word));
}
