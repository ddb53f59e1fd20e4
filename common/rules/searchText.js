/**
 * Returns the form in which text is compared in a search: lowercase, without Latin accents,
 * whitespace or punctuation. Thai and Lao marks are kept, because they distinguish words.
 */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '')
    .normalize('NFC');
}

export function matchesSearchQuery(text, query) {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}
