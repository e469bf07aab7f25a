import type { TFunction } from 'i18next';

import type { AnswerDetail, DefectSummary, Language, Photo, SessionDetail } from '@/api/schema';
import { getCategoryLabel } from '@/components/shared/categories';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { getQuestionText } from '@/domain/questionText';
import { createDateFormatter } from '@/i18n/dateFormatter';
import { formatDuration } from '@/i18n/formatDuration';
import type { PdfDocument } from '@/services/documents/documentExporter';
import { colors, type Tone, tones } from '@/theme';

import { html, type TrustedHtml } from './html';
import { createPdfDocument, renderPropertyList } from './pageLayout';
import type { ReportPhotos } from './reportPhotos';

interface CheckReportOptions {
  language: Language;
  /** Translates into `language`. */
  t: TFunction;
  organisation: { name: string; languages: Language[]; timeZone: string };
  photos: ReportPhotos;
}

const STATE_TONES = { passed: 'success', failed: 'danger', abandoned: 'neutral' } as const;

const STYLES = `
  .row { display: flex; align-items: baseline; gap: 10pt; }
  .main { flex: 1; }
  .badge { padding: 0.2em 0.6em; border-radius: 0.45em; font-size: 0.85em; white-space: nowrap; }
  .state { font-size: 16pt; }
  dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 7pt 14pt; margin-top: 12pt; }
  .defect { margin-bottom: 8pt; padding: 8pt 10pt; border: 1pt solid ${colors.inputBorder}; border-radius: 8pt; break-inside: avoid; }
  .defect > * + * { margin-top: 4pt; }
  h3 { font-size: 11.5pt; }
  .note { white-space: pre-line; }
  img { max-width: 47%; height: 140pt; margin: 3pt 6pt 3pt 0; object-fit: contain; vertical-align: top; }
  .resolution { padding: 6pt 9pt; border-radius: 6pt; break-inside: avoid; }
  li { display: block; padding: 4pt 0; border-top: 0.5pt solid ${colors.inputBorder}; break-inside: avoid; }
  .number { width: 20pt; color: ${colors.primary700}; white-space: nowrap; }
  .result { width: 105pt; text-align: right; }
  .reference { margin-top: 10pt; font-size: 8.5pt; }
`;

/** One check for the workshop: its defects first, then every answer. */
export function createCheckReport(check: SessionDetail, options: CheckReportOptions): PdfDocument {
  const { language, t, organisation } = options;
  const { truck, state, answers } = check;
  const defects = renderDefects(answers, options);
  return createPdfDocument({
    title: t('fleet.report.title', {
      fleetNumber: truck.fleetNumber,
      time: formatTime(check.finishedAtLocal, options),
    }),
    label: t('fleet.report.label'),
    language,
    styles: STYLES,
    body: html`
      <div class="row">
        <h1 class="main">${truck.fleetNumber}</h1>
        <p class="state">${renderBadge(t(`common.checkStates.${state}`), STATE_TONES[state])}</p>
      </div>
      <p class="secondary">
        ${joinDetails(truck.model, organisation.name, truck.deleted && t('fleet.truckDeleted'))}
      </p>
      ${renderProperties(check, options)}
      <h2>${t('fleet.defects.title')}</h2>
      ${defects.length > 0 ? defects : html`<p>${t('fleet.report.noDefects')}</p>`}
      <h2>${t('fleet.check.answers')}</h2>
      <ol>
        ${answers.map((answer, index) => renderAnswer(answer, index + 1, options))}
      </ol>
      <p class="reference secondary">
        ${joinDetails(`${t('fleet.report.id')} ${check.id}`, organisation.timeZone)}
      </p>
    `,
  });
}

function renderProperties(check: SessionDetail, options: CheckReportOptions): TrustedHtml {
  const { t } = options;
  const duration = formatDuration(check.durationSeconds, t);
  const version = t('common.version', { version: check.version });
  const unlock = t(check.unlockConfirmed ? 'fleet.check.confirmed' : 'fleet.check.notConfirmed');
  return renderPropertyList([
    [t('fleet.history.driver'), check.driver.displayName],
    [t('fleet.truck.checklist'), joinDetails(check.checklistName, version)],
    [t('fleet.check.unlock'), unlock],
    [t('fleet.check.started'), formatTime(check.startedAtLocal, options)],
    [t('fleet.report.finished'), formatTime(check.finishedAtLocal, options)],
    [
      t('fleet.check.duration'),
      check.veryFast ? t('fleet.history.veryFast', { duration }) : duration,
    ],
    [t('fleet.check.received'), formatTime(check.receivedAtLocal, options)],
    [t('fleet.check.language'), LANGUAGE_NAMES[check.language]],
    [t('fleet.check.sentBy'), check.sentBy?.displayName],
  ]);
}

