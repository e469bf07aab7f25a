import { filterBySearch } from './textSearch';

function matchesSearch(searchText: string, texts: string[]) {
  return filterBySearch([texts], searchText, (item) => item).length === 1;
}

test.each([
  ['fl07', 'FL-07'],
  [' 07  fl ', 'FL-07'],
  ['michal', 'Michał'],
  ['ISIK', 'Işık'],
  ['fuss ol', 'Öl am Fuß'],
  ['', 'Any text'],
])('"%s" matches "%s"', (searchText, text) => {
  expect(matchesSearch(searchText, [text])).toBe(true);
});

test('a word does not match across two texts', () => {
  expect(matchesSearch('07linde', ['FL-07', 'Linde E20'])).toBe(false);
});

test('every word must match', () => {
  expect(matchesSearch('linde 08', ['FL-07', 'Linde E20'])).toBe(false);
});
