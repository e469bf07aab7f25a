// The marker is stored from a sign-in until the user ends it. If it exists while nobody is signed
// in, the server refused the token. It only selects a notice, so a failed write is ignored.
import type { StoreContext } from '@/store/stores';

const STORAGE_KEY = 'prelift:signInMarker';

export async function setSignInMarker({ services }: StoreContext): Promise<void> {
  await services.keyValueStorage.setItem(STORAGE_KEY, 'true').catch(() => undefined);
}

export async function clearSignInMarker({ services }: StoreContext): Promise<void> {
  await services.keyValueStorage.removeItem(STORAGE_KEY).catch(() => undefined);
}

export async function hasSignInMarker({ services }: StoreContext): Promise<boolean> {
  return (await services.keyValueStorage.getItem(STORAGE_KEY)) !== null;
}
