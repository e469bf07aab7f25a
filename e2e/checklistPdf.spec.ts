import { CataloguePage } from './pages/cataloguePage';
import { renderPdf } from './pdf/renderPdf';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/testOrganisation';

async function openQrCode(device: Device, organisation: TestOrganisation, checklistName: string) {
  const app = new CataloguePage(device);
  await app.signIn(organisation.manager);
  await app.openChecklists();
  await app.openQrCode(checklistName);
  return app;
}

test('acceptance 9: PDF export', async ({ device, organisation, context }) => {
  const { name, qrToken } = await organisation.createPublishedChecklist(
    await organisation.createQuestions(3),
  );
  const app = await openQrCode(device, organisation, name);

  const { pageTexts, readQrCode } = await renderPdf(context, await app.exportPdf());

  expect(pageTexts).toHaveLength(1);
  expect(pageTexts[0]).toContain('Daily check Version 1');
  expect(pageTexts[0]?.match(/\d\. Is part \d in order\?/g)).toEqual([
    '1. Is part 1 in order?',
    '2. Is part 2 in order?',
    '3. Is part 3 in order?',
  ]);
  const qrCode = await readQrCode();
  expect(qrCode.content).toBe(`prelift://checklists/${qrToken}`);
  expect(qrCode.widthMm).toBeGreaterThan(65);
});

test('the PDF is in the selected language', async ({ device, organisation, context }) => {
  const { name } = await organisation.createPublishedChecklist(
    await organisation.createQuestions(1),
  );
  const app = await openQrCode(device, organisation, name);

  await app.selectFieldOption('Language of the PDF', 'Deutsch');
  const { pageTexts } = await renderPdf(context, await app.exportPdf());

  expect(pageTexts[0]).toContain('1. Ist Teil 1 in Ordnung? Allgemein · Pflicht');
});

test('no page break splits one of sixty long questions', async ({
  device,
  organisation,
  context,
}) => {
  const clause = 'free of cracks, leaks, loose bolts and any other visible damage, ';
  const texts = Array.from(
    { length: 60 },
    (_, index) => `Is part ${index + 1} ${clause.repeat(4)}`.slice(0, 199) + '?',
  );
  const { name } = await organisation.createPublishedChecklist(
    await Promise.all(texts.map((en) => organisation.createQuestion({ texts: { en } }))),
  );
  const app = await openQrCode(device, organisation, name);

  const { pageTexts } = await renderPdf(context, await app.exportPdf());

  expect(pageTexts.length).toBeGreaterThan(2);
  expect(pageTexts.flatMap((text) => text.match(/\d+\. Is part .+? Mandatory/g))).toEqual(
    texts.map((text, index) => `${index + 1}. ${text} General · Mandatory`),
  );
  for (const pageText of pageTexts) expect(pageText).toContain('Daily check – Version 1');
});

test('markup characters and quotes print as typed', async ({ device, organisation, context }) => {
  const name = `<b>"Dock" & 'Yard'</b> \\3 </style>`;
  const area = 'Bay <7> &amp; ramp';
  const text = `Is the gap < 5" & the <img src=x> label 'OK'?`;
  const question = await organisation.createQuestion({ texts: { en: text }, category: '<R&D>' });
  await organisation.createPublishedChecklist([question], { name, area });
  const app = await openQrCode(device, organisation, name);

  const { pageTexts } = await renderPdf(context, await app.exportPdf());

  for (const expected of [`${name} Version 1`, `${name} – Version 1`, area, `1. ${text} <R&D>`]) {
    expect(pageTexts[0]).toContain(expected);
  }
});
