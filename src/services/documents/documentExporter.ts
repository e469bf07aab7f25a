export interface PdfDocument {
  /** Self-contained HTML, since iOS loads no local assets while printing. */
  html: string;
  /** Shown to the user and used for the file name. It may hold any character. */
  title: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

/**
 * Sharing and printing also resolve when the user cancels, so neither proves delivery.
 * A download that fails, is aborted or has another format rejects with NetworkError.
 */
export interface DocumentExporter {
  /** Renders an A4 PDF and opens the share sheet. */
  sharePdf(document: PdfDocument): Promise<void>;
  /** Opens the system print dialog. */
  printPdf(document: PdfDocument): Promise<void>;
  /** Streams a CSV file to disk and opens the share sheet. */
  shareCsv(request: DownloadRequest, title: string): Promise<void>;
  /** Resolves a JPEG as a data URI, for a PdfDocument. */
  downloadPhoto(request: DownloadRequest): Promise<string>;
}
