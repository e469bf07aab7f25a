import { screen } from '@testing-library/react-native';

import { type CatalogueDevice, openChecklists } from '@/testing/catalogueSteps';
import { pressButton } from '@/testing/renderApp';

jest.useFakeTimers();

/** `prepare` runs after the list has loaded. */
async function openQrCode(prepare?: (device: CatalogueDevice) => unknown) {
  const device = await openChecklists();
  prepare?.(device);
  await pressButton(/^Show QR code/);
  return device;
}

test('offers no export while the snapshot loads', async () => {
  await openQrCode(({ api }) => (api.responseDelayMs = 5000));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

test('a retry ends the offline state', async () => {
  const { api } = await openQrCode((device) => (device.api.isOffline = true));
  expect(screen.getByText('No connection')).toBeVisible();

  api.isOffline = false;
  await pressButton('Retry');

  expect(screen.getByLabelText('QR code of the checklist')).toBeVisible();
});

test('shows no code for a checklist that was withdrawn meanwhile', async () => {
  await openQrCode(({ checklist }) => (checklist.status = 'withdrawn'));

  expect(screen.getByText('Not published')).toBeVisible();
  expect(screen.queryByLabelText('QR code of the checklist')).toBeNull();
});

test('prints the published snapshot without the unpublished changes', async () => {
  const { documentExporter } = await openQrCode(({ checklist }) =>
    Object.assign(checklist, { name: 'Renamed', hasUnpublishedChanges: true }),
  );

  await pressButton('Print');

  expect(screen.getByText('Unpublished changes')).toBeVisible();
  expect(documentExporter.printPdf).toHaveBeenCalledWith({
    title: 'Electric counterbalance – Version 1',
    html: expect.not.stringContaining('Renamed'),
  });
});

test('reports a failed export', async () => {
  const { documentExporter } = await openQrCode();
  documentExporter.sharePdf.mockRejectedValue(new Error('Disk full'));

  await pressButton('Export PDF');

  expect(screen.getByText(/The PDF could not be exported/)).toBeVisible();
});
