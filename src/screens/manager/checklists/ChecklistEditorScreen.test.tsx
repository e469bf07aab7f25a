import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import {
  buildChecklist,
  buildQuestion,
  type CatalogueDevice,
  openChecklists,
} from '@/testing/catalogueSteps';
import { mirrorQuestion } from '@/testing/fixtures';
import { enterText, pressButton, pressControl, setOnline } from '@/testing/renderApp';

jest.useFakeTimers();

async function openEditor(prepare?: (device: CatalogueDevice) => unknown) {
  const device = await openChecklists(prepare);
  await pressButton(/Loading dock/);
  return device;
}

test('requires a name and a question', async () => {
  const { api } = await openChecklists();
  await pressButton('New checklist');

  await pressButton('Save draft');

  expect(screen.getByText('Enter a name.')).toBeVisible();
  expect(screen.getByText('Add at least one question.')).toBeVisible();
  expect(api.getCalls('createChecklist')).toEqual([]);
});

test('a retry after a failed publish creates no second checklist', async () => {
  const { api } = await openChecklists();
  api.refuseCalls('publishChecklist', new ApiError(500, null));
  await pressButton('New checklist');
  await enterText('Name', 'Yard');
  await pressButton('Add questions');
  await pressButton('Select all shown');
  await pressButton('Done');

  await pressButton('Publish');
  expect(screen.getByText(/Something went wrong/)).toBeVisible();
  await pressButton('Publish');

  expect(api.getCalls('createChecklist')).toHaveLength(1);
  expect(api.getCalls('publishChecklist')).toHaveLength(2);
});

test('a published checklist can be republished only with a change', async () => {
  await openEditor();
  expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();

  await pressControl('radio', 'Heavy');

  expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
});

test('saves moved and removed questions', async () => {
  const { checklist } = await openEditor();

  await pressButton('Move question 3 up');
  await pressButton(/brake pedal/);
  await pressButton('Remove from checklist');
  await pressButton('Save draft');

  expect(checklist.questionIds).toEqual(['mirrors', 'tyres']);
});

test('a refetch updates the unedited fields and keeps the edited ones', async () => {
  const device = await openEditor();
  await pressButton(/mirrors/);
  await pressButton('Remove from checklist');

  device.checklist.name = 'Renamed';
  await setOnline(device, false);
  await setOnline(device, true);
  await pressButton('Back');
  await pressButton('Keep editing');
  await pressButton('Save draft');

  expect(device.checklist).toMatchObject({ name: 'Renamed', questionIds: ['brakes', 'tyres'] });
});

test('shows a refusal of the questions and keeps the input', async () => {
  const { api } = await openEditor();
  api.refuseCalls('updateChecklist', new ApiError(409, 'question_archived', ['questionIds']));
  await enterText('Name', 'Yard');

  await pressButton('Publish');

  expect(screen.getByText(/Remove the archived questions/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Yard');
});

describe('question picker', () => {
  async function openPicker(prepare?: (device: CatalogueDevice) => unknown) {
    const device = await openEditor((site) => {
      site.checklist.questionIds = ['tyres'];
      prepare?.(site);
    });
    await enterText('Name', 'Yard');
    await pressButton('Add questions');
    return device;
  }

  test('does not offer an archived question', async () => {
    await openPicker(({ question }) => (question.archived = true));

    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  test('adds a newly written question and keeps the other edits', async () => {
    const { checklist } = await openPicker();
    await pressControl('checkbox', /brake pedal/);

    await pressButton('New question');
    await enterText('Question', 'Does the horn work?');
    await pressButton('Save question');
    await pressButton('Done');
    await pressButton('Save draft');

    expect(checklist).toMatchObject({
      name: 'Yard',
      questionIds: ['tyres', 'brakes', 'new-question'],
    });
  });

  test('refuses more than sixty questions', async () => {
    const extraQuestions = Array.from({ length: 58 }, (_, index) =>
      buildQuestion(mirrorQuestion, { id: `extra-${index}` }),
    );
    await openPicker(({ questions }) => questions.push(...extraQuestions));

    await pressButton('Select all shown');

    expect(screen.getByText('A checklist holds at most 60 questions.')).toBeOnTheScreen();
    expect(screen.getByText('1 selected')).toBeVisible();
  });

  test('asks before a changed selection is discarded', async () => {
    await openPicker();
    await pressControl('checkbox', /brake pedal/);

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('withdrawal', () => {
  async function openWithdrawal() {
    const device = await openEditor(({ checklist, checklists, truck }) => {
      Object.assign(checklist, { trucks: [truck], truckCount: 1 });
      checklists.push(
        buildChecklist({ id: 'winter', name: 'Winter check', area: '' }),
        buildChecklist({ id: 'draft', name: 'Unfinished', area: '', status: 'draft' }),
      );
    });
    await pressButton('More actions');
    await pressButton('Withdraw');
    return device;
  }

  test('warns that trucks without a replacement cannot start', async () => {
    await openWithdrawal();

    expect(screen.getByText(/1 truck cannot be checked or started/)).toBeVisible();
    expect(screen.getByText('FL-07')).toBeVisible();
  });

  test('offers only the other published checklists', async () => {
    await openWithdrawal();

    await pressButton(/^Replacement checklist/);

    expect(screen.getByRole('radio', { checked: false })).toHaveTextContent('Winter check');
  });

  test('shows the refusal of a replacement', async () => {
    const { api } = await openWithdrawal();
    api.refuseCalls(
      'withdrawChecklist',
      new ApiError(409, 'checklist_withdrawn', ['replacementChecklistId']),
    );
    await pressButton(/^Replacement checklist/);
    await pressControl('radio', 'Winter check');

    await pressButton('Withdraw and reassign');

    expect(screen.getByText(/not found or was withdrawn/)).toBeVisible();
  });
});
