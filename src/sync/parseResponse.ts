import type * as z from 'zod/v3';

import { NetworkError } from '@/api/apiError';

/** A gateway can answer with a success status and JSON of its own, which must not enter a cache. */
export function parseResponse<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new NetworkError('Response body is not from the Prelift server');
  return result.data;
}
