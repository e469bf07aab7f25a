// Everything that a run occupies derives from E2E_PORT, so that several runs can share a checkout.
import path from 'node:path';

import { replaceDatabaseName } from '@dev/scripts/database';
import { DATA_DIRECTORY, DATABASE_URL } from '@dev/scripts/environment';
import { getExportApiPort } from '@dev/simulator/apiPort';

export const APP_PORT = Number(process.env.E2E_PORT ?? 8400);
export const HOST = '127.0.0.1';
export const APP_URL = `http://${HOST}:${APP_PORT}`;
export const API_URL = `http://${HOST}:${getExportApiPort(APP_PORT)}`;
/** A second server process on the same database, with a copy of the app that talks to it. */
export const SECOND_APP_PORT = APP_PORT + 1;
export const SECOND_APP_URL = `http://${HOST}:${SECOND_APP_PORT}`;
export const SECOND_API_URL = `http://${HOST}:${getExportApiPort(SECOND_APP_PORT)}`;
export const TEST_DATABASE_URL = replaceDatabaseName(DATABASE_URL, `prelift_e2e_${APP_PORT}`);
export const RUN_DIRECTORY = path.join(DATA_DIRECTORY, 'e2e', String(APP_PORT));
