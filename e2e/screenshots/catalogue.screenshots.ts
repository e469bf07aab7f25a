import { getData } from '@dev/seeding/apiUser';

import { CataloguePage } from '../pages/cataloguePage';
import { expect } from '../support/fixtures';
import { test as baseTest } from '../support/screenshotFixtures';

const test = baseTest.extend<{ app: CataloguePage }>({
  app: ({ device, language }, provide) => provide(new CataloguePage(device, language)),
});

test('question catalogue and editor', async ({ app, demoManager, page, captureScreen }) => {
  const { t } = app;
  await app.signIn(demoManager);
  await app.openCatalogue();
  await captureScreen('questions-list', t('common.mandatory'));
  await app.searchQuestions('zzz');
  await captureScreen('questions-no-matches', t('catalogue.questions.noMatchesTitle'));
  await app.pressButton(t('catalogue.questions.showAll'));
  await app.getText(t('common.mandatory')).first().click();
  await captureScreen('questions-editor', t('catalogue.questionEditor.editTitle'));
  await app.pressButton(t('catalogue.deleteQuestion.action'));
  await captureScreen('questions-delete-blocked', t('catalogue.deleteQuestion.blockedTitle'));
  await app.pressButton(t('common.cancel'));
  await page.getByRole('switch').click();
  await app.selectOption(t('catalogue.questionEditor.actions.shutdown'));
  await app.getButton(t('catalogue.archive.archive')).scrollIntoViewIfNeeded();
  await captureScreen('questions-editor-optional', t('catalogue.questionEditor.optionalShutdown'));
  await app.pressRow(`${t('catalogue.questionEditor.category')}:`);
  await captureScreen('questions-categories', t('catalogue.questionEditor.newCategory'));
});

test('empty catalogue and archive', async ({ app, organisation, captureScreen }) => {
  const { t } = app;
  await app.signIn(organisation.manager);
  await app.openCatalogue();
  await captureScreen('questions-empty', t('catalogue.questions.emptyTitle'));
  await app.pressButton(t('catalogue.archive.title'));
  await captureScreen('questions-archive-empty', t('catalogue.archive.emptyTitle'));
  await app.goBack();

  const { id } = await organisation.createQuestion({ texts: { en: 'Does the heater work?' } });
  await getData(
    organisation.manager.api.PATCH('/questions/{id}', {
      params: { path: { id } },
      body: { archived: true },
    }),
  );
  await app.pressButton(t('catalogue.archive.title'));
  await captureScreen('questions-archive', 'Does the heater work?');
  await app.pressTitle('Does the heater work?');
  await captureScreen('questions-editor-archived', t('catalogue.archive.notice'));
  await app.pressButton(t('catalogue.deleteQuestion.action'));
  await captureScreen('questions-delete', t('catalogue.deleteQuestion.title'));

  await app.device.restartApp();
  await app.openCatalogue();
  await app.pressButton(t('catalogue.questions.add'));
  await app.selectFieldOption(
    t('catalogue.questionEditor.category'),
    t('catalogue.questionEditor.newCategory'),
  );
  await app.pressButton(t('catalogue.questionEditor.save'));
  await captureScreen('questions-editor-invalid', t('catalogue.questionEditor.textRequired'));
});

test('checklists and editor', async ({ app, demoManager, page, captureScreen }) => {
  const { t } = app;
  await app.signIn(demoManager);
  await app.openChecklists();
  await captureScreen('checklists-list', 'Electric counterbalance');
  await app.openQrCode('Electric counterbalance');
  await captureScreen('checklists-qr', t('catalogue.qr.explanation'));
  await app.goBack();
  await app.pressTitle('Electric counterbalance');
  await captureScreen('checklists-editor', t('catalogue.order.hint'));
  await app.pressButton(t('catalogue.checklistEditor.addQuestions'));
  await captureScreen('checklists-picker', t('common.mandatory'));
  await app.goBack();
  await app.pressButton(t('catalogue.order.moveUp', { number: 7 }));
  await captureScreen('checklists-editor-order', t('catalogue.order.hint'));
  await app.pressTitle('6');
  await captureScreen('checklists-position', t('catalogue.order.moveTo'));
  await app.pressButton(t('common.close'));
  await app.device.setOnline(false);
  await app.pressButton(t('catalogue.checklistEditor.publish'));
  await captureScreen('checklists-editor-offline', t('errors.network'));
  await app.device.setOnline(true);
  await app.pressButton(t('catalogue.checklistMenu.open'));
  await captureScreen('checklists-menu', t('catalogue.checklistMenu.actions.withdraw'));
  await app.pressButton(t('catalogue.checklistMenu.actions.withdraw'));
  await captureScreen('checklists-withdraw', t('catalogue.withdraw.consequence'));

  await app.device.restartApp();
  await app.openChecklists();
  await app.getText('Electric counterbalance').hover();
  await page.mouse.wheel(0, 2000);
  await expect(app.getText('Rental trucks, peak season')).toBeInViewport();
  await captureScreen('checklists-list-end', t('catalogue.checklists.sections.withdrawn'));
  await app.pressTitle('Rental trucks, peak season');
  await captureScreen('checklists-editor-withdrawn', t('catalogue.order.hint'));
});

