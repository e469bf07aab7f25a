import type { ApiClient } from '@/api/apiClient';
import type { Account, Member, Organisation } from '@/api/schema';

import { buildAccount } from './fixtures';
import { enterText, pressButton, renderApp } from './renderApp';
import { createTestDevice } from './testDevice';

export function buildOrganisation(overrides: Partial<Organisation> = {}): Organisation {
  return {
    ...buildAccount().organisation!,
    inviteCode: 'ACDE3467',
    createdAt: '2027-01-04T08:00:00Z',
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  const { id, displayName, email } = buildAccount();
  return {
    id,
    displayName,
    email,
    role: 'driver',
    active: true,
    lastCheck: null,
    resetCodeAllowed: true,
    ...overrides,
  };
}

/** A handler for a request that stays in its loading state. */
export function withholdResponse() {
  return new Promise<never>(() => undefined);
}

export async function openSignIn(handlers: Partial<ApiClient> = {}) {
  const device = createTestDevice();
  Object.assign(device.api.handlers, handlers);
  await renderApp(device);
  return device;
}

export async function submitForm(textsByLabel: Record<string, string>, buttonName: string) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
  await pressButton(buttonName);
}

export function submitSignIn({ email }: Pick<Account, 'email'>) {
  return submitForm({ Email: email, Password: 'any password' }, 'Sign in');
}
