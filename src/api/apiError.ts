import type { ErrorCode } from './schema';

/** The server gave no usable response: offline, a timeout, or a page from another host. */
export class NetworkError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'NetworkError';
  }
}

/** The server responded with an error status. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    /** Null if a proxy in front of the server responded. */
    readonly code: ErrorCode | null,
    /** The request fields that the server refused. */
    readonly fields: readonly string[] = [],
  ) {
    super(`API request failed with status ${status} and code ${code}`);
    this.name = 'ApiError';
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** Whether the same request can succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) return error.status >= 500 || hasStatus(error, 408, 429);
  return error instanceof NetworkError;
}