test('draft with sixty questions', async ({ app, organisation, captureScreen }) => {
  const { t } = app;
  const { name } = await organisation.createDraftChecklist(await organisation.createQuestions(60));
  await app.signIn(organisation.manager);
  await app.openChecklists();
  await app.pressTitle(name);
  await app.selectMenuAction(t('catalogue.checklistMenu.actions.delete'));
  await captureScreen('checklists-delete', t('catalogue.checklistMenu.deleteTitle'));
  await app.pressButton(t('common.cancel'));
  await app.pressTitle('14');
  await captureScreen('checklists-position-sixty', t('catalogue.order.moveTo'));
});

test('first checklist and unpublished changes', async ({ app, organisation, captureScreen }) => {
  const { t } = app;
  await app.signIn(organisation.manager);
  await app.openChecklists();
  await captureScreen('checklists-empty', t('catalogue.checklists.emptyTitle'));
  await app.pressButton(t('catalogue.checklists.add'));
  await app.pressButton(t('catalogue.checklistEditor.publish'));
  await captureScreen('checklists-editor-invalid', t('errors.checklist_empty'));
  await app.pressButton(t('catalogue.checklistEditor.addQuestions'));
  await captureScreen('checklists-picker-empty', t('catalogue.questions.emptyTitle'));

  const { api } = organisation.manager;
  const name = 'Schubmaststapler im Tiefkühlhochregallager, Früh- und Spätschicht, Halle 12';
  const questions = await organisation.createQuestions(2, { texts: { pl: 'Czy klakson działa?' } });
  const { id } = await organisation.createPublishedChecklist(questions, { name });
  const params = { path: { id } };
  await getData(api.PATCH('/checklists/{id}', { params, body: { intensity: 'heavy' } }));
  await app.device.restartApp();
  await app.openChecklists();
  await captureScreen('checklists-list-changed', name);
  await app.pressTitle(name);
  await captureScreen('checklists-editor-changed', t('catalogue.order.hint'));
  await app.selectMenuAction(t('catalogue.checklistMenu.actions.showQr'));
  await captureScreen('checklists-qr-changed', t('catalogue.qr.explanation'));
  await app.getText(t('catalogue.checklists.noTrucks')).scrollIntoViewIfNeeded();
  await captureScreen('checklists-qr-end', t('catalogue.qr.assign'));
  await getData(api.POST('/checklists/{id}/withdraw', { params, body: {} }));
  await captureScreen('checklists-qr-withdrawn', t('catalogue.qr.unpublishedTitle'));
});

test('reassigning trucks', async ({ app, organisation, captureScreen }) => {
  const { t } = app;
  const { checklist, questions } = await organisation.createTruckWithChecklist([{}]);
  const { id, name } = await organisation.createPublishedChecklist(questions, { name: 'Winter' });
  await organisation.createTruck({ checklistId: id });
  await organisation.createTruck({ checklistId: id });
  const params = { path: { id } };
  await getData(organisation.manager.api.POST('/checklists/{id}/withdraw', { params, body: {} }));
  await app.signIn(organisation.manager);
  await app.openChecklists();
  await app.pressTitle(name);
  await app.pressButton(t('catalogue.checklistMenu.open'));
  await captureScreen('checklists-menu-withdrawn', t('catalogue.checklistMenu.actions.reassign'));
  await app.pressButton(t('catalogue.checklistMenu.actions.reassign'));
  await app.selectFieldOption(t('fleet.truck.checklist'), checklist.name);
  await captureScreen('checklists-reassign', 'FL-2');
  await app.pressButton(t('fleet.assign.selectAll'));
  await app.pressButton(t('fleet.assign.action', { count: 2 }));
  await captureScreen(
    'checklists-reassigned',
    t('fleet.assign.done', { count: 2, name: checklist.name }),
  );
});

test('loading and offline', async ({ app, demoManager, page, capturePendingScreen }) => {
  await app.signIn(demoManager);
  await page.route('**/questions', () => undefined);
  await app.openCatalogue();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capturePendingScreen('questions-loading');
  await app.goBack();
  await app.device.setOnline(false);
  await app.openChecklists();
  await capturePendingScreen('checklists-offline', app.t('common.offlineTitle'));
});
