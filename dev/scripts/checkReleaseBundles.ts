// Exports the production entry for both phones, and checks its contents from the source maps.
import assert from 'node:assert/strict';
import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DATA_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment';

const API_URL = 'https://api.example.com';
const OUTPUT_DIRECTORY = path.join(DATA_DIRECTORY, 'release');
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev\/|e2e\/|src\/testing\/|src\/.*\.test\.tsx?$)/;

function exportBundles(apiUrl: string): SpawnSyncReturns<string> {
  // Bytecode adds nothing to this check, and Hermes has no compiler for Linux on Arm.
  const args = ['export', '--source-maps', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY];
  return spawnSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

function readOutputFiles(platform: string, extension: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

const insecureExport = exportBundles('http://api.example.com');
assert.notEqual(insecureExport.status, 0, 'A release with an http:// API address must fail');
assert.match(insecureExport.stderr, /needs an https:\/\/ address in EXPO_PUBLIC_API_URL/);

const releaseExport = exportBundles(API_URL);
assert.equal(releaseExport.status, 0, releaseExport.stdout + releaseExport.stderr);

for (const platform of ['android', 'ios']) {
  assert.ok(
    readOutputFiles(platform, '.js').some((bundle) => bundle.includes(API_URL)),
    `The ${platform} bundle lacks the address ${API_URL}`,
  );
  const sourcePaths = readOutputFiles(platform, '.map').flatMap(
    (sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources,
  );
  assert.ok(
    sourcePaths.includes('/src/services/nfc/deviceNfcReader.ts'),
    `The ${platform} bundle lacks the NFC adapter`,
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath)),
    [],
  );
  console.log(`${platform}: ${sourcePaths.length} modules, without development or test code`);
}
