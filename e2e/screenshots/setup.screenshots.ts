import type { Page, Route } from '@playwright/test';

import { getData } from '@dev/seeding/apiUser';

import { AccountPage } from '../pages/accountPage';
import { FleetPage } from '../pages/fleetPage';
import { renderPdf } from '../pdf/renderPdf';
import { waitForSharedHtml } from '../pdf/waitForSharedHtml';
import { expect } from '../support/fixtures';
import { test as baseTest } from '../support/screenshotFixtures';
import type { TestOrganisation } from '../support/testOrganisation';

const test = baseTest.extend<{ app: FleetPage }>({
  app: ({ device, language }, provide) => provide(new FleetPage(device, language)),
});

/** Resolves the first request to `url` that `sendRequest` causes, without answering it. */
async function interceptRequest(page: Page, url: string, sendRequest: () => Promise<void>) {
  const routes: Route[] = [];
  await page.route(url, (route) => (routes.push(route) > 1 ? route.continue() : undefined));
  await sendRequest();
  await expect.poll(() => routes.length).toBe(1);
  return routes[0]!;
}

async function importDieselStarter({ manager }: TestOrganisation) {
  const params = { path: { key: 'diesel' as const } };
  const result = await getData(manager.api.POST('/starter-checklists/{key}/import', { params }));
  return result.checklist;
}

test('set-up steps', async ({ app, device, organisation, captureScreen, capturePendingScreen }) => {
  const { t, page } = app;
  await app.signIn(await organisation.createNonMember());
  await new AccountPage(device, app.language).createOrganisation('North Depot');
  await captureScreen('setup-home-welcome', t('fleet.setup.welcome'));
  await app.pressButton(t('fleet.home.catalogue'));
  await captureScreen('setup-catalogue-empty', t('catalogue.starters.use'));
  await app.goBack();
  await app.pressButton(t('fleet.home.checklists'));
  await captureScreen('setup-checklists-empty', t('catalogue.starters.use'));
  await app.goBack();

  await app.pressSetupStep('checklist');
  await captureScreen('setup-starters', /Diesel/);
  const route = await interceptRequest(page, '**/import', () => app.pressRow('Diesel'));
  await capturePendingScreen('setup-starters-importing', t('catalogue.starters.importing'));
  await route.abort();
  await captureScreen('setup-starters-failed', t('errors.network'));
  await app.pressRow('Diesel');
  await captureScreen('setup-starter-draft', /Hydrauli/i);
  await app.pressButton(t('catalogue.checklistEditor.publish'));
  await expect(app.getHeading(t('catalogue.qr.title'))).toBeVisible();
  await app.goBack();
  await captureScreen('setup-home-one-done', t('fleet.setup.progress', { doneCount: 1, total: 3 }));

  await app.pressSetupStep('truck');
  await app.getField(t('fleet.editor.fleetNumber')).fill('FL-01');
  await app.readModule('PM-FL01');
  await captureScreen('setup-truck', /Diesel/);
  await app.saveTruck();
  await captureScreen('setup-home-two-done', t('fleet.setup.progress', { doneCount: 2, total: 3 }));
});

test('a second starter', async ({ app, organisation, captureScreen }) => {
  const { t } = app;
  const { questionIds } = await importDieselStarter(organisation);
  const params = { path: { id: questionIds[3]! } };
  await organisation.manager.api.PATCH('/questions/{id}', { params, body: { archived: true } });
  await app.signIn(organisation.manager);
  await app.pressButton(t('fleet.home.checklists'));
  await captureScreen('setup-checklists', t('catalogue.starters.summary'));
  await app.pressRow(t('catalogue.starters.use'));
  await app.pressRow(t('common.questionCount', { count: 19 }));
  await captureScreen('setup-starter-draft-omitted', /Hydrauli/i);
});

test('exports', async ({ app, organisation, context, captureScreen, capturePendingScreen }) => {
  const { t, page } = app;
  const { api } = organisation.manager;
  const { id: checklistId, questionIds } = await importDieselStarter(organisation);
  await api.POST('/checklists/{id}/publish', { params: { path: { id: checklistId } } });
  const truck = await organisation.createTruck({ checklistId });
  const deletedTruck = await organisation.createTruck();
  await api.DELETE('/trucks/{id}', { params: { path: { id: deletedTruck.id } } });
  await organisation.uploadCheck(truck, {
    defects: [
      { questionId: questionIds[5]!, photoNames: ['brokenLamp'] },
      {
        questionId: questionIds[6]!,
        note: 'Front left, about 4 cm',
        photoNames: ['cutTyre', 'dent', 'oilLeak'],
      },
    ],
  });
  const { items: defects } = await getData(api.GET('/defects'));
  await api.POST('/defects/{id}/resolve', {
    params: { path: { id: defects.find(({ locksOut }) => !locksOut)!.id } },
    body: { note: 'Lamp replaced and tested.' },
  });
  await app.signIn(organisation.manager);
  await app.openHistory();
  await captureScreen('setup-history', truck.fleetNumber);
  await app.pressFilter('truck');
  await captureScreen('setup-history-deleted-truck', deletedTruck.fleetNumber);
  await app.selectOption(truck.fleetNumber);

  const csvRoute = await interceptRequest(page, '**/history/export*', () =>
    app.pressButton(t('fleet.export.csv')),
  );
  await capturePendingScreen('setup-csv-pending', t('fleet.export.csvPending'));
  await csvRoute.abort();
  await captureScreen('setup-csv-failed', t('fleet.export.downloadFailed'));

  await app.pressRow(organisation.driver.displayName);
  await captureScreen('setup-check', t('fleet.export.report'));
  const photoRoute = await interceptRequest(page, '**/photos/*size=full', () =>
    app.pressButton(t('fleet.export.report')),
  );
  await capturePendingScreen('setup-report-pending', t('fleet.export.report'));
  await photoRoute.abort();
  await captureScreen('setup-report-failed', t('fleet.export.downloadFailed'));
  await app.pressButton(t('fleet.export.downloadFailed'));
  await renderPdf(context, await waitForSharedHtml(app.device));
});
