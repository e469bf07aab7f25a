import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '@/services/appServices';
import type { NetworkState } from '@/store/stores';
import type { Runtime } from '@/workflows/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext ancestor');
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useNetworkState<Value>(selector: (state: NetworkState) => Value): Value {
  return useStore(useRuntime().stores.network, selector);
}
