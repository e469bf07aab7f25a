import type { TFunction } from 'i18next';
import { toString as renderQrCode } from 'qrcode';

import type { ChecklistSnapshot, Language } from '@/api/schema';
import { getCategoryLabel } from '@/components/shared/categories';
import { createChecklistLink } from '@/domain/checklistLink';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { getQuestionText } from '@/domain/questionText';
import { createDateFormatter } from '@/i18n/dateFormatter';
import type { PdfDocument } from '@/services/documents/documentExporter';
import { colors } from '@/theme';

import { html, TrustedHtml } from './html';
import { createPdfDocument, renderPropertyList } from './pageLayout';

interface ChecklistDocumentOptions {
  language: Language;
  /** Translates into `language`. */
  t: TFunction;
  /** The publication time in the organisation's time zone. */
  publishedAtLocal: string | null;
}

const QUIET_ZONE_MODULES = 4;

// The questions are plain blocks, for which print engines honour `break-inside` most reliably.
const STYLES = `
  .summary { display: flex; gap: 20pt; }
  .details { flex: 1; }
  .version { margin: 6pt 0 12pt; color: ${colors.primary700}; font-size: 14pt; font-weight: bold; }
  dd { margin-bottom: 7pt; }
  .instruction { margin-top: 12pt; padding: 9pt 11pt; border-radius: 8pt; background: ${colors.primary50}; }
  .code { flex: none; align-self: flex-start; padding: 4pt; border: 1pt solid ${colors.inputBorder}; border-radius: 12pt; }
  .code svg { display: block; width: 85mm; height: 85mm; }
  li { display: block; padding: 6pt 0 6pt 28pt; border-top: 0.5pt solid ${colors.inputBorder}; break-inside: avoid; }
  .row { display: flex; align-items: baseline; gap: 12pt; }
  .question { flex: 1; font-size: 11pt; }
  .number { display: inline-block; width: 28pt; margin-left: -28pt; color: ${colors.primary700}; }
  .notes { width: 118pt; font-size: 8.5pt; text-align: right; }
`;

export async function createChecklistDocument(
  snapshot: ChecklistSnapshot,
  options: ChecklistDocumentOptions,
): Promise<PdfDocument> {
  const { language, t } = options;
  const version = t('common.version', { version: snapshot.version });
  const qrCodeSvg = await renderQrCode(createChecklistLink(snapshot.qrToken), {
    type: 'svg',
    margin: QUIET_ZONE_MODULES,
    // Level Q still scans with a quarter of the code dirty or torn.
    errorCorrectionLevel: 'Q',
  });
  return createPdfDocument({
    title: `${snapshot.name} – ${version}`,
    label: t('catalogue.pdf.label'),
    language,
    styles: STYLES,
    body: html`
      <section class="summary">
        <div class="details">
          <h1>${snapshot.name}</h1>
          <p class="version">${version}</p>
          ${renderProperties(snapshot, options)}
          <p class="instruction">
            ${t('catalogue.pdf.instruction', { button: t('driver.scanChecklist') })}
          </p>
        </div>
        <div class="code">${new TrustedHtml(qrCodeSvg)}</div>
      </section>
      <h2>${t('common.questionCount', { count: snapshot.questions.length })}</h2>
      <ol>
        ${renderQuestions(snapshot, options)}
      </ol>
    `,
  });
}

function renderProperties(
  { area, intensity }: ChecklistSnapshot,
  { language, t, publishedAtLocal }: ChecklistDocumentOptions,
): TrustedHtml {
  const { formatDate } = createDateFormatter(language, t);
  return renderPropertyList([
    [t('catalogue.checklistEditor.area'), area],
    [t('catalogue.checklistEditor.intensity'), t(`catalogue.intensities.${intensity}`)],
    [t('catalogue.pdf.publishedOn'), publishedAtLocal && formatDate(publishedAtLocal, 'PPP')],
  ]);
}

function renderQuestions(
  { questions, languages }: ChecklistSnapshot,
  { language, t }: ChecklistDocumentOptions,
): TrustedHtml[] {
  return questions.map(({ texts, category, mandatory }, index) => {
    const { text, language: textLanguage } = getQuestionText(texts, language, languages);
    const notes = [
      getCategoryLabel(category, t),
      mandatory && t('common.mandatory'),
      textLanguage !== language &&
        t('catalogue.pdf.notTranslated', { language: LANGUAGE_NAMES[textLanguage] }),
    ];
    return html`
      <li>
        <div class="row">
          <p class="question" lang="${textLanguage}"><b class="number">${index + 1}.</b>${text}</p>
          <p class="notes secondary">${notes.filter(Boolean).join(' · ')}</p>
        </div>
      </li>
    `;
  });
}
