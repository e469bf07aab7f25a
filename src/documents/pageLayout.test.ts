import { Platform } from 'react-native';

import { html } from './html';
import { createPdfDocument } from './pageLayout';

test('sets a page margin except on iOS, where the exporter sets it', () => {
  const document = createPdfDocument({
    title: 'Yard',
    label: 'Checklist',
    language: 'en',
    styles: '',
    body: html``,
  });

  const pageMargin = /@page {[^}]*margin: (\w+)/.exec(document.html)?.[1];

  expect(pageMargin).toBe(Platform.select({ ios: 'auto', android: '42pt' }));
});
