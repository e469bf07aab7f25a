/** Whether each word of `searchText` occurs in `texts`, ignoring case, accents and separators. */
export function matchesSearch(searchText: string, texts: readonly string[]): boolean {
  const words = searchText.split(/\s+/).map(normalizeText).filter(Boolean);
  if (words.length === 0) return true;
  const normalizedTexts = texts.map(normalizeText);
  return words.every((word) => normalizedTexts.some((text) => text.includes(word)));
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
