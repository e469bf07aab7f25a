import type { DocumentExporter, PdfDocument } from '@/services/documents/documentExporter';
import { createFileName } from '@/services/documents/fileName';
import type { SimulatedDevice } from '@dev/simulator/simulatedDevice';

export function createBrowserDocumentExporter(device: SimulatedDevice): DocumentExporter {
  async function exportPdf(
    action: 'sharePdf' | 'printPdf',
    { html, title }: PdfDocument,
  ): Promise<void> {
    device.lastDocument = { action, title, content: html };
    openPrintDialog(html);
  }

  return {
    sharePdf: (pdfDocument) => exportPdf('sharePdf', pdfDocument),
    printPdf: (pdfDocument) => exportPdf('printPdf', pdfDocument),

    async shareCsv({ url, headers }, title) {
      if (!device.connectivity.isConnected) throw new Error('The simulated device is offline');
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`CSV download failed with status ${response.status}`);
      const blob = await response.blob();
      device.lastDocument = { action: 'shareCsv', title, content: await blob.text() };

      const link = document.createElement('a');
      link.href = URL.createObjectURL(blob);
      link.download = createFileName(title, 'csv');
      link.click();
    },
  };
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
