import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import type { Question } from '@/api/schema';
import { openCatalogue } from '@/testing/catalogueSteps';
import { enterText, pressButton, pressControl, setOnline } from '@/testing/renderApp';

jest.useFakeTimers();

async function openEditor(overrides: Partial<Question> = {}) {
  const device = await openCatalogue(({ question }) => Object.assign(question, overrides));
  await pressButton(/brake pedal/);
  return device;
}

test('explains the consequence of the answer that is not OK', async () => {
  await openEditor();
  expect(screen.getByText(/stays locked out until you resolve/)).toBeVisible();

  await pressControl('radio', 'No');
  await pressControl('radio', 'Take a photo');

  expect(screen.getByText('If the driver answers Yes')).toBeVisible();
  expect(screen.getByText(/The truck can still be used/)).toBeVisible();
});

test('warns that an optional shutdown question can be skipped', async () => {
  await openEditor();

  await pressControl('switch', 'Mandatory');

  expect(screen.getByText(/A driver who skips this question/)).toBeVisible();
});

test('keeps a text in a language that the organisation no longer lists', async () => {
  const { question } = await openEditor({ texts: { en: 'Firm brake pedal?', pl: 'Hamulec?' } });

  await enterText('Question', 'Do the brakes hold?');
  await pressButton('Save question');

  expect(question.texts).toEqual({ en: 'Do the brakes hold?', pl: 'Hamulec?' });
  expect(screen.getByRole('button', { name: /Do the brakes hold/ })).toBeVisible();
});

test('a refetch updates the unedited fields and keeps the edited ones', async () => {
  const device = await openEditor({ onNotOk: 'photo' });
  await enterText('Question', 'Do the brakes hold?');

  device.question.onNotOk = 'shutdown';
  await setOnline(device, false);
  await setOnline(device, true);
  await pressButton('Back');
  await pressButton('Keep editing');
  await pressButton('Save question');

  expect(device.question).toMatchObject({
    onNotOk: 'shutdown',
    texts: { en: 'Do the brakes hold?' },
  });
});

test('names the language of an invalid text that is not selected', async () => {
  await openEditor();
  await enterText('Question', 'ab');
  await pressControl('radio', 'Deutsch');

  await pressButton('Save question');

  expect(screen.getByText('English: Use at least 3 characters.')).toBeVisible();
});

test('shows a refusal at the text that the server names', async () => {
  const { api } = await openEditor();
  api.refuseCalls('updateQuestion', new ApiError(422, 'validation_failed', ['texts.de']));

  await pressButton('Save question');

  expect(screen.getByText(/^Deutsch: This entry was not accepted/)).toBeVisible();
});

test('a save that failed offline can be repeated with the same input', async () => {
  const device = await openEditor();
  await enterText('Question', 'Do the brakes hold?');
  await setOnline(device, false);
  await pressButton('Save question');
  expect(screen.getByText(/Prelift cannot be reached/)).toBeVisible();

  await setOnline(device, true);
  await pressButton('Save question');

  expect(device.question.texts.en).toBe('Do the brakes hold?');
});

test('keeps the input when another manager deletes the question', async () => {
  const device = await openEditor();
  await enterText('Question', 'Do the brakes hold?');
  device.questions = [];
  device.api.refuseCalls('updateQuestion', new ApiError(404, 'not_found'));

  await pressButton('Save question');

  expect(screen.getByText('This no longer exists.')).toBeVisible();
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Do the brakes hold?');
});

test('deletes an unused question after a confirmation', async () => {
  await openEditor();

  await pressButton('Delete question');
  await pressButton('Delete question');

  expect(screen.getByRole('heading', { name: 'Question catalogue' })).toBeVisible();
  expect(screen.queryByText(/brake pedal/)).toBeNull();
});

test('offers archiving if the question was published since it was loaded', async () => {
  const { api, question } = await openEditor();
  question.usedBy = [{ id: 'checklist-2', name: 'Yard' }];
  api.refuseCalls('deleteQuestion', new ApiError(409, 'question_in_use'));

  await pressButton('Delete question');
  await pressButton('Delete question');

  expect(screen.getByText(/published checklist uses it: • Yard/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Archive instead' })).toBeVisible();
});
