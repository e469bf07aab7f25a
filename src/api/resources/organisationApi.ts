import type { HttpClient } from '../httpClient';
import type {
  Account,
  Dashboard,
  MemberList,
  Organisation,
  OrganisationCreate,
  OrganisationJoin,
} from '../schema';

export interface OrganisationApi {
  createOrganisation(organisation: OrganisationCreate): Promise<Organisation>;
  joinOrganisation(request: OrganisationJoin): Promise<Account>;
  getOrganisation(): Promise<Organisation>;
  getDashboard(): Promise<Dashboard>;
  listMembers(): Promise<MemberList>;
}

export function createOrganisationApi(http: HttpClient): OrganisationApi {
  return {
    createOrganisation: (data) => http.sendRequest({ method: 'POST', url: '/orgs', data }),
    joinOrganisation: (data) => http.sendRequest({ method: 'POST', url: '/orgs/join', data }),
    getOrganisation: () => http.sendRequest({ url: '/orgs/current' }),
    getDashboard: () => http.sendRequest({ url: '/dashboard' }),
    listMembers: () => http.sendRequest({ url: '/members' }),
  };
}
