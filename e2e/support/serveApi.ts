import { rm } from 'node:fs/promises';
import path from 'node:path';

import { startApiServer } from '@dev/scripts/apiServer';
import { dropDatabase } from '@dev/scripts/database';
import { runScript } from '@dev/scripts/processes';

import { API_PORT, APP_PORT, HOST, RUN_DIRECTORY, TEST_DATABASE_URL } from './settings';

runScript(async () => {
  const photoDirectory = path.join(RUN_DIRECTORY, 'photos');
  await rm(photoDirectory, { recursive: true, force: true });
  await dropDatabase(TEST_DATABASE_URL);
  await startApiServer({
    host: HOST,
    port: API_PORT,
    appPort: APP_PORT,
    databaseUrl: TEST_DATABASE_URL,
    photoDirectory,
  });
});
