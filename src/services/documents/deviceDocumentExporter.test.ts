import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { NetworkError } from '@/api/apiError';

import { deviceDocumentExporter } from './deviceDocumentExporter';

jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///rendered.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = { html: '<h1>Yard</h1>', title: 'Yard' };
const createCodedError = (code: string) => Object.assign(new Error(code), { code });

test('prints the document as an A4 PDF', async () => {
  await deviceDocumentExporter.printPdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///rendered.pdf' });
});

test('renders the text independently of the system font size', async () => {
  await deviceDocumentExporter.printPdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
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

describe('downloads', () => {
  const request = {
    url: 'https://example.com/file',
    headers: { Authorization: 'Bearer token-1' },
    signal: new AbortController().signal,
  };
  const download = jest.spyOn(File, 'downloadFileAsync');
  const getDestination = () => download.mock.lastCall![1] as File;

  function mockDownload(content: string | Uint8Array, error?: Error) {
    download.mockImplementation(async () => {
      getDestination().write(content);
      if (error) throw error;
      return getDestination();
    });
  }

  beforeEach(() => jest.clearAllMocks());

  test('shares a CSV file that it downloaded with the request’s headers', async () => {
    mockDownload('\ufeffTruck,Model\r\n');

    await deviceDocumentExporter.shareCsv(request, 'History');

    expect(download.mock.lastCall![2]).toMatchObject({ headers: request.headers });
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/History\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  test('a second export with the same title keeps the first file', async () => {
    mockDownload('\ufeffFirst\r\n');
    await deviceDocumentExporter.shareCsv(request, 'History');
    const firstFile = getDestination();

    mockDownload('\ufeffSecond\r\n');
    await deviceDocumentExporter.shareCsv(request, 'History');

    expect(await firstFile.text()).toContain('First');
  });

  test.each([
    ['a login page', '<!doctype html>', undefined],
    ['a login page with a byte order mark', '\ufeff\r\n<html>', undefined],
    ['an empty response', '', undefined],
    ['an interrupted download', '\ufeffTruck,Mo', new Error('Connection reset')],
  ])('deletes %s instead of sharing it', async (_name, content, error) => {
    mockDownload(content, error);

    await expect(deviceDocumentExporter.shareCsv(request, 'History')).rejects.toThrow(NetworkError);

    expect(shareAsync).not.toHaveBeenCalled();
    expect(getDestination().exists).toBe(false);
  });

  test('resolves a photo as a data URI, and leaves no file', async () => {
    mockDownload(new Uint8Array([0xff, 0xd8, 0xff, 0xe0]));

    const dataUri = await deviceDocumentExporter.downloadPhoto(request);

    expect(dataUri).toBe('data:image/jpeg;base64,/9j/4A==');
    expect(getDestination().exists).toBe(false);
  });

  test('rejects a login page in place of a photo', async () => {
    mockDownload('<!doctype html>');

    await expect(deviceDocumentExporter.downloadPhoto(request)).rejects.toThrow(NetworkError);
  });
});
