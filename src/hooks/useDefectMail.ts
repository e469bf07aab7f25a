import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DefectMailPreference, DefectMailSettings } from '@/api/schema';

import { useApi } from './useAccount';

const QUERY_KEY = ['defectMail'];

export function useDefectMailSettings(): UseQueryResult<DefectMailSettings> {
  const api = useApi();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => api.getDefectMailSettings() });
}

export function useUpdateDefectMail(): UseMutationResult<
  DefectMailSettings,
  Error,
  DefectMailPreference
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (preference) => api.updateDefectMailSettings({ preference }),
    onSuccess: (settings) => queryClient.setQueryData(QUERY_KEY, settings),
  });
}
