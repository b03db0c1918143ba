function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/**
 * The `items` whose `getText(item)` has every word of `searchText`, ignoring case and accents.
 * Those with the words side by side come first: "flat 14" must not drown in the flats at number 14.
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
