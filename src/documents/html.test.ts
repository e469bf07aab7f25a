import { html } from './html';

test('escapes markup characters and quotes', () => {
  expect(html`${`<&>"'`}`.markup).toBe('&#60;&#38;&#62;&#34;&#39;');
});

test('escapes the values of nested templates once', () => {
  const items = ['a&b', 'c'].map((text) => html`<i>${text}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe('<p><i>a&#38;b</i><i>c</i></p>');
});

test('omits absent values but prints zero', () => {
  expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
});
