import { Platform } from 'react-native';

import type { Language } from '@/api/schema';
import type { PdfDocument } from '@/services/documents/documentExporter';
import { colors } from '@/theme';

import { html, TrustedHtml } from './html';

interface PageContent {
  /** Names the file, and is repeated at the bottom of each page. */
  title: string;
  /** The kind of document, printed opposite the app's name. */
  label: string;
  language: Language;
  /** The document's own style sheet. It must hold no user text. */
  styles: string;
  body: TrustedHtml;
}

// iOS gets the same margin from the document exporter, and newer WebKit versions would apply both.
const PAGE_MARGIN = Platform.OS === 'ios' ? 'auto' : '42pt';

const BASE_STYLES = `
  @page { size: A4; margin: ${PAGE_MARGIN}; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { font: 10.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  body {
    color: ${colors.text};
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h1 { font-size: 23pt; line-height: 1.15; }
  h2 { margin: 16pt 0 6pt; font-size: 13pt; break-after: avoid; }
  dt { font-size: 9pt; }
  dd { font-weight: bold; }
  .masthead {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    margin-bottom: 16pt;
    padding-bottom: 6pt;
    border-bottom: 2pt solid ${colors.primary700};
  }
  .brand { color: ${colors.primary700}; font-size: 16pt; }
  .secondary { color: ${colors.textSecondary}; }
`;

/** HTML entities do not apply inside a style element, so the text needs CSS escapes. */
function quoteCssString(text: string): string {
  return `"${text.replace(/["\\<\n\r\f]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `)}"`;
}

/** A web view without support for page margin boxes prints the pages without a footer. */
function createFooterStyles(title: string): string {
  const font = `font-size: 8.5pt; color: ${colors.textSecondary};`;
  return `@page {
    @bottom-left { content: ${quoteCssString(title)}; ${font} }
    @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${font} }
  }`;
}

/** Omits the properties that have no value. */
export function renderPropertyList(
  properties: [label: string, value: string | null | undefined][],
): TrustedHtml {
  const items = properties
    .filter(([, value]) => value)
    .map(
      ([label, value]) =>
        html`<div>
          <dt class="secondary">${label}</dt>
          <dd>${value}</dd>
        </div>`,
    );
  return html`<dl>${items}</dl>`;
}

/** Wraps content in the self-contained A4 layout that all of the app's PDFs share. */
export function createPdfDocument({
  title,
  label,
  language,
  styles,
  body,
}: PageContent): PdfDocument {
  const styleElement = new TrustedHtml(
    `<style>${BASE_STYLES}${createFooterStyles(title)}${styles}</style>`,
  );
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        <header class="masthead">
          <strong class="brand">Prelift</strong>
          <span class="secondary">${label}</span>
        </header>
        ${body}
      </body>
    </html>`;
  return { title, html: page.markup };
}