/** A serious defect is the last answer of its check, but belongs on the first page. */
function renderDefects(answers: AnswerDetail[], options: CheckReportOptions): TrustedHtml[] {
  return [
    ...answers.filter(({ defect }) => defect?.locksOut),
    ...answers.filter(({ defect }) => !defect?.locksOut),
  ].flatMap((answer) =>
    answer.defect ? renderDefect(answer, answer.defect, answers.indexOf(answer) + 1, options) : [],
  );
}

function renderDefect(
  answer: AnswerDetail,
  defect: DefectSummary,
  questionNumber: number,
  options: CheckReportOptions,
): TrustedHtml {
  const { t } = options;
  const { question, value, notes, photos } = answer;
  const givenAnswer = value && t('fleet.report.answer', { answer: t(`common.${value}`) });
  return html`
    <section class="defect">
      <div class="row">
        <h3 class="main">${questionNumber}. ${renderQuestion(answer, options)}</h3>
        ${renderResult(answer, t)}
      </div>
      <p class="secondary">${joinDetails(getCategoryLabel(question.category, t), givenAnswer)}</p>
      ${notes.map((note) => html`<p class="note">${t('fleet.quotedNote', { note })}</p>`)}
      ${renderPhotos(photos, options)} ${renderResolution(defect, options)}
    </section>
  `;
}

function renderPhotos(photos: Photo[], { t, photos: dataUris }: CheckReportOptions): TrustedHtml {
  const images = photos.flatMap(({ id }, index) => {
    const label = t('common.photoPosition', { number: index + 1, total: photos.length });
    return dataUris.has(id) ? html`<img src="${dataUris.get(id)}" alt="${label}" />` : [];
  });
  const pendingCount = photos.filter(({ uploaded }) => !uploaded).length;
  const omittedCount = photos.length - pendingCount - images.length;
  const notices = [
    photos.length === 0 && t('fleet.defect.noPhoto'),
    pendingCount > 0 && t('fleet.pendingPhotos', { count: pendingCount }),
    omittedCount > 0 && t('fleet.report.omittedPhotos', { count: omittedCount }),
  ];
  return html`<div>
    ${images}${notices.map((notice) => notice && html`<p class="secondary">${notice}</p>`)}
  </div>`;
}

function renderResolution(defect: DefectSummary, options: CheckReportOptions): TrustedHtml {
  const { t } = options;
  const { resolvedAtLocal, resolvedBy, resolvedNote } = defect;
  const status = resolvedAtLocal
    ? joinDetails(
        t('fleet.defects.resolved'),
        resolvedBy?.displayName,
        formatTime(resolvedAtLocal, options),
      )
    : t('fleet.report.open');
  return html`
    <div class="resolution" style="${getToneStyle(resolvedAtLocal ? 'success' : 'neutral')}">
      <b>${status}</b>
      <p class="note">${resolvedNote}</p>
    </div>
  `;
}

function renderAnswer(
  answer: AnswerDetail,
  questionNumber: number,
  options: CheckReportOptions,
): TrustedHtml {
  const { t } = options;
  return html`
    <li>
      <div class="row">
        <b class="number">${questionNumber}.</b>
        <p class="main">${renderQuestion(answer, options)}</p>
        <b>${answer.value && t(`common.${answer.value}`)}</b>
        <p class="result">${renderResult(answer, t)}</p>
      </div>
    </li>
  `;
}

function renderQuestion({ question }: AnswerDetail, options: CheckReportOptions): TrustedHtml {
  const { languages } = options.organisation;
  const { text, language } = getQuestionText(question.texts, options.language, languages);
  return html`<span lang="${language}">${text}</span>`;
}

function renderResult({ result, defect }: AnswerDetail, t: TFunction): TrustedHtml {
  if (result === 'ok') return renderBadge(t('fleet.check.ok'), 'success');
  if (result !== 'defect') return renderBadge(t(`common.${result}`), 'neutral');
  return defect?.locksOut
    ? renderBadge(t('fleet.check.seriousDefect'), 'danger')
    : renderBadge(t('fleet.defect.title'), 'warning');
}

function renderBadge(label: string, tone: Tone): TrustedHtml {
  return html`<b class="badge" style="${getToneStyle(tone)}">${label}</b>`;
}

function getToneStyle(tone: Tone): string {
  return `color: ${tones[tone].foreground}; background: ${tones[tone].background}`;
}

function formatTime(localTime: string, { language, t }: CheckReportOptions): string {
  return createDateFormatter(language, t).formatDate(localTime, 'PP, p');
}

function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
