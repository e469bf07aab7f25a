// Generates the native projects in a temporary copy, and checks their configuration.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import { createChecklistLink } from '@/domain/checklistLink';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './environment';
import { runScript } from './processes';

const LINK_SCHEME = new URL(createChecklistLink('token')).protocol.replace(':', '');

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'prelift-prebuild-'));
const getPath = (relativePath: string): string => path.join(projectDirectory, relativePath);
const readText = (relativePath: string): string => readFileSync(getPath(relativePath), 'utf8');

function readPlist(relativePath: string): IOSConfig.InfoPlist {
  return { ...(plist.parse(readText(relativePath)) as object) };
}

function generateProjects(): void {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(path.join(ROOT_DIRECTORY, name), getPath(name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), getPath('node_modules'));
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...EXPO_ENVIRONMENT,
      APP_IDENTIFIER: undefined,
      GOOGLE_SERVICES_JSON: undefined,
      GOOGLE_SERVICES_PLIST: undefined,
    },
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

  assert.ok(
    AndroidConfig.Scheme.hasScheme(LINK_SCHEME, { manifest }),
    `AndroidManifest.xml lacks the scheme "${LINK_SCHEME}"`,
  );
  assert.match(
    readText('android/app/src/main/java/app/prelift/MainActivity.kt'),
    /override fun onCreate\([^}]*intent\.data = null[^}]*super\.onCreate\(/,
  );
}

function checkIosProject(): void {
  assert.deepEqual(readPlist('ios/Prelift/Prelift.entitlements'), {
    'com.apple.developer.nfc.readersession.formats': ['TAG'],
  });

  const info = readPlist('ios/Prelift/Info.plist');
  assert.deepEqual(info['com.apple.developer.nfc.readersession.iso7816.select-identifiers'], [
    'D2760000850101',
  ]);
  assert.ok(
    IOSConfig.Scheme.hasScheme(LINK_SCHEME, info),
    `Info.plist lacks the scheme "${LINK_SCHEME}"`,
  );
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    'NFCReaderUsageDescription',
    'NSCameraUsageDescription',
    // Added by expo-dev-client, whose build phase removes it from a release.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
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
  console.log('The native projects have the expected permissions, entitlements and scheme');
});
