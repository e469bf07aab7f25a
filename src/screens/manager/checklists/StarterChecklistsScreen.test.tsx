import { screen } from '@testing-library/react-native';

import { ApiError, NetworkError } from '@/api/apiError';
import {
  buildChecklist,
  type CatalogueDevice,
  openCatalogue,
  openChecklists,
} from '@/testing/catalogueSteps';
import { pressButtons } from '@/testing/driverSteps';
import { pressButton } from '@/testing/renderApp';

jest.useFakeTimers();

async function openStarters(device: CatalogueDevice, archivedQuestionIds: string[] = []) {
  const { handlers } = device.api;
  handlers.listStarterChecklists = async () => ({
    items: [
      { key: 'diesel', name: 'Diesel forklift', questionCount: 20 },
      { key: 'lpg', name: 'LPG forklift', questionCount: 21 },
    ],
  });
  handlers.importStarterChecklist = async (key) => {
    const checklist = buildChecklist({ id: key, name: 'Diesel forklift', status: 'draft' });
    device.checklists.push(checklist);
    return { checklist, archivedQuestionIds };
  };
  await pressButton('Use a starter checklist');
  return device;
}

test('one press opens the draft, with the advice to review it', async () => {
  await openStarters(await openChecklists((device) => (device.checklists = [])));

  await pressButton('Diesel forklift');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Diesel forklift');
  expect(screen.getByText(/Compare this draft with the truck’s manual/)).toBeVisible();
  expect(screen.queryByText(/left out/)).toBeNull();
});

test('the editor names the archived questions that were left out', async () => {
  await openStarters(await openChecklists(), ['tyres', 'mirrors']);

  await pressButton('Diesel forklift');

  expect(screen.getByText('2 questions were left out because they are archived.')).toBeVisible();
  expect(screen.getByText('Can you see cuts in the tyres? Are the mirrors clean?')).toBeVisible();
});

test('imported questions do not show as deleted while the catalogue reloads', async () => {
  const { api } = await openStarters(await openCatalogue((device) => (device.questions = [])));
  api.handlers.listQuestions = () => new Promise(() => undefined);

  await pressButton('Diesel forklift');

  expect(screen.getByText('Review before you publish')).toBeVisible();
  expect(screen.queryAllByText(/This question was deleted/)).toEqual([]);
});

test('a running import cannot be repeated', async () => {
  const { api } = await openStarters(await openChecklists());
  api.responseDelayMs = 5000;

  await pressButton('Diesel forklift');

  expect(screen.getByText('Creating the draft')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Diesel forklift' })).toBeNull();
});

test('an import that failed offline can be repeated', async () => {
  const { api } = await openStarters(await openChecklists());
  api.isOffline = true;
  await pressButton('Diesel forklift');
  expect(screen.getByText(/Prelift cannot be reached/)).toBeVisible();

  api.isOffline = false;
  await pressButton('Diesel forklift');

  expect(screen.getByText('Review before you publish')).toBeVisible();
});

test('all attempts to import one starter carry one ID, and another starter gets its own', async () => {
  const { api } = await openStarters(await openChecklists());
  const ids: unknown[] = [];
  api.handlers.importStarterChecklist = async (_key, { id }) => {
    ids.push(id);
    throw new NetworkError('The response timed out');
  };

  await pressButtons('Diesel forklift', 'LPG forklift', 'Diesel forklift');

  const [dieselId, lpgId] = ids;
  expect(ids).toEqual([dieselId, lpgId, dieselId]);
  expect(lpgId).not.toBe(dieselId);
});

test('explains a starter whose questions are all archived', async () => {
  const { api } = await openStarters(await openChecklists());
  api.refuseCalls('importStarterChecklist', new ApiError(409, 'question_archived'));

  await pressButton('Diesel forklift');

  expect(screen.getByText(/You have archived all of its questions/)).toBeVisible();
});
