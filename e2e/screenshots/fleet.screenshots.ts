import type { DefectPage } from '@/api/schema';

import { FleetPage } from '../pages/fleetPage';
import { expect } from '../support/fixtures';
import { test as baseTest } from '../support/screenshotFixtures';
import { API_URL } from '../support/settings';

const test = baseTest.extend<{ app: FleetPage; captureLoaded: (name: string) => Promise<void> }>({
  app: ({ device, language }, provide) => provide(new FleetPage(device, language)),
  captureLoaded: async ({ page, captureScreen }, provide) => {
    const pendingRequests = new Set();
    page.on('request', (request) => pendingRequests.add(request));
    page.on('requestfinished', (request) => pendingRequests.delete(request));
    page.on('requestfailed', (request) => pendingRequests.delete(request));
    await provide(async (name) => {
      await expect(page.getByRole('progressbar')).toBeHidden();
      // A list measures its rows before it shows them and requests their photos.
      await page.waitForTimeout(300);
      await expect.poll(() => pendingRequests.size).toBe(0);
      await captureScreen(`fleet-${name}`);
    });
  },
});

test('home and trucks', async ({ app, demo, captureLoaded }) => {
  const { t, page } = app;
  await app.signIn(demo.manager);
  await captureLoaded('home');
  await app.getRow(t('fleet.history.title')).scrollIntoViewIfNeeded();
  await captureLoaded('home-end');
  await app.openTrucks();
  await captureLoaded('trucks');
  await page.getByRole('searchbox').fill('Kalmar');
  await captureLoaded('trucks-no-match');
  await app.pressButton(t('fleet.clearFilters'));
  await app.pressRow('FL-07');
  await captureLoaded('truck-locked-out');
  await app.pressButton(t('fleet.delete.action'));
  await captureLoaded('truck-delete');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('fleet.truck.edit'));
  await captureLoaded('truck-edit');
  await app.goBack();
  await app.goBack();
  await page.getByRole('searchbox').fill('rt08');
  await app.pressRow('RT-08');
  await captureLoaded('truck-unassigned');
  await app.goBack();
  await app.pressButton(t('fleet.assign.title'));
  await captureLoaded('assign-start');
  await app.selectChecklist('Quick shift check');
  await page.getByRole('checkbox', { name: 'FL-02' }).click();
  await captureLoaded('assign');
});

test('history', async ({ app, demo, captureLoaded }) => {
  const { t } = app;
  await app.signIn(demo.manager);
  await app.openHistory();
  await captureLoaded('history');
  await app.pressFilter('date');
  await captureLoaded('history-periods');
  await app.selectOption(t('fleet.history.chooseDates'));
  await captureLoaded('history-dates');
  await app.pressButton(t('fleet.history.showChecks'));
  await app.pressFilter('truck');
  await captureLoaded('history-trucks');
  await app.selectOption('FL-07');
  await app.setFilter('result', t('common.checkStates.failed'));
  await captureLoaded('history-filtered');
  await app.getRow(/^FL-07/).click();
  await captureLoaded('check');
  await app.getButton(t('fleet.check.viewDefect')).scrollIntoViewIfNeeded();
  await captureLoaded('check-answers');
  await app.getText(t('fleet.check.received')).scrollIntoViewIfNeeded();
  await captureLoaded('check-record');
  await app.goBack();
  await app.setFilter('truck', 'FL-01');
  await captureLoaded('history-no-match');
});

test('defects', async ({ app, demo, captureLoaded }) => {
  const { t } = app;
  await app.signIn(demo.manager);
  await app.openDefects();
  await captureLoaded('defects');
  await app.pressRow('FL-02');
  await captureLoaded('defect');
  await app.pressButton(t('common.photoPosition', { number: 1, total: 2 }));
  await captureLoaded('defect-photo');
  await app.pressButton(t('common.close'));
  await app.fillResolution('');
  await app.pressButton(t('fleet.resolve.submit'));
  await captureLoaded('resolve-note-missing');
  await app.goBack();
  await app.goBack();
  await app.selectOption(t('fleet.defects.resolved'));
  await captureLoaded('defects-resolved');
  await app.pressRow('YD-04');
  await captureLoaded('defect-resolved');
});

