import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import { FleetPage } from './pages/fleetPage';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import type { TestOrganisation } from './support/testOrganisation';

async function openHistory(device: Device, organisation: TestOrganisation) {
  const manager = new FleetPage(device);
  await manager.signIn(organisation.manager);
  await manager.openHistory();
  return { manager, rows: manager.getRow(/^FL-/) };
}

test('the truck, driver, result and date filters combine', async ({ device, organisation }) => {
  const { truck, checklist } = await organisation.createTruckWithChecklist([{}, {}]);
  const otherTruck = await organisation.createTruck({ checklistId: checklist.id });
  const pastDate = subDays(new Date(), 10);
  await organisation.uploadCheck(otherTruck);
  await organisation.uploadCheck(truck, {}, await organisation.addDriver());
  await organisation.uploadCheck(truck, { isAbandoned: true });
  await organisation.uploadCheck(truck);
  await organisation.uploadCheck(truck, { finishedAt: pastDate, durationSeconds: 3 });
  const { manager, rows } = await openHistory(device, organisation);
  await expect(rows).toHaveCount(5);

  await manager.setFilter('truck', truck.fleetNumber);
  await expect(rows).toHaveCount(4);
  await manager.setFilter('driver', 'Dana Driver');
  await expect(rows).toHaveCount(3);
  await manager.setFilter('result', 'Passed');
  await expect(rows).toHaveCount(2);
  await manager.setFilter('date', 'Choose dates');
  await manager.page.getByLabel('To', { exact: true }).fill(format(pastDate, 'yyyy-MM-dd'));
  await manager.pressButton('Show checks');

  await expect(rows).toHaveText([/Very fast: 3 s/]);
});

test('scrolling loads the next page, and renders only nearby rows', async ({
  device,
  organisation,
}) => {
  const { truck } = await organisation.createTruckWithChecklist([{}]);
  const finishedAt = subDays(new Date(), 1);
  await organisation.uploadCheck(truck, { finishedAt }, await organisation.addDriver());
  await Promise.all(Array.from({ length: 60 }, () => organisation.uploadCheck(truck)));
  const { manager, rows } = await openHistory(device, organisation);
  await rows.first().hover();

  await expect(async () => {
    await manager.page.mouse.wheel(0, 2000);
    await expect(manager.getRow('Robin Reed')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await rows.count()).toBeLessThan(40);
});

test('a check shows a thumbnail that opens the full photo', async ({ device, organisation }) => {
  const { truck, questions } = await organisation.createTruckWithChecklist([{}]);
  await organisation.uploadCheck(truck, {
    defects: [{ questionId: questions[0]!.id, note: 'Front left' }],
  });
  const { manager, rows } = await openHistory(device, organisation);
  const thumbnail = manager.getButton('Photo 1 of 1');
  const viewer = manager.page.getByRole('dialog');

  await rows.click();
  await expect.poll(() => manager.getPhotoWidth(thumbnail)).toBeGreaterThan(0);
  const thumbnailWidth = await manager.getPhotoWidth(thumbnail);
  await thumbnail.click();

  await expect.poll(() => manager.getPhotoWidth(viewer)).toBeGreaterThan(thumbnailWidth);
  await expect(viewer).toContainText('Front left');
});
