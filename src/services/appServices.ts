import type { ComponentType } from 'react';

import type { ApiClientFactory } from '@/api/apiClient';
import type { LiveEventConnector } from '@/api/liveEvents';

import type { Camera } from './camera/camera';
import type { Clock } from './clock/clock';
import type { Connectivity } from './connectivity/connectivity';
import type { CrashReporter } from './crashReporting/crashReporter';
import type { DateInputProps } from './datePicker/datePicker';
import type { DocumentExporter } from './documents/documentExporter';
import type { NfcReader } from './nfc/nfcReader';
import type { PhotoFiles } from './photoFiles/photoFiles';
import type { KeyValueStorage, TokenStorage } from './storage/storage';

/** Everything that the app needs from the device and the network. The entry point creates it. */
export interface AppServices {
  createApiClient: ApiClientFactory;
  connectToLiveEvents: LiveEventConnector;
  nfcReader: NfcReader;
  camera: Camera;
  photoFiles: PhotoFiles;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  documentExporter: DocumentExporter;
  DateInput: ComponentType<DateInputProps>;
  connectivity: Connectivity;
  clock: Clock;
  crashReporter: CrashReporter;
  createUuid: () => string;
  /** The policy of whoever runs the server. */
  privacyPolicyUrl?: string;
}
