function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/**
 * The `items` whose `getText(item)` has every word of `searchText`, ignoring case and accents.
 * Phrase matches sort first: for "flat 14", "Flat 14" precedes "Flat 2, 14 Tallow Mews".
 */
export function searchItems(items, searchText, getText) {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;

  const phrase = words.join(' ');
  return items
    .map((item) => ({ item, text: normalizeText(getText(item)) }))
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .sort((first, second) => second.text.includes(phrase) - first.text.includes(phrase))
    .map(({ item }) => item);
}
