import { screen } from '@testing-library/react-native';

import type { ApiClient } from '@/api/apiClient';
import { ApiError, NetworkError } from '@/api/apiError';
import { buildOrganisation, submitForm, withholdResponse } from '@/testing/accountSteps';
import { pressButtons } from '@/testing/driverSteps';
import { openManagerHome } from '@/testing/fleetSteps';
import { pressButton } from '@/testing/renderApp';

jest.useFakeTimers();

async function openOrganisation(handlers: Partial<ApiClient> = {}) {
  const organisation = buildOrganisation();
  const device = await openManagerHome({
    getOrganisation: async () => organisation,
    updateOrganisation: async (update) => Object.assign(organisation, update),
    listTimeZones: async () => ({ items: ['Europe/Berlin', 'UTC'] }),
    ...handlers,
  });
  await pressButtons('Settings', 'Organisation');
  return device;
}

test('shows a skeleton while loading', async () => {
  await openOrganisation({ getOrganisation: withholdResponse });

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test.each([
  ['No connection', new NetworkError('offline')],
  ['This did not load', new ApiError(500, 'internal_error')],
])('a failed load shows "%s"', async (expected, error) => {
  await openOrganisation({ getOrganisation: () => Promise.reject(error) });

  expect(screen.getByText(expected)).toBeVisible();
});

test('a new name shows on home without an account refresh', async () => {
  const { api } = await openOrganisation();
  api.handlers.getAccount = withholdResponse;

  await submitForm({ 'Company or site name': 'East Depot' }, 'Save');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'East Depot' })).toBeVisible();
});

test('languages are saved in the chosen order', async () => {
  const { api } = await openOrganisation();

  await pressButtons('Add Polski', 'Move Polski up', 'Save');

  expect(api.getCalls('updateOrganisation')).toMatchObject([
    { parameters: [{ languages: ['en', 'pl', 'de'] }] },
  ]);
});

test('the last language cannot be removed', async () => {
  await openOrganisation();

  await pressButton('Remove English');

  expect(screen.getByRole('button', { name: 'Remove Deutsch' })).toBeDisabled();
});

test('a refused save keeps the input', async () => {
  const { api } = await openOrganisation();
  api.refuseCalls('updateOrganisation', new ApiError(403, 'forbidden'));

  await submitForm({ 'Company or site name': 'East Depot' }, 'Save');

  expect(screen.getByText('Only a fleet manager can do this.')).toBeVisible();
  expect(screen.getByDisplayValue('East Depot')).toBeVisible();
});
