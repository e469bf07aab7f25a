import { copyFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withDangerousMod,
  withGradleProperties,
  withMainActivity,
} from 'expo/config-plugins';

import englishTexts from './assets/locales/en.json';
import packageJson from './package.json';

const LANGUAGES = ['en', 'de', 'fr', 'es', 'pl', 'tr'];
/** Android's default of 6 MB is too small for a shared phone that stays offline for weeks. */
const ASYNC_STORAGE_SIZE_MB = 100;

/** Expo CLI sets NODE_ENV to "production" whenever it bundles a release. */
function assertReleaseApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !/^https:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `A release build needs an https:// address in EXPO_PUBLIC_API_URL, but its value is "${apiUrl}".`,
    );
  }
}

/** These plugins fail without the Google service file of the platform being built. */
function getFirebasePlugins(): string[] {
  const isConfigured = process.env.GOOGLE_SERVICES_JSON || process.env.GOOGLE_SERVICES_PLIST;
  return isConfigured ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : [];
}

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });

/** Android redelivers the launch intent to a recreated activity, which would open its link again. */
const withoutLinkRedelivery: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: [
        '    val historyFlag = android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY',
        '    if (savedInstanceState != null || (intent.flags and historyFlag) != 0) intent.data = null',
      ].join('\n'),
      tag: 'prelift-link-redelivery',
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '    //',
    }).contents;
    return activityConfig;
  });

/** Crashlytics' symbol upload reads the file from ios/, and Firebase's plugin puts it in ios/Prelift/. */
const withSymbolUploadPlist: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (iosConfig) => {
      const outputPath = path.join(
        iosConfig.modRequest.platformProjectRoot,
        'GoogleService-Info.plist',
      );
      const sourcePath = process.env.GOOGLE_SERVICES_PLIST;
      if (sourcePath) copyFileSync(sourcePath, outputPath);
      return iosConfig;
    },
  ]);

/** A function, because Expo CLI imports this file once, before it loads .env and sets NODE_ENV. */
export default function createConfig(): ExpoConfig {
  assertReleaseApiUrl();
  const identifier = process.env.APP_IDENTIFIER ?? 'app.prelift';
  const buildNumber = process.env.BUILD_NUMBER ?? '1';

  const config: ExpoConfig = {
    name: 'Prelift',
    slug: 'prelift',
    scheme: 'prelift',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`]),
    ),
    ios: {
      bundleIdentifier: identifier,
      buildNumber: buildNumber,
      googleServicesFile: process.env.GOOGLE_SERVICES_PLIST,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        // Never shown. App Store validation requires it, since Expo modules reference PHPhotoLibrary.
        NSPhotoLibraryUsageDescription:
          'Prelift does not use your photo library. Defect photos are taken with the camera.',
      },
    },
    android: {
      package: identifier,
      versionCode: Number(buildNumber),
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      // A restored backup would bring back stale passes and lock-outs, without their tokens.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        monochromeImage: './assets/adaptive-icon-foreground.png',
        backgroundImage: './assets/adaptive-icon-background.png',
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      // Firebase's Swift packages need dynamic frameworks.
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
      [
        'expo-camera',
        {
          cameraPermission: englishTexts.ios.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      ['expo-localization', { supportedLocales: LANGUAGES }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: '#ffffff' },
      ],
      [
        'react-native-nfc-manager',
        {
          nfcPermission: englishTexts.ios.NFCReaderUsageDescription,
          // App Store validation rejects the NDEF entitlement; TAG covers NDEF access.
          includeNdefEntitlement: false,
          // The NDEF application of NFC Forum Type 4 tags.
          selectIdentifiers: ['D2760000850101'],
        },
      ],
      ...getFirebasePlugins(),
    ],
  };

  return withSymbolUploadPlist(withoutLinkRedelivery(withAsyncStorageSize(config)));
}
