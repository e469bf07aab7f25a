import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { HistoryPage, SessionDetail } from '@/api/schema';
import type { HistoryFilter } from '@/domain/checkHistory';

import { cursorPagination } from './cursorPagination';
import { useApi } from './useAccount';

export function useCheckHistory(
  filter: HistoryFilter,
): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['history', filter],
    queryFn: ({ pageParam }) => api.listHistory({ ...filter, cursor: pageParam }),
    ...cursorPagination,
    // Reopening a cached list would refetch every page that was ever scrolled to.
    gcTime: 0,
  });
}

export function useCheckDetail(sessionId: string): UseQueryResult<SessionDetail> {
  const api = useApi();
  return useQuery({ queryKey: ['check', sessionId], queryFn: () => api.getSession(sessionId) });
}
