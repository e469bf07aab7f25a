import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import { openCatalogue } from '@/testing/catalogueSteps';
import { enterText, pressButton, pressControl, setOnline } from '@/testing/renderApp';

jest.useFakeTimers();

function getListedQuestions() {
  return screen.queryAllByText(/\?$/).map(({ children }) => children[0]);
}

test('shows a skeleton while the questions load', async () => {
  await openCatalogue(({ api }) => (api.responseDelayMs = 5000));

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('an empty catalogue leads to the editor', async () => {
  await openCatalogue((device) => (device.questions = []));
  expect(screen.getByText('No questions yet')).toBeVisible();

  await pressButton('Add question');

  expect(screen.getByRole('heading', { name: 'New question' })).toBeVisible();
});

test('a server error offers a retry', async () => {
  await openCatalogue(({ api }) => api.refuseCalls('listQuestions', new ApiError(500, null)));

  expect(screen.getByText('This did not load')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('the offline state ends on reconnect', async () => {
  const device = await openCatalogue(({ api }) => (api.isOffline = true));
  await setOnline(device, false);
  expect(screen.getByText('No connection')).toBeVisible();

  await setOnline(device, true);

  expect(getListedQuestions()).toHaveLength(3);
});

test('marks a missing translation', async () => {
  await openCatalogue();

  expect(screen.getByRole('button', { name: /German missing/ })).toHaveTextContent(/tyres/);
});

test('filters by category', async () => {
  await openCatalogue();

  await pressControl('radio', 'Cab');

  expect(getListedQuestions()).toEqual(['Are the mirrors clean?']);
});

test('searches the texts of every language', async () => {
  await openCatalogue();

  await enterText('Search questions', 'FUHLT');

  expect(getListedQuestions()).toEqual(['Does the brake pedal feel firm?']);
});

test('a search without matches can be cleared', async () => {
  await openCatalogue();
  await enterText('Search questions', 'horn');

  await pressButton('Show all questions');

  expect(getListedQuestions()).toHaveLength(3);
});

test('restoring moves a question from the archive to the catalogue', async () => {
  await openCatalogue(({ question }) => (question.archived = true));
  expect(getListedQuestions()).toHaveLength(2);
  await pressButton('Archived questions');
  await pressButton(/brake pedal/);

  await pressButton('Restore question');

  expect(screen.getByText('Nothing archived')).toBeVisible();
  await pressButton('Back');
  expect(getListedQuestions()).toHaveLength(3);
});
