import { NetworkError } from '@/api/apiError';
import type {
  DocumentExporter,
  DownloadRequest,
  PdfDocument,
} from '@/services/documents/documentExporter';
import { createFileName } from '@/services/documents/fileName';
import {
  type DownloadFormat,
  SIGNATURE_BYTE_COUNT,
  verifySignature,
} from '@/services/documents/fileSignature';
import type { SimulatedDevice } from '@dev/simulator/simulatedDevice';

export function createBrowserDocumentExporter(device: SimulatedDevice): DocumentExporter {
  async function exportPdf(
    action: 'sharePdf' | 'printPdf',
    { html, title }: PdfDocument,
  ): Promise<void> {
    device.lastDocument = { action, title, content: html };
    openPrintDialog(html);
  }

  async function downloadBlob(
    { url, ...options }: DownloadRequest,
    format: DownloadFormat,
  ): Promise<Blob> {
    try {
      if (!device.connectivity.isConnected) throw new Error('The simulated device is offline');
      const response = await fetch(url, options);
      if (!response.ok) throw new Error(`The response has status ${response.status}`);
      const blob = await response.blob();
      const firstBytes = await blob.slice(0, SIGNATURE_BYTE_COUNT).arrayBuffer();
      verifySignature(new Uint8Array(firstBytes), format);
      return blob;
    } catch (error) {
      throw new NetworkError(String(error));
    }
  }

  return {
    sharePdf: (pdfDocument) => exportPdf('sharePdf', pdfDocument),
    printPdf: (pdfDocument) => exportPdf('printPdf', pdfDocument),

    async shareCsv(request, title) {
      const blob = await downloadBlob(request, 'csv');
      device.lastDocument = { action: 'shareCsv', title, content: await blob.text() };

      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = createFileName(title, 'csv');
      link.click();
    },

    downloadPhoto: async (request) => readDataUri(await downloadBlob(request, 'jpeg')),
  };
}

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });
}

function openPrintDialog(html: string): void {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.ariaHidden = 'true';
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}
