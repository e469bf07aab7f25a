import type { FullConfig } from '@playwright/test';

import type { Language } from '@/api/schema';
import { DEMO_MANAGER, type DemoLogin } from '@dev/demo/demoLogins';
import { loadDemoData } from '@dev/demo/loadDemoData';
import { getData, signIn, signUp } from '@dev/seeding/apiUser';

import { API_URL } from './settings';

/** The language belongs to the account, so projects that run in parallel cannot share a manager. */
export function getDemoManager(language: Language): DemoLogin {
  if (language === DEMO_MANAGER.language) return DEMO_MANAGER;
  const email = `katrin.brandt.${language}@example.com`;
  return { ...DEMO_MANAGER, email, displayName: 'Katrin Brandt', language };
}

export default async function loadDemoOrganisation({ projects }: FullConfig) {
  await loadDemoData(API_URL);
  const { api } = await signIn(API_URL, DEMO_MANAGER);
  const { inviteCode } = await getData(api.GET('/orgs/current'));
  const languages = new Set(
    projects.map(({ use }) => new Intl.Locale(use.locale ?? 'en').language as Language),
  );
  languages.delete(DEMO_MANAGER.language);
  for (const language of languages) {
    const manager = await signUp(API_URL, getDemoManager(language));
    await getData(manager.api.POST('/orgs/join', { body: { inviteCode } }));
    const params = { path: { id: manager.id } };
    await getData(api.PATCH('/members/{id}', { params, body: { role: 'manager' } }));
  }
}
