import { getData } from '@dev/seeding/apiUser';

import { CataloguePage } from './pages/cataloguePage';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/testOrganisation';

async function signInManager(device: Device, organisation: TestOrganisation) {
  const app = new CataloguePage(device);
  await app.signIn(organisation.manager);
  return app;
}

async function listQuestions({ manager }: TestOrganisation) {
  return (await getData(manager.api.GET('/questions'))).items;
}

async function listChecklists({ manager }: TestOrganisation) {
  return (await getData(manager.api.GET('/checklists'))).items;
}

function downloadSnapshot({ driver }: TestOrganisation, qrToken: string) {
  return driver.api.GET('/checklists/by-token/{qrToken}', { params: { path: { qrToken } } });
}

test('acceptance 11: Protected question', async ({ device, organisation, page }) => {
  const questions = await organisation.createQuestions(1);
  const { qrToken } = await organisation.createPublishedChecklist(questions, { name: 'Dock' });
  await organisation.createPublishedChecklist(questions, { name: 'Yard' });
  const app = await signInManager(device, organisation);
  await app.openCatalogue();
  await app.pressTitle('Is part 1 in order?');

  await app.pressButton('Delete question');

  await expect(page.getByRole('alertdialog')).toContainText(
    'It cannot be deleted while these published checklists use it: • Dock • Yard',
  );
  await app.pressButton('Archive instead');
  await expect(app.getHeading('No questions yet')).toBeVisible();
  expect(await listQuestions(organisation)).toMatchObject([{ archived: true }]);
  expect((await downloadSnapshot(organisation, qrToken)).data?.questions).toHaveLength(1);
});

test('a new question reaches drivers on publish, and its edit only on republish', async ({
  device,
  organisation,
}) => {
  const app = await signInManager(device, organisation);
  await app.openChecklists();
  await app.pressButton('New checklist');
  await app.getField('Name').fill('Reach truck');
  await app.selectOption('Heavy');
  await app.pressButton('Add questions');
  await app.pressButton('Add question');
  await app.enterQuestionText('Is oil leaking?');
  await app.selectOption('Deutsch');
  await app.enterQuestionText('Tritt Öl aus?');
  await app.selectFieldOption('Category', 'Hydraulics');
  await app.selectOption('No');
  await app.selectOption('Lock the truck');
  await app.pressButton('Save question');
  await app.pressButton('Done');
  await app.pressButton('Publish');

  await expect(app.getText('Version 1')).toBeVisible();
  const { qrToken } = (await listChecklists(organisation))[0]!;
  const { data: firstVersion } = await downloadSnapshot(organisation, qrToken);
  expect(firstVersion).toMatchObject({
    name: 'Reach truck',
    intensity: 'heavy',
    questions: [
      {
        texts: { en: 'Is oil leaking?', de: 'Tritt Öl aus?' },
        category: 'hydraulics',
        mandatory: true,
        okAnswer: 'no',
        onNotOk: 'shutdown',
      },
    ],
  });

  await device.restartApp();
  await app.openCatalogue();
  await app.pressTitle('Is oil leaking?');
  await app.enterQuestionText('Can you see oil?');
  await app.pressButton('Save question');
  await expect(app.getHeading('Question catalogue')).toBeVisible();
  await app.goBack();
  await app.openChecklists();
  await expect(app.getText('Unpublished changes')).toBeVisible();
  expect((await downloadSnapshot(organisation, qrToken)).data).toEqual(firstVersion);

  await app.pressTitle('Reach truck');
  await app.pressButton('Publish');

  await expect(app.getText('Version 2')).toBeVisible();
  expect((await downloadSnapshot(organisation, qrToken)).data).toMatchObject({
    version: 2,
    questions: [{ texts: { en: 'Can you see oil?', de: 'Tritt Öl aus?' } }],
  });
});

