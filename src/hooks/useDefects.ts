import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DefectQuery } from '@/api/resources/defectApi';
import type { Defect, DefectPage, DefectResolve, DefectResolveResult } from '@/api/schema';

import { cursorPagination } from './cursorPagination';
import { useApi } from './useAccount';

export function useDefects(filter: DefectQuery): UseInfiniteQueryResult<InfiniteData<DefectPage>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['defects', filter],
    queryFn: ({ pageParam }) => api.listDefects({ ...filter, cursor: pageParam }),
    ...cursorPagination,
  });
}

export function useDefect(defectId: string): UseQueryResult<Defect> {
  const api = useApi();
  return useQuery({ queryKey: ['defect', defectId], queryFn: () => api.getDefect(defectId) });
}

export function useResolveDefect(
  defectId: string,
): UseMutationResult<DefectResolveResult, Error, DefectResolve> {
  const api = useApi();
  return useMutation({ mutationFn: (resolution) => api.resolveDefect(defectId, resolution) });
}
