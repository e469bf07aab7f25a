import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');

// Variables that are already set take precedence over the file.
const environmentFile = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://localhost:5432/prelift';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Lets Expo CLI run without internet access and without a desktop. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
