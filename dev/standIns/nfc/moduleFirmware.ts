// The module's side of the protocol. It shares no code with the app, so that an encoding error
// in the app cannot cancel itself out in a test.

export type ModuleStatus = 'locked' | 'unlocked';

export type ModuleCommand = { cmd: 'unlock'; sid: string; exp: number } | { cmd: 'lock' };

export interface StatusRecord {
  moduleId: string;
  status: ModuleStatus;
}

const LOCK_COMMAND = '{"cmd":"lock"}';
const UNLOCK_COMMAND_PATTERN = /^\{"cmd":"unlock","sid":"([^"]+)","exp":(\d{1,10})\}$/;
const STATUS_RECORD_PATTERN = /^\{"t":"truck","id":"([^"]+)","s":"(locked|unlocked)"\}$/;

export function formatStatusRecord({ moduleId, status }: StatusRecord): string {
  return JSON.stringify({ t: 'truck', id: moduleId, s: status });
}

export function parseStatusRecord(text: string): StatusRecord | null {
  const [, moduleId, status] = STATUS_RECORD_PATTERN.exec(text) ?? [];
  return moduleId ? { moduleId, status: status as ModuleStatus } : null;
}

/** Accepts only the exact bytes of a command, with `exp` in Unix seconds. */
export function parseCommand(text: string): ModuleCommand | null {
  if (text === LOCK_COMMAND) return { cmd: 'lock' };
  const [, sid, exp] = UNLOCK_COMMAND_PATTERN.exec(text) ?? [];
  return sid ? { cmd: 'unlock', sid, exp: Number(exp) } : null;
}

/** An invalid or expired command leaves `status` unchanged. */
export function applyCommand(
  status: ModuleStatus,
  command: ModuleCommand | null,
  timeMs: number,
): ModuleStatus {
  if (command?.cmd === 'lock') return 'locked';
  if (command?.cmd === 'unlock' && timeMs <= command.exp * 1000) return 'unlocked';
  return status;
}
