import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError, NetworkError } from './apiError';
import type { ErrorCode } from './schema';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiCredential {
  getToken(): Promise<string | null>;
  /** Called with the token that the server refused. */
  onUnauthorized(token: string | null): void;
}

export interface AuthorizedUrl {
  url: string;
  headers: Record<string, string>;
}

export interface HttpClient {
  /** Resolves the JSON body. Rejects with NetworkError or ApiError. */
  sendRequest<Body>(config: AxiosRequestConfig): Promise<Body>;
  /** For native code that downloads by itself, such as an image view. */
  getAuthorizedUrl(path: string, params?: object): Promise<AuthorizedUrl>;
}

export function createHttpClient(baseUrl: string, credential: ApiCredential | null): HttpClient {
  const instance = axios.create({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });

  async function fetchResponse(
    config: AxiosRequestConfig,
  ): Promise<{ response: AxiosResponse<unknown>; token: string | null }> {
    try {
      const token = (await credential?.getToken()) ?? null;
      const headers = { ...config.headers, ...getHeaders(token) };
      return { response: await instance.request({ ...config, headers }), token };
    } catch {
      // The axios error holds the token and the body, so it must not reach a crash report.
      throw new NetworkError(`No response to a ${config.method ?? 'GET'} request`);
    }
  }

  return {
    async sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
      const { response, token } = await fetchResponse(config);
      const error = getResponseError(response);
      if (error instanceof ApiError && error.status === 401) credential?.onUnauthorized(token);
      if (error) throw error;
      return response.data as Body;
    },

    async getAuthorizedUrl(path, params) {
      const headers = getHeaders(await credential?.getToken());
      return { url: instance.getUri({ url: path, params }), headers };
    },
  };
}

function getHeaders(token?: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function getResponseError({ status, data }: AxiosResponse<unknown>): Error | null {
  const isJsonObject = typeof data === 'object' && data !== null;
  if (status === 204 || (status < 300 && isJsonObject)) return null;
  if (status >= 400 && isJsonObject && 'code' in data && 'fields' in data) {
    return new ApiError(status, data.code as ErrorCode, data.fields as string[]);
  }
  if (status >= 500 || status === 413) return new ApiError(status, null);
  // A Wi-Fi login page answers with any status, and must count neither as sent nor as refused.
  return new NetworkError(`Response with status ${status} is not from the Prelift server`);
}
