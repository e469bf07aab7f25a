import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { createDatabaseIfMissing } from './database';
import { ROOT_DIRECTORY } from './environment';
import { startService } from './processes';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const getExecutablePath = (name: string): string => path.join(SERVER_DIRECTORY, '.venv/bin', name);

interface ApiServerOptions {
  host: string;
  port: number;
  /** The port of the browser app, whose origins the server accepts. */
  appPort: number;
  databaseUrl: string;
  photoDirectory: string;
}

/** Creates and migrates the database, then starts the server without waiting for it. */
export async function startApiServer({
  host,
  port,
  appPort,
  databaseUrl,
  photoDirectory,
}: ApiServerOptions): Promise<void> {
  if (!existsSync(getExecutablePath('uvicorn'))) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  await createDatabaseIfMissing(databaseUrl);

  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      JWT_SECRET: 'prelift-development-secret-never-for-production',
      ...process.env,
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: photoDirectory,
      CORS_ORIGINS: JSON.stringify([`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`]),
    },
  };
  execFileSync(getExecutablePath('alembic'), ['upgrade', 'head'], { ...options, stdio: 'pipe' });
  startService(
    getExecutablePath('uvicorn'),
    [
      'prelift.main:create_app',
      '--factory',
      `--host=${host}`,
      `--port=${port}`,
      '--log-level=warning',
    ],
    options,
  );
}
