// Each change also goes into the cached account, from which the navigation selects its screens.
import { ApiError } from '@/api/apiError';
import type {
  Member,
  MemberUpdate,
  OrganisationCreate,
  OrganisationJoin,
  OrganisationUpdate,
} from '@/api/schema';
import { accountSchema, type CachedAccount } from '@/store/accountStore';
import { refreshAccount } from '@/sync/accountRefresh';
import { updateCachedAccount } from '@/sync/credentials';
import { parseResponse } from '@/sync/parseResponse';

import { requireUserAccess } from './account';
import { type Runtime, synchronizeWithServer } from './runtime';

/** Also strips the invite code, which must not be stored on a shared phone. */
function parseOrganisation(response: unknown): CachedAccount['organisation'] {
  return parseResponse(accountSchema.shape.organisation, response);
}

async function applyAccountChanges(
  runtime: Runtime,
  credentialId: string,
  changes: Partial<CachedAccount>,
): Promise<void> {
  await updateCachedAccount(runtime, credentialId, (account) => ({ ...account, ...changes }));
  void synchronizeWithServer(runtime);
}

/** Resolves whether the user is an active member. The trucks can be fetched only after that. */
export async function refreshMembership(runtime: Runtime): Promise<boolean> {
  await refreshAccount(runtime);
  const isActive = runtime.stores.account.getAccount()?.membership?.active ?? false;
  if (isActive) void synchronizeWithServer(runtime);
  return isActive;
}

/** The response to an earlier attempt can be lost after the server created the membership. */
async function recoverMembership(runtime: Runtime, error: unknown): Promise<void> {
  if (!(error instanceof ApiError && error.code === 'already_member')) throw error;
  await refreshMembership(runtime);
}

export async function createOrganisation(
  runtime: Runtime,
  request: OrganisationCreate,
): Promise<void> {
  const { api, credentialId } = requireUserAccess(runtime);
  try {
    await applyAccountChanges(runtime, credentialId, {
      organisation: parseOrganisation(await api.createOrganisation(request)),
      membership: { role: 'manager', active: true },
    });
  } catch (error) {
    await recoverMembership(runtime, error);
  }
}

export async function joinOrganisation(runtime: Runtime, request: OrganisationJoin): Promise<void> {
  const { api, credentialId } = requireUserAccess(runtime);
  try {
    const account = parseResponse(accountSchema, await api.joinOrganisation(request));
    await applyAccountChanges(runtime, credentialId, account);
  } catch (error) {
    await recoverMembership(runtime, error);
  }
}

export async function updateOrganisation(
  runtime: Runtime,
  update: OrganisationUpdate,
): Promise<void> {
  const { api, credentialId } = requireUserAccess(runtime);
  const organisation = parseOrganisation(await api.updateOrganisation(update));
  await applyAccountChanges(runtime, credentialId, { organisation });
}

export async function updateMember(
  runtime: Runtime,
  memberId: string,
  update: MemberUpdate,
): Promise<Member> {
  const { api, credentialId, userId } = requireUserAccess(runtime);
  const member = await api.updateMember(memberId, update);
  const { id, role, active } = member;
  if (id === userId)
    await applyAccountChanges(runtime, credentialId, { membership: { role, active } });
  return member;
}
