import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '@dev/scripts/environment';

import { APP_PORT, HOST, RUN_DIRECTORY, SECOND_APP_PORT } from './settings';

const exportDirectory = path.join(RUN_DIRECTORY, 'app');
const canSkipExport =
  process.env.E2E_SKIP_EXPORT === '1' && existsSync(path.join(exportDirectory, 'index.html'));

if (!canSkipExport) {
  execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', exportDirectory],
    {
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: EXPO_ENVIRONMENT,
      stdio: 'inherit',
    },
  );
}

for (const port of [APP_PORT, SECOND_APP_PORT]) {
  createServer(sirv(exportDirectory, { single: true })).listen(port, HOST);
}
