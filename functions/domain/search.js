function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** The `items` whose `getText(item)` has every word of `searchText`, ignoring case and accents. */
export function searchItems(items, searchText, getText) {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
