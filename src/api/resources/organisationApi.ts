import type { HttpClient } from '../httpClient';
import type {
  Account,
  Dashboard,
  Member,
  MemberList,
  MemberUpdate,
  Organisation,
  OrganisationCreate,
  OrganisationJoin,
  OrganisationUpdate,
  ResetCode,
  TimeZoneList,
} from '../schema';

export interface OrganisationApi {
  createOrganisation(organisation: OrganisationCreate): Promise<Organisation>;
  joinOrganisation(request: OrganisationJoin): Promise<Account>;
  getOrganisation(): Promise<Organisation>;
  updateOrganisation(update: OrganisationUpdate): Promise<Organisation>;
  rotateInviteCode(): Promise<Organisation>;
  listTimeZones(): Promise<TimeZoneList>;
  getDashboard(): Promise<Dashboard>;
  listMembers(): Promise<MemberList>;
  updateMember(memberId: string, update: MemberUpdate): Promise<Member>;
  issueResetCode(memberId: string): Promise<ResetCode>;
}

export function createOrganisationApi(http: HttpClient): OrganisationApi {
  return {
    createOrganisation: (data) => http.sendRequest({ method: 'POST', url: '/orgs', data }),
    joinOrganisation: (data) => http.sendRequest({ method: 'POST', url: '/orgs/join', data }),
    getOrganisation: () => http.sendRequest({ url: '/orgs/current' }),
    updateOrganisation: (data) => http.sendRequest({ method: 'PATCH', url: '/orgs/current', data }),
    rotateInviteCode: () =>
      http.sendRequest({ method: 'POST', url: '/orgs/current/rotate-invite-code' }),
    listTimeZones: () => http.sendRequest({ url: '/orgs/time-zones' }),
    getDashboard: () => http.sendRequest({ url: '/dashboard' }),
    listMembers: () => http.sendRequest({ url: '/members' }),
    updateMember: (memberId, data) =>
      http.sendRequest({ method: 'PATCH', url: `/members/${memberId}`, data }),
    issueResetCode: (memberId) =>
      http.sendRequest({ method: 'POST', url: `/members/${memberId}/reset-code` }),
  };
}
