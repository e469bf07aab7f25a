import type { DefectPage } from '@/api/schema';
import { getData } from '@dev/seeding/apiUser';

import { FleetPage } from '../pages/fleetPage';
import { expect } from '../support/fixtures';
import { test as baseTest } from '../support/screenshotFixtures';
import { API_URL } from '../support/settings';

const test = baseTest.extend<{ app: FleetPage }>({
  app: ({ device, language }, provide) => provide(new FleetPage(device, language)),
});

test('home and trucks', async ({ app, demoManager, captureScreen }) => {
  const { t, page } = app;
  await app.signIn(demoManager);
  await captureScreen('fleet-home');
  await app.getRow(t('fleet.history.title')).scrollIntoViewIfNeeded();
  await captureScreen('fleet-home-end');
  await app.openTrucks();
  await captureScreen('fleet-trucks');
  await page.getByRole('searchbox').fill('Kalmar');
  await captureScreen('fleet-trucks-no-match');
  await app.pressButton(t('fleet.clearFilters'));
  await app.pressRow('FL-07');
  await captureScreen('fleet-truck-locked-out');
  await app.pressButton(t('fleet.delete.action'));
  await captureScreen('fleet-truck-delete');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('fleet.truck.edit'));
  await captureScreen('fleet-truck-edit');
  await app.goBack();
  await app.goBack();
  await page.getByRole('searchbox').fill('rt08');
  await app.pressRow('RT-08');
  await captureScreen('fleet-truck-unassigned');
  await app.goBack();
  await app.pressButton(t('fleet.assign.title'));
  await captureScreen('fleet-assign-start');
  await app.selectChecklist('Quick shift check');
  await page.getByRole('checkbox', { name: 'FL-02' }).click();
  await captureScreen('fleet-assign');
});

test('history', async ({ app, demoManager, captureScreen }) => {
  const { t } = app;
  await app.signIn(demoManager);
  await app.openHistory();
  await captureScreen('fleet-history');
  await app.pressFilter('date');
  await captureScreen('fleet-history-periods');
  await app.selectOption(t('fleet.history.chooseDates'));
  await captureScreen('fleet-history-dates');
  await app.pressButton(t('fleet.history.showChecks'));
  await app.pressFilter('truck');
  await captureScreen('fleet-history-trucks');
  await app.selectOption('FL-07');
  await app.setFilter('result', t('common.checkStates.failed'));
  await captureScreen('fleet-history-filtered');
  await app.getRow(/^FL-07/).click();
  await captureScreen('fleet-check');
  await app.getButton(t('fleet.check.viewDefect')).scrollIntoViewIfNeeded();
  await captureScreen('fleet-check-answers');
  await app.getText(t('fleet.check.received')).scrollIntoViewIfNeeded();
  await captureScreen('fleet-check-record');
  await app.goBack();
  await app.setFilter('truck', 'FL-01');
  await captureScreen('fleet-history-no-match');
});

test('defects', async ({ app, demoManager, captureScreen }) => {
  const { t } = app;
  await app.signIn(demoManager);
  await app.openDefects();
  await captureScreen('fleet-defects');
  await app.pressRow('FL-02');
  await captureScreen('fleet-defect');
  await app.pressButton(t('common.photoPosition', { number: 1, total: 2 }));
  await captureScreen('fleet-defect-photo');
  await app.pressButton(t('common.close'));
  await app.fillResolution('');
  await app.pressButton(t('fleet.resolve.submit'));
  await captureScreen('fleet-resolve-note-missing');
  await app.goBack();
  await app.goBack();
  await app.selectOption(t('fleet.defects.tabs.resolved'));
  await captureScreen('fleet-defects-resolved');
  await expect(async () => {
    await app.page.mouse.move(160, 400);
    await app.page.mouse.wheel(0, 300);
    await expect(app.getRow('YD-04')).toBeVisible({ timeout: 500 });
  }).toPass();
  await app.pressRow('YD-04');
  await captureScreen('fleet-defect-resolved');
});

test('releasing a truck', async ({ app, organisation, captureScreen }) => {
  const { t, page } = app;
  const { truck, questions } = await organisation.createTruckWithChecklist([
    { category: 'brakes', onNotOk: 'shutdown' },
  ]);
  for (const note of ['Pedal is soft.', 'Pedal goes to the floor.', 'No brakes at all.']) {
    await organisation.uploadCheck(truck, { defects: [{ questionId: questions[0]!.id, note }] });
  }
  await organisation.uploadCheck(truck, { durationSeconds: 1 });
  await app.signIn(organisation.manager);
  await app.openHistory();
  await captureScreen('fleet-history-very-fast');
  await app.getRow(/^FL-1/).first().click();
  await captureScreen('fleet-check-very-fast');
  await app.goBack();
  await app.goBack();
  await app.pressRow(truck.fleetNumber);
  await captureScreen('fleet-defect-locked-out');
  await app.fillResolution('Replaced the brake hose.');
  await captureScreen('fleet-resolve-stays-locked');
  await app.pressButton(t('fleet.resolve.submit'));
  await captureScreen('fleet-resolve-still-locked');
  await app.pressButton(t('fleet.resolve.showOpenDefects'));
  await app.fillResolution('Replaced the brake hose.');
  await page.getByRole('switch').click();
  await captureScreen('fleet-resolve-releases');
  await app.device.setOnline(false);
  await app.pressButton(t('fleet.resolve.submitAndRelease'));
  await captureScreen('fleet-resolve-offline');
  await app.device.setOnline(true);
  await app.pressButton(t('fleet.resolve.submitAndRelease'));
  await captureScreen('fleet-resolve-released');
});

