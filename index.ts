import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createHttpApiClient } from '@/api/httpApiClient';
import { createHttpClient } from '@/api/httpClient';
import { createLiveEventConnector } from '@/api/liveEvents';
import { App } from '@/App';
import type { AppServices } from '@/services/appServices';
import { deviceCamera } from '@/services/camera/deviceCamera';
import { systemClock } from '@/services/clock/clock';
import { createDeviceConnectivity } from '@/services/connectivity/deviceConnectivity';
import { createCrashlyticsReporter } from '@/services/crashReporting/crashlyticsReporter';
import { DeviceDateInput } from '@/services/datePicker/DeviceDateInput';
import { deviceDocumentExporter } from '@/services/documents/deviceDocumentExporter';
import { createDeviceNfcReader } from '@/services/nfc/deviceNfcReader';
import { devicePhotoFiles } from '@/services/photoFiles/devicePhotoFiles';
import { secureTokenStorage } from '@/services/storage/secureTokenStorage';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. See .env.example.');

const services: AppServices = {
  crashReporter: createCrashlyticsReporter(),
  createApiClient: (credential) => createHttpApiClient(createHttpClient(apiUrl, credential)),
  connectToLiveEvents: createLiveEventConnector(apiUrl),
  nfcReader: createDeviceNfcReader(),
  camera: deviceCamera,
  photoFiles: devicePhotoFiles,
  keyValueStorage: AsyncStorage,
  tokenStorage: secureTokenStorage,
  documentExporter: deviceDocumentExporter,
  DateInput: DeviceDateInput,
  connectivity: createDeviceConnectivity(),
  clock: systemClock,
  createUuid: randomUUID,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
};

function Root(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
}

// The app hides the splash screen once it has a screen to show.
void preventAutoHideAsync();
registerRootComponent(Root);
