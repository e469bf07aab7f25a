import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { NetworkError } from '@/api/apiError';
import { createHttpApiClient } from '@/api/httpApiClient';
import { createHttpClient, type HttpClient } from '@/api/httpClient';
import { createLiveEventConnector, type LiveEventConnector } from '@/api/liveEvents';
import type { AppServices } from '@/services/appServices';
import type { TokenStorage } from '@/services/storage/storage';

import { SimulatedDevice } from './simulatedDevice';

/** The services in which a browser and a phone differ. */
export type PlatformServices = Pick<
  AppServices,
  'nfcReader' | 'photoFiles' | 'tokenStorage' | 'documentExporter' | 'DateInput' | 'crashReporter'
>;

export interface Simulation {
  device: SimulatedDevice;
  services: AppServices;
}

export async function createSimulation(
  apiUrl: string,
  createPlatformServices: (device: SimulatedDevice) => PlatformServices,
): Promise<Simulation> {
  const device = await SimulatedDevice.restoreDevice();
  const platformServices = createPlatformServices(device);
  const services: AppServices = {
    ...platformServices,
    createApiClient: (credential) =>
      createHttpApiClient(addOfflineSwitch(createHttpClient(apiUrl, credential), device)),
    connectToLiveEvents: addDisconnection(createLiveEventConnector(apiUrl), device),
    tokenStorage: observeTokens(platformServices.tokenStorage, device),
    keyValueStorage: AsyncStorage,
    camera: device.camera,
    connectivity: device.connectivity,
    clock: device.clock,
    createUuid: randomUUID,
    privacyPolicyUrl: 'https://prelift.example.com/privacy',
  };
  return { device, services };
}

function addOfflineSwitch(httpClient: HttpClient, device: SimulatedDevice): HttpClient {
  return {
    ...httpClient,
    sendRequest: (config) =>
      device.connectivity.isConnected
        ? httpClient.sendRequest(config)
        : Promise.reject(new NetworkError('The simulated device is offline')),
  };
}

function addDisconnection(
  connector: LiveEventConnector,
  device: SimulatedDevice,
): LiveEventConnector {
  return (token, listener) => {
    const closeSocket = device.connectivity.isConnected ? connector(token, listener) : undefined;
    const unsubscribe = device.connectivity.subscribe((isConnected) => {
      if (isConnected) return;
      closeSocket?.();
      listener.onClose(false);
    });
    return () => {
      unsubscribe();
      closeSocket?.();
    };
  };
}

/** Tells the control panel whether to suggest signing in. */
function observeTokens(tokenStorage: TokenStorage, device: SimulatedDevice): TokenStorage {
  return {
    getToken: (credentialId) => tokenStorage.getToken(credentialId),
    setToken(credentialId, token) {
      device.store.setState({ hasToken: true });
      return tokenStorage.setToken(credentialId, token);
    },
    deleteToken(credentialId) {
      device.store.setState({ hasToken: false });
      return tokenStorage.deleteToken(credentialId);
    },
  };
}
