import type { Organisation } from '@/api/schema';
import { type ApiUser, getData, signIn, signUp } from '@dev/seeding/apiUser';

import { DEMO_DRIVER, DEMO_MANAGER, type DemoLogin, HISTORY_DRIVERS } from './demoLogins';
import { loadFleet } from './loadFleet';
import { loadHistory } from './loadHistory';

/**
 * Every step skips what exists, so the next call completes an interrupted load. The membership of
 * DEMO_DRIVER is created last and marks the load as complete.
 */
export async function loadDemoData(apiUrl: string): Promise<void> {
  const demoDriver = await loadUser(apiUrl, DEMO_DRIVER);
  if (await hasMembership(demoDriver)) return;

  const manager = await loadUser(apiUrl, DEMO_MANAGER);
  const organisation = await loadOrganisation(manager);
  const drivers = await Promise.all(HISTORY_DRIVERS.map((login) => loadUser(apiUrl, login)));
  await Promise.all(drivers.map((driver) => joinOrganisation(driver, organisation)));
  await loadHistory(organisation, manager, drivers, await loadFleet(manager));
  await joinOrganisation(demoDriver, organisation);
}

function loadUser(apiUrl: string, login: DemoLogin): Promise<ApiUser> {
  return signIn(apiUrl, login).catch(() => signUp(apiUrl, login));
}

async function hasMembership({ api }: ApiUser): Promise<boolean> {
  const { membership } = await getData(api.GET('/me'));
  return membership !== null;
}

async function loadOrganisation(manager: ApiUser): Promise<Organisation> {
  if (await hasMembership(manager)) return getData(manager.api.GET('/orgs/current'));
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return getData(
    manager.api.POST('/orgs', {
      body: { name: 'Demo Warehouse', languages: ['en', 'de'], timeZone },
    }),
  );
}

async function joinOrganisation(driver: ApiUser, { inviteCode }: Organisation): Promise<void> {
  if (await hasMembership(driver)) return;
  await getData(driver.api.POST('/orgs/join', { body: { inviteCode } }));
}
