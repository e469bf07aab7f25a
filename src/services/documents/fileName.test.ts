import { createFileName } from './fileName';

test.each([
  ['Kühlhaus Süd', 'Kühlhaus Süd.pdf'],
  ['Dock #2 / yard: 100%', 'Dock 2 yard 100.pdf'],
  ['../photos', 'photos.pdf'],
  ['???', 'Prelift.pdf'],
])('the title %j becomes %j', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('a long title fits the limit of 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('🚜'.repeat(200), 'pdf'))).toBeLessThanOrEqual(255);
});
