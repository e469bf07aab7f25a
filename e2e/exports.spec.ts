import { getData } from '@dev/seeding/apiUser';

import { FleetPage } from './pages/fleetPage';
import { renderPdf } from './pdf/renderPdf';
import { test as baseTest, expect } from './support/fixtures';

const EXPORT_URL = '**/history/export*';
const THUMBNAIL_WIDTH = 320;

const test = baseTest.extend<{ manager: FleetPage }>({
  manager: async ({ device, organisation }, provide) => {
    const manager = new FleetPage(device);
    await manager.signIn(organisation.manager);
    await provide(manager);
  },
});

test('the CSV holds only the checks that match the filters', async ({ manager, organisation }) => {
  const { truck, checklist, questions } = await organisation.createTruckWithChecklist([
    { onNotOk: 'shutdown' },
  ]);
  const otherTruck = await organisation.createTruck({ checklistId: checklist.id });
  const driver = await organisation.addDriver({ displayName: 'Łukasz Müller' });
  const defects = [{ questionId: questions[0]!.id, note: 'Pedal sinks' }];
  await organisation.uploadCheck(truck);
  await organisation.uploadCheck(truck, { defects }, driver);
  await organisation.uploadCheck(otherTruck, { defects });
  await manager.openHistory();
  await manager.setFilter('truck', truck.fleetNumber);
  await manager.setFilter('result', 'Failed');

  const csv = await manager.exportCsv();

  expect(csv.trimEnd().split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffTruck,Model,Driver,/),
    expect.stringMatching(/^FL-1,Linde E20,Łukasz Müller,.*,Failed,.*Pedal sinks/),
  ]);
});

test('the checks of a deleted truck can be filtered and exported', async ({
  manager,
  organisation,
}) => {
  const { truck, checklist } = await organisation.createTruckWithChecklist([{}]);
  await organisation.uploadCheck(truck);
  await organisation.uploadCheck(await organisation.createTruck({ checklistId: checklist.id }));
  await organisation.manager.api.DELETE('/trucks/{id}', { params: { path: { id: truck.id } } });
  await manager.openHistory();

  await manager.setFilter('truck', 'FL-1 Truck deleted');

  expect((await manager.exportCsv()).match(/^FL-\d/gm)).toEqual(['FL-1']);
});

test('a Wi-Fi login page is not shared, and the export can be retried', async ({
  manager,
  organisation,
  device,
  page,
}) => {
  const { truck } = await organisation.createTruckWithChecklist([{}]);
  await organisation.uploadCheck(truck);
  await page.route(EXPORT_URL, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await manager.openHistory();

  await manager.pressButton('Export CSV');
  await expect(manager.getButton(/The download failed/)).toBeVisible();
  expect(await device.getLastDocument()).toBeFalsy();
  await page.unroute(EXPORT_URL);

  expect(await manager.exportCsv(/The download failed/)).toContain('FL-1,Linde E20');
});

test('the PDF report holds the answers, the note, the photo and the resolution', async ({
  manager,
  organisation,
  context,
}) => {
  const { api } = organisation.manager;
  const { truck, questions } = await organisation.createTruckWithChecklist([{}, {}]);
  const note = 'Cut < 4 cm & <b>deep</b>';
  await organisation.uploadCheck(truck, { defects: [{ questionId: questions[1]!.id, note }] });
  const { items: defects } = await getData(api.GET('/defects'));
  await getData(
    api.POST('/defects/{id}/resolve', {
      params: { path: { id: defects[0]!.id } },
      body: { note: 'Tyre replaced' },
    }),
  );
  await manager.openHistory();
  await manager.pressRow(truck.fleetNumber);

  const { pageTexts, readImageWidths } = await renderPdf(context, await manager.exportReport());

  expect(pageTexts).toHaveLength(1);
  expect(pageTexts[0]).toContain('FL-1 Passed');
  expect(pageTexts[0]).toContain(note);
  expect(pageTexts[0]).toMatch(/Resolved · Morgan Manager · .+ Tyre replaced/);
  expect(pageTexts[0]).toContain('1. Is part 1 in order? Yes OK 2. Is part 2 in order? No Defect');
  const imageWidths = await readImageWidths();
  expect(imageWidths).toHaveLength(1);
  expect(imageWidths[0]).toBeGreaterThan(THUMBNAIL_WIDTH);
});
