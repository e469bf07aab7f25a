import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Checklist } from '@/api/schema';

import { useApi } from './useAccount';

export function useChecklists(): UseQueryResult<Checklist[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['checklists'],
    queryFn: async () => (await api.listChecklists()).items,
  });
}
