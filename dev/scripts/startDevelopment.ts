import path from 'node:path';

import { DEMO_DRIVER, DEMO_MANAGER } from '@dev/demo/demoLogins';
import { loadDemoData } from '@dev/demo/loadDemoData';

import { startApiServer } from './apiServer';
import {
  DATA_DIRECTORY,
  DATABASE_URL,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  ROOT_DIRECTORY,
} from './environment';
import { assertPortIsFree, runScript, startService, waitForUrl } from './processes';

async function startDevelopment(): Promise<void> {
  const appPort = Number(process.env.APP_PORT ?? 8081);
  const apiPort = Number(process.env.API_PORT ?? 8000);
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  await assertPortIsFree(appPort, 'APP_PORT');
  await assertPortIsFree(apiPort, 'API_PORT');

  await startApiServer({
    host: process.env.API_HOST ?? '127.0.0.1',
    port: apiPort,
    appPort,
    databaseUrl: DATABASE_URL,
    photoDirectory: path.resolve(
      process.env.PHOTO_DIRECTORY ?? path.join(DATA_DIRECTORY, 'photos'),
    ),
  });
  await waitForUrl(`${apiUrl}/health`);
  await loadDemoData(apiUrl);

  startService(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--dev-client', '--port', String(appPort)],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
    },
  );
  await waitForUrl(`http://localhost:${appPort}/status`);

  console.log(`
Prelift is running. Press Ctrl+C to stop it.

  App            http://localhost:${appPort}
  API            ${apiUrl}
  Driver         ${DEMO_DRIVER.email} / ${DEMO_DRIVER.password}
  Fleet manager  ${DEMO_MANAGER.email} / ${DEMO_MANAGER.password}
`);
}

runScript(startDevelopment);
