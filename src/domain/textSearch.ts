/** Survives normalisation, so that no word matches across two texts. */
const TEXT_SEPARATOR = '\0';

/** The items whose texts hold each word of `searchText`, ignoring case, accents and separators. */
export function filterBySearch<Item>(
  items: readonly Item[],
  searchText: string,
  getTexts: (item: Item) => string[],
): Item[] {
  const words = searchText.split(/\s+/).map(normalizeText).filter(Boolean);
  if (words.length === 0) return [...items];
  return items.filter((item) => {
    const text = normalizeText(getTexts(item).join(TEXT_SEPARATOR));
    return words.every((word) => text.includes(word));
  });
}

function normalizeText(text: string): string {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/[\u0300-\u036f\s\-_./]/g, '')
      // These letters have no decomposition.
      .replaceAll('ł', 'l')
      .replaceAll('ı', 'i')
      .replaceAll('ß', 'ss')
  );
}
