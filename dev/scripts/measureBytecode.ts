import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { DATA_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment';

const OUTPUT_DIRECTORY = path.join(DATA_DIRECTORY, 'bytecode');

execFileSync(
  process.execPath,
  [EXPO_CLI_PATH, 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  {
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  },
);

for (const platform of ['android', 'ios']) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.hbc'))) {
    const megabytes = statSync(path.join(directory, fileName)).size / 1e6;
    console.log(`Hermes bytecode, ${platform}: ${megabytes.toFixed(2)} MB`);
  }
}
