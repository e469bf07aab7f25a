import type { Language } from '@/api/schema';
import { DEMO_MANAGER, type DemoLogin } from '@dev/demo/demoLogins';
import { loadDemoData } from '@dev/demo/loadDemoData';
import { getData, signIn, signUp } from '@dev/seeding/apiUser';

import { API_URL } from './settings';

// The language belongs to the account, so projects that run in parallel cannot share a manager.
const GERMAN_MANAGER: DemoLogin = {
  ...DEMO_MANAGER,
  email: 'katrin.brandt@example.com',
  displayName: 'Katrin Brandt',
  language: 'de',
};

export function getDemoManager(language: Language) {
  return language === 'de' ? GERMAN_MANAGER : DEMO_MANAGER;
}

export default async function loadDemoOrganisation() {
  await loadDemoData(API_URL);
  const { api } = await signIn(API_URL, DEMO_MANAGER);
  const { inviteCode } = await getData(api.GET('/orgs/current'));
  const germanManager = await signUp(API_URL, GERMAN_MANAGER);
  await getData(germanManager.api.POST('/orgs/join', { body: { inviteCode } }));
  const params = { path: { id: germanManager.id } };
  await getData(api.PATCH('/members/{id}', { params, body: { role: 'manager' } }));
}
