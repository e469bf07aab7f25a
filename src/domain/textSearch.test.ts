import { matchesSearch } from './textSearch';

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

test('every word must match', () => {
  expect(matchesSearch('linde 08', ['FL-07', 'Linde E20'])).toBe(false);
});
