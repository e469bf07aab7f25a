import createClient, { type Client } from 'openapi-fetch';

import type { paths, SignInRequest, SignUpRequest } from '@/api/schema';

/** A signed-in account with a client for every path of the OpenAPI file. */
export interface ApiUser extends SignInRequest {
  id: string;
  displayName: string;
  api: Client<paths>;
}

/** Resolves the body of a successful response, and rejects with the error of any other. */
export async function getData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok)
    throw new Error(`${response.url} returned status ${response.status}: ${JSON.stringify(error)}`);
  return data as Data;
}

function createApi(apiUrl: string, token?: string): Client<paths> {
  return createClient({
    baseUrl: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

export async function signUp(apiUrl: string, body: SignUpRequest): Promise<ApiUser> {
  const { token } = await getData(createApi(apiUrl).POST('/auth/sign-up', { body }));
  return createApiUser(apiUrl, token, body);
}

export async function signIn(apiUrl: string, { email, password }: SignInRequest): Promise<ApiUser> {
  const body = { email, password };
  const { token } = await getData(createApi(apiUrl).POST('/auth/sign-in', { body }));
  return createApiUser(apiUrl, token, body);
}

async function createApiUser(
  apiUrl: string,
  token: string,
  { email, password }: SignInRequest,
): Promise<ApiUser> {
  const api = createApi(apiUrl, token);
  const { id, displayName } = await getData(api.GET('/me'));
  return { id, displayName, email, password, api };
}