test('releasing a truck', async ({ app, organisation, captureLoaded }) => {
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
  await captureLoaded('history-very-fast');
  await app.getRow(/^FL-1/).first().click();
  await captureLoaded('check-very-fast');
  await app.goBack();
  await app.goBack();
  await app.pressRow(truck.fleetNumber);
  await captureLoaded('defect-locked-out');
  await app.fillResolution('Replaced the brake hose.');
  await captureLoaded('resolve-stays-locked');
  await app.pressButton(t('fleet.resolve.submit'));
  await captureLoaded('resolve-still-locked');
  await app.pressButton(t('fleet.resolve.showOpenDefects'));
  await app.fillResolution('Replaced the brake hose.');
  await page.getByRole('switch').click();
  await captureLoaded('resolve-releases');
  await app.device.setOnline(false);
  await app.pressButton(t('fleet.resolve.submitAndRelease'));
  await captureLoaded('resolve-offline');
  await app.device.setOnline(true);
  await app.pressButton(t('fleet.resolve.submitAndRelease'));
  await captureLoaded('resolve-released');
});

test('a new organisation', async ({ app, organisation, captureLoaded }) => {
  const { t } = app;
  const { id, nfcModuleId } = await organisation.createTruck();
  await organisation.manager.api.DELETE('/trucks/{id}', { params: { path: { id } } });
  await app.signIn(organisation.manager);
  await captureLoaded('home-empty');
  await app.openHistory();
  await captureLoaded('history-empty');
  await app.goBack();
  await app.openDefects();
  await captureLoaded('defects-empty');
  await app.goBack();
  await app.openTrucks();
  await captureLoaded('trucks-empty');
  await app.pressButton(t('fleet.trucks.add'));
  await app.saveTruck();
  await captureLoaded('truck-add-errors');
  await app.getField(t('fleet.editor.fleetNumber')).fill('FL-1');
  await app.pressButton(t('fleet.editor.readModule'));
  await captureLoaded('truck-read-module');
  await app.device.tapModule(nfcModuleId);
  await app.saveTruck();
  await captureLoaded('truck-restore');
});

test('a deleted truck that is locked out', async ({ app, organisation, captureLoaded }) => {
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
  await captureLoaded('trucks-long-names');
  await organisation.manager.api.DELETE('/trucks/{id}', { params: { path: { id: truck.id } } });
  await app.pressRow(truck.fleetNumber);
  await captureLoaded('truck-deleted');
  await app.goBack();
  await app.goBack();
  await app.openDefects();
  await captureLoaded('defects-pending-photo');
  await app.goBack();
  await app.device.setOnline(false);
  await app.openTrucks();
  await captureLoaded('trucks-stale');
  await app.device.setOnline(true);
  await app.fillNewTruck('RT-12', truck.nfcModuleId);
  await app.saveTruck();
  await expect(app.getText(t('fleet.restore.required'))).toBeVisible();
  await captureLoaded('truck-restore-required');
});

test('loading, error and offline', async ({ app, demo, captureScreen, captureLoaded }) => {
  await app.signIn(demo.manager);
  await app.page.route(`${API_URL}/trucks/overview`, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await app.openTrucks();
  await captureLoaded('trucks-error');
  await app.device.setOnline(false);
  await app.device.restartApp();
  await expect(app.getHeading(app.t('common.offlineTitle'))).toBeVisible();
  await captureLoaded('home-offline');
  await app.openHistory();
  await captureLoaded('history-offline');
  await app.page.route(`${API_URL}/dashboard`, () => undefined);
  await app.device.setOnline(true);
  await app.device.restartApp();
  await expect(app.page.getByRole('progressbar')).toBeVisible();
  await captureScreen('fleet-home-loading');
});
