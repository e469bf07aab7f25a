import { rm } from 'node:fs/promises';
import path from 'node:path';

import { startApiServer } from '@dev/scripts/apiServer';
import { dropDatabase } from '@dev/scripts/database';
import { runScript } from '@dev/scripts/processes';
import { getExportApiPort } from '@dev/simulator/apiPort';

import { startSmtpServer } from './mailbox';
import { APP_PORT, HOST, RUN_DIRECTORY, SECOND_APP_PORT, TEST_DATABASE_URL } from './settings';

runScript(async () => {
  // Tests must not send mail through a server that .env names.
  delete process.env.SMTP_HOST;
  const photoDirectory = path.join(RUN_DIRECTORY, 'photos');
  await rm(photoDirectory, { recursive: true, force: true });
  await dropDatabase(TEST_DATABASE_URL);
  const smtpSettings = await startSmtpServer();
  for (const appPort of [APP_PORT, SECOND_APP_PORT]) {
    // Only the second process sends mail, so that tests can use both configurations.
    if (appPort === SECOND_APP_PORT) Object.assign(process.env, smtpSettings);
    await startApiServer({
      host: HOST,
      port: getExportApiPort(appPort),
      appPort,
      databaseUrl: TEST_DATABASE_URL,
      photoDirectory,
    });
  }
});
