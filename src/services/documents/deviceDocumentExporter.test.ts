import { printAsync, printToFileAsync } from 'expo-print';

import { deviceDocumentExporter } from './deviceDocumentExporter';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///rendered.pdf' })),
}));

const DOCUMENT = { html: '<h1>Yard</h1>', title: 'Yard' };
const createCodedError = (code: string) => Object.assign(new Error(code), { code });

test('prints the document as an A4 PDF', async () => {
  await deviceDocumentExporter.printPdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///rendered.pdf' });
});

test('resolves when the user closes the print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(deviceDocumentExporter.printPdf(DOCUMENT)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  const error = createCodedError('ERR_PRINTING_JOB_FAILED');
  jest.mocked(printAsync).mockRejectedValueOnce(error);

  await expect(deviceDocumentExporter.printPdf(DOCUMENT)).rejects.toBe(error);
});
