import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Dashboard } from '@/api/schema';

import { useApi } from './useAccount';

export function useDashboard(): UseQueryResult<Dashboard> {
  const api = useApi();
  return useQuery({ queryKey: ['dashboard'], queryFn: () => api.getDashboard() });
}
