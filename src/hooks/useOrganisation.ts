import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Organisation, TimeZoneList } from '@/api/schema';

import { useApi } from './useAccount';

const QUERY_KEY = ['organisation'];

export function useOrganisation(): UseQueryResult<Organisation> {
  const api = useApi();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => api.getOrganisation() });
}

export function useRotateInviteCode(): UseMutationResult<Organisation, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.rotateInviteCode(),
    onSuccess: (organisation) => queryClient.setQueryData(QUERY_KEY, organisation),
  });
}

export function useTimeZones(): UseQueryResult<TimeZoneList> {
  const api = useApi();
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: () => api.listTimeZones(),
    staleTime: Infinity,
  });
}
