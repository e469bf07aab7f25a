import { createCanvas } from '@napi-rs/canvas';
import { type BrowserContext, test } from '@playwright/test';
import decodeQrCode from 'jsqr';
import type { PDFPageProxy } from 'pdfjs-dist';

const MILLIMETRES_PER_POINT = 25.4 / 72;
const PIXELS_PER_POINT = 1.5;

/** Prints `html` to a PDF file in the test's output directory, and reads that file's pages. */
export async function renderPdf(context: BrowserContext, html: string) {
  const page = await context.newPage();
  await page.setContent(html);
  const path = test.info().outputPath('document.pdf');
  const bytes = await page.pdf({ path, preferCSSPageSize: true });
  await page.close();

  // The package is an ES module, and the tests run as CommonJS.
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pageTexts = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1).then(readText)),
  );
  return {
    pageTexts,
    readQrCode: () => pdf.getPage(1).then(readQrCode),
    readImageWidths: () => pdf.getPage(1).then(readImageWidths),
  };
}

/** The width in pixels of each embedded image. */
async function readImageWidths(page: PDFPageProxy) {
  const { OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const { fnArray, argsArray } = await page.getOperatorList();
  return (argsArray as [id: string, width: number][])
    .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
    .map(([, width]) => width);
}

/** Line breaks become single spaces. */
async function readText(page: PDFPageProxy) {
  const { items } = await page.getTextContent();
  const fragments = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''));
  return fragments.join('').replace(/\s+/g, ' ');
}

async function readQrCode(page: PDFPageProxy) {
  const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  const { width, height } = canvas;
  const code = decodeQrCode(
    canvas.getContext('2d').getImageData(0, 0, width, height).data,
    width,
    height,
  );
  if (!code) throw new Error(`Page ${page.pageNumber} has no readable QR code`);
  const widthInPixels = code.location.topRightCorner.x - code.location.topLeftCorner.x;
  return {
    content: code.data,
    widthMm: (widthInPixels / PIXELS_PER_POINT) * MILLIMETRES_PER_POINT,
  };
}
