import type { HttpClient } from '../httpClient';
import type { Account, AccountUpdate, AuthToken, SignInRequest, SignUpRequest } from '../schema';

export interface AccountApi {
  signUp(request: SignUpRequest): Promise<AuthToken>;
  signIn(request: SignInRequest): Promise<AuthToken>;
  signOut(): Promise<void>;
  getAccount(): Promise<Account>;
  updateAccount(update: AccountUpdate): Promise<Account>;
}

export function createAccountApi(http: HttpClient): AccountApi {
  return {
    signUp: (data) => http.sendRequest({ method: 'POST', url: '/auth/sign-up', data }),
    signIn: (data) => http.sendRequest({ method: 'POST', url: '/auth/sign-in', data }),
    signOut: () => http.sendRequest({ method: 'POST', url: '/auth/sign-out' }),
    getAccount: () => http.sendRequest({ url: '/me' }),
    updateAccount: (data) => http.sendRequest({ method: 'PATCH', url: '/me', data }),
  };
}
