import { screen } from '@testing-library/react-native';

import { ApiError, NetworkError } from '@/api/apiError';
import { buildChecklist, openChecklists } from '@/testing/catalogueSteps';

jest.useFakeTimers();

test('shows a skeleton while the checklists load', async () => {
  await openChecklists(({ api }) => (api.responseDelayMs = 5000));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('the empty state offers a new checklist', async () => {
  await openChecklists((device) => (device.checklists = []));

  expect(screen.getByText('No checklists yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New checklist' })).toBeVisible();
});

test.each([
  ['This did not load', new ApiError(500, null)],
  ['No connection', new NetworkError('Offline')],
])('a failed request shows "%s"', async (title, error) => {
  await openChecklists(({ api }) => api.refuseCalls('listChecklists', error));

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
});

test('lists only the statuses that occur, published first', async () => {
  await openChecklists(({ checklists }) =>
    checklists.unshift(buildChecklist({ id: 'old', status: 'withdrawn' })),
  );

  const headings = screen.getAllByRole('heading').map(({ children }) => children[0]);
  expect(headings).toEqual(['Checklists', 'Published', 'Withdrawn']);
});

test('warns of trucks that still have a withdrawn checklist', async () => {
  await openChecklists(({ checklist }) =>
    Object.assign(checklist, { status: 'withdrawn', truckCount: 2 }),
  );

  expect(screen.getByText('2 trucks need a checklist')).toBeVisible();
});
