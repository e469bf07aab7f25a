import { screen } from '@testing-library/react-native';

import { NetworkError } from '@/api/apiError';
import {
  buildChecklist,
  buildQuestion,
  type CatalogueDevice,
  openCatalogue,
  openChecklists,
} from '@/testing/catalogueSteps';
import { pressButtons } from '@/testing/driverSteps';
import { enterText, pressButton } from '@/testing/renderApp';

jest.useFakeTimers();

/** Stores each ID once, like the server, and loses the response that reports a new record. */
async function storeOnce<Item extends { id: string }>(items: Item[], item: Item) {
  const storedItem = items.find(({ id }) => id === item.id);
  if (storedItem) return storedItem;
  items.push(item);
  throw new NetworkError('The response timed out');
}

function loseCreateResponses({ api, questions, checklists }: CatalogueDevice) {
  api.handlers.createQuestion = (request) =>
    storeOnce(questions, buildQuestion({ ...request, id: request.id! }));
  api.handlers.createChecklist = (request) =>
    storeOnce(checklists, buildChecklist({ ...request, status: 'draft', version: 0 }));
  api.handlers.duplicateChecklist = (_id, request) =>
    storeOnce(checklists, buildChecklist({ id: request.id, status: 'draft', version: 0 }));
}

test('a repeated save creates one question, with the edit between the attempts', async () => {
  const { questions } = await openCatalogue(loseCreateResponses);
  await pressButton('Add question');
  await enterText('Question', 'Does the horn work?');
  await pressButton('Save question');
  expect(screen.getByText(/Prelift cannot be reached/)).toBeVisible();

  await enterText('Question', 'Is the horn loud?');
  await pressButton('Save question');

  expect(questions.slice(3)).toMatchObject([{ texts: { en: 'Is the horn loud?' } }]);
});

test('a repeated save creates one draft, with the edit between the attempts', async () => {
  const { checklists } = await openChecklists(loseCreateResponses);
  await pressButton('New checklist');
  await enterText('Name', 'Yard');
  await pressButtons('Add questions', 'Select all shown', 'Done', 'Save draft');
  expect(screen.getByText(/Prelift cannot be reached/)).toBeVisible();

  await enterText('Name', 'North yard');
  await pressButton('Save draft');

  expect(checklists.slice(1)).toMatchObject([{ name: 'North yard' }]);
});

test('a repeated duplication creates one copy, and the next duplication another', async () => {
  const { checklists } = await openChecklists(loseCreateResponses);
  await pressButton(/Loading dock/);

  await pressButtons('More actions', 'Duplicate', 'More actions', 'Duplicate');
  expect(checklists).toHaveLength(2);

  await pressButtons('Back', 'More actions', 'Duplicate');
  expect(checklists).toHaveLength(3);
});
