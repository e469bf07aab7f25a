import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError, NetworkError } from './apiError';
import type { ErrorCode } from './schema';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiCredential {
  getToken(): Promise<string | null>;
  /** Called when the server refuses the token. */
  onUnauthorized(): void;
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

  async function getHeaders(): Promise<Record<string, string>> {
    const token = await credential?.getToken();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function fetchResponse(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    try {
      const headers = { ...config.headers, ...(await getHeaders()) };
      return await instance.request({ ...config, headers });
    } catch {
      // The axios error holds the token and the body, so it must not reach a crash report.
      throw new NetworkError(`No response to a ${config.method ?? 'GET'} request`);
    }
  }

  return {
    async sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
      const response = await fetchResponse(config);
      const error = getResponseError(response);
      if (error instanceof ApiError && error.status === 401) credential?.onUnauthorized();
      if (error) throw error;
      return response.data as Body;
    },

    async getAuthorizedUrl(path, params) {
      return { url: instance.getUri({ url: path, params }), headers: await getHeaders() };
    },
  };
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
