import { useQueries } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';

import type { Photo, PhotoSize } from '@/api/schema';

import { useApi } from './useAccount';

/** One entry per photo: null until its address is known, or if it has not been uploaded. */
export function useRemotePhotoSources(
  photos: readonly Photo[],
  size: PhotoSize,
): (ImageSource | null)[] {
  const api = useApi();
  return useQueries({
    queries: photos.map(({ id, uploaded }) => ({
      queryKey: ['remotePhoto', id, size],
      async queryFn(): Promise<ImageSource> {
        const { url, headers } = await api.getPhotoUrl(id, size);
        return { uri: url, headers };
      },
      enabled: uploaded,
    })),
    combine: (results) => results.map(({ data }) => data ?? null),
  });
}
