// Generates the native projects in a temporary copy, and checks their permissions and entitlements.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment';
import { runScript } from './processes';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'prelift-prebuild-'));
const getPath = (relativePath: string): string => path.join(projectDirectory, relativePath);
const readText = (relativePath: string): string => readFileSync(getPath(relativePath), 'utf8');

function readPlist(relativePath: string): Record<string, unknown> {
  return { ...(plist.parse(readText(relativePath)) as object) };
}

function generateProjects(): void {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(path.join(ROOT_DIRECTORY, name), getPath(name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), getPath('node_modules'));
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...EXPO_ENVIRONMENT, GOOGLE_SERVICES_JSON: undefined, GOOGLE_SERVICES_PLIST: undefined },
    stdio: 'inherit',
  });
}

async function checkAndroidProject(): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    getPath('android/app/src/main/AndroidManifest.xml'),
  );
  const permissions = manifest['uses-permission']
    ?.filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions?.sort(), ['CAMERA', 'INTERNET', 'NFC', 'VIBRATE']);
  assert.equal(manifest.application?.[0]?.$['android:allowBackup'], 'false');
  assert.match(readText('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=100$/m);
}

function checkIosProject(): void {
  assert.deepEqual(readPlist('ios/Prelift/Prelift.entitlements'), {
    'com.apple.developer.nfc.readersession.formats': ['TAG'],
  });

  const info = readPlist('ios/Prelift/Info.plist');
  assert.deepEqual(info['com.apple.developer.nfc.readersession.iso7816.select-identifiers'], [
    'D2760000850101',
  ]);
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    'NFCReaderUsageDescription',
    'NSCameraUsageDescription',
    // Added by expo-dev-client, whose build phase removes it from a release.
    'NSLocalNetworkUsageDescription',
  ]);

  for (const language of ['en', 'de', 'fr', 'es', 'pl', 'tr']) {
    const texts = readText(`ios/Prelift/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.match(texts, /NSCameraUsageDescription/);
    assert.match(texts, /NFCReaderUsageDescription/);
  }
}

process.on('exit', () => rmSync(projectDirectory, { recursive: true }));

runScript(async () => {
  generateProjects();
  await checkAndroidProject();
  checkIosProject();
  console.log('The native projects have the expected permissions and entitlements');
});
