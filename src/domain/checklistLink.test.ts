import { createChecklistLink, parseChecklistLink } from './checklistLink';

const QR_TOKEN = 'AbCdEfGhIjKlMnOpQrSt-_';

test('a link round-trips its token', () => {
  expect(parseChecklistLink(createChecklistLink(QR_TOKEN))).toBe(QR_TOKEN);
});

test.each([QR_TOKEN, `https://example.com/checklists/${QR_TOKEN}`, 'prelift://checklists/../me'])(
  '%s is not a checklist link',
  (content) => {
    expect(parseChecklistLink(content)).toBeNull();
  },
);
