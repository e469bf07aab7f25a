import type { ApiCredential } from './httpClient';
import type { AccountApi } from './resources/accountApi';
import type { CheckApi } from './resources/checkApi';
import type { ChecklistApi } from './resources/checklistApi';
import type { DefectApi } from './resources/defectApi';
import type { OrganisationApi } from './resources/organisationApi';
import type { QuestionApi } from './resources/questionApi';
import type { TruckApi } from './resources/truckApi';

/** Every call rejects with ApiError or NetworkError. */
export interface ApiClient
  extends AccountApi, CheckApi, ChecklistApi, DefectApi, OrganisationApi, QuestionApi, TruckApi {}

/** A client is bound to one sign-in, so that no request goes out under the next user's token. */
export type ApiClientFactory = (credential: ApiCredential | null) => ApiClient;
