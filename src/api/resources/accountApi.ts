import type { HttpClient } from '../httpClient';
import type {
  Account,
  AccountDelete,
  AccountUpdate,
  AuthOptions,
  AuthToken,
  DefectMailSettings,
  DefectMailUpdate,
  OrganisationLeave,
  PasswordChange,
  PasswordReset,
  ResetCodeRequest,
  SignInRequest,
  SignUpRequest,
} from '../schema';

export interface AccountApi {
  signUp(request: SignUpRequest): Promise<AuthToken>;
  signIn(request: SignInRequest): Promise<AuthToken>;
  signOut(): Promise<void>;
  getAuthOptions(): Promise<AuthOptions>;
  requestResetCode(request: ResetCodeRequest): Promise<void>;
  resetPassword(request: PasswordReset): Promise<AuthToken>;
  changePassword(request: PasswordChange): Promise<AuthToken>;
  getAccount(): Promise<Account>;
  updateAccount(update: AccountUpdate): Promise<Account>;
  leaveOrganisation(request: OrganisationLeave): Promise<AuthToken>;
  deleteAccount(request: AccountDelete): Promise<void>;
  getDefectMailSettings(): Promise<DefectMailSettings>;
  updateDefectMailSettings(update: DefectMailUpdate): Promise<DefectMailSettings>;
}

export function createAccountApi(http: HttpClient): AccountApi {
  return {
    signUp: (data) => http.sendRequest({ method: 'POST', url: '/auth/sign-up', data }),
    signIn: (data) => http.sendRequest({ method: 'POST', url: '/auth/sign-in', data }),
    signOut: () => http.sendRequest({ method: 'POST', url: '/auth/sign-out' }),
    getAuthOptions: () => http.sendRequest({ url: '/auth/options' }),
    requestResetCode: (data) =>
      http.sendRequest({ method: 'POST', url: '/auth/request-reset-code', data }),
    resetPassword: (data) =>
      http.sendRequest({ method: 'POST', url: '/auth/reset-password', data }),
    changePassword: (data) =>
      http.sendRequest({ method: 'POST', url: '/auth/change-password', data }),
    getAccount: () => http.sendRequest({ url: '/me' }),
    updateAccount: (data) => http.sendRequest({ method: 'PATCH', url: '/me', data }),
    leaveOrganisation: (data) =>
      http.sendRequest({ method: 'POST', url: '/me/leave-organisation', data }),
    deleteAccount: (data) => http.sendRequest({ method: 'POST', url: '/me/delete', data }),
    getDefectMailSettings: () => http.sendRequest({ url: '/me/defect-mail' }),
    updateDefectMailSettings: (data) =>
      http.sendRequest({ method: 'PUT', url: '/me/defect-mail', data }),
  };
}
