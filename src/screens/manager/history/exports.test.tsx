import { screen } from '@testing-library/react-native';

import { NetworkError } from '@/api/apiError';
import {
  buildAnswerDetail,
  buildDefect,
  buildHistoryItem,
  buildSessionDetail,
  TODAY,
} from '@/testing/fleetFixtures';
import { openManagerHome } from '@/testing/fleetSteps';
import { pressButton, pressControl } from '@/testing/renderApp';

jest.useFakeTimers();

const DATA_URI = 'data:image/jpeg;base64,/9j/4A==';

async function openHistoryOfToday() {
  const photos = [{ id: 'photo-1', note: null, uploaded: true }];
  const answers = [buildAnswerDetail({ result: 'defect', defect: buildDefect(), photos })];
  const device = await openManagerHome({
    listHistory: async () => ({ items: [buildHistoryItem()], nextCursor: null, today: TODAY }),
    getHistoryExportUrl: async () => ({ url: 'https://example.com/export', headers: {} }),
    getSession: async () => buildSessionDetail({ answers }),
  });
  await pressButton(/Checks today/);
  return device;
}

describe('the CSV export', () => {
  test('applies the current filters', async () => {
    const { api, documentExporter } = await openHistoryOfToday();
    await pressButton('Result: All results');
    await pressControl('radio', 'Failed');

    await pressButton('Export CSV');

    expect(api.getCalls('getHistoryExportUrl')[0]?.parameters).toEqual([
      { startDate: TODAY, endDate: TODAY, state: 'failed' },
    ]);
    expect(documentExporter.shareCsv).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'https://example.com/export' }),
      `Check history ${TODAY}`,
    );
  });

  test('is disabled without checks', async () => {
    await openManagerHome();

    await pressButton('Check history');

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });

  test('shows that it is running, and cannot start twice', async () => {
    const { documentExporter } = await openHistoryOfToday();
    documentExporter.shareCsv.mockReturnValue(new Promise(() => undefined));

    await pressButton('Export CSV');

    expect(screen.getByText('Preparing the CSV file…')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Export CSV' })).toBeNull();
  });

  test('is aborted when the screen closes', async () => {
    const { documentExporter } = await openHistoryOfToday();
    documentExporter.shareCsv.mockReturnValue(new Promise(() => undefined));
    await pressButton('Export CSV');
    expect(documentExporter.shareCsv.mock.lastCall).toHaveProperty('0.signal.aborted', false);

    await pressButton('Back');

    expect(documentExporter.shareCsv.mock.lastCall).toHaveProperty('0.signal.aborted', true);
  });

  test('can be retried after a failed download, which is no crash', async () => {
    const { documentExporter, crashReporter } = await openHistoryOfToday();
    documentExporter.shareCsv.mockRejectedValueOnce(new NetworkError('offline'));
    await pressButton('Export CSV');

    await pressButton(/The download failed/);

    expect(documentExporter.shareCsv).toHaveBeenCalledTimes(2);
    expect(screen.queryByText(/The download failed/)).toBeNull();
    expect(crashReporter.recordError).not.toHaveBeenCalled();
  });
});

describe('the PDF report', () => {
  async function openCheck() {
    const device = await openHistoryOfToday();
    device.documentExporter.downloadPhoto.mockResolvedValue(DATA_URI);
    await pressButton(/06:12/);
    return device;
  }

  test('is shared with its photo inlined', async () => {
    const { documentExporter } = await openCheck();

    await pressButton('Export PDF report');

    expect(documentExporter.sharePdf).toHaveBeenCalledWith({
      title: 'Check of FL-07 – 12 Jan 2027, 06:12',
      html: expect.stringContaining(DATA_URI),
    });
  });

  test('is busy while its photos download', async () => {
    const { documentExporter } = await openCheck();
    documentExporter.downloadPhoto.mockReturnValue(new Promise(() => undefined));

    await pressButton('Export PDF report');

    expect(screen.getByRole('button', { name: 'Export PDF report' })).toBeBusy();
  });

  test('is not shared until a failed photo download has been retried', async () => {
    const { documentExporter } = await openCheck();
    documentExporter.downloadPhoto.mockRejectedValueOnce(new NetworkError('offline'));
    await pressButton('Export PDF report');
    expect(documentExporter.sharePdf).not.toHaveBeenCalled();

    await pressButton(/The download failed/);

    expect(documentExporter.sharePdf).toHaveBeenCalledTimes(1);
  });

  test('shows and records a failure of the renderer', async () => {
    const { documentExporter, crashReporter } = await openCheck();
    const error = new Error('Disk full');
    documentExporter.sharePdf.mockRejectedValue(error);

    await pressButton('Export PDF report');

    expect(screen.getByText(/The report could not be exported/)).toBeVisible();
    expect(crashReporter.recordError).toHaveBeenCalledWith(error);
  });
});
