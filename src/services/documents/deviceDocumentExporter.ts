import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentExporter } from './documentExporter';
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
    await new File(await renderPdf(html)).move(file, { overwrite: true });
    await shareAsync(file.uri, { ...FILE_TYPES.pdf, dialogTitle: title });
  },

  async printPdf({ html }) {
    try {
      await printAsync({ uri: await renderPdf(html) });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },

  async shareCsv({ url, headers }, title) {
    const file = prepareExportFile(createFileName(title, 'csv'));
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    await shareAsync(file.uri, { ...FILE_TYPES.csv, dialogTitle: title });
  },
};

async function renderPdf(html: string): Promise<string> {
  const { uri } = await printToFileAsync({ html, ...A4_PAGE });
  return uri;
}

/** The file stays in the cache, because the receiving app may read it after the sheet closes. */
function prepareExportFile(fileName: string): File {
  const file = new File(Paths.cache, 'exports', fileName);
  file.parentDirectory.create({ idempotent: true });
  return file;
}

/** iOS rejects when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}
