import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreApi } from 'zustand/vanilla';

/** Restores the state that `selectState` picks from `store`, and saves it on every change. */
export async function persistStore<State>(
  name: string,
  store: StoreApi<State>,
  selectState: (state: State) => Partial<State> = (state) => state,
): Promise<void> {
  const key = `simulator/${name}`;
  const storedState = await AsyncStorage.getItem(key);
  if (storedState) store.setState(JSON.parse(storedState) as Partial<State>);
  store.subscribe((state) => void AsyncStorage.setItem(key, JSON.stringify(selectState(state))));
}
