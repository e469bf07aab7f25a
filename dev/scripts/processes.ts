import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

/** Runs a script's main function, and reports a failure as one line. */
export function runScript(main: () => Promise<void>): void {
  // A signal's default action skips the "exit" listeners that stop the services.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}

/** Starts a child process. When either it or this process ends, so does the other. */
export function startService(command: string, args: string[], options: SpawnOptions): void {
  const child = spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options });
  process.on('exit', () => child.kill());
  child.on('exit', (exitCode) => {
    if (exitCode) console.error(`${path.basename(command)} ended with exit code ${exitCode}.`);
    process.exit(exitCode ?? 1);
  });
}

export async function assertPortIsFree(port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(`Port ${port} is in use. Set ${variableName} to another port.`, { cause });
  }
  await once(server.close(), 'close');
}

export async function waitForUrl(url: string): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms.`);
}
