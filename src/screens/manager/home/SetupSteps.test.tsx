import { screen } from '@testing-library/react-native';

import type { Checklist, Dashboard } from '@/api/schema';
import { buildChecklist } from '@/testing/catalogueSteps';
import { buildDashboard, buildDefect, buildTruckOverview, TODAY } from '@/testing/fleetFixtures';
import { openManagerHome } from '@/testing/fleetSteps';
import { pressButton } from '@/testing/renderApp';

jest.useFakeTimers();

function openNewSite(checklists: Checklist[] = [], overrides: Partial<Dashboard> = {}) {
  const dashboard = buildDashboard({
    checklistCount: checklists.length,
    publishedChecklistCount: checklists.filter(({ status }) => status === 'published').length,
    truckCount: 0,
    assignedTruckCount: 0,
    driverCount: 0,
    todayCheckCount: 0,
    openDefectCount: 0,
    days: [],
    ...overrides,
  });
  return openManagerHome({
    getDashboard: async () => dashboard,
    listChecklists: async () => ({ items: checklists }),
  });
}

test('an empty site shows a welcome and plain links instead of zeros', async () => {
  await openNewSite();

  expect(screen.getByText('Welcome to Prelift')).toBeVisible();
  expect(screen.queryByText('0')).toBeNull();
  expect(screen.getByRole('button', { name: 'Trucks' })).toBeVisible();
});

test.each([
  ['Publish a checklist', 'Starter checklists'],
  ['Add a truck', 'Add truck'],
  ['Invite your drivers', 'Team'],
  ['Team', 'Team'],
])('"%s" opens "%s"', async (rowTitle, name) => {
  await openNewSite();

  await pressButton(rowTitle);

  expect(screen.getByRole('heading', { name })).toBeVisible();
});

test('the checklist step resumes the only draft', async () => {
  await openNewSite([buildChecklist({ status: 'draft', version: 0 })]);

  await pressButton('Publish a checklist');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Electric counterbalance');
  expect(screen.getByText('Review before you publish')).toBeVisible();
});

test('the truck step preselects the only published checklist', async () => {
  await openNewSite([buildChecklist()]);

  await pressButton('Add a truck');

  expect(screen.getByRole('button', { name: 'Checklist: Electric counterbalance' })).toBeVisible();
});

test('the truck step preselects none of several published checklists', async () => {
  await openNewSite([buildChecklist(), buildChecklist({ id: 'checklist-2' })]);

  await pressButton('Add a truck');

  expect(screen.getByRole('button', { name: 'Checklist: No checklist' })).toBeVisible();
});

test('the truck step opens the assignment while the truck lacks a checklist', async () => {
  const { api } = await openNewSite([buildChecklist()], { truckCount: 1 });
  const items = [buildTruckOverview({ checklistId: null, checklist: null })];
  api.handlers.listTruckOverviews = async () => ({ items, today: TODAY });

  await pressButton('Your truck still needs a checklist');

  expect(screen.getByRole('heading', { name: 'Assign checklist' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Checklist: Electric counterbalance' })).toBeVisible();
});

test('a lock-out precedes the remaining steps', async () => {
  const lockedOutTrucks = [{ ...buildDefect(), fleetNumber: 'FL-07', defectId: 'defect-1' }];

  await openNewSite([], { truckCount: 1, driverCount: 1, lockedOutTrucks });

  const headings = screen.getAllByRole('heading').map(({ children }) => children[0]);
  expect(headings).toEqual(['North Depot', 'Needs attention', 'Finish setting up']);
});

test('a site that is set up shows no steps', async () => {
  await openManagerHome();

  expect(screen.getByText('Checks today')).toBeVisible();
  expect(screen.queryByText('Invite your drivers')).toBeNull();
});
