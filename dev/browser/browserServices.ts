import * as indexedDb from 'idb-keyval';

import type { PhotoFiles } from '@/services/photoFiles/photoFiles';
import type { TokenStorage } from '@/services/storage/storage';
import type { PlatformServices } from '@dev/simulator/createSimulation';
import type { SimulatedDevice } from '@dev/simulator/simulatedDevice';

import { BrowserDateInput } from './BrowserDateInput';
import { createBrowserDocumentExporter } from './browserDocumentExporter';

const getTokenKey = (credentialId: string): string => `simulator/token/${credentialId}`;

const tokenStorage: TokenStorage = {
  getToken: async (credentialId) => localStorage.getItem(getTokenKey(credentialId)),
  setToken: async (credentialId, token) => localStorage.setItem(getTokenKey(credentialId), token),
  deleteToken: async (credentialId) => localStorage.removeItem(getTokenKey(credentialId)),
};

/** The simulated camera's JPEGs are already within the size limit, so they are stored unchanged. */
const photoFiles: PhotoFiles = {
  async savePhoto(photoId, sourceUri) {
    const response = await fetch(sourceUri);
    await indexedDb.set(photoId, await response.blob());
  },
  async getPhotoUri(photoId) {
    const blob = await indexedDb.get<Blob>(photoId);
    return blob ? URL.createObjectURL(blob) : null;
  },
  getUploadFile: async (photoId) => (await indexedDb.get<Blob>(photoId)) ?? null,
  deletePhoto: (photoId) => indexedDb.del(photoId),
};

export function createBrowserServices(device: SimulatedDevice): PlatformServices {
  return {
    nfcReader: device.nfcReader,
    photoFiles,
    tokenStorage,
    documentExporter: createBrowserDocumentExporter(device),
    DateInput: BrowserDateInput,
    // A reported crash becomes a page error, which fails a Playwright test.
    crashReporter: { setUserId: () => undefined, recordError: (error) => reportError(error) },
  };
}