test('a long catalogue shows the question that was just written', async ({
  device,
  organisation,
  page,
}) => {
  await organisation.createQuestions(20);
  await organisation.createQuestion({ texts: { en: 'Is the roof intact?' } });
  const app = await signInManager(device, organisation);
  await app.openCatalogue();
  await app.getText('Mandatory').first().hover();
  await page.mouse.wheel(0, 5000);
  await expect(app.getText('Is the roof intact?')).toBeInViewport();

  await app.pressButton('Add question');
  await app.enterQuestionText('Does the horn work?');
  await app.pressButton('Save question');

  await expect(app.getButton(/^Does the horn work/)).toBeInViewport();
});

test('the last of sixty questions moves to the top in one step', async ({
  device,
  organisation,
}) => {
  const { questionIds } = await organisation.createDraftChecklist(
    await organisation.createQuestions(60),
  );
  const app = await signInManager(device, organisation);
  await app.openChecklists();
  await app.pressTitle('Daily check');

  await app.moveQuestion('Is part 60 in order?', 1);
  await app.pressButton('Save draft');

  await expect(app.getHeading('Drafts')).toBeVisible();
  expect(await listChecklists(organisation)).toMatchObject([
    { questionIds: [questionIds[59], ...questionIds.slice(0, 59)] },
  ]);
});

test('a retry after a lost publish response leaves one checklist at version 1', async ({
  device,
  organisation,
  page,
}) => {
  await organisation.createQuestion();
  const app = await signInManager(device, organisation);
  await app.openChecklists();
  await app.pressButton('New checklist');
  await app.getField('Name').fill('Reach truck');
  await app.pressButton('Add questions');
  await app.toggleQuestion('Is part 1 in order?');
  await app.pressButton('Done');
  await page.route('**/publish', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  // A successful refetch of the list would reveal the published version before the retry.
  await page.route('**/checklists', (route) =>
    route.request().method() === 'GET' ? route.abort() : route.fallback(),
  );
  await app.pressButton('Publish');
  await expect(app.getText(app.t('errors.network'))).toBeVisible();

  await app.pressButton('Publish');

  await expect(app.getHeading('Checklist QR')).toBeVisible();
  expect(await listChecklists(organisation)).toMatchObject([{ status: 'published', version: 1 }]);
});

test('withdrawing names the trucks and reassigns them', async ({ device, organisation }) => {
  const { questions, checklist } = await organisation.createTruckWithChecklist([{}]);
  await organisation.createTruck({ checklistId: checklist.id });
  await organisation.createPublishedChecklist(questions, { name: 'Winter check' });
  const app = await signInManager(device, organisation);
  await app.openChecklists();
  await app.pressTitle(checklist.name);

  await app.selectMenuAction('Withdraw');
  await expect(app.getText(/^FL-\d$/)).toHaveText(['FL-1', 'FL-2']);
  await app.selectFieldOption('Replacement checklist', 'Winter check');
  await app.pressButton('Withdraw and reassign');

  await expect(app.getText(app.t('catalogue.checklistEditor.withdrawnNotice'))).toBeVisible();
  expect(await listChecklists(organisation)).toMatchObject([
    { name: checklist.name, status: 'withdrawn', truckCount: 0 },
    { name: 'Winter check', truckCount: 2 },
  ]);
  expect((await downloadSnapshot(organisation, checklist.qrToken)).response.status).toBe(410);
});

test('a duplicate is a draft that can be deleted', async ({ device, organisation }) => {
  await organisation.createPublishedChecklist(await organisation.createQuestions(2));
  const app = await signInManager(device, organisation);
  await app.openChecklists();
  await app.pressTitle('Daily check');

  await app.selectMenuAction('Duplicate');
  await expect(app.getField('Name')).toHaveValue('Daily check (copy)');
  await app.selectMenuAction('Delete draft');
  await app.pressButton('Delete draft');

  await expect(app.getField('Name')).toHaveValue('Daily check');
  expect(await listChecklists(organisation)).toMatchObject([{ name: 'Daily check' }]);
});
