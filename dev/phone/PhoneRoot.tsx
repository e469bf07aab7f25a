import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createSimulation, type Simulation } from '@dev/simulator/createSimulation';
import { SimulatedApp } from '@dev/simulator/SimulatedApp';

export function PhoneRoot(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SimulatedApp startSimulation={startSimulation} panelOptions={{ apiUrl: getApiUrl() }} />
    </SafeAreaProvider>
  );
}

async function startSimulation(): Promise<Simulation> {
  // The NFC library throws when a browser imports it.
  const { createPhoneServices } = await import('./phoneServices');
  return createSimulation(getApiUrl(), createPhoneServices);
}

/** The API server runs on the computer that serves the bundle. */
function getApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}
