import { useQueries } from '@tanstack/react-query';

import type { DefectPhoto } from '@/domain/checkSession';

import { useServices } from './useRuntime';

/** One entry per photo: null while it loads, or if its file is missing. */
export function useLocalPhotoSources(photos: readonly DefectPhoto[]): ({ uri: string } | null)[] {
  const { photoFiles } = useServices();
  return useQueries({
    queries: photos.map(({ id }) => ({
      queryKey: ['localPhoto', id],
      queryFn: () => photoFiles.getPhotoUri(id),
      staleTime: 'static' as const,
    })),
    combine: (results) => results.map(({ data }) => (data ? { uri: data } : null)),
  });
}
