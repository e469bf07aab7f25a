import { screen } from '@testing-library/react-native';

import { ApiError, NetworkError } from '@/api/apiError';
import type { SessionDetail } from '@/api/schema';
import { buildTruck, mirrorQuestion, tyreQuestion } from '@/testing/fixtures';
import {
  buildAnswerDetail,
  buildDefect,
  buildHistoryItem,
  buildSessionDetail,
  TODAY,
} from '@/testing/fleetFixtures';
import { openManagerHome } from '@/testing/fleetSteps';
import { enterText, pressButton, pressControl } from '@/testing/renderApp';

jest.useFakeTimers();

const lastPage = {
  items: [buildHistoryItem({ id: 'session-0', finishedAtLocal: '2027-01-11T22:03:00' })],
  nextCursor: null,
  today: TODAY,
};

async function openHistory() {
  const items = [buildHistoryItem(), ...lastPage.items];
  const device = await openManagerHome({ listHistory: async () => ({ ...lastPage, items }) });
  await pressButton('Check history');
  return device;
}

async function openCheck(overrides: Partial<SessionDetail> = {}) {
  const { api } = await openHistory();
  api.handlers.getSession = async () => buildSessionDetail(overrides);
  await pressButton(/06:12/);
}

describe('the list', () => {
  test('groups by the organisation’s days', async () => {
    await openHistory();

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  });

  test('an end date before the start date moves the start date', async () => {
    const { api } = await openHistory();
    await pressButton('Date: Any date');
    await pressControl('radio', 'Choose dates');

    await enterText('To', '2027-01-05');
    await pressButton('Show checks');

    expect(api.getCalls('listHistory').at(-1)?.parameters).toMatchObject([
      { startDate: '2027-01-05', endDate: '2027-01-05' },
    ]);
  });

  test('filters by a deleted truck', async () => {
    const items = [buildTruck({ id: 'old-truck', deleted: true })];
    const { api } = await openManagerHome({ listDeletedTrucks: async () => ({ items }) });
    await pressButton('Check history');
    await pressButton('Truck: All trucks');

    await pressControl('radio', /Truck deleted/);

    expect(api.getCalls('listHistory').at(-1)?.parameters).toMatchObject([
      { truckId: 'old-truck' },
    ]);
  });

  test('filters without a match can be cleared', async () => {
    await openManagerHome();
    await pressButton(/Checks today/);

    await pressButton('Clear filters');

    expect(screen.getByRole('button', { name: 'Date: Any date' })).toBeVisible();
  });

  test('a page that fails keeps the loaded checks, and can be retried', async () => {
    const { api } = await openManagerHome({
      async listHistory({ cursor }) {
        if (cursor) throw new NetworkError('offline');
        return { items: [buildHistoryItem()], nextCursor: 'cursor-1', today: TODAY };
      },
    });
    await pressButton('Check history');
    await pressButton('Load more');
    expect(screen.getByText(/Prelift cannot be reached/)).toBeVisible();

    api.handlers.listHistory = async () => lastPage;
    await pressButton('Load more');

    expect(screen.getAllByText('FL-07')).toHaveLength(2);
  });
});

describe('a check', () => {
  test('shows its duration and the unlock confirmation', async () => {
    await openCheck();

    expect(screen.getByText('1 min 35 s')).toBeVisible();
    expect(screen.getByText('Confirmed by the truck')).toBeVisible();
  });

  test('distinguishes answered, skipped and unanswered questions', async () => {
    await openCheck({
      answers: [
        buildAnswerDetail(),
        buildAnswerDetail({ question: mirrorQuestion, result: 'skipped', value: null }),
        buildAnswerDetail({ question: tyreQuestion, result: 'unanswered', value: null }),
      ],
    });

    for (const text of ['Does the brake pedal feel firm? Yes', 'Skipped', 'Not answered']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('is marked when it was very fast', async () => {
    await openCheck({ veryFast: true, durationSeconds: 9 });

    expect(screen.getByText('Very fast: 9 s')).toBeVisible();
  });

  test('says when a photo has not arrived', async () => {
    const photos = [{ id: 'photo-1', note: null, uploaded: false }];

    await openCheck({
      answers: [buildAnswerDetail({ result: 'defect', defect: buildDefect(), photos })],
    });

    expect(screen.getByText(/1 photo has not arrived/)).toBeVisible();
  });

  test('explains a failed load', async () => {
    const { api } = await openHistory();
    api.refuseCalls('getSession', new ApiError(404, 'not_found'));

    await pressButton(/06:12/);

    expect(screen.getByText('This no longer exists.')).toBeVisible();
  });
});