test('a defect that another manager resolves', async ({ app, organisation, captureScreen }) => {
  const { api } = organisation.manager;
  const { truck, questions } = await organisation.createTruckWithChecklist([
    { onNotOk: 'shutdown' },
  ]);
  await organisation.uploadCheck(truck, { defects: [{ questionId: questions[0]!.id }] });
  await app.signIn(organisation.manager);
  await app.openDefects();
  await app.fillResolution('Replaced the brake hose.');
  const { items } = await getData(api.GET('/defects'));
  const params = { path: { id: items[0]!.id } };
  await getData(api.POST('/defects/{id}/resolve', { params, body: { note: 'Brakes bled.' } }));
  await captureScreen('fleet-resolve-already-resolved', app.t('errors.defect_already_resolved'));
});

test('lock-out toast and missing records', async ({ app, organisation, captureScreen }) => {
  const { t, page } = app;
  const { truck, questions } = await organisation.createTruckWithChecklist([
    { onNotOk: 'shutdown' },
  ]);
  const liveConnection = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'));
  await app.signIn(organisation.manager);
  await liveConnection;
  await app.waitForContent();
  await organisation.uploadCheck(truck, { defects: [{ questionId: questions[0]!.id }] });
  const toastText = t('notifications.lockOut', { fleetNumber: truck.fleetNumber });
  await expect(app.getHeading(t('fleet.home.needsAttention'))).toBeVisible();
  await captureScreen('fleet-lock-out-toast', toastText);
  await page.route(/\/(defects|history|sessions)\/[\da-f-]{36}$/, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', detail: '', fields: [] } }),
  );
  await app.device.restartApp();
  await app.pressRow(truck.fleetNumber);
  await captureScreen('fleet-defect-not-found', t('errors.not_found'));
  await app.goBack();
  await app.openHistory();
  await app.getRow(/^FL-1/).click();
  await captureScreen('fleet-check-not-found', t('errors.not_found'));
});

test('a new organisation', async ({ app, organisation, captureScreen }) => {
  const { t } = app;
  const { id, nfcModuleId } = await organisation.createTruck();
  await organisation.manager.api.DELETE('/trucks/{id}', { params: { path: { id } } });
  await app.signIn(organisation.manager);
  await captureScreen('fleet-home-empty');
  await app.openHistory();
  await captureScreen('fleet-history-empty');
  await app.goBack();
  await app.openDefects();
  await captureScreen('fleet-defects-empty');
  await app.goBack();
  await app.openTrucks();
  await captureScreen('fleet-trucks-empty');
  await app.pressButton(t('fleet.trucks.add'));
  await app.saveTruck();
  await captureScreen('fleet-truck-add-errors');
  await app.getField(t('fleet.editor.fleetNumber')).fill('FL-1');
  await app.pressButton(t('fleet.editor.readModule'));
  await captureScreen('fleet-truck-read-module');
  await app.device.tapModule(nfcModuleId);
  await app.saveTruck();
  await captureScreen('fleet-truck-restore', t('fleet.restore.title'));
  await app.pressButton(t('fleet.restore.addAsNew'));
  await captureScreen('fleet-trucks-saved', t('fleet.editor.saved', { fleetNumber: 'FL-1' }));
  await app.pressButton(t('fleet.assign.title'));
  await captureScreen('fleet-assign-no-checklist', t('fleet.setup.checklist'));
});

test('a deleted truck that is locked out', async ({ app, organisation, captureScreen }) => {
  const { t } = app;
  const site = await organisation.createTruckWithChecklist([{ onNotOk: 'shutdown' }]);
  const truck = await organisation.createTruck({
    fleetNumber: 'Cold store reach truck 2027-0012-NORTH',
    model: 'Jungheinrich ETV 216i with triplex mast and heated cabin',
    checklistId: site.checklist.id,
  });
  await organisation.uploadCheck(truck, { defects: [{ questionId: site.questions[0]!.id }] });
  await app.page.route(`${API_URL}/defects?*`, async (route) => {
    const response = await route.fetch();
    const json = (await response.json()) as DefectPage;
    for (const photo of json.items.flatMap(({ photos }) => photos)) photo.uploaded = false;
    await route.fulfill({ response, json });
  });
  await app.signIn(organisation.manager);
  await app.openTrucks();
  await captureScreen('fleet-trucks-long-names');
  await organisation.manager.api.DELETE('/trucks/{id}', { params: { path: { id: truck.id } } });
  await app.pressRow(truck.fleetNumber);
  await captureScreen('fleet-truck-deleted');
  await app.goBack();
  await app.goBack();
  await app.openDefects();
  await captureScreen('fleet-defects-pending-photo');
  await app.goBack();
  await app.device.setOnline(false);
  await app.openTrucks();
  await captureScreen('fleet-trucks-stale');
  await app.device.setOnline(true);
  await app.fillNewTruck('RT-12', truck.nfcModuleId);
  await app.saveTruck();
  await expect(app.getText(t('fleet.restore.required'))).toBeVisible();
  await captureScreen('fleet-truck-restore-required');
});

test('loading, error and offline', async ({
  app,
  demoManager,
  capturePendingScreen,
  captureScreen,
}) => {
  await app.signIn(demoManager);
  await app.page.route(`${API_URL}/trucks/overview`, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await app.openTrucks();
  await captureScreen('fleet-trucks-error');
  await app.device.setOnline(false);
  await app.device.restartApp();
  await expect(app.getHeading(app.t('common.offlineTitle'))).toBeVisible();
  await captureScreen('fleet-home-offline');
  await app.openHistory();
  await captureScreen('fleet-history-offline');
  await app.page.route(`${API_URL}/dashboard`, () => undefined);
  await app.device.setOnline(true);
  await app.device.restartApp();
  await expect(app.page.getByRole('progressbar')).toBeVisible();
  await capturePendingScreen('fleet-home-loading');
});
