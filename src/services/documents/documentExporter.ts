export interface PdfDocument {
  /** Self-contained HTML, since iOS loads no local assets while printing. */
  html: string;
  /** Shown to the user and used for the file name. It may hold any character. */
  title: string;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
}

/** Sharing and printing also resolve when the user cancels, so neither proves delivery. */
export interface DocumentExporter {
  /** Renders an A4 PDF and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
  /** Opens the system print dialog. */
  printPdf(document: PdfDocument): Promise<void>;
  /** Streams a CSV file to disk and opens the share sheet. Rejects if the download fails. */
  shareCsv(file: RemoteFile, title: string): Promise<void>;
}
