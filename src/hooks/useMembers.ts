import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Member } from '@/api/schema';

import { useApi } from './useAccount';

export function useMembers(): UseQueryResult<Member[]> {
  const api = useApi();
  return useQuery({ queryKey: ['members'], queryFn: async () => (await api.listMembers()).items });
}
