import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentExporter } from './documentExporter';
import { downloadFile } from './downloadFile';
import { createFileName } from './fileName';

/** In points. `margins` applies only on iOS; Android takes them from the HTML's `@page` rule. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export const deviceDocumentExporter: DocumentExporter = {
  async sharePdf({ html, title }) {
    const file = prepareExportFile(createFileName(title, 'pdf'));
    await new File(await renderPdf(html)).move(file);
    await shareAsync(file.uri, { ...FILE_TYPES.pdf, dialogTitle: title });
  },

  async printPdf({ html }) {
    try {
      await printAsync({ uri: await renderPdf(html) });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },

  async shareCsv(request, title) {
    const file = prepareExportFile(createFileName(title, 'csv'));
    await downloadFile(request, file, 'csv');
    await shareAsync(file.uri, { ...FILE_TYPES.csv, dialogTitle: title });
  },

  async downloadPhoto(request) {
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    await downloadFile(request, file, 'jpeg');
    try {
      return `data:image/jpeg;base64,${await file.base64()}`;
    } finally {
      file.delete();
    }
  },
};

async function renderPdf(html: string): Promise<string> {
  // Without textZoom, Android scales the document's text by the phone's font size setting.
  const { uri } = await printToFileAsync({ html, ...A4_PAGE, textZoom: 100 });
  return uri;
}

/** Each file stays in its own cache directory, because a mail draft may read it much later. */
function prepareExportFile(fileName: string): File {
  const file = new File(Paths.cache, 'exports', randomUUID(), fileName);
  file.parentDirectory.create({ intermediates: true });
  return file;
}

/** iOS rejects when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}
