import { getData } from '@dev/seeding/apiUser';

import { CataloguePage } from '../pages/cataloguePage';
import { expect } from '../support/fixtures';
import { test as baseTest } from '../support/screenshotFixtures';

interface Fixtures {
  app: CataloguePage;
  /** Captures the screen once it shows `text` and has finished loading. */
  captureLoaded: (name: string, text: string) => Promise<void>;
}

const test = baseTest.extend<Fixtures>({
  app: ({ device, language }, provide) => provide(new CataloguePage(device, language)),
  captureLoaded: ({ app, page, captureScreen }, provide) =>
    provide(async (name, text) => {
      await expect(app.getText(text).first()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await captureScreen(name);
    }),
});

test('question catalogue and editor', async ({ app, demo, page, captureLoaded }) => {
  const { t } = app;
  await app.signIn(demo.manager);
  await app.openCatalogue();
  await captureLoaded('questions-list', t('common.mandatory'));
  await app.searchQuestions('zzz');
  await captureLoaded('questions-no-matches', t('catalogue.questions.noMatchesTitle'));
  await app.pressButton(t('catalogue.questions.showAll'));
  await app.getText(t('common.mandatory')).first().click();
  await captureLoaded('questions-editor', t('catalogue.questionEditor.editTitle'));
  await app.pressButton(t('catalogue.deleteQuestion.action'));
  await captureLoaded('questions-delete-blocked', t('catalogue.deleteQuestion.blockedTitle'));
  await app.pressButton(t('common.cancel'));
  await page.getByRole('switch').click();
  await app.selectOption(t('catalogue.questionEditor.actions.shutdown'));
  await app.getButton(t('catalogue.archive.archive')).scrollIntoViewIfNeeded();
  await captureLoaded('questions-editor-optional', t('catalogue.questionEditor.optionalShutdown'));
  await app.pressRow(`${t('catalogue.questionEditor.category')}:`);
  await captureLoaded('questions-categories', t('catalogue.questionEditor.newCategory'));
});

test('empty catalogue and archive', async ({ app, organisation, captureLoaded }) => {
  const { t } = app;
  await app.signIn(organisation.manager);
  await app.openCatalogue();
  await captureLoaded('questions-empty', t('catalogue.questions.emptyTitle'));
  await app.pressButton(t('catalogue.archive.title'));
  await captureLoaded('questions-archive-empty', t('catalogue.archive.emptyTitle'));
  await app.goBack();

  const { id } = await organisation.createQuestion({ texts: { en: 'Does the heater work?' } });
  await getData(
    organisation.manager.api.PATCH('/questions/{id}', {
      params: { path: { id } },
      body: { archived: true },
    }),
  );
  await app.pressButton(t('catalogue.archive.title'));
  await captureLoaded('questions-archive', 'Does the heater work?');
  await app.pressTitle('Does the heater work?');
  await captureLoaded('questions-editor-archived', t('catalogue.archive.notice'));
  await app.pressButton(t('catalogue.deleteQuestion.action'));
  await captureLoaded('questions-delete', t('catalogue.deleteQuestion.title'));

  await app.device.restartApp();
  await app.openCatalogue();
  await app.pressButton(t('catalogue.questions.add'));
  await app.selectFieldOption(
    t('catalogue.questionEditor.category'),
    t('catalogue.questionEditor.newCategory'),
  );
  await app.pressButton(t('catalogue.questionEditor.save'));
  await captureLoaded('questions-editor-invalid', t('catalogue.questionEditor.textRequired'));
});

test('checklists and editor', async ({ app, demo, page, captureLoaded }) => {
  const { t } = app;
  await app.signIn(demo.manager);
  await app.openChecklists();
  await captureLoaded('checklists-list', 'Electric counterbalance');
  await app.openQrCode('Electric counterbalance');
  await captureLoaded('checklists-qr', t('catalogue.qr.explanation'));
  await app.goBack();
  await app.pressTitle('Electric counterbalance');
  await captureLoaded('checklists-editor', t('catalogue.order.hint'));
  await app.pressButton(t('catalogue.checklistEditor.addQuestions'));
  await captureLoaded('checklists-picker', t('common.mandatory'));
  await app.goBack();
  await app.pressButton(t('catalogue.order.moveUp', { number: 7 }));
  await captureLoaded('checklists-editor-order', t('catalogue.order.hint'));
  await app.pressTitle('6');
  await captureLoaded('checklists-position', t('catalogue.order.moveTo'));
  await app.pressButton(t('common.close'));
  await app.device.setOnline(false);
  await app.pressButton(t('catalogue.checklistEditor.publish'));
  await captureLoaded('checklists-editor-offline', t('errors.network'));
  await app.device.setOnline(true);
  await app.pressButton(t('catalogue.checklistMenu.open'));
  await captureLoaded('checklists-menu', t('catalogue.checklistMenu.actions.withdraw'));
  await app.pressButton(t('catalogue.checklistMenu.actions.withdraw'));
  await captureLoaded('checklists-withdraw', t('catalogue.withdraw.consequence'));

  await app.device.restartApp();
  await app.openChecklists();
  await app.getText('Electric counterbalance').hover();
  await page.mouse.wheel(0, 2000);
  await expect(app.getText('Rental trucks, peak season')).toBeInViewport();
  await captureLoaded('checklists-list-end', t('catalogue.checklists.sections.withdrawn'));
  await app.pressTitle('Rental trucks, peak season');
  await captureLoaded('checklists-editor-withdrawn', t('catalogue.order.hint'));
});

test('draft with sixty questions', async ({ app, organisation, captureLoaded }) => {
  const { t } = app;
  const { name } = await organisation.createDraftChecklist(await organisation.createQuestions(60));
  await app.signIn(organisation.manager);
  await app.openChecklists();
  await app.pressTitle(name);
  await app.selectMenuAction(t('catalogue.checklistMenu.actions.delete'));
  await captureLoaded('checklists-delete', t('catalogue.checklistMenu.deleteTitle'));
  await app.pressButton(t('common.cancel'));
  await app.pressTitle('14');
  await captureLoaded('checklists-position-sixty', t('catalogue.order.moveTo'));
});

test('first checklist and unpublished changes', async ({ app, organisation, captureLoaded }) => {
  const { t } = app;
  await app.signIn(organisation.manager);
  await app.openChecklists();
  await captureLoaded('checklists-empty', t('catalogue.checklists.emptyTitle'));
  await app.pressButton(t('catalogue.checklists.add'));
  await app.pressButton(t('catalogue.checklistEditor.publish'));
  await captureLoaded('checklists-editor-invalid', t('errors.checklist_empty'));
  await app.pressButton(t('catalogue.checklistEditor.addQuestions'));
  await captureLoaded('checklists-picker-empty', t('catalogue.questions.emptyTitle'));

  const { api } = organisation.manager;
  const name = 'Schubmaststapler im Tiefkühlhochregallager, Früh- und Spätschicht, Halle 12';
  const questions = await organisation.createQuestions(2, { texts: { pl: 'Czy klakson działa?' } });
  const { id } = await organisation.createPublishedChecklist(questions, { name });
  const params = { path: { id } };
  await getData(api.PATCH('/checklists/{id}', { params, body: { intensity: 'heavy' } }));
  await app.device.restartApp();
  await app.openChecklists();
  await captureLoaded('checklists-list-changed', name);
  await app.pressTitle(name);
  await captureLoaded('checklists-editor-changed', t('catalogue.order.hint'));
  await app.selectMenuAction(t('catalogue.checklistMenu.actions.showQr'));
  await captureLoaded('checklists-qr-changed', t('catalogue.qr.explanation'));
  await app.getText(t('catalogue.checklists.noTrucks')).scrollIntoViewIfNeeded();
  await captureLoaded('checklists-qr-end', t('catalogue.qr.assign'));
  await app.goBack();
  await getData(api.POST('/checklists/{id}/withdraw', { params, body: {} }));
  await app.selectMenuAction(t('catalogue.checklistMenu.actions.showQr'));
  await captureLoaded('checklists-qr-withdrawn', t('catalogue.qr.unpublishedTitle'));
});

test('loading and offline', async ({ app, demo, page, captureScreen, captureLoaded }) => {
  await app.signIn(demo.manager);
  await page.route('**/questions', () => undefined);
  await app.openCatalogue();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('questions-loading');
  await app.goBack();
  await app.device.setOnline(false);
  await app.openChecklists();
  await captureLoaded('checklists-offline', app.t('common.offlineTitle'));
});
