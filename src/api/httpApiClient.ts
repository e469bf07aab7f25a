import type { ApiClient } from './apiClient';
import type { HttpClient } from './httpClient';
import { createAccountApi } from './resources/accountApi';
import { createCheckApi } from './resources/checkApi';
import { createChecklistApi } from './resources/checklistApi';
import { createDefectApi } from './resources/defectApi';
import { createOrganisationApi } from './resources/organisationApi';
import { createQuestionApi } from './resources/questionApi';
import { createTruckApi } from './resources/truckApi';

export function createHttpApiClient(http: HttpClient): ApiClient {
  return {
    ...createAccountApi(http),
    ...createCheckApi(http),
    ...createChecklistApi(http),
    ...createDefectApi(http),
    ...createOrganisationApi(http),
    ...createQuestionApi(http),
    ...createTruckApi(http),
  };
}
