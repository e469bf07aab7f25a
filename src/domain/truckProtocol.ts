import { getUnixTime } from 'date-fns/getUnixTime';
import * as z from 'zod/v3';

const UNLOCK_COMMAND_VALIDITY_SECONDS = 600;

const statusRecordSchema = z.object({
  t: z.literal('truck'),
  id: z.string().trim().min(1),
  s: z.enum(['locked', 'unlocked']),
});

const commandRecordSchema = z.object({ cmd: z.enum(['lock', 'unlock']) });

export interface ModuleStatus {
  moduleId: string;
  state: 'locked' | 'unlocked';
}

export type ModuleRecord =
  { kind: 'status'; status: ModuleStatus } | { kind: 'command' } | { kind: 'foreign' };

export function parseModuleRecord(text: string): ModuleRecord {
  let content: unknown;
  try {
    content = JSON.parse(text);
  } catch {
    return { kind: 'foreign' };
  }
  const { data } = statusRecordSchema.safeParse(content);
  if (data) return { kind: 'status', status: { moduleId: data.id, state: data.s } };
  return { kind: commandRecordSchema.safeParse(content).success ? 'command' : 'foreign' };
}

/** The `exp` of an unlock command written at `now`, in Unix seconds. */
export function getCommandExpiry(now: number): number {
  return getUnixTime(now) + UNLOCK_COMMAND_VALIDITY_SECONDS;
}

export function encodeUnlockCommand(sessionId: string, commandExpiry: number): string {
  return JSON.stringify({ cmd: 'unlock', sid: sessionId, exp: commandExpiry });
}

export const LOCK_COMMAND = JSON.stringify({ cmd: 'lock' });
